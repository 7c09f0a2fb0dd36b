import { Box, Stack } from '@mui/material';
import type { ReactNode } from 'react';

/** `sidebar` stays in view beside a long page, and follows it in a narrow window. */
export function SidebarLayout({
  sidebar,
  children,
}: {
  sidebar: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Box
      sx={{
        display: 'grid',
        gridTemplateColumns: { xs: 'minmax(0, 1fr)', lg: 'minmax(0, 1fr) 19rem' },
        alignItems: 'start',
        gap: 2,
      }}
    >
      <Stack sx={{ gap: 2 }}>{children}</Stack>
      <Stack sx={{ gap: 2, position: 'sticky', top: 64 }}>{sidebar}</Stack>
    </Box>
  );
}

import { Box, Card, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';

export function FormSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Card component="section" aria-label={title} sx={{ p: 2 }}>
      <Stack sx={{ gap: 1 }}>
        <Typography component="h2" variant="h6">
          {title}
        </Typography>
        {children}
      </Stack>
    </Card>
  );
}

/** Lays inputs out in as many equal columns as fit. */
export function InputRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Box
      sx={{
        display: 'grid',
        gridTemplateColumns: 'repeat(auto-fit, minmax(min(200px, 100%), 1fr))',
        alignItems: 'start',
        columnGap: 2,
      }}
    >
      {children}
    </Box>
  );
}

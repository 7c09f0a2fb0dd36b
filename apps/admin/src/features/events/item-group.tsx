import { Box, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';

interface ItemGroupProps {
  title: string;
  actions: ReactNode;
  children: ReactNode;
}

/** The inputs of one segment or bout. */
export function ItemGroup({ title, actions, children }: ItemGroupProps): ReactNode {
  return (
    <Box role="group" aria-label={title} sx={{ pt: 0.5, borderTop: 1, borderColor: 'divider' }}>
      <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap' }}>
        <Typography component="h3" sx={{ mr: 'auto', pr: 2, fontWeight: 600 }}>
          {title}
        </Typography>
        {actions}
      </Stack>
      {children}
    </Box>
  );
}

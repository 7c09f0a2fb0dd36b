import { Card, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';

export function ImportSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Card component="section" aria-label={title} sx={{ p: 2 }}>
      <Stack sx={{ gap: 2 }}>
        <Typography variant="h6" component="h2">
          {title}
        </Typography>
        {children}
      </Stack>
    </Card>
  );
}

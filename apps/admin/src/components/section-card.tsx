import { Card, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';

interface SectionCardProps {
  title: string;
  /** Between the children, in the theme's spacing units. */
  gap?: number;
  children: ReactNode;
}

export function SectionCard({ title, gap = 1, children }: SectionCardProps): ReactNode {
  return (
    <Card component="section" aria-label={title} sx={{ p: 2, minWidth: 0 }}>
      <Stack sx={{ gap }}>
        <Typography component="h2" variant="h6">
          {title}
        </Typography>
        {children}
      </Stack>
    </Card>
  );
}

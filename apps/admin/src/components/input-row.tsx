import { Box } from '@mui/material';
import type { ReactNode } from 'react';

/** Lays inputs out in as many equal columns as fit. */
export function InputRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Box
      sx={{
        display: 'grid',
        gridTemplateColumns: 'repeat(auto-fit, minmax(min(12rem, 100%), 1fr))',
        '&:has([type=datetime-local])': {
          gridTemplateColumns: 'repeat(auto-fit, minmax(min(15rem, 100%), 1fr))',
        },
        alignItems: 'start',
        columnGap: 2,
        width: '100%',
      }}
    >
      {children}
    </Box>
  );
}

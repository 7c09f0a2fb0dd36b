import { Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { Title } from 'react-admin';

export function NotFoundPage(): ReactNode {
  return (
    <>
      <Title title="Page not found" />
      <Typography color="textSecondary" sx={{ mt: 1 }}>
        The address is wrong, or your role cannot open it. Choose a page from the menu.
      </Typography>
    </>
  );
}

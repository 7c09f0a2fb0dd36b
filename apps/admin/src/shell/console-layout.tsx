import { Box } from '@mui/material';
import { ChevronLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { AppBar, type AppBarProps, Layout, Link, TitlePortal } from 'react-admin';
import { useMatch } from 'react-router-dom';

import { CONSOLE_PAGES } from '../menu-groups';
import { BrandMark } from './brand-mark';
import { ConsoleMenu } from './console-menu';

export function ConsoleLayout({ children }: { children: ReactNode }): ReactNode {
  return (
    <Layout appBar={ConsoleAppBar} appBarAlwaysOn menu={ConsoleMenu}>
      <PageHeading />
      {children}
    </Layout>
  );
}

function ConsoleAppBar(props: AppBarProps): ReactNode {
  return (
    <AppBar {...props} elevation={0}>
      <BrandMark component="p" variant="h6" noWrap sx={{ flex: 1 }} />
    </AppBar>
  );
}

/** The page's `Title`. Above it, a record's page links to its list. */
function PageHeading(): ReactNode {
  const resourceName = useMatch('/:resourceName/:id/*')?.params.resourceName;
  const listPage = CONSOLE_PAGES.find(({ name }) => name === resourceName);
  return (
    <Box sx={{ pt: listPage ? 1 : 2.5 }}>
      {listPage && (
        <Link
          to={`/${listPage.name}`}
          variant="overline"
          underline="hover"
          sx={{ display: 'inline-flex', alignItems: 'center' }}
        >
          <ChevronLeft size="1.3em" />
          {listPage.label}
        </Link>
      )}
      <TitlePortal
        component="h1"
        variant="h4"
        sx={{ whiteSpace: 'normal', overflowWrap: 'anywhere' }}
      />
    </Box>
  );
}

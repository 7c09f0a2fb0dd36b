import { hasStaffAccess, type StaffRole } from '@combat/domain';
import type { ReactNode } from 'react';
import { Admin, Resource } from 'react-admin';

import { authProvider } from './api/auth-provider';
import { dataProvider } from './api/data-provider';
import { queryClient } from './api/queries';
import { CONSOLE_PAGES } from './menu-groups';
import { ConsoleLayout } from './shell/console-layout';
import { i18nProvider } from './shell/i18n-provider';
import { NotFoundPage } from './shell/not-found-page';
import { SignInPage } from './shell/sign-in-page';
import { theme } from './shell/theme';

function renderResources(role: StaffRole | null): ReactNode {
  const pages = CONSOLE_PAGES.filter((page) => hasStaffAccess(role, page.access));
  return (
    <>
      {pages.map(({ name, label, routes }) => (
        <Resource key={name} name={name} options={{ label }} {...routes} />
      ))}
    </>
  );
}

export function ConsoleApp(): ReactNode {
  return (
    <Admin
      authProvider={authProvider}
      dataProvider={dataProvider}
      i18nProvider={i18nProvider}
      queryClient={queryClient}
      layout={ConsoleLayout}
      title="Console"
      catchAll={NotFoundPage}
      loginPage={SignInPage}
      theme={theme}
      darkTheme={null}
      requireAuth
      disableTelemetry
    >
      {renderResources}
    </Admin>
  );
}

import { hasStaffAccess } from '@combat/domain';
import { ListSubheader } from '@mui/material';
import type { ReactNode } from 'react';
import { Menu } from 'react-admin';

import { useStaffRole } from '../components/use-staff-role';
import { MENU_GROUPS } from '../menu-groups';

export function ConsoleMenu(): ReactNode {
  const role = useStaffRole();
  return (
    <Menu>
      {MENU_GROUPS.flatMap((group) => {
        const items = group.pages
          .filter((page) => hasStaffAccess(role, page.access))
          .map(({ name, label, icon: Icon }) => (
            <Menu.Item
              key={name}
              dense
              to={`/${name}`}
              primaryText={label}
              leftIcon={<Icon size={18} />}
            />
          ));
        const heading = (
          <ListSubheader
            key={group.label}
            role="presentation"
            disableSticky
            sx={{ typography: 'overline', mt: 0.5, bgcolor: 'transparent' }}
          >
            {group.label}
          </ListSubheader>
        );
        return items.length > 0 ? [heading, ...items] : [];
      })}
    </Menu>
  );
}

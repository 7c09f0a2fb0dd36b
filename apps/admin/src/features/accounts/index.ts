import { ScrollText, ShieldCheck, Users } from 'lucide-react';

import type { ConsolePage } from '../../console-page';
import { AuditList } from './audit-list';
import { FanDetails } from './fan-details';
import { FanList } from './fan-list';
import { StaffList } from './staff-list';

export const accountPages: ConsolePage[] = [
  {
    name: 'users',
    label: 'Fans',
    icon: Users,
    access: 'admin',
    routes: { list: FanList, show: FanDetails, recordRepresentation: 'email' },
  },
  {
    name: 'staff',
    label: 'Staff',
    icon: ShieldCheck,
    access: 'admin',
    routes: { list: StaffList },
  },
  {
    name: 'audit-entries',
    label: 'Audit log',
    icon: ScrollText,
    access: 'admin',
    routes: { list: AuditList },
  },
];

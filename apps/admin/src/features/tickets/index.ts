import { ScanLine, Ticket } from 'lucide-react';

import type { ConsolePage } from '../../console-page';
import { CheckInPage } from './check-in-page';
import { OrderList } from './order-list';
import { tierPage } from './tier-page';

export const ticketPages: ConsolePage[] = [
  tierPage,
  {
    name: 'ticket-orders',
    label: 'Ticket orders',
    icon: Ticket,
    access: 'admin',
    routes: { list: OrderList },
  },
  {
    name: 'check-in',
    label: 'Check-in',
    icon: ScanLine,
    access: 'ticket_scanner',
    routes: { list: CheckInPage },
  },
];

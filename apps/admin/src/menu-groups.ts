import type { ConsolePage } from './console-page';
import { accountPages } from './features/accounts';
import { billingPages } from './features/billing';
import { broadcastPages } from './features/broadcasts';
import { eventPages } from './features/events';
import { fightNightPages } from './features/fight-night';
import { fighterPages } from './features/fighters';
import { importPages } from './features/imports';
import { newsPages } from './features/news';
import { photoPages } from './features/photos';
import { pickPages } from './features/picks';
import { sitePages } from './features/site-pages';
import { ticketPages } from './features/tickets';
import { venuePages } from './features/venues';
import { videoPages } from './features/videos';

export const MENU_GROUPS: readonly { label: string; pages: readonly ConsolePage[] }[] = [
  { label: 'Fights', pages: [...eventPages, ...fightNightPages, ...fighterPages, ...importPages] },
  {
    label: 'Content',
    pages: [
      ...newsPages,
      ...videoPages,
      ...broadcastPages,
      ...photoPages,
      ...venuePages,
      ...sitePages,
    ],
  },
  { label: 'Pick game', pages: pickPages },
  { label: 'Sales', pages: [...ticketPages, ...billingPages] },
  { label: 'People', pages: accountPages },
];

export const CONSOLE_PAGES = MENU_GROUPS.flatMap((group) => group.pages);

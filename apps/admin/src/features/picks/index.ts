import { listLeagues } from '@combat/contract/admin';
import { Trophy } from 'lucide-react';

import type { ConsolePage } from '../../console-page';
import { contestPage } from './contest-page';
import { LeagueList } from './league-list';
import { seasonPage } from './season-page';

export const pickPages: ConsolePage[] = [
  seasonPage,
  contestPage,
  {
    name: 'leagues',
    label: 'Leagues',
    icon: Trophy,
    access: listLeagues.access,
    routes: { list: LeagueList },
  },
];

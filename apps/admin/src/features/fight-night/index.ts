import { postBoutResult } from '@combat/contract/admin';
import { Swords } from 'lucide-react';

import type { ConsolePage } from '../../console-page';
import { EventChooser } from './event-chooser';
import { FightNightPage } from './fight-night-page';

export const fightNightPages: ConsolePage[] = [
  {
    name: 'fight-night',
    label: 'Fight night',
    icon: Swords,
    access: postBoutResult.access,
    routes: { list: EventChooser, edit: FightNightPage },
  },
];

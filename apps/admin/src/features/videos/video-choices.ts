import { VIDEO_ACCESS_LEVELS, VIDEO_KINDS } from '@combat/domain';

import { createChoices } from '../../components/choices';

export const KIND_CHOICES = createChoices(VIDEO_KINDS, {
  live: 'Live stream',
  replay: 'Replay',
  interview: 'Interview',
  press: 'Press',
  fight: 'Fight',
});

export const ACCESS_CHOICES = createChoices(VIDEO_ACCESS_LEVELS, {
  free: 'Free',
  subscription: 'Subscription',
  ppv: 'Pay-per-view',
});

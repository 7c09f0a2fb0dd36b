import { brand, PICK_METHOD_POINTS, PICK_WINNER_POINTS } from '@combat/domain';

export const GAME_RULES = [
  {
    title: 'Free to play',
    text: 'Picks are free. You need an account, but no purchase or subscription, and paying for anything does not improve your chances.',
  },
  {
    title: 'Points',
    text: `The right winner earns ${PICK_WINNER_POINTS} points, and ${PICK_METHOD_POINTS} more if your method is right too. A win by disqualification has no method bonus. Nobody scores on a draw or a no contest. If a result is corrected, your points follow it.`,
  },
  {
    title: 'Deadline',
    text: 'You can change a pick until its part of the card goes on air or the bout starts, whichever comes first.',
  },
  {
    title: 'Card changes',
    text: 'A pick is void if a fighter is replaced, or if the bout or the event is cancelled. After a replacement you can pick again until the deadline.',
  },
  {
    title: 'Ties',
    text: 'Equal points share a rank. For a prize, the tie goes to the most right methods, and then to the fan whose last pick was saved first.',
  },
  {
    title: 'Winners',
    text: `Winners are final when ${brand.name} closes the contest. We tell them by email and in the app, and show their display names here. ${brand.name} staff cannot win.`,
  },
  {
    title: 'Sponsor',
    text: `${brand.name} runs these contests and provides the prizes. Apple is not a sponsor and is not involved in any way. Neither is Google.`,
  },
];

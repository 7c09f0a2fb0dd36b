export { BoutRow } from './bout-row';
export { FightCard } from './fight-card';

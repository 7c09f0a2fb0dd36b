export { BoutCorner } from './bout-corner';
export { BoutRow } from './bout-row';
export { BoutCaption, BoutResultText } from './bout-texts';
export { type CornerLayout, useCornerLayout } from './corner-layout';
export { EventHeading } from './event-heading';
export { FightCard } from './fight-card';
export { removeBoutResult } from './remove-bout-result';
export { StreamIcon, useSegmentStream } from './segment-stream';

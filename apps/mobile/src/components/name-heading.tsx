import type { ReactNode } from 'react';

import { FittedText, getLongestWordLength } from '../ui';

/** The longest word that fits a small phone in each variant. */
const VARIANTS = [
  { variant: 'hero', maxWordLength: 9 },
  { variant: 'display', maxWordLength: 12 },
] as const;

/** A person's name as the screen's heading, in the largest type that splits no word. */
export function NameHeading({ name }: { name: string }): ReactNode {
  const wordLength = getLongestWordLength(name);
  const variant = VARIANTS.find(({ maxWordLength }) => wordLength <= maxWordLength)?.variant;
  return (
    <FittedText role="heading" aria-level={1} variant={variant ?? 'title'}>
      {name}
    </FittedText>
  );
}

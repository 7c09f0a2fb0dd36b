import type { Bout, FightEvent } from '@combat/contract';
import { findNextBout } from '@combat/domain';
import type { ReactNode } from 'react';

import { Grid } from '../../ui';
import { type BoutFooter, BoutRow } from './bout-row';

interface FightCardProps {
  event: Pick<FightEvent, 'status' | 'bouts'>;
  /** The part of the card to show. The default is all of it. */
  bouts?: readonly Bout[];
  columnCount?: number;
  Footer?: BoutFooter;
}

export function FightCard({
  event,
  bouts = event.bouts,
  columnCount = 1,
  Footer,
}: FightCardProps): ReactNode {
  const nextBout = event.status === 'live' ? findNextBout(event.bouts) : undefined;
  return (
    <Grid
      items={bouts}
      columnCount={columnCount}
      renderItem={(bout) => (
        <BoutRow bout={bout} isNext={bout.id === nextBout?.id} Footer={Footer} />
      )}
    />
  );
}

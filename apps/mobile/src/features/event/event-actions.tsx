import type { FightEvent } from '@combat/contract';
import { getSegmentStatus, hasPassed, SECOND_MS } from '@combat/domain';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSegmentStream } from '../../components/fight-card';
import { useNow } from '../../hooks/use-now';
import { useIsOnline } from '../../queries/online-status';
import { Button, Column, Notice, Row, sizes } from '../../ui';
import { PpvButton } from './ppv-button';

const CLOCK_INTERVAL_MS = 15 * SECOND_MS;

export function EventActions({ event }: { event: FightEvent }): ReactNode {
  const isOnline = useIsOnline();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const { id, status, ppvProductId, libraryReleaseAt } = event;
  const liveSegment = event.segments.find(
    (segment) => getSegmentStatus(event, segment.id, nowMs) === 'live',
  );
  const liveStream = useSegmentStream(event, liveSegment);
  // A locked pay-per-view stream would only repeat the button that buys it.
  const watchHref =
    liveSegment?.channel === 'ppv' && liveStream?.isLocked ? undefined : liveStream?.href;
  const isInLibrary = libraryReleaseAt !== null && hasPassed(libraryReleaseAt, nowMs);
  if (status === 'completed' && (ppvProductId === null || isInLibrary)) return null;

  const linkProps = {
    variant: 'secondary',
    disabled: !isOnline || status === 'cancelled',
    style: styles.link,
  } as const;
  return (
    <Column gap="sm" style={styles.actions}>
      {status === 'cancelled' && (
        <Notice
          tone="warning"
          message="This event is cancelled. Its picks and reminders no longer apply."
        />
      )}
      {watchHref && <Button label="Watch live" icon={Play} href={watchHref} disabled={!isOnline} />}
      <PpvButton event={event} variant={watchHref ? 'secondary' : 'primary'} />
      {status !== 'completed' && (
        <Row gap="sm" align="stretch">
          {(status !== 'live' || event.ticketsOnSale) && (
            <Button label="Buy tickets" href={`/events/${id}/tickets`} {...linkProps} />
          )}
          <Button label="Make picks" href={`/picks?eventId=${id}`} {...linkProps} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { maxWidth: sizes.narrowContent },
  link: { flex: 1 },
});

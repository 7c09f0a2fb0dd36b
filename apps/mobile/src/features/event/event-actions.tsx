import type { FightEvent } from '@combat/contract';
import { hasPassed, MINUTE_MS } from '@combat/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PpvButton } from '../../components/ppv-button';
import { useNow } from '../../hooks/use-now';
import { useIsOnline } from '../../queries/online-status';
import { Button, Column, Notice, Row, sizes } from '../../ui';

export function EventActions({ event }: { event: FightEvent }): ReactNode {
  const isOnline = useIsOnline();
  const nowMs = useNow(MINUTE_MS);
  const { id, status, ppvProductId, libraryReleaseAt } = event;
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
      <PpvButton event={event} />
      {status !== 'completed' && (
        <Row gap="sm" align="stretch">
          <Button label="Buy tickets" href={`/events/${id}/tickets`} {...linkProps} />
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

import type { FightEvent } from '@combat/contract';
import {
  getEventTitles,
  getPickMethods,
  groupCardBySegment,
  joinDetails,
  SEGMENT_KIND_LABELS,
} from '@combat/domain';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { useDateFormatter } from '../../hooks/use-date-formatter';
import { useIsOnline } from '../../queries/online-status';
import { useAppStore } from '../../stores/app-context';
import type { PickDraft } from '../../stores/pick-draft-store';
import { Content, Grid, Notice, Section, useContentLayout } from '../../ui';
import { BoutPickCard } from './bout-pick-card';
import type { PickRow } from './pick-row';
import type { PickForm } from './use-pick-form';

const MIN_CARD_WIDTH = 360;

interface PickFormSectionsProps {
  event: FightEvent;
  rows: PickRow[];
  form: PickForm;
}

export function PickFormSections({ event, rows, form }: PickFormSectionsProps): ReactNode {
  const router = useRouter();
  const isOnline = useIsOnline();
  const { formatDateTime } = useDateFormatter();
  const { getColumnCount } = useContentLayout();
  const setDraft = useAppStore('pickDrafts', (state) => state.setDraft);
  const notice = getNotice(event, isOnline);
  const eventName = getEventTitles(event).overline ?? event.name;
  const sections = groupCardBySegment({
    segments: event.segments,
    bouts: rows.map((row) => ({ ...row, segmentId: row.bout.segmentId })),
  }).filter((section) => section.bouts.length > 0);

  function changeDraft(boutId: string, draft: PickDraft): void {
    setDraft(boutId, draft);
    // Without the parameter, the screen would move on to the next event when this one locks.
    router.setParams({ eventId: event.id });
  }

  return (
    <Content gap="lg">
      {notice && <Notice tone="warning" message={notice} />}
      {sections.map(({ segment, bouts }) => {
        const locksAt = bouts.find((row) => row.status === 'open')?.locksAt;
        return (
          <Section
            key={segment?.id ?? event.id}
            title={joinDetails(eventName, segment && SEGMENT_KIND_LABELS[segment.kind])}
            subtitle={locksAt ? `Locks ${formatDateTime(locksAt)}` : undefined}
          >
            <Grid
              items={bouts}
              columnCount={getColumnCount(MIN_CARD_WIDTH)}
              renderItem={(row) => (
                <BoutPickCard
                  row={row}
                  methods={getPickMethods(event.discipline)}
                  isDisabled={!isOnline || form.isSaving}
                  saveError={form.saveErrors.get(row.id)}
                  onChange={(draft) => changeDraft(row.id, draft)}
                />
              )}
            />
          </Section>
        );
      })}
    </Content>
  );
}

function getNotice(event: FightEvent, isOnline: boolean): string | undefined {
  if (event.status === 'cancelled') return 'This event was cancelled. All picks on it are void.';
  if (event.bouts.length === 0) return 'Picks open when the first bouts are announced.';
  if (!event.hasStartTime && event.status === 'scheduled')
    return 'Picks open when the start time is announced.';
  return isOnline ? undefined : 'You need a connection to make picks.';
}

import type { AdminEventSummary } from '@combat/contract/admin';
import type { ReactNode } from 'react';

import { ListColumn } from '../../components/list-column';
import { ThumbnailField } from '../../components/thumbnail';
import { EventStatusChip } from './event-status-chip';
import { formatEventStart } from './format-event-start';

const Column = ListColumn<AdminEventSummary>;

export function EventColumns(): ReactNode {
  return (
    <>
      <Column source="name">
        <ThumbnailField source="name" imageSource="imageUrl" />
      </Column>
      <Column
        source="startsAt"
        label="Start"
        render={formatEventStart}
        sx={{ whiteSpace: { md: 'nowrap' } }}
      />
      <Column source="city" />
      <Column source="status" render={({ status }) => <EventStatusChip status={status} />} />
    </>
  );
}

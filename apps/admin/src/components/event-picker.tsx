import type { ComponentProps, ReactNode } from 'react';
import type { SortPayload } from 'react-admin';

import { RecordPicker } from './record-picker';

export const LATEST_EVENT_FIRST: SortPayload = { field: 'startsAt', order: 'DESC' };

export function EventPicker(
  props: Omit<ComponentProps<typeof RecordPicker>, 'label' | 'reference'>,
): ReactNode {
  return <RecordPicker {...props} label="Event" reference="events" sort={LATEST_EVENT_FIRST} />;
}

import type { ReactNode } from 'react';

import { RecordPicker } from './record-picker';

const NEWEST_FIRST = { field: 'createdAt', order: 'DESC' } as const;

interface MediaPickerProps {
  source: string;
  label: string;
  helperText?: string;
}

/** Picks a broadcast's recording or an upload. */
export function MediaPicker(props: MediaPickerProps): ReactNode {
  return <RecordPicker {...props} reference="media-assets" optionText="name" sort={NEWEST_FIRST} />;
}

import { EVENT_STATUS_LABELS, type EventStatus } from '@combat/domain';
import { Chip } from '@mui/material';
import type { ReactNode } from 'react';

export function EventStatusChip({ status }: { status: EventStatus | 'unknown' }): ReactNode {
  return (
    <Chip
      size="small"
      label={EVENT_STATUS_LABELS[status]}
      color={status === 'live' ? 'primary' : 'default'}
      variant={status === 'cancelled' ? 'outlined' : 'filled'}
      sx={{ width: 'fit-content' }}
    />
  );
}

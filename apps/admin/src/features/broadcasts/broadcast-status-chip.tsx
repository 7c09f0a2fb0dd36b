import type { Broadcast } from '@combat/contract/admin';
import { Chip, type ChipProps } from '@mui/material';
import type { ReactNode } from 'react';

const STATUS_CHIPS: Record<Broadcast['status'], Pick<ChipProps, 'label' | 'color'>> = {
  no_worker: { label: 'No worker is running', color: 'error' },
  waiting: { label: 'Waiting for the encoder' },
  receiving: { label: 'Receiving', color: 'success' },
  signal_lost: { label: 'Signal lost', color: 'warning' },
  ended: { label: 'Ended' },
};

export function BroadcastStatusChip({ status }: Pick<Broadcast, 'status'>): ReactNode {
  return <Chip size="small" {...STATUS_CHIPS[status]} />;
}

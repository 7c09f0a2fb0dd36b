import type { Purchase } from '@combat/contract';
import { Chip, type ChipProps } from '@mui/material';
import { startCase } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Link } from 'react-admin';

const STATUS_CHIPS: Record<Purchase['status'], Pick<ChipProps, 'label' | 'color'>> = {
  granted: { label: 'Granted', color: 'success' },
  pending: { label: 'Unmapped', color: 'warning' },
  refunded: { label: 'Refunded' },
  unknown: { label: 'Unknown' },
};

export function PurchaseStatusChip({ status }: Pick<Purchase, 'status'>): ReactNode {
  return <Chip size="small" variant="outlined" {...STATUS_CHIPS[status]} />;
}

export function BuyerLink(buyer: { userId: string | null; email: string | null }): ReactNode {
  return buyer.userId ? (
    <Link to={`/users/${buyer.userId}/show`} sx={{ overflowWrap: 'anywhere' }}>
      {buyer.email}
    </Link>
  ) : (
    'No account'
  );
}

export function formatStore(store: string): string {
  return store === 'rc_billing' ? 'Web' : startCase(store);
}

import type { ReactNode } from 'react';

import type { QueryState } from '../../components/query-view';
import { getBillingErrorMessage, useBillingUnavailableMessage } from '../../queries/billing';
import { Notice, Skeleton } from '../../ui';

interface PriceViewProps<Data> {
  query: QueryState<Data>;
  skeletonHeights: readonly number[];
  children: (data: Data) => ReactNode;
}

/** Renders the store's prices. `PurchasePanel` explains their absence offline or without a store. */
export function PriceView<Data>({
  query,
  skeletonHeights,
  children,
}: PriceViewProps<Data>): ReactNode {
  const isAvailable = useBillingUnavailableMessage() === null;
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused || !isAvailable) return null;
  if (!query.error) return <Skeleton heights={skeletonHeights} />;
  return (
    <Notice
      tone="error"
      message={getBillingErrorMessage(query.error)}
      action={{ label: 'Retry', onPress: () => void query.refetch() }}
    />
  );
}

import { getPurchaseCounts } from '@combat/contract/admin';
import { SECOND_MS } from '@combat/domain';
import type { ReactNode } from 'react';

import { getErrorMessage, useApiQuery } from '../../api/queries';
import { TimeSeriesChart } from '../../components/time-series-chart';

const SERIES = [{ field: 'purchaseCount', label: 'Purchases in 5 minutes' }] as const;

export function PurchaseChart({ eventId }: { eventId: string }): ReactNode {
  const { data, error } = useApiQuery(
    getPurchaseCounts,
    { params: { id: eventId } },
    { refetchInterval: 15 * SECOND_MS },
  );
  return (
    <TimeSeriesChart
      title="Pay-per-view purchases"
      headline={
        error ? getErrorMessage(error) : data && `${data.totalCount.toLocaleString()} in total`
      }
      points={data?.points}
      series={SERIES}
    />
  );
}

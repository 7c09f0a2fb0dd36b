import { getAlertDelivery } from '@combat/contract/admin';
import { joinDetails, SECOND_MS } from '@combat/domain';
import type { ReactNode } from 'react';

import { getErrorMessage, useApiQuery } from '../../api/queries';
import { TimeSeriesChart } from '../../components/time-series-chart';

const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

const SERIES = [
  { field: 'sentCount', label: 'Sent' },
  { field: 'waitingCount', label: 'Waiting' },
  { field: 'expiredCount', label: 'Expired' },
] as const;

export function AlertDeliveryChart({ eventId }: { eventId: string }): ReactNode {
  const { data, error } = useApiQuery(
    getAlertDelivery,
    { params: { id: eventId } },
    { refetchInterval: REFRESH_INTERVAL_MS },
  );
  const totals = data?.points.at(-1);
  const summary = totals
    ? joinDetails(
        ...SERIES.map(
          ({ field, label }) => `${totals[field].toLocaleString()} ${label.toLowerCase()}`,
        ),
        totals.failedCount > 0 && `${totals.failedCount.toLocaleString()} undeliverable`,
      )
    : data && 'None yet';
  return (
    <TimeSeriesChart
      title="Alert delivery"
      headline={error ? getErrorMessage(error) : summary}
      points={data?.points}
      series={SERIES}
    />
  );
}

import { listViewerCounts } from '@combat/contract/admin';
import { SECOND_MS } from '@combat/domain';
import type { ReactNode } from 'react';

import { getErrorMessage, useApiQuery } from '../../api/queries';
import { TimeSeriesChart } from '../../components/time-series-chart';

const SERIES = [{ field: 'viewerCount', label: 'Viewers' }] as const;

export function ViewerChart({ eventId }: { eventId: string }): ReactNode {
  const { data, error } = useApiQuery(
    listViewerCounts,
    { params: { id: eventId } },
    { refetchInterval: 30 * SECOND_MS },
  );
  const peakCount = Math.max(0, ...(data?.points ?? []).map((point) => point.viewerCount));
  return (
    <TimeSeriesChart
      title="Concurrent viewers"
      headline={error ? getErrorMessage(error) : data && `Peak ${peakCount.toLocaleString()}`}
      points={data?.points}
      series={SERIES}
    />
  );
}

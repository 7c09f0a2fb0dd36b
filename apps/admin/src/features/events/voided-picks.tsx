import { getActivePickCount } from '@combat/contract/admin';
import { formatCount } from '@combat/domain';
import type { ReactNode } from 'react';

import { useApiQuery } from '../../api/queries';

/** "voids 1,204 picks", for use inside a sentence. */
export function VoidedPicks({ boutIds }: { boutIds: string[] }): ReactNode {
  const { data, isFetching } = useApiQuery(getActivePickCount, { query: { ids: boutIds } });
  const picks = data && !isFetching ? formatCount(data.pickCount, 'pick') : 'the picks';
  return <strong>voids {picks}</strong>;
}

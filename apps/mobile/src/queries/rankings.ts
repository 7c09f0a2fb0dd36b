import { listRankings, MAX_PAGE_SIZE, type RankingList } from '@combat/contract';

import { useApiPagedQuery } from './api';
import type { PagedQueryResult } from './results';

export function useRankings(): PagedQueryResult<RankingList> {
  return useApiPagedQuery(listRankings, { query: { limit: MAX_PAGE_SIZE } }, { isPersisted: true });
}

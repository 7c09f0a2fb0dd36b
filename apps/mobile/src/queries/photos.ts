import * as endpoints from '@combat/contract';

import { useApiPagedQuery, useApiQuery } from './api';
import type { PagedQueryResult, QueryResult } from './results';
import type { Masked } from './spoilers';

const GALLERIES_PER_PAGE = 12;

export function useGalleries(): PagedQueryResult<Masked<endpoints.Gallery>> {
  return useApiPagedQuery(
    endpoints.listGalleries,
    { query: { limit: GALLERIES_PER_PAGE } },
    { isPersisted: true },
  );
}

export function useGallery(id: string): QueryResult<Masked<endpoints.Gallery>> {
  return useApiQuery(endpoints.getGallery, { params: { id } }, { isPersisted: true });
}

export function usePresenters(): PagedQueryResult<endpoints.Presenter> {
  return useApiPagedQuery(endpoints.listPresenters, { query: {} }, { isPersisted: true });
}

export function usePresenter(id: string): QueryResult<endpoints.Presenter> {
  return useApiQuery(endpoints.getPresenter, { params: { id } }, { isPersisted: true });
}

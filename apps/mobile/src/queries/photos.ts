import * as endpoints from '@combat/contract';

import { useApiPagedQuery, useApiQuery } from './api';
import type { PagedQueryResult, QueryResult } from './results';

export function useGalleries(): PagedQueryResult<endpoints.GallerySummary> {
  return useApiPagedQuery(endpoints.listGalleries, { query: {} }, { isPersisted: true });
}

export function useGallery(id: string): QueryResult<endpoints.Gallery> {
  return useApiQuery(endpoints.getGallery, { params: { id } }, { isPersisted: true });
}

export function usePresenters(): PagedQueryResult<endpoints.Presenter> {
  return useApiPagedQuery(endpoints.listPresenters, { query: {} }, { isPersisted: true });
}

export function usePresenter(id: string): QueryResult<endpoints.Presenter> {
  return useApiQuery(endpoints.getPresenter, { params: { id } }, { isPersisted: true });
}

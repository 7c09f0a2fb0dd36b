import * as endpoints from '@combat/contract';

import { useApiPagedQuery, useApiQuery } from './api';
import type { PagedQueryResult, QueryResult } from './results';
import type { Masked } from './spoilers';

export function useGalleries(): PagedQueryResult<Masked<endpoints.GallerySummary>> {
  return useApiPagedQuery(endpoints.listGalleries, { query: {} }, { isPersisted: true });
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

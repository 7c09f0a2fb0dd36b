import {
  type ApiClient,
  createApiClient,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type Page,
  resolveTags,
} from '@combat/contract';
import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { useAppContext, useUserId } from '../stores/app-context';
import { invalidateTags, type QueryMetadata } from './query-client';
import type { MutationResult, PagedQueryResult, QueryResult } from './results';
import { useMasking } from './spoilers/masking';

interface ApiQueryOptions<Data, Selected> {
  /** An endpoint that needs a session is also disabled for a guest. */
  enabled?: boolean;
  /** Saves the response on the device, so that it opens offline. */
  isPersisted?: boolean;
  /** Shows the previous input's data while a new input loads, as in a search. */
  keepsPreviousData?: boolean;
  staleTime?: number;
  refetchOnMount?: 'always';
  refetchInterval?: number | false;
  /** Receives the response after spoiler mode has masked it. Pass a stable function. */
  select?: (data: Data) => Selected;
}

type PageItem<E extends Endpoint> = EndpointResponse<E> extends Page<infer Item> ? Item : never;

export function useApiClient(): ApiClient {
  const { services, stores } = useAppContext();
  return useMemo(
    () =>
      createApiClient({
        baseUrl: services.apiUrl,
        getToken: () => stores.session.getState().session?.token,
        onUnauthorized(refusedToken) {
          const { session, endSession } = stores.session.getState();
          if (session?.token === refusedToken) endSession();
        },
      }),
    [services, stores],
  );
}

/** The key of a per-user endpoint contains the user id, so accounts never share a response. */
export function getQueryKey<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  userId: string | null,
): QueryKey {
  return [endpoint.path, input, endpoint.access === 'public' ? null : userId];
}

export function useApiQuery<E extends Endpoint, Selected = EndpointResponse<E>>(
  endpoint: E,
  input: EndpointInput<E>,
  { select, ...options }: ApiQueryOptions<EndpointResponse<E>, Selected> = {},
): QueryResult<Selected> {
  const api = useApiClient();
  const masking = useMasking(endpoint, getParams(input)?.id);
  const result = useQuery({
    ...useSharedOptions(endpoint, input, options),
    queryFn: () => api.call(endpoint, input),
    select: useMemo(() => {
      if (!masking) return select;
      return (response: EndpointResponse<E>) => {
        const maskedResponse = masking.maskResponse(response);
        return select ? select(maskedResponse) : (maskedResponse as Selected);
      };
    }, [masking, select]),
  });
  return masking?.guardResult(result) ?? result;
}

/** Loads a cursor-paginated list. `data` holds the items of all loaded pages. */
export function useApiPagedQuery<E extends Endpoint, Selected = PageItem<E>>(
  endpoint: E,
  input: EndpointInput<E> & { query: object },
  { select, ...options }: ApiQueryOptions<PageItem<E>[], Selected[]> = {},
): PagedQueryResult<Selected> {
  const api = useApiClient();
  const sharedOptions = useSharedOptions(endpoint, input, options);
  const masking = useMasking(endpoint, getParams(input)?.id);
  const result = useInfiniteQuery({
    ...sharedOptions,
    queryKey: [...sharedOptions.queryKey, 'paged'],
    queryFn: async ({ pageParam }) =>
      (await api.call(endpoint, {
        ...input,
        query: { ...input.query, cursor: pageParam ?? undefined },
      })) as Page<PageItem<E>>,
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: useCallback(
      ({ pages }: InfiniteData<Page<PageItem<E>>>) => {
        const maskedPages = masking
          ? ((pages as EndpointResponse<E>[]).map(masking.maskResponse) as typeof pages)
          : pages;
        const items = maskedPages.flatMap((page) => page.items);
        return select ? select(items) : (items as Selected[]);
      },
      [masking, select],
    ),
  });
  return masking?.guardResult(result) ?? result;
}

/** After a successful call, refetches the endpoint's tags before it resolves. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  onSuccess?: (response: EndpointResponse<E>, input: EndpointInput<E>) => void,
): MutationResult<EndpointInput<E>, EndpointResponse<E>> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: EndpointInput<E>) => api.call(endpoint, input),
    async onSuccess(response, input) {
      onSuccess?.(response, input);
      await invalidateTags(queryClient, resolveTags(endpoint, getParams(input)));
    },
  });
}

interface SharedOptions {
  queryKey: QueryKey;
  enabled: boolean;
  meta: QueryMetadata;
}

function useSharedOptions<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  {
    enabled = true,
    isPersisted = false,
    keepsPreviousData,
    ...timing
  }: ApiQueryOptions<never, never>,
): SharedOptions {
  const userId = useUserId();
  return {
    ...timing,
    ...(keepsPreviousData && { placeholderData: keepPreviousData }),
    // A search has a query for each keystroke, which would otherwise stay in memory.
    ...(keepsPreviousData && !isPersisted && { gcTime: 0 }),
    queryKey: getQueryKey(endpoint, input, userId),
    enabled: enabled && (endpoint.access !== 'user' || userId !== null),
    meta: {
      tags: resolveTags(endpoint, getParams(input)),
      isPersisted,
      userId: endpoint.access === 'public' ? null : userId,
    },
  };
}

function getParams(input: object): Record<string, string> | undefined {
  return 'params' in input ? (input.params as Record<string, string>) : undefined;
}

import {
  ApiError,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  NetworkError,
} from '@combat/contract';
import {
  type MutationKey,
  QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useLogoutIfAccessDenied, useNotify } from 'react-admin';

import { api } from './client';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // react-admin resets an open form to a refetched record, which discards unsaved changes.
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
      retry: (failureCount, error) =>
        failureCount < 2 && !(error instanceof ApiError && error.status < 500),
    },
    mutations: { networkMode: 'always' },
  },
});

/** The text that staff see for a failed call. */
export function getErrorMessage(error: Error): string {
  return error instanceof NetworkError
    ? 'The server did not answer. Check your connection and try again.'
    : error.message;
}

/** For an endpoint that is not a list or record of the data provider. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options?: Pick<
    UseQueryOptions<EndpointResponse<E>>,
    'enabled' | 'refetchInterval' | 'placeholderData'
  >,
): UseQueryResult<EndpointResponse<E>> {
  const callEndpoint = useSessionGuard((input: EndpointInput<E>) => api.call(endpoint, input));
  return useQuery({
    ...options,
    queryKey: [endpoint.method, endpoint.path, input],
    queryFn: () => callEndpoint(input),
  });
}

/** Shows an error as a notification. A success shows `successMessage` and refetches the page's data. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  successMessage?: string,
): UseMutationResult<EndpointResponse<E>, Error, EndpointInput<E>> {
  const callEndpoint = (input: EndpointInput<E>): Promise<EndpointResponse<E>> =>
    api.call(endpoint, input);
  return useNotifyingMutation(callEndpoint, async () => {
    await queryClient.invalidateQueries();
    return successMessage;
  });
}

/** Runs any request, such as an upload. `onSuccess` may return the notification's text. */
export function useNotifyingMutation<Input, Output>(
  mutationFn: (input: Input) => Promise<Output>,
  onSuccess?: (output: Output) => Promise<string | undefined> | string | undefined,
  mutationKey?: MutationKey,
): UseMutationResult<Output, Error, Input> {
  const notify = useNotify();
  return useMutation({
    mutationFn: useSessionGuard(mutationFn),
    mutationKey,
    onError: (error) => notify(getErrorMessage(error), { type: 'error', multiLine: true }),
    async onSuccess(output) {
      const message = await onSuccess?.(output);
      if (message) notify(message, { type: 'success' });
    },
  });
}

/** Returns a function that calls `sendRequest`, and signs out when the session has ended. */
function useSessionGuard<Input, Output>(
  sendRequest: (input: Input) => Promise<Output>,
): (input: Input) => Promise<Output> {
  const signOutIfUnauthorized = useLogoutIfAccessDenied();
  return (input) =>
    sendRequest(input).catch(async (error: unknown) => {
      await signOutIfUnauthorized(error);
      throw error;
    });
}

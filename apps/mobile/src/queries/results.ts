import {
  ApiError,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  NetworkError,
} from '@combat/contract';
import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';

export type QueryResult<Data> = UseQueryResult<Data>;
export type PagedQueryResult<Item> = UseInfiniteQueryResult<Item[]>;
export type MutationResult<Input, Output> = UseMutationResult<Output, Error, Input>;
export type EndpointMutation<E extends Endpoint> = MutationResult<
  EndpointInput<E>,
  EndpointResponse<E>
>;

/** The text that a fan sees for a failed query or mutation. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return Object.values(error.fields ?? {})[0] ?? error.message;
  if (error instanceof NetworkError)
    return 'We can’t reach the server. Check your connection and try again.';
  return 'Something went wrong. Try again.';
}

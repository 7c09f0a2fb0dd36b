import type { Endpoint, EndpointInput, EndpointResponse } from './endpoint';
import { ApiError, NetworkError } from './errors';
import { errorResponseSchema } from './schemas';

export const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiClientOptions {
  baseUrl: string;
  getToken: () => string | undefined;
  /** Further headers of each request. */
  getHeaders?: () => Record<string, string>;
  /** Called with the session token that the server refused. */
  onUnauthorized?: (token: string) => void;
}

export interface ApiClient {
  call<E extends Endpoint>(endpoint: E, input: EndpointInput<E>): Promise<EndpointResponse<E>>;
  call<E extends Endpoint & { params?: never; query?: never; body?: never }>(
    endpoint: E,
  ): Promise<EndpointResponse<E>>;
}

type QueryValue = string | number | boolean;

export interface RequestParts {
  params?: Record<string, QueryValue>;
  query?: Record<string, QueryValue | QueryValue[] | undefined>;
  headers?: Record<string, string>;
  body?: unknown;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  async function callEndpoint(endpoint: Endpoint, input: RequestParts = {}): Promise<unknown> {
    // Public responses are identical for all users, so shared caches may store them.
    const token = endpoint.access === 'public' ? undefined : options.getToken();
    const { status, payload } = await fetchJson(options.baseUrl + buildPath(endpoint, input), {
      method: endpoint.method,
      headers: {
        ...options.getHeaders?.(),
        ...input.headers,
        ...(token !== undefined && { authorization: `Bearer ${token}` }),
        ...(input.body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(input.body),
    });
    if (status < 400) return endpoint.response?.parse(payload);
    if (status === 401 && token !== undefined) options.onUnauthorized?.(token);
    throw parseApiError(status, payload);
  }
  return { call: callEndpoint };
}

export function buildPath(
  endpoint: Pick<Endpoint, 'path'>,
  { params = {}, query = {} }: RequestParts,
): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const queryString = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]) =>
      [value ?? []].flat().map((item): [string, string] => [name, String(item)]),
    ),
  ).toString();
  return queryString === '' ? path : `${path}?${queryString}`;
}

async function fetchJson(
  url: string,
  init: RequestInit,
): Promise<{ status: number; payload: unknown }> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return { status: response.status, payload: isJson ? await response.json() : undefined };
  } catch (cause) {
    throw new NetworkError(`${init.method} request received no response`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** A proxy in front of the server can answer with an error that is not in the API's format. */
export function parseApiError(status: number, payload: unknown): ApiError {
  const error = errorResponseSchema.safeParse(payload).data?.error;
  if (error) return new ApiError(status, error.code, error.message, error.fields);
  return status === 413
    ? new ApiError(status, 'invalid_request', 'This is too large to send.')
    : new ApiError(status, 'unavailable', 'The service is unavailable. Try again in a moment.');
}

/** An error response: thrown by a handler on the server, and again by the client that receives it. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

/** No response arrived: the device is offline, the server is unreachable or the request timed out. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

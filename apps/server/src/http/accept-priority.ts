import type { RequestListener, Server } from 'node:http';

/** Bounds the delay of a request while connections arrive without a pause. */
export const MAX_DEFERRAL_TURN_COUNT = 100;

/**
 * Passes the requests of `server` to `handleRequest`, but defers them until no connection waits to
 * be accepted. libuv accepts one connection per turn of the event loop and reads every open one.
 * A busy process has few turns, so new connections would otherwise wait until they time out.
 */
export function handleRequestsAfterAccepts(server: Server, handleRequest: RequestListener): void {
  const deferredRequests: Parameters<RequestListener>[] = [];
  let acceptCount = 0;

  function endTurn(turnCount: number): void {
    if (acceptCount >= turnCount && turnCount < MAX_DEFERRAL_TURN_COUNT) {
      setImmediate(endTurn, turnCount + 1);
      return;
    }
    acceptCount = 0;
    for (const [request, response] of deferredRequests.splice(0)) handleRequest(request, response);
  }

  server.on('connection', () => {
    if (acceptCount++ === 0) setImmediate(endTurn, 1);
  });
  server.on('request', (request, response) => {
    if (acceptCount === 0) handleRequest(request, response);
    else deferredRequests.push([request, response]);
  });
}

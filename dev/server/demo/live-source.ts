import type { ServerContext } from '@combat/server/server-context';
import type { StopFunction } from '@combat/server/server-module';

export async function startDemoLiveSource(_context: ServerContext): Promise<StopFunction> {
  return async () => {};
}

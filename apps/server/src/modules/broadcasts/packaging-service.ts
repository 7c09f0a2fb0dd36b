import { SECOND_MS } from '@combat/domain';
import { asyncNoop } from 'es-toolkit';

import { startPolling } from '../../jobs/polling';
import type { ServerContext } from '../../server-context';
import type { StopFunction } from '../../server-module';
import { findMissingPrograms } from '../transcoding';
import { acquireLease } from './leases';
import { Packager } from './packager';

/** Every worker that can package competes for the leases of the open broadcasts. */
export async function startPackagingService(context: ServerContext): Promise<StopFunction> {
  const { config, database, logger } = context;
  if (!config.MEDIAMTX_API_URL) return asyncNoop;
  const missingPrograms = await findMissingPrograms(config);
  if (missingPrograms.length > 0) {
    logger.warn({ missingPrograms }, 'This worker cannot package broadcasts');
    return asyncNoop;
  }

  const runs = new Map<string, { packager: Packager; completion: Promise<unknown> }>();
  const stopPolling = startPolling(
    { logger, name: 'Broadcast lease acquisition', intervalMs: SECOND_MS },
    async () => {
      const broadcast = await acquireLease(database, [...runs.keys()]);
      if (!broadcast) return;
      logger.info({ broadcastId: broadcast.id }, 'Packaging a broadcast');
      const packager = new Packager(context, broadcast);
      const completion = packager
        .run()
        .catch((error: unknown) => logger.warn({ err: error }, 'Packager failed'))
        .finally(() => runs.delete(broadcast.id));
      runs.set(broadcast.id, { packager, completion });
    },
  );

  return async () => {
    await stopPolling();
    for (const { packager } of runs.values()) packager.stop();
    await Promise.all([...runs.values()].map(({ completion }) => completion));
  };
}

import { deleteMe } from '@combat/contract';

import { publishChange } from '../../database/changes';
import type { Database } from '../../database/connection';
import { enqueueJob } from '../../jobs/enqueue-job';
import { deleteUser } from '../../modules/accounts';
import { leaveAllLeagues } from '../../modules/leagues';
import { deletePlayerScores } from '../../modules/picks';
import type { ServerModule } from '../../server-module';

async function deleteAccount(database: Database, userId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    // Scoring locks user rows while it holds its own lock, so that lock is taken first here too.
    await deletePlayerScores(transaction, userId);
    await leaveAllLeagues(transaction, userId);
    await deleteUser(transaction, userId);
    // Removes the user id from alert_account_deltas.
    await enqueueJob(transaction, 'compactCounters', {});
    await publishChange(transaction, ['prizes']);
  });
}

export const deleteAccountUseCase: ServerModule = {
  registerRoutes(router, { database }) {
    router.register(deleteMe, ({ session }) => deleteAccount(database, session.userId));
  },
};

import { deleteMe } from '@combat/contract';

import type { Database } from '../../database/connection';
import { deleteUser } from '../../modules/accounts';
import type { ServerModule } from '../../server-module';

export async function deleteAccount(database: Database, userId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await deleteUser(transaction, userId);
  });
}

export const deleteAccountUseCase: ServerModule = {
  registerRoutes(router, { database }) {
    router.register(deleteMe, ({ session }) => deleteAccount(database, session.userId));
  },
};

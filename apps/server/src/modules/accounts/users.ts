import { ApiError, type getMe } from '@combat/contract';
import type { StaffRole } from '@combat/domain';
import type { Selectable } from 'kysely';

import { publishUserChange } from '../../database/changes';
import type { Database, Transaction } from '../../database/connection';
import type { Users } from '../../database/generated-types';
import { createNotFoundError } from '../../http/errors';
import type { HandlerOutput } from '../../http/router';
import { getEntitlement } from '../billing';
import { publishPlayerNameChange } from '../picks';

export async function getUser(
  database: Database,
  userId: string,
): Promise<HandlerOutput<typeof getMe>> {
  const user = await database
    .selectFrom('users')
    .select(['id', 'email as authSubject', 'displayName', 'createdAt', 'staffRole'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('account'));
  return { ...user, ...(await getEntitlement(database, userId)) };
}

/** Returns the account with this address, and creates it when it is absent. */
export function upsertUser(database: Database, email: string): Promise<Selectable<Users>> {
  return database
    .insertInto('users')
    .values({ email, createdAt: new Date() })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function setDisplayName(
  database: Database,
  userId: string,
  displayName: string | null,
): Promise<void> {
  await database
    .updateTable('users')
    .set({ displayName })
    .where('id', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('account'));
  await publishUserChange(database, userId, ['my-account']);
  await publishPlayerNameChange(database, userId);
}

export async function setStaffRole(
  transaction: Transaction,
  email: string,
  staffRole: StaffRole | null,
): Promise<Selectable<Users>> {
  const user = await upsertUser(transaction, email);
  if (user.staffRole === 'admin' && staffRole !== 'admin')
    await assertOtherAdminExists(transaction, user.id);
  await transaction.updateTable('users').set({ staffRole }).where('id', '=', user.id).execute();
  await publishUserChange(transaction, user.id, ['my-account']);
  return { ...user, staffRole };
}

/** Foreign keys delete the user's other rows, and anonymize purchases and orders. */
export async function deleteUser(transaction: Transaction, userId: string): Promise<void> {
  const user = await transaction
    .deleteFrom('users')
    .where('id', '=', userId)
    .returning(['email', 'staffRole'])
    .executeTakeFirst();
  if (!user) return;
  if (user.staffRole === 'admin') await assertOtherAdminExists(transaction, userId);
  await transaction.deleteFrom('signInChallenges').where('email', '=', user.email).execute();
  await publishUserChange(transaction, userId, ['my-account']);
}

async function assertOtherAdminExists(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('staffRole', '=', 'admin')
    .where('id', '<>', userId)
    .forShare()
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          409,
          'last_admin',
          'This is the only admin. Make someone else an admin first.',
        ),
    );
}

import { hash, randomBytes, randomUUID } from 'node:crypto';

import type { StaffRole } from '@combat/domain';
import type { Database } from '@combat/server/database/connection';
import { createSession, upsertUser } from '@combat/server/modules/accounts';
import { sql } from 'kysely';

export interface SignedInUser {
  id: string;
  token: string;
}

export interface UserValues {
  email?: string;
  displayName?: string;
  staffRole?: StaffRole;
}

/** Opens a session for the account with `email`, which is created if it is absent. */
export async function createSignedInUser(
  database: Database,
  { email = `${randomUUID()}@example.com`, ...profile }: UserValues = {},
) {
  const { id } = await upsertUser(database, email);
  await database
    .updateTable('users')
    .set({ email, ...profile })
    .where('id', '=', id)
    .execute();
  return { id, email, token: await createSession(database, id) };
}

/** Creates many signed-in accounts in one statement. */
export async function createSignedInFans(
  database: Database,
  fanCount: number,
): Promise<SignedInUser[]> {
  const fans = Array.from({ length: fanCount }, () => ({
    id: randomUUID(),
    token: randomBytes(32).toString('base64url'),
  }));
  const now = new Date();
  await sql`
    with fans (id, token_hash) as (
      select * from unnest(${fans.map((fan) => fan.id)}::uuid[], ${fans.map((fan) => hash('sha256', fan.token))}::text[])
    ), new_users as (
      insert into users (id, email, created_at) select id, id || '@example.com', ${now} from fans
    )
    insert into sessions (user_id, token_hash, expires_at, staff_active_at)
    select id, decode(token_hash, 'hex'), ${now}::timestamptz + interval '180 days', ${now} from fans
  `.execute(database);
  return fans;
}

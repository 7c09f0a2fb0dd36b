import { hash, randomBytes, randomUUID } from 'node:crypto';

import type { Database } from '@combat/server/database/connection';
import { sql } from 'kysely';

export interface SignedInFan {
  id: string;
  token: string;
}

/** Creates many signed-in accounts in one statement. */
export async function createSignedInFans(
  database: Database,
  fanCount: number,
): Promise<SignedInFan[]> {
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

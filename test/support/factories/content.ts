import { publishChange } from '@combat/server/database/changes';
import type { Articles } from '@combat/server/database/generated-types';
import { type Insertable, sql } from 'kysely';

import type { TestServer, TestStorage } from '../test-server';

/** Creates an article that is already published. */
export async function createArticle(
  server: TestStorage,
  values: Partial<Insertable<Articles>> = {},
) {
  const article = await server.database
    .insertInto('articles')
    .values({ title: 'Headline', body: 'Body', publishedAt: new Date(), ...values })
    .returningAll()
    .executeTakeFirstOrThrow();
  await publishChange(server.database, ['articles']);
  await server.context.changes.flush();
  return article;
}

/** Creates "Fighter 00001" and its successors, with every optional field filled in. */
export async function createNumberedFighters(server: TestServer, fighterCount: number) {
  await sql`
    insert into fighters (name, search_text, nickname, weight_class, height_cm, reach_cm, stance)
    select name, lower(name), 'The Long Nickname', 'Light Heavyweight', 190, 195, 'Orthodox'
    from generate_series(1, ${fighterCount}::integer) as number,
      concat('Fighter ', lpad(number::text, 5, '0')) as name
  `.execute(server.database);
  await sql`analyze fighters`.execute(server.database);
  await publishChange(server.database, ['fighters']);
  await server.context.changes.flush();
}

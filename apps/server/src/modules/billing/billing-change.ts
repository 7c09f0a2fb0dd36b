import { type RawBuilder, sql } from 'kysely';

import { CHANGE_CHANNEL } from '../../database/changes';

/** Publishes `my-billing` for the `user_id` of each row that selects this expression. */
export const BILLING_CHANGE: RawBuilder<unknown> = sql`
  pg_notify(${CHANGE_CHANNEL}, json_build_object('tags', array['my-billing'], 'userId', user_id)::text)
`;

import type { AlertTopic, SpoilerSettings } from '@combat/domain';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../database/connection';
import { selectCounter } from '../counters';
import { isWatchingEvent } from '../playback';
import type { Alert } from './alert-queue';

export interface Recipient {
  deviceId: number;
  pushToken: string;
  /** Null for a fan who has never used spoiler mode. */
  spoilerSettings: SpoilerSettings | null;
}

/** A condition on `device` and its `account`'s preferences. */
type Audience = RawBuilder<unknown>;

function getTopicAudience(topic: AlertTopic): Audience {
  return sql`(coalesce(account.preferences, device.guest_preferences) ->> ${topic})::boolean`;
}

/** Evaluated for each batch, so an opt-out or a withdrawn article takes effect during a fan-out. */
export function getAlertAudience({ type, subjectId, eventId, userId }: Alert): Audience {
  switch (type) {
    case 'tuneIn':
    case 'tickets':
      return getTopicAudience(type);
    case 'results':
      return sql`${getTopicAudience(type)} and not ${isWatchingEvent(sql`device.user_id`, eventId)}`;
    case 'news':
      return sql`${getTopicAudience(type)} and exists (
        select from articles where id = ${subjectId} and published_at <= ${new Date()}
      )`;
    case 'fighterNext':
      return sql`${getTopicAudience(type)} and device.user_id in (
        select user_id from bouts join favourites on fighter_id in (red_fighter_id, blue_fighter_id)
        where bouts.id = ${subjectId}
      )`;
    case 'timeChange':
      return sql`device.id in (select device_id from device_reminders where segment_id = ${subjectId})`;
    case 'prize':
      return sql`device.user_id = ${userId}`;
  }
}

export async function countRecipients(database: Database, audience: Audience): Promise<number> {
  const { rows } = await sql<{
    count: number;
  }>`select count(*) from ${getDevices(audience)}`.execute(database);
  return rows[0]?.count ?? 0;
}

/** Equals `countRecipients` for the topic's audience, without reading each device. */
export async function countTopicRecipients(database: Database, topic: AlertTopic): Promise<number> {
  const compactedCount = selectCounter('alert_recipients', sql`subject = ${topic}`);
  const { count } = await database
    .selectFrom('pendingRecipientDeltas')
    .select(sql<number>`${compactedCount} + coalesce(sum(delta), 0)::bigint`.as('count'))
    .where('topic', '=', topic)
    .executeTakeFirstOrThrow();
  return count;
}

export async function listRecipients(
  database: Database,
  audience: Audience,
  { afterDeviceId, limit }: { afterDeviceId: number; limit: number },
): Promise<Recipient[]> {
  const { rows } = await sql<Recipient>`
    select device.id as device_id, device.push_token, coalesce(
      (select settings from spoiler_settings where user_id = device.user_id),
      device.guest_spoiler_settings
    ) as spoiler_settings
    from ${getDevices(audience)} and device.id > ${afterDeviceId}
    order by device.id limit ${limit}
  `.execute(database);
  return rows;
}

function getDevices(audience: Audience): RawBuilder<unknown> {
  return sql`
    alert_devices as device left join alert_preferences as account using (user_id)
    where device.push_token is not null and ${audience}
  `;
}

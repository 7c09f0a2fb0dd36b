import { addMs, DAY_MS, foldText } from '@combat/domain';

import { DEMO_ADMIN_EMAIL, type DemoSeed } from '../demo-seed';

const NICKNAMES = [
  'Southpaw',
  'Cageside',
  'Kimura',
  'Uppercut',
  'Clinch',
  'Sprawl',
  'Overhand',
  'Guillotine',
  'Headkick',
  'Scorecard',
];
const GIVEN_NAMES =
  'Ana Ben Chidi Dara Elif Femi Greta Hugo Ines Jonah Kasia Leo Mei Nuno Orla'.split(' ');

const DEMO_FANS = NICKNAMES.flatMap((nickname) =>
  GIVEN_NAMES.map((givenName) => ({
    displayName: `${nickname} ${givenName}`,
    email: `${foldText(nickname)}.${foldText(givenName)}@example.com`,
  })),
);

/** The admin plays too, so that the account with which a newcomer signs in has points and a league. */
export const DEMO_PLAYER_EMAILS = [DEMO_ADMIN_EMAIL, ...DEMO_FANS.map((fan) => fan.email)];

const LEAGUE_MEMBER_EMAILS = DEMO_PLAYER_EMAILS.filter((_, index) => index % 19 === 0);

export async function seedFans({ transaction, now }: DemoSeed): Promise<void> {
  await transaction
    .insertInto('users')
    .values(
      DEMO_FANS.map((fan, index) => ({ ...fan, createdAt: addMs(now, -(200 + index) * DAY_MS) })),
    )
    .execute();
  const league = await transaction
    .insertInto('leagues')
    .values({ name: 'Saturday Night Judges', inviteCode: 'JUDGES23' })
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('leagueMembers')
    .columns(['leagueId', 'userId'])
    .expression(
      transaction
        .selectFrom('users')
        .select((builder) => [builder.val(league.id).as('leagueId'), 'id'])
        .where('email', 'in', LEAGUE_MEMBER_EMAILS)
        .orderBy('email'),
    )
    .execute();
}

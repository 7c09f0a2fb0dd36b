import { brand, formatCount } from '@combat/domain';

import type { ServerContext } from '../../server-context';

/** Sends nothing when the email was sent before or the winner has deleted the account. */
export async function sendPrizeEmail(
  { database, mailer }: ServerContext,
  { prizeId }: { prizeId: string },
): Promise<void> {
  const award = await database
    .selectFrom('prizeAwards')
    .innerJoin('contests', 'contests.id', 'prizeAwards.contestId')
    .innerJoin('users', 'users.id', 'prizeAwards.userId')
    .select(['users.email', 'contests.name', 'prizeAwards.title', 'prizeAwards.points'])
    .where('prizeAwards.id', '=', prizeId)
    .where('prizeAwards.emailedAt', 'is', null)
    .executeTakeFirst();
  if (!award) return;

  await mailer.sendEmail({
    to: award.email,
    subject: `You won a prize in the ${brand.name} pick game`,
    text: [
      `Congratulations! Your ${formatCount(award.points, 'point')} in ${award.name} won you this prize:`,
      award.title,
      `${brand.name} will write to this address to arrange delivery. Claiming a prize is free, and we never ask for payment details.`,
    ].join('\n\n'),
  });
  await database
    .updateTable('prizeAwards')
    .set({ emailedAt: new Date() })
    .where('id', '=', prizeId)
    .execute();
}

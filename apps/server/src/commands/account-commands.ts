import { emailSchema } from '@combat/contract';
import { STAFF_ROLES, type StaffRole } from '@combat/domain';
import { Argument, type Command, InvalidArgumentError } from 'commander';

import { coreConfigSchema } from '../config/core-config';
import { parseEnvironment } from '../config/parse-environment';
import type { Database } from '../database/connection';
import { writeAuditEntry } from '../http/audit-log';
import { createStaffChallenge, setStaffRole } from '../modules/accounts';
import { withDatabase } from './command-database';

export function registerAccountCommands(program: Command): void {
  program
    .command('grant-role')
    .description('give an account a staff role, creating the account if it is absent')
    .argument('<email>', 'email address', parseEmail)
    .addArgument(new Argument('<role>').choices(STAFF_ROLES))
    .action((email: string, role: StaffRole) =>
      withDatabase((database) => grantRole(database, email, role)),
    );

  program
    .command('issue-code')
    .description('print a console sign-in code for a staff member, without sending an email')
    .argument('<email>', 'email address', parseEmail)
    .action((email: string) => withDatabase((database) => issueCode(database, email)));
}

async function grantRole(database: Database, email: string, staffRole: StaffRole): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const user = await setStaffRole(transaction, email, staffRole);
    await writeAuditEntry(transaction, {
      actorId: null,
      action: 'Grant a staff role',
      route: 'cli grant-role',
      targetId: user.id,
      details: { staffRole },
    });
  });
  console.log(`${email} has the role ${staffRole}.`);
}

async function issueCode(database: Database, email: string): Promise<void> {
  const config = parseEnvironment(coreConfigSchema, process.env);
  const { userId, challengeId, code } = await createStaffChallenge({ database, config }, email);
  await writeAuditEntry(database, {
    actorId: null,
    action: 'Issue a sign-in code',
    route: 'cli issue-code',
    targetId: userId,
  });
  console.log(
    `Open ${config.PUBLIC_URL}/admin/#/login?challengeId=${challengeId} and enter the code ${code}.`,
  );
}

function parseEmail(value: string): string {
  const result = emailSchema.safeParse(value);
  if (!result.success) throw new InvalidArgumentError('Expected an email address.');
  return result.data;
}

import { randomUUID } from 'node:crypto';

import type { Command } from 'commander';

import type { MediaStore } from '../interfaces/media-store';
import { BILLING_WEBHOOK_PATH } from '../modules/billing';
import { PAYMENT_WEBHOOK_PATH } from '../modules/tickets';
import { describeError } from '../process';
import { createProductionDependencies } from '../production-dependencies';
import type { ServerDependencies } from '../server-context';

const MIN_POSTGRESQL_VERSION = 15;

/** Reading this id tests a key. It is fixed, because RevenueCat creates each customer that is read. */
const UNUSED_ID = '00000000-0000-4000-8000-000000000000';

export function registerCheckConfigCommand(program: Command): void {
  program
    .command('check-config')
    .description('test the database, SMTP, storage and provider keys, and print the webhook URLs')
    .action(checkConfig);
}

async function checkConfig(): Promise<void> {
  const dependencies = await createProductionDependencies(process.env);
  const { config, pool, mailer, mediaStore, billingProvider, paymentGateway, pushSender } =
    dependencies;
  const checks: Record<string, (() => Promise<unknown>) | null> = {
    'Database (DATABASE_URL)': () => checkDatabase(dependencies),
    'Email (SMTP_URL)': () => mailer.verifyConnection(),
    'Media storage (MEDIA_DIRECTORY or S3_*)': () => checkMediaStore(mediaStore),
    'Subscriptions and pay-per-view (REVENUECAT_*)':
      billingProvider && (() => billingProvider.listTransactions(UNUSED_ID)),
    'Ticket payments (STRIPE_*)': paymentGateway && (() => paymentGateway.verifyCredentials()),
    'Push access token (EXPO_ACCESS_TOKEN)': process.env.EXPO_ACCESS_TOKEN
      ? () => pushSender.getReceipts([UNUSED_ID])
      : null,
  };
  for (const [name, runCheck] of Object.entries(checks)) {
    try {
      await runCheck?.();
      console.log(`${name}: ${runCheck ? 'ok' : 'not configured'}`);
    } catch (error) {
      console.log(`${name}: FAILED. ${describeError(error)}`);
      process.exitCode = 1;
    }
  }
  await pool.end();
  console.log(`\nRevenueCat webhook: ${config.PUBLIC_URL}${BILLING_WEBHOOK_PATH}`);
  console.log(`Stripe webhook: ${config.PUBLIC_URL}${PAYMENT_WEBHOOK_PATH}`);
}

async function checkDatabase({ pool }: ServerDependencies): Promise<void> {
  const { rows } = await pool.query<{ version: number }>(
    "select current_setting('server_version_num')::integer / 10000 as version",
  );
  const version = Number(rows[0]?.version);
  if (version < MIN_POSTGRESQL_VERSION)
    throw new Error(`PostgreSQL ${version} is older than ${MIN_POSTGRESQL_VERSION}`);
}

async function checkMediaStore(mediaStore: MediaStore): Promise<void> {
  const directory = `check-config-${randomUUID()}`;
  const key = `${directory}/probe`;
  const content = Buffer.from(directory);
  await mediaStore.putObject(key, content);
  const storedContent = await mediaStore.getObject(key);
  await mediaStore.deleteDirectory(directory);
  if (!storedContent?.equals(content))
    throw new Error(`Media key "${key}" does not return the content that was stored`);
}

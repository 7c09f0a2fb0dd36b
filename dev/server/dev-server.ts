import type { AddressInfo } from 'node:net';

import { createDiskMediaStore } from '@combat/server/adapters/disk-media-store';
import { createSmtpMailer } from '@combat/server/adapters/smtp-mailer';
import { buildServer, type Server } from '@combat/server/build-server';
import { type Environment, parseEnvironment } from '@combat/server/config/parse-environment';
import { serverConfigSchema } from '@combat/server/config/server-config';
import { createPool } from '@combat/server/database/connection';
import { createLogger } from '@combat/server/logger';
import type { ServerDependencies } from '@combat/server/server-context';

import { prepareDevDatabase } from './dev-schema';
import { type BillingSandbox, createBillingSandbox } from './sandbox/billing-sandbox';
import { registerDevRoutes } from './sandbox/dev-routes';
import { type EmailSandbox, type ReceivedEmail, startEmailSandbox } from './sandbox/email-sandbox';
import { createFightNightSandbox } from './sandbox/fight-night-sandbox';
import { createPaymentSandbox, type PaymentSandbox } from './sandbox/payment-sandbox';
import { createPushSandbox, type PushSandbox } from './sandbox/push-sandbox';

export interface DevServerOptions {
  /** Must contain DATABASE_URL and PORT. */
  environment: Environment;
  mediaDirectory: string;
  /** Replaces stand-ins, such as a fake by its production adapter. */
  dependencies?: Partial<ServerDependencies>;
  onEmail?: (email: ReceivedEmail) => void;
}

export interface DevServer extends Server {
  email: EmailSandbox;
  billing: BillingSandbox;
  payments: PaymentSandbox;
  push: PushSandbox;
  /** Resolves to the loopback origin. */
  listen(): Promise<string>;
}

/** The production server with stand-ins for the outside services, and the /dev routes. */
export async function createDevServer({
  environment,
  mediaDirectory,
  dependencies,
  onEmail,
}: DevServerOptions): Promise<DevServer> {
  const config = parseEnvironment(serverConfigSchema, {
    PUBLIC_URL: `http://localhost:${environment.PORT}`,
    SECRET_KEY: 'development-key-for-demo-data-only',
    LOG_LEVEL: 'warn',
    ...environment,
  });
  const logger = createLogger(config.LOG_LEVEL);
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, (error) =>
    logger.debug({ err: error }, 'Database connection failed'),
  );
  await prepareDevDatabase(pool);

  const getServerUrl = (): string =>
    `http://127.0.0.1:${(server.app.server.address() as AddressInfo).port}`;
  const email = await startEmailSandbox(onEmail);
  const billing = await createBillingSandbox({ pool, getServerUrl });
  const payments = await createPaymentSandbox({ pool, getServerUrl });
  const push = await createPushSandbox({ pool, getServerUrl });
  const sandboxes = [email, createFightNightSandbox(), billing, payments, push];

  const server: Server = await buildServer({
    config,
    logger,
    pool,
    mailer: createSmtpMailer({ SMTP_URL: email.smtpUrl, EMAIL_FROM: 'no-reply@example.com' }),
    mediaStore: createDiskMediaStore(mediaDirectory),
    errorReporter: { reportError: (error, tags) => console.error(tags, error) },
    billingProvider: billing.provider,
    paymentGateway: payments.gateway,
    pushSender: push.sender,
    ...dependencies,
  });
  await registerDevRoutes(server.app, server.context, sandboxes);

  return {
    ...server,
    email,
    billing,
    payments,
    push,
    async listen() {
      await server.app.listen({ host: config.HOST, port: config.PORT });
      return getServerUrl();
    },
    async close() {
      await server.close();
      for (const sandbox of sandboxes) await sandbox.close?.();
      await pool.end();
    },
  };
}

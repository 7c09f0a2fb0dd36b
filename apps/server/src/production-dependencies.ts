import { createBillingProvider } from './adapters/billing-provider';
import { createErrorReporter } from './adapters/error-reporter';
import { createExpoPushSender } from './adapters/expo-push-sender';
import { createMediaStore } from './adapters/media-store';
import { createPaymentGateway } from './adapters/payment-gateway';
import { createSmtpMailer, smtpConfigSchema } from './adapters/smtp-mailer';
import { type Environment, parseEnvironment } from './config/parse-environment';
import { serverConfigSchema } from './config/server-config';
import { createPool } from './database/connection';
import { createLogger } from './logger';
import type { ServerDependencies } from './server-context';

/** Each adapter reads its own variables, and loads its SDK only when it is configured. */
export async function createProductionDependencies(
  environment: Environment,
): Promise<ServerDependencies> {
  const config = parseEnvironment(serverConfigSchema.extend(smtpConfigSchema.shape), environment);
  const logger = createLogger(config.LOG_LEVEL);
  return {
    config,
    logger,
    pool: createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, (error) =>
      logger.warn({ err: error }, 'Database connection failed'),
    ),
    mailer: createSmtpMailer(config),
    mediaStore: await createMediaStore(environment),
    errorReporter: await createErrorReporter(environment),
    billingProvider: createBillingProvider(environment),
    paymentGateway: await createPaymentGateway(environment),
    pushSender: createExpoPushSender(environment),
  };
}

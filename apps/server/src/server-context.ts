import type pg from 'pg';
import type { Logger } from 'pino';

import type { ServerConfig } from './config/server-config';
import type { ChangeListener } from './database/change-listener';
import type { Database } from './database/connection';
import type { BillingProvider } from './interfaces/billing-provider';
import type { ErrorReporter } from './interfaces/error-reporter';
import type { Mailer } from './interfaces/mailer';
import type { MediaStore } from './interfaces/media-store';
import type { PaymentGateway } from './interfaces/payment-gateway';
import type { PushSender } from './interfaces/push-sender';

/** What an entry point passes to `buildServer`. A null provider disables its feature. */
export interface ServerDependencies {
  config: ServerConfig;
  logger: Logger;
  pool: pg.Pool;
  mailer: Mailer;
  mediaStore: MediaStore;
  errorReporter: ErrorReporter;
  billingProvider: BillingProvider | null;
  paymentGateway: PaymentGateway | null;
  pushSender: PushSender;
}

export interface ServerContext extends ServerDependencies {
  database: Database;
  /** For the statements of the peak path. See `createPreparedDatabase`. */
  preparedDatabase: Database;
  changes: ChangeListener;
}

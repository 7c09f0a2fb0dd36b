import { z } from 'zod';

import { type Environment, parseEnvironment } from '../config/parse-environment';
import type { ErrorReporter } from '../interfaces/error-reporter';
import { redactEmailAddresses } from '../logger';

const sentryConfigSchema = z.object({ SENTRY_DSN: z.url().optional() });

/** Reports to Sentry. Without SENTRY_DSN, errors are in the log only. */
export async function createErrorReporter(environment: Environment): Promise<ErrorReporter> {
  const { SENTRY_DSN } = parseEnvironment(sentryConfigSchema, environment);
  if (SENTRY_DSN === undefined) return { reportError: () => undefined };

  const Sentry = await import('@sentry/node');
  Sentry.init({
    dsn: SENTRY_DSN,
    // The default integrations instrument every request, and attach URLs that contain tokens.
    defaultIntegrations: false,
    beforeSend(event) {
      for (const exception of event.exception?.values ?? []) {
        exception.value &&= redactEmailAddresses(exception.value);
      }
      return event;
    },
  });
  return {
    reportError(error, { source, userId }) {
      Sentry.captureException(error, { tags: { source }, user: { id: userId } });
    },
  };
}

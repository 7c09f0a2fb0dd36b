import { type Logger, pino } from 'pino';

import type { ServerConfig } from './config/server-config';

const EMAIL_ADDRESS_PATTERN = /[\w.+'%-]+@[a-z\d-]+(\.[a-z\d-]+)*\.[a-z]{2,}/gi;

/** SMTP and PostgreSQL errors quote the values that they refused. */
export function redactEmailAddresses(text: string): string {
  return text.replace(EMAIL_ADDRESS_PATTERN, '[email]');
}

export function createLogger(level: ServerConfig['LOG_LEVEL']): Logger {
  // Fastify and its plugins log a request's URL, which can contain a media token, under these keys.
  return pino({ level, serializers: { err: serializeError }, redact: ['path', 'req.url'] });
}

/** Omits an error's own properties, which can hold rows, headers and credentials. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: redactEmailAddresses(String(error)) };
  return {
    type: error.name,
    code: (error as NodeJS.ErrnoException).code,
    stack: redactEmailAddresses(error.stack ?? error.message),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

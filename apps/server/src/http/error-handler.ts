import { ApiError, type ErrorResponse } from '@combat/contract';
import { camelCase } from 'es-toolkit';
import type { FastifyError, FastifyReply } from 'fastify';
import pg from 'pg';

import { DatabaseUnreachableError } from '../database/outage-guard';
import { createFieldError, createValidationError } from './errors';

const MAX_REPORTED_FIELDS = 20;

/** Returns the response for a bad request or a known outage, and undefined for any other fault. */
export function toApiError(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error instanceof pg.DatabaseError) return convertDatabaseError(error);
  if (error instanceof DatabaseUnreachableError)
    return new ApiError(503, 'unavailable', 'The service is unavailable. Try again in a moment.');
  const {
    validation,
    validationContext = 'request',
    statusCode = 500,
    message,
  } = error as FastifyError;
  if (validation) {
    const fields = validation
      .slice(0, MAX_REPORTED_FIELDS)
      .map((issue): [string, string] => [
        issue.instancePath.slice(1).replaceAll('/', '.') || validationContext,
        issue.message ?? 'Invalid value',
      ]);
    return createValidationError(Object.fromEntries(fields));
  }
  return statusCode < 500 ? new ApiError(statusCode, 'invalid_request', message) : undefined;
}

export function sendApiError(
  reply: FastifyReply,
  { status, code, message, fields }: ApiError,
): FastifyReply {
  const body: ErrorResponse = { error: { code, message, fields } };
  return reply.code(status).type('application/json').header('cache-control', 'no-store').send(body);
}

/** The schema's constraints are the last validation step. Codes are PostgreSQL's SQLSTATE values. */
function convertDatabaseError({
  code,
  detail = '',
  constraint,
  column,
  table,
}: pg.DatabaseError): ApiError | undefined {
  const keyColumns = /^\S+ \((.+?)\)=/.exec(detail)?.[1];
  const field = camelCase(keyColumns?.split(', ').at(-1) ?? column ?? constraint ?? 'body');
  switch (code) {
    case '23505':
      return new ApiError(409, 'duplicate', `${field}: This value is already in use`, {
        [field]: 'This value is already in use',
      });
    case '23001':
    case '23503':
      return detail.includes('is not present')
        ? createFieldError(field, 'The referenced record does not exist')
        : new ApiError(
            409,
            'in_use',
            `This record is still used by ${table?.replaceAll('_', ' ')}.`,
          );
    case '23502':
      return createFieldError(field, 'Required');
    case '23514':
    case '23P01':
      return new ApiError(
        400,
        'invalid_request',
        `The values break the rule "${constraint?.replaceAll('_', ' ')}".`,
      );
    default:
      return undefined;
  }
}

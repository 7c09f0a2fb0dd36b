import { ApiError } from '@combat/contract';

/** `description` is the fan's word for the resource, such as "event". */
export function createNotFoundError(description: string): ApiError {
  return new ApiError(404, 'not_found', `This ${description} was not found.`);
}

export function createValidationError(fields: Record<string, string>): ApiError {
  const message = Object.entries(fields)
    .map(([field, problem]) => `${field}: ${problem}`)
    .join('; ');
  return new ApiError(400, 'invalid_request', message, fields);
}

export function createFieldError(field: string, problem: string): ApiError {
  return createValidationError({ [field]: problem });
}

export function createEditConflictError(): ApiError {
  return new ApiError(
    409,
    'edit_conflict',
    'Someone else changed this record after you opened it. Reload it and repeat your change.',
  );
}

export function createRateLimitError(
  message = 'Too many requests. Try again in a minute.',
): ApiError {
  return new ApiError(429, 'rate_limited', message);
}

import type { InvalidImportRow } from '@combat/contract/admin';

/** No row of the file can be imported. The message names the cause and the remedy. */
export class InvalidFileError extends Error {
  override readonly name = 'InvalidFileError';
}

/** One row cannot be imported. */
export class InvalidRowError extends Error {
  override readonly name = 'InvalidRowError';

  constructor(
    message: string,
    readonly details: { field?: string } & Pick<InvalidImportRow, 'sharedName'> = {},
  ) {
    super(message);
  }
}

/** `expectation` is a noun phrase, such as "a whole number from 0 to 15". */
export function createValueError(text: string, expectation: string): InvalidRowError {
  return new InvalidRowError(`Expected ${expectation}, found "${text}".`);
}

/** Reports an `InvalidRowError` that `operation` throws in the column of `field`. */
export function attributeErrors<Value>(field: string, operation: () => Value): Value {
  try {
    return operation();
  } catch (error) {
    if (error instanceof InvalidRowError) error.details.field ??= field;
    throw error;
  }
}

import type { ReactNode } from 'react';
import { required, TextInput, type TextInputProps } from 'react-admin';

import { useTypedText } from './use-typed-text';

const NUMBER_KINDS = {
  integer: { pattern: /^[+-]?\d+$/, message: 'Enter a whole number, without separators' },
  decimal: { pattern: /^[+-]?\d+([.,]\d+)?$/, message: 'Enter a number, such as -0.12' },
};

interface StrictNumberInputProps extends Omit<TextInputProps, 'validate'> {
  kind: keyof typeof NUMBER_KINDS;
}

/**
 * For a field whose range admits a misread value: an English browser's number input reads "-0,12"
 * as -12 and "1.000" as 1. Invalid text stays in the form as a string, which fails validation.
 */
export function StrictNumberInput({ kind, ...props }: StrictNumberInputProps): ReactNode {
  const { pattern, message } = NUMBER_KINDS[kind];

  function parseText(text: string): number | string | null {
    const trimmedText = text.trim();
    if (trimmedText === '') return null;
    return pattern.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : text;
  }

  function validateNumber(value: unknown): string | undefined {
    return typeof value === 'string' && value !== '' ? message : undefined;
  }

  const textProps = useTypedText(String, parseText);
  const validators = props.isRequired ? [required(), validateNumber] : validateNumber;
  return <TextInput {...textProps} {...props} validate={validators} />;
}

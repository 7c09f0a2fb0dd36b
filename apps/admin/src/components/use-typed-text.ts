import { type ChangeEvent, useState } from 'react';
import type { TextInputProps } from 'react-admin';

/**
 * The props of a `TextInput` whose form value is not its text. The input shows the typed text until
 * it loses the focus, because formatting an incomplete value would rewrite it between keystrokes.
 * `parseText` returns null for invalid text, which stays in the input.
 */
export function useTypedText<Value>(
  formatValue: (value: Value) => string,
  parseText: (text: string) => Value | null,
): Pick<TextInputProps, 'format' | 'parse' | 'onChange' | 'onBlur'> {
  const [typedText, setTypedText] = useState('');
  const typedValue = parseText(typedText);
  return {
    format(value: Value | null = null) {
      if (value === typedValue) return typedText;
      return value === null ? '' : formatValue(value);
    },
    parse: parseText,
    onChange: ({ target }: ChangeEvent<HTMLInputElement>) => setTypedText(target.value),
    onBlur() {
      if (typedValue !== null) setTypedText('');
    },
  };
}

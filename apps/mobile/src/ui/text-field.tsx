import type { ReactNode } from 'react';
import { TextInput, type TextInputProps, type TextStyle } from 'react-native';

import { Column } from './layout';
import { Text } from './text';
import { colors, radii, space } from './tokens';

export const inputProps: TextInputProps = {
  placeholderTextColor: colors.textSecondary,
  selectionColor: colors.accentText,
  keyboardAppearance: 'dark',
};

export const inputStyle: TextStyle = {
  minHeight: 50,
  paddingLeft: space.md,
  paddingRight: space.md,
  borderWidth: 1,
  borderColor: colors.surfaceSelected,
  borderRadius: radii.md,
  backgroundColor: colors.surface,
  color: colors.text,
  // Safari on iOS zooms the page when a smaller field is focused.
  fontSize: 16,
};

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
}

export function TextField({ label, error, style, ...props }: TextFieldProps): ReactNode {
  return (
    <Column gap="xs">
      <Text aria-hidden variant="label" color="textSecondary">
        {label}
      </Text>
      <TextInput
        {...inputProps}
        aria-label={label}
        {...props}
        style={[inputStyle, error !== undefined && { borderColor: colors.danger }, style]}
      />
      {error !== undefined && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
    </Column>
  );
}

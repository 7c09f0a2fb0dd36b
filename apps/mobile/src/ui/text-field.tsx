import type { ReactNode } from 'react';
import { TextInput, type TextInputProps, type TextStyle } from 'react-native';

import { createScalingProps } from './font-scale';
import { Column } from './layout';
import { Text } from './text';
import { colors, MAX_FONT_SCALE, radii, space } from './tokens';

// Safari on iOS zooms the page when a field with smaller text is focused.
const scalingProps = createScalingProps({ fontSize: 16 }, MAX_FONT_SCALE);

export const inputProps: TextInputProps = {
  ...scalingProps,
  placeholderTextColor: colors.textSecondary,
  selectionColor: colors.accentText,
  keyboardAppearance: 'dark',
};

export const inputStyle: TextStyle = {
  ...scalingProps.style,
  minHeight: 50,
  paddingLeft: space.md,
  paddingRight: space.md,
  borderWidth: 1,
  borderColor: colors.surfaceSelected,
  borderRadius: radii.md,
  backgroundColor: colors.surface,
  color: colors.text,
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

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { IconButton } from './icon-button';
import { inputProps, inputStyle } from './text-field';
import { colors, sizes, space } from './tokens';

interface SearchFieldProps extends TextInputProps {
  /** Also the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  return (
    <View style={styles.container}>
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={100}
        {...props}
        style={styles.input}
      />
      <View style={styles.searchIcon}>
        <Search aria-hidden size={18} color={colors.textSecondary} />
      </View>
      {props.value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          color="textSecondary"
          onPress={() => props.onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', maxWidth: sizes.narrowContent },
  input: {
    ...inputStyle,
    minHeight: sizes.touchTarget,
    paddingLeft: 40,
    paddingRight: sizes.touchTarget,
  },
  searchIcon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './button';
import { Text } from './text';
import { colors, radii, space } from './tokens';

export interface MessageViewProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: ButtonProps;
}

/** An empty, error or offline state that takes the place of a screen's content. */
export function MessageView({ icon: Icon, title, message, action }: MessageViewProps): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.container}
    >
      <View style={styles.iconDisc}>
        <Icon aria-hidden size={28} color={colors.textSecondary} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {action && <Button variant="secondary" {...action} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // It scrolls only in a window that is shorter than the message.
  scrollView: { flexGrow: 0 },
  container: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: 380,
    paddingHorizontal: space.xl,
    paddingVertical: 48,
  },
  iconDisc: {
    marginBottom: space.sm,
    padding: 18,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
  action: { minWidth: 160, marginTop: space.md },
});

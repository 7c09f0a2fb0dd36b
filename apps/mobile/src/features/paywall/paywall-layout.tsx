import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Poster } from '../../components/poster';
import { Screen, ScreenScrollView } from '../../components/screen';
import { useGoBack } from '../../hooks/use-go-back';
import { useUserId } from '../../stores/app-context';
import {
  Button,
  colors,
  Column,
  Content,
  FittedText,
  IconButton,
  Row,
  sizes,
  space,
  Text,
  useFontScale,
} from '../../ui';

/** In a shorter window, or with larger text, a fixed footer would hide the plans. */
const MIN_HEIGHT_FOR_FIXED_FOOTER = 800;

interface PaywallLayoutProps {
  title: string;
  imageUrl: string | null;
  overline?: string | null;
  headline: string;
  benefits: readonly string[];
  footer: ReactNode;
  /** Last in the scrolling content, so that it never pushes `footer` down. */
  details?: ReactNode;
  children: ReactNode;
}

export function PaywallLayout({
  title,
  imageUrl,
  overline,
  headline,
  benefits,
  footer,
  details,
  children,
}: PaywallLayoutProps): ReactNode {
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const isGuest = useUserId() === null;
  const isFooterFixed = (height - insets.bottom) / fontScale >= MIN_HEIGHT_FOR_FIXED_FOOTER;
  return (
    <Screen
      title={title}
      navigation="none"
      width="narrow"
      isHeaderFloating
      actions={
        <>
          {isGuest && <Button variant="secondary" shape="pill" label="Sign in" href="/sign-in" />}
          <IconButton icon={X} label="Close" hasBackdrop onPress={goBack} />
        </>
      }
      footer={isFooterFixed && footer}
    >
      <ScreenScrollView contentContainerStyle={styles.content}>
        <Poster
          url={imageUrl}
          variant="medium"
          hasScrim
          style={[styles.hero, { paddingTop: insets.top + 2 * sizes.touchTarget }]}
        >
          {overline && (
            <Text variant="label" color="gold">
              {overline}
            </Text>
          )}
          <FittedText role="heading" aria-level={1} variant="display">
            {headline}
          </FittedText>
        </Poster>
        <Content width="narrow" gap="md">
          <Column role="list" gap="xs">
            {benefits.map((benefit) => (
              <Row key={benefit} role="listitem" gap="md" align="flex-start">
                <View style={styles.checkMark}>
                  <Check aria-hidden size={17} color={colors.success} />
                </View>
                <Text>{benefit}</Text>
              </Row>
            ))}
          </Column>
          {children}
          {!isFooterFixed && footer}
          {details}
        </Content>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
  hero: {
    alignSelf: 'center',
    gap: space.xs,
    width: '100%',
    minHeight: 236,
    maxWidth: sizes.narrowContent + 2 * space.lg,
    paddingHorizontal: space.lg,
  },
  checkMark: { paddingTop: space.xxs },
});

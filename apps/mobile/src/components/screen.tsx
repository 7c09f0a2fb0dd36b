import { brand } from '@combat/domain';
import Head from 'expo-router/head';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, use, useState } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGoBack } from '../hooks/use-go-back';
import {
  BrandMark,
  colors,
  Content,
  type ContentWidth,
  FixedSizeArea,
  IconButton,
  Row,
  space,
  Text,
} from '../ui';

/** Scroll distance at which a floating header turns opaque, before text passes under it. */
const FLOATING_HEADER_DISTANCE = 90;

const ScrollListenerContext = createContext<((isScrolled: boolean) => void) | null>(null);

interface ScreenProps {
  /** The heading, and the browser tab's title. */
  title: string;
  /** How the fan leaves: `none` on a tab, `close` on a modal, and `brand` shows the logo instead. */
  navigation?: 'back' | 'close' | 'none' | 'brand';
  /** Draws the header's buttons over the content, for a screen that starts with artwork and its own heading. */
  isHeaderFloating?: boolean;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Aligns the header and footer with the content. */
  width?: ContentWidth;
  children: ReactNode;
}

/** The frame of every screen. Children span the window; `Content` centres them. */
export function Screen({ footer, children, ...header }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {Platform.OS === 'web' && (
        <Head>
          <title>
            {header.title === brand.name ? brand.name : `${header.title} · ${brand.name}`}
          </title>
        </Head>
      )}
      <ScreenHeader {...header} isScrolled={isScrolled} />
      <ScrollListenerContext value={header.isHeaderFloating ? setIsScrolled : null}>
        <View style={styles.body}>{children}</View>
      </ScrollListenerContext>
      {footer ? (
        <Content
          width={header.width}
          gap="sm"
          style={{ paddingTop: space.md, paddingBottom: space.md + insets.bottom }}
        >
          {footer}
        </Content>
      ) : null}
    </KeyboardAvoidingView>
  );
}

function ScreenHeader({
  title,
  navigation = 'back',
  isHeaderFloating,
  actions,
  width,
  isScrolled,
}: Omit<ScreenProps, 'children'> & { isScrolled: boolean }): ReactNode {
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const buttonProps = {
    onPress: goBack,
    hasBackdrop: isHeaderFloating,
    style: styles.navigationButton,
  };
  return (
    <Content
      width={width}
      pointerEvents="box-none"
      style={[
        { paddingTop: insets.top },
        isHeaderFloating && styles.floatingHeader,
        isScrolled && styles.opaqueHeader,
      ]}
    >
      <Row gap="sm" pointerEvents="box-none" style={styles.headerRow}>
        {navigation === 'back' && <IconButton icon={ChevronLeft} label="Back" {...buttonProps} />}
        {navigation === 'close' && <IconButton icon={X} label="Close" {...buttonProps} />}
        {navigation === 'brand' && <BrandMark />}
        {!isHeaderFloating && (
          <Text role="heading" aria-level={1} variant="title" numberOfLines={2}>
            {title}
          </Text>
        )}
        {isHeaderFloating && isScrolled && (
          <Text aria-hidden variant="heading" numberOfLines={1} style={styles.compactTitle}>
            {title}
          </Text>
        )}
        <Row gap="xs" style={styles.actions}>
          <FixedSizeArea>{actions}</FixedSizeArea>
        </Row>
      </Row>
    </Content>
  );
}

/** A screen's scrolling body, which ends clear of the home indicator. */
export function ScreenScrollView({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const reportScroll = use(ScrollListenerContext);
  return (
    <ScrollView
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) =>
        reportScroll?.(nativeEvent.contentOffset.y > FLOATING_HEADER_DISTANCE)
      }
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      {...props}
      contentContainerStyle={[
        { gap: space.lg, paddingBottom: space.xl + insets.bottom },
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  floatingHeader: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  opaqueHeader: { backgroundColor: colors.background },
  compactTitle: { marginLeft: space.sm },
  headerRow: { minHeight: 64 },
  navigationButton: { marginLeft: -space.sm, marginRight: -space.xs },
  actions: { marginLeft: 'auto', marginRight: -space.sm },
});

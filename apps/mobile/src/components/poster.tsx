import type { ImageVariant } from '@combat/domain';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { applyOpacity, colors, Silhouette } from '../ui';
import { RemoteImage } from './remote-image';

interface PosterProps {
  url: string | null;
  variant: ImageVariant;
  /** Fades the lower part into the background, so that text on it is readable. */
  hasScrim?: boolean;
  /** Sets the size, padding and corner radius. Children are laid out from the bottom. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const SCRIM_COLORS = [
  applyOpacity(colors.background, 0),
  applyOpacity(colors.background, 0.72),
  colors.background,
] as const;
const FALLBACK_COLORS = [
  applyOpacity(colors.redCorner, 0.6),
  colors.surface,
  applyOpacity(colors.blueCorner, 0.6),
] as const;

/** The artwork of an event, video or article. A missing image shows two silhouettes. */
export function Poster({ url, variant, hasScrim, style, children }: PosterProps): ReactNode {
  return (
    <View style={[styles.poster, style]}>
      {url ? (
        <RemoteImage
          url={url}
          variant={variant}
          contentPosition={{ top: '25%', left: '50%' }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <LinearGradient
          colors={FALLBACK_COLORS}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={[StyleSheet.absoluteFill, styles.fallback]}
        >
          {[colors.redCorner, colors.blueCorner].map((color) => (
            <View key={color} style={styles.figure}>
              <Silhouette color={color} />
            </View>
          ))}
        </LinearGradient>
      )}
      {hasScrim && (
        <LinearGradient
          colors={SCRIM_COLORS}
          locations={[0.3, 0.7, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.surface },
  fallback: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  figure: { width: '44%', height: '86%' },
});

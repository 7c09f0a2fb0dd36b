import type { ImageVariant } from '@combat/domain';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { applyOpacity, colors, Silhouette, SILHOUETTE_ASPECT_RATIO } from '../ui';
import { RemoteImage } from './remote-image';
import { Scrim } from './scrim';

interface PosterProps {
  url: string | null;
  variant: ImageVariant;
  /** Fades the lower part into the background, so that text on it is readable. */
  hasScrim?: boolean;
  /** The image is of one person. */
  isPortrait?: boolean;
  /** Sets the size, padding and corner radius. Children are laid out from the bottom. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const FALLBACK_COLORS = [
  applyOpacity(colors.redCorner, 0.6),
  colors.surface,
  applyOpacity(colors.blueCorner, 0.6),
] as const;

/** The artwork of an event, video or article. A missing image shows silhouettes. */
export function Poster({
  url,
  variant,
  hasScrim,
  isPortrait,
  style,
  children,
}: PosterProps): ReactNode {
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
          {(isPortrait ? [colors.gold] : [colors.redCorner, colors.blueCorner]).map((color) => (
            <View key={color} style={styles.corner}>
              <View style={styles.figure}>
                <Silhouette color={color} />
              </View>
            </View>
          ))}
        </LinearGradient>
      )}
      {hasScrim && <Scrim />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.surface },
  fallback: { flexDirection: 'row', justifyContent: 'center' },
  corner: { width: '46%', alignItems: 'center', justifyContent: 'flex-end' },
  figure: { height: '88%', maxHeight: 300, aspectRatio: SILHOUETTE_ASPECT_RATIO },
});

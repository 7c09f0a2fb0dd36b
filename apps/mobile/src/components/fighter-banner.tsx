import { type ReactNode, useId } from 'react';
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Svg, { Defs, Path, Pattern, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors, SILHOUETTE_ASPECT_RATIO } from '../ui';
import { CutoutPhoto } from './cutout-photo';
import { Scrim } from './scrim';

interface FighterBannerProps {
  photoUrl: string | null;
  /** The colour of the light behind the fighter. */
  color: string;
  /** The photo stands on the bottom edge, `right` from the right edge. */
  photoLayout: { height: number; right: DimensionValue };
  /** Sets the size and padding. Children are laid out from the bottom. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A fighter's cut-out photo in front of the lit cage, fading into the background under the text. */
export function FighterBanner({
  photoUrl,
  color,
  photoLayout,
  style,
  children,
}: FighterBannerProps): ReactNode {
  return (
    <View style={[styles.banner, style]}>
      <CageBackdrop color={color} />
      <View style={[styles.photo, photoLayout]}>
        <CutoutPhoto url={photoUrl} variant="medium" outlineColor={color} />
      </View>
      <Scrim />
      {children}
    </View>
  );
}

function CageBackdrop({ color }: { color: string }): ReactNode {
  // On the web, SVG ids are global to the document, which also holds the screens behind this one.
  const [lightId, meshId] = [useId(), useId()];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={lightId} cx="78%" cy="12%" r="95%">
            <Stop offset={0} stopColor={color} stopOpacity={0.9} />
            <Stop offset={0.5} stopColor={color} stopOpacity={0.34} />
            <Stop offset={1} stopColor={color} stopOpacity={0.04} />
          </RadialGradient>
          <Pattern id={meshId} width={18} height={18} patternUnits="userSpaceOnUse">
            <Path d="M0 0l18 18M18 0L0 18" stroke={colors.text} strokeOpacity={0.07} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${lightId})`} />
        <Rect width="100%" height="100%" fill={`url(#${meshId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'flex-end', overflow: 'hidden' },
  photo: { position: 'absolute', bottom: 0, aspectRatio: SILHOUETTE_ASPECT_RATIO },
});

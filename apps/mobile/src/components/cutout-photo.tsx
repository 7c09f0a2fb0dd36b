import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Silhouette } from '../ui';
import { RemoteImage } from './remote-image';

interface CutoutPhotoProps {
  url: string | null | undefined;
  variant: ComponentProps<typeof RemoteImage>['variant'];
  outlineColor: string;
}

/** A fighter's photo, or a silhouette without one. It fills its parent. */
export function CutoutPhoto({ url, variant, outlineColor }: CutoutPhotoProps): ReactNode {
  if (!url) return <Silhouette color={outlineColor} />;
  return (
    <RemoteImage
      url={url}
      variant={variant}
      contentPosition="top"
      style={StyleSheet.absoluteFill}
    />
  );
}

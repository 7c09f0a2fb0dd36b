import { getImageVariantUrl, type ImageVariant } from '@combat/domain';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

import { useServices } from '../stores/app-context';

interface RemoteImageProps extends Omit<ImageProps, 'source'> {
  /** An image URL as the API returns it. */
  url: string;
  /** `thumbnail` in lists, `medium` at a phone's width, `full` in a wide window or with zoom. */
  variant: ImageVariant;
}

/** Without `alt`, the image is decorative. */
export function RemoteImage({ url, variant, alt = '', ...props }: RemoteImageProps): ReactNode {
  const uri = useServices().apiUrl + getImageVariantUrl(url, variant);
  return (
    <Image
      source={{ uri }}
      recyclingKey={url}
      alt={alt}
      accessibilityLabel={alt}
      cachePolicy="memory-disk"
      {...props}
    />
  );
}

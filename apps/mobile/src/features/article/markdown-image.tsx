import { type ReactNode, useState } from 'react';

import { RemoteImage } from '../../components/remote-image';
import { colors, Column, radii, Text } from '../../ui';

/** Reserves space until the image has loaded, since Markdown does not state its size. */
const DEFAULT_ASPECT_RATIO = 16 / 9;

export function MarkdownImage({ url, caption }: { url: string; caption: string }): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  return (
    <Column role="figure" aria-label={caption} gap="sm">
      <RemoteImage
        url={url}
        variant="medium"
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={{ aspectRatio, borderRadius: radii.md, backgroundColor: colors.surface }}
      />
      {caption !== '' && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
    </Column>
  );
}

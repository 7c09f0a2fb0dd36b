import type { ReactNode } from 'react';

import { Poster } from '../../components/poster';
import { FittedText, radii, space, Text, Touchable } from '../../ui';

interface CoverLinkProps {
  href: string;
  imageUrl: string | null;
  aspectRatio: number;
  title: string;
  subtitle: string | null;
}

/** A gallery or a presenter in a grid. */
export function CoverLink({
  href,
  imageUrl,
  aspectRatio,
  title,
  subtitle,
}: CoverLinkProps): ReactNode {
  return (
    <Touchable href={href}>
      <Poster
        url={imageUrl}
        variant="thumbnail"
        isPortrait={aspectRatio < 1}
        style={{ aspectRatio, marginBottom: space.sm, borderRadius: radii.md }}
      />
      <FittedText variant="name">{title}</FittedText>
      <Text variant="caption" color="textSecondary">
        {subtitle}
      </Text>
    </Touchable>
  );
}

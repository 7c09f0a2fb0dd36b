import { getImageVariantUrl } from '@combat/domain';
import { Avatar, Stack } from '@mui/material';
import { Image } from 'lucide-react';
import type { ReactNode } from 'react';
import { useFieldValue } from 'react-admin';

interface ThumbnailProps {
  imageUrl: string | null | undefined;
  /** A portrait is round, and shows a silhouette when it is missing. */
  isPortrait?: boolean;
  borderColor?: string;
}

export function Thumbnail({ imageUrl, isPortrait, borderColor }: ThumbnailProps): ReactNode {
  return (
    <Avatar
      alt=""
      src={imageUrl ? getImageVariantUrl(imageUrl, 'thumbnail') : undefined}
      variant={isPortrait ? 'circular' : 'rounded'}
      slotProps={{ img: { sx: { objectPosition: isPortrait ? 'top' : 'center' } } }}
      sx={{
        width: isPortrait ? 44 : 72,
        height: 44,
        border: borderColor && 2,
        borderColor,
        bgcolor: 'divider',
        color: 'text.secondary',
      }}
    >
      {isPortrait ? null : <Image size={20} />}
    </Avatar>
  );
}

interface ThumbnailFieldProps extends Pick<ThumbnailProps, 'isPortrait'> {
  source: string;
  imageSource: string;
}

/** The record's text at `source`, beside the image whose URL is at `imageSource`. */
export function ThumbnailField({
  source,
  imageSource,
  isPortrait,
}: ThumbnailFieldProps): ReactNode {
  const text = useFieldValue({ source }) as string;
  const imageUrl = useFieldValue({ source: imageSource }) as ThumbnailProps['imageUrl'];
  return (
    <Stack
      direction="row"
      sx={{
        alignItems: 'center',
        gap: 1.5,
        minWidth: { md: '14rem' },
        fontWeight: 600,
        overflowWrap: 'anywhere',
      }}
    >
      <Thumbnail imageUrl={imageUrl} isPortrait={isPortrait} />
      {text}
    </Stack>
  );
}

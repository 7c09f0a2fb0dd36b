import { getImageVariantUrl } from '@combat/domain';
import { Box, Button, FormHelperText, Stack } from '@mui/material';
import type { ReactNode } from 'react';
import { useInput } from 'react-admin';

import { uploadFile } from '../api/client';
import { useNotifyingMutation } from '../api/queries';
import { FileButton } from './file-button';

export const IMAGE_TYPES = 'image/jpeg,image/png,image/webp';
export const IMAGE_UPLOAD_KEY = ['image-upload'];

export function uploadImage(file: File): Promise<{ url: string; aspectRatio: number }> {
  return uploadFile('/v1/admin/images', file);
}

/** Uploads an image at once, and sets the field to its URL. `label` is a noun such as "photo". */
export function ImageUploadInput({ source, label }: { source: string; label: string }): ReactNode {
  const { field, fieldState } = useInput({ source });
  const imageUrl = field.value as string;
  const upload = useNotifyingMutation(
    uploadImage,
    ({ url }) => void field.onChange(url),
    IMAGE_UPLOAD_KEY,
  );
  return (
    <Box sx={{ mb: 2 }}>
      <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 2 }}>
        {imageUrl && (
          <Box
            component="img"
            src={getImageVariantUrl(imageUrl, 'thumbnail')}
            alt={`Current ${label}`}
            sx={{ height: 96, borderRadius: 1 }}
          />
        )}
        <FileButton
          label={`Upload ${label}`}
          accept={IMAGE_TYPES}
          loading={upload.isPending}
          onFiles={([file]) => upload.mutate(file)}
        />
        {imageUrl && <Button onClick={() => field.onChange(null)}>Remove {label}</Button>}
      </Stack>
      {fieldState.error && <FormHelperText error>{fieldState.error.message}</FormHelperText>}
    </Box>
  );
}

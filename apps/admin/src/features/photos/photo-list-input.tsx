import { ApiError } from '@combat/contract';
import { getImageVariantUrl } from '@combat/domain';
import { Box } from '@mui/material';
import type { ReactNode } from 'react';
import { ArrayInput, TextInput, useInput } from 'react-admin';
import { useFormContext } from 'react-hook-form';

import { getErrorMessage, useNotifyingMutation } from '../../api/queries';
import { FileButton } from '../../components/file-button';
import { IMAGE_TYPES, IMAGE_UPLOAD_KEY, uploadImage } from '../../components/image-upload-input';
import { ItemIterator } from '../../components/item-iterator';

interface PhotoListInputProps {
  source: string;
  /** Items are `{url, caption}` with captions, and plain URLs without. */
  hasCaptions?: boolean;
}

/** Uploads several images at once into a list that staff can reorder. */
export function PhotoListInput({ source, hasCaptions }: PhotoListInputProps): ReactNode {
  const form = useFormContext<Record<string, unknown[] | undefined>>();
  const upload = useNotifyingMutation(addPhotos, undefined, IMAGE_UPLOAD_KEY);

  async function addPhotos(files: File[]): Promise<void> {
    const failures: string[] = [];
    for (const file of files) {
      try {
        const { url } = await uploadImage(file);
        form.setValue(
          source,
          [...(form.getValues(source) ?? []), hasCaptions ? { url, caption: null } : url],
          { shouldDirty: true },
        );
      } catch (error) {
        if (error instanceof ApiError && error.status === 401) throw error;
        failures.push(`${file.name} was not added. ${getErrorMessage(error as Error)}`);
      }
    }
    if (failures.length > 0) throw new Error(failures.join('\n'));
  }

  return (
    <>
      <FileButton
        multiple
        label="Upload photos"
        accept={IMAGE_TYPES}
        loading={upload.isPending}
        onFiles={upload.mutate}
      />
      <ArrayInput source={source} label={false} helperText="The first photo is the cover.">
        <ItemIterator>
          <PhotoThumbnail source={hasCaptions ? 'url' : ''} />
          {hasCaptions ? <TextInput source="caption" helperText={false} /> : null}
        </ItemIterator>
      </ArrayInput>
    </>
  );
}

function PhotoThumbnail({ source }: { source: string }): ReactNode {
  const imageUrl = useInput({ source }).field.value as string;
  return (
    <Box
      component="img"
      alt=""
      src={getImageVariantUrl(imageUrl, 'thumbnail')}
      sx={{ width: 110, height: 72, my: 1, objectFit: 'cover', borderRadius: 1 }}
    />
  );
}

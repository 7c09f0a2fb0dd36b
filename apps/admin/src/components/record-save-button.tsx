import { useIsMutating } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { SaveButton } from 'react-admin';

import { IMAGE_UPLOAD_KEY } from './image-upload-input';

/** Disabled during an image upload, whose URL is not in the form yet. */
export function RecordSaveButton({ label }: { label?: string }): ReactNode {
  const uploadCount = useIsMutating({ mutationKey: IMAGE_UPLOAD_KEY });
  return <SaveButton label={label} disabled={uploadCount > 0} />;
}

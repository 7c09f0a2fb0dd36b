import { completeUpload, createUpload, getUploadContentPath } from '@combat/contract/admin';
import { skipToken, useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { useNotify } from 'react-admin';

import { api, getToken } from '../../api/client';
import { getErrorMessage, queryClient } from '../../api/queries';

/** Below nginx's body limit, and small enough to finish within Node's 5-minute request timeout. */
const CHUNK_BYTES = 8 * 1024 * 1024;
const RETRY_DELAYS_MS = [0, 1000, 3000, 5000, 10_000, 20_000, 30_000, 60_000];

// Transfers and their progress are stored in the query client, so they continue on other pages.
const TRANSFER_KEY = 'file-transfer';

export function useFileTransfers(): { addFile: (file: File) => void; pendingCount: number } {
  const notify = useNotify();
  const { mutate } = useMutation({
    mutationKey: [TRANSFER_KEY],
    // Mutations of one scope run one after the other.
    scope: { id: TRANSFER_KEY },
    async mutationFn(file: File) {
      if (!(await transferFile(file))) notify(`${file.name} was uploaded before`);
    },
    onError: (error, file) =>
      notify(`${file.name}: ${getErrorMessage(error)}`, { type: 'error', autoHideDuration: null }),
  });
  return { addFile: mutate, pendingCount: useIsMutating({ mutationKey: [TRANSFER_KEY] }) };
}

/** Null unless this browser tab is sending the upload. */
export function useTransferPercent(uploadId: string): number | null {
  const queryKey = [TRANSFER_KEY, uploadId];
  return useQuery<number | null>({ queryKey, queryFn: skipToken }).data ?? null;
}

/** Resolves to false when the server already has the whole file. */
async function transferFile(file: File): Promise<boolean> {
  const modifiedAt = new Date(file.lastModified).toISOString();
  const { id, status } = await api.call(createUpload, {
    body: { fileName: file.name, sizeBytes: file.size, modifiedAt },
  });
  if (status !== 'uploading') return false;

  const setPercent = (percent: number | null): void =>
    void queryClient.setQueryData([TRANSFER_KEY, id], percent);
  const confirmUnload = (event: Event): void => event.preventDefault();
  addEventListener('beforeunload', confirmUnload);
  try {
    setPercent(0);
    void queryClient.invalidateQueries({ queryKey: ['uploads'] });
    await sendContent(id, file, setPercent);
    await api.call(completeUpload, { params: { id } });
    await queryClient.invalidateQueries({ queryKey: ['uploads'] });
    return true;
  } finally {
    setPercent(null);
    removeEventListener('beforeunload', confirmUnload);
  }
}

async function sendContent(
  uploadId: string,
  file: File,
  onProgress: (percent: number) => void,
): Promise<void> {
  const { Upload } = await import('tus-js-client');
  await new Promise((resolve, reject) => {
    new Upload(file, {
      uploadUrl: getUploadContentPath(uploadId),
      headers: { authorization: `Bearer ${getToken()}` },
      chunkSize: CHUNK_BYTES,
      retryDelays: RETRY_DELAYS_MS,
      storeFingerprintForResuming: false,
      onProgress: (sentBytes) => onProgress(Math.floor((100 * sentBytes) / file.size)),
      onSuccess: resolve,
      onError: (cause) =>
        reject(
          new Error('The upload was interrupted. Choose the file again to resume.', { cause }),
        ),
    }).start();
  });
}

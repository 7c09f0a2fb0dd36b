import { Button } from '@mui/material';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';

import { downloadFile } from '../api/client';
import { useNotifyingMutation } from '../api/queries';

interface DownloadButtonProps {
  label: string;
  path: string;
  fileName: string;
}

export function DownloadButton({ label, path, fileName }: DownloadButtonProps): ReactNode {
  const download = useNotifyingMutation(() => downloadFile(path, fileName));
  return (
    <Button
      startIcon={<Download size={16} />}
      loading={download.isPending}
      onClick={() => download.mutate(undefined)}
    >
      {label}
    </Button>
  );
}

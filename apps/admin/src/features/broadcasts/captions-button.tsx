import { getUploadCaptionsPath } from '@combat/contract/admin';
import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  TextField,
} from '@mui/material';
import { type ReactNode, useState } from 'react';
import { useRefresh } from 'react-admin';

import { uploadFile } from '../../api/client';
import { useNotifyingMutation } from '../../api/queries';
import { FileButton } from '../../components/file-button';

export function CaptionsButton({ uploadId }: { uploadId: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [language, setLanguage] = useState('en');
  const refresh = useRefresh();
  const upload = useNotifyingMutation(
    (file: File) =>
      uploadFile<{ label: string }>(
        getUploadCaptionsPath(uploadId, encodeURIComponent(language)),
        file,
      ),
    ({ label }) => {
      setIsOpen(false);
      refresh();
      return `${label} captions saved`;
    },
  );
  return (
    <>
      <Button size="small" onClick={() => setIsOpen(true)}>
        Add captions
      </Button>
      <Dialog open={isOpen} fullWidth maxWidth="xs" onClose={() => setIsOpen(false)}>
        <DialogTitle>Add captions</DialogTitle>
        <DialogContent>
          <TextField
            fullWidth
            label="Language"
            value={language}
            helperText="Such as en, es or pt-BR. The file replaces earlier captions in this language."
            onChange={({ target }) => setLanguage(target.value.trim())}
          />
        </DialogContent>
        <DialogActions>
          <Button onClick={() => setIsOpen(false)}>Cancel</Button>
          <FileButton
            label="Choose WebVTT file"
            accept=".vtt"
            disabled={language === ''}
            loading={upload.isPending}
            onFiles={([file]) => upload.mutate(file)}
          />
        </DialogActions>
      </Dialog>
    </>
  );
}

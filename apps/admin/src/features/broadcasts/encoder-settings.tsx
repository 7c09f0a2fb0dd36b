import { type BroadcastDetails, rotateStreamKey } from '@combat/contract/admin';
import { Button, IconButton, Stack, TextField, Typography } from '@mui/material';
import { Copy } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { useApiMutation, useNotifyingMutation } from '../../api/queries';
import { ConfirmButton } from '../../components/confirm-button';
import { SectionCard } from '../../components/section-card';

interface EncoderSettingsProps {
  broadcastId: string;
  ingest: NonNullable<BroadcastDetails['ingest']>;
}

export function EncoderSettings({ broadcastId, ingest }: EncoderSettingsProps): ReactNode {
  const [isMasked, setIsMasked] = useState(true);
  const rotation = useApiMutation(rotateStreamKey, 'Stream key replaced');
  return (
    <SectionCard title="Encoder settings">
      <Typography sx={{ color: 'text.secondary', mb: 1 }}>
        Send H.264 video with a keyframe every 1 or 2 seconds, and AAC audio. SRT copes better than
        RTMP with a poor connection. Fans see the feed only from the start of each stream.
      </Typography>
      <CopyField label="SRT URL" value={ingest.srtUrl} isMasked={isMasked} />
      <CopyField label="RTMP server" value={ingest.rtmpUrl} />
      <CopyField label="RTMP stream key" value={ingest.rtmpStreamKey} isMasked={isMasked} />
      <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1, mt: 1 }}>
        <Button onClick={() => setIsMasked(!isMasked)}>{isMasked ? 'Show key' : 'Hide key'}</Button>
        <ConfirmButton
          label="Replace stream key"
          loading={rotation.isPending}
          consequence="The current key stops working and its encoder is disconnected. Fans see the slate until an encoder connects with the new key."
          onConfirm={() => rotation.mutate({ params: { id: broadcastId } })}
        />
      </Stack>
    </SectionCard>
  );
}

interface CopyFieldProps {
  label: string;
  value: string;
  isMasked?: boolean;
}

function CopyField({ label, value, isMasked }: CopyFieldProps): ReactNode {
  const copying = useNotifyingMutation(
    (text: string) => navigator.clipboard.writeText(text),
    () => `${label} copied`,
  );
  const copyButton = (
    <IconButton aria-label={`Copy ${label}`} edge="end" onClick={() => copying.mutate(value)}>
      <Copy size={18} />
    </IconButton>
  );
  return (
    <TextField
      fullWidth
      label={label}
      value={value}
      type={isMasked ? 'password' : 'text'}
      autoComplete="off"
      slotProps={{ input: { readOnly: true, endAdornment: copyButton } }}
    />
  );
}

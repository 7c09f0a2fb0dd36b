import {
  type BroadcastDetails,
  endBroadcast,
  getBroadcast,
  getBroadcastPreview,
} from '@combat/contract/admin';
import { SECOND_MS } from '@combat/domain';
import { Box, Button, Card, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { Loading, Title } from 'react-admin';
import { useParams } from 'react-router-dom';

import { getErrorMessage, useApiMutation, useApiQuery } from '../../api/queries';
import { ConfirmButton } from '../../components/confirm-button';
import { ErrorAlert } from '../../components/error-alert';
import { PreviewPlayer } from '../../components/preview-player';
import { BroadcastStatusChip } from './broadcast-status-chip';
import { EncoderSettings } from './encoder-settings';
import { IngestHealth } from './ingest-health';

export function BroadcastPage(): ReactNode {
  const params = { id: String(useParams().id) };
  const { data: broadcast, error } = useApiQuery(
    getBroadcast,
    { params },
    { refetchInterval: SECOND_MS },
  );
  const ending = useApiMutation(endBroadcast, 'Broadcast ended');
  const errorAlert = error && <ErrorAlert error={error} />;
  if (!broadcast) return errorAlert ?? <Loading />;

  return (
    <Stack sx={{ gap: 2, my: 2 }}>
      <Title title="Broadcast" />
      {errorAlert}
      <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 2 }}>
        <Typography variant="h5" component="h2" sx={{ overflowWrap: 'anywhere' }}>
          {broadcast.name}
        </Typography>
        <Box role="status" sx={{ flexGrow: 1 }}>
          <BroadcastStatusChip status={broadcast.status} />
        </Box>
        {broadcast.status !== 'ended' && (
          <ConfirmButton
            label="End broadcast"
            loading={ending.isPending}
            consequence="The encoder is disconnected, and every stream of this feed becomes a replay. An ended broadcast cannot be resumed."
            onConfirm={() => ending.mutate({ params })}
          />
        )}
      </Stack>
      <Box sx={{ display: 'grid', gap: 2, gridTemplateColumns: { md: '3fr 2fr' } }}>
        <BroadcastPreview broadcast={broadcast} />
        <IngestHealth broadcast={broadcast} />
      </Box>
      {broadcast.ingest && <EncoderSettings broadcastId={broadcast.id} ingest={broadcast.ingest} />}
    </Stack>
  );
}

function BroadcastPreview({ broadcast }: { broadcast: BroadcastDetails }): ReactNode {
  const hasRecording = broadcast.ladder !== null && broadcast.status !== 'waiting';
  const preview = useApiQuery(
    getBroadcastPreview,
    { params: { id: broadcast.id } },
    { enabled: hasRecording },
  );
  return (
    <Card>
      {preview.data ? (
        <PreviewPlayer url={preview.data.hlsUrl} autoPlay />
      ) : (
        <Box
          sx={{
            aspectRatio: '16 / 9',
            bgcolor: 'common.black',
            display: 'grid',
            placeItems: 'center',
          }}
        >
          <Typography sx={{ color: 'grey.400' }}>
            {preview.error ? getErrorMessage(preview.error) : 'No picture has arrived'}
          </Typography>
        </Box>
      )}
      <Stack direction="row" sx={{ alignItems: 'center', gap: 2, px: 2, py: 1 }}>
        <Typography variant="body2" sx={{ color: 'text.secondary', flexGrow: 1 }}>
          Only staff see this preview. Fans see the feed from the start of each stream.
        </Typography>
        <Button
          disabled={!hasRecording}
          sx={{ flexShrink: 0 }}
          onClick={() => void preview.refetch()}
        >
          Reload
        </Button>
      </Stack>
    </Card>
  );
}

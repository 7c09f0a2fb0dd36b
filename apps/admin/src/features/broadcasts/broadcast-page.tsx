import { createBroadcastPreview, endBroadcast, getBroadcast } from '@combat/contract/admin';
import { SECOND_MS } from '@combat/domain';
import { Box, Stack } from '@mui/material';
import type { ReactNode } from 'react';
import { Loading, Title } from 'react-admin';
import { useParams } from 'react-router-dom';

import { useApiMutation, useApiQuery } from '../../api/queries';
import { ConfirmButton } from '../../components/confirm-button';
import { ErrorAlert } from '../../components/error-alert';
import { MediaPreview } from '../../components/media-preview';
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
    <Stack sx={{ gap: 2, mt: 1 }}>
      <Title title={<>{broadcast.name}</>} />
      {errorAlert}
      <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 2 }}>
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
        <MediaPreview
          endpoint={createBroadcastPreview}
          id={broadcast.id}
          hasMedia={broadcast.ladder !== null && broadcast.status !== 'waiting'}
        />
        <IngestHealth broadcast={broadcast} />
      </Box>
      {broadcast.ingest && <EncoderSettings broadcastId={broadcast.id} ingest={broadcast.ingest} />}
    </Stack>
  );
}

import type { createBroadcastPreview, createVideoPreview } from '@combat/contract/admin';
import { Box, Button, Card, Stack, Typography } from '@mui/material';
import { Play } from 'lucide-react';
import type { ReactNode } from 'react';

import { api } from '../api/client';
import { useNotifyingMutation } from '../api/queries';
import { HlsPlayer } from './hls-player';

interface MediaPreviewProps {
  endpoint: typeof createVideoPreview | typeof createBroadcastPreview;
  id: string;
  hasMedia: boolean;
}

/** Waits for a click, because each preview adds an audit entry. */
export function MediaPreview({ endpoint, id, hasMedia }: MediaPreviewProps): ReactNode {
  const preview = useNotifyingMutation(() => api.call(endpoint, { params: { id } }));
  const startPreview = (): void => preview.mutate(undefined);
  return (
    <Card sx={{ width: '100%' }}>
      {preview.data ? (
        <HlsPlayer url={preview.data.hlsUrl} />
      ) : (
        <Box
          sx={{
            aspectRatio: '16 / 9',
            bgcolor: 'common.black',
            display: 'grid',
            placeItems: 'center',
          }}
        >
          {hasMedia ? (
            <Button
              variant="contained"
              startIcon={<Play size={16} />}
              loading={preview.isPending}
              onClick={startPreview}
            >
              Play preview
            </Button>
          ) : (
            <Typography color="textSecondary">No picture has arrived</Typography>
          )}
        </Box>
      )}
      <Stack direction="row" sx={{ alignItems: 'center', gap: 2, px: 2, py: 1 }}>
        <Typography variant="body2" color="textSecondary" sx={{ flexGrow: 1 }}>
          Only staff see this preview. The audit log records who plays it.
        </Typography>
        {preview.data && (
          <Button sx={{ flexShrink: 0 }} onClick={startPreview}>
            Reload
          </Button>
        )}
      </Stack>
    </Card>
  );
}

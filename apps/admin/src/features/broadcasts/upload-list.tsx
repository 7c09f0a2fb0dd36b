import { deleteUpload, type VideoUpload } from '@combat/contract/admin';
import { Box, Button, Card, LinearProgress, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { Link } from 'react-router-dom';

import { useApiMutation } from '../../api/queries';
import { ConfirmButton } from '../../components/confirm-button';
import { FileButton } from '../../components/file-button';
import { ListColumn } from '../../components/list-column';
import { RecordList } from '../../components/record-list';
import { TimeField } from '../../components/time-field';
import { CaptionsButton } from './captions-button';
import { PipelineGate } from './pipeline-gate';
import { useFileTransfers, useTransferPercent } from './use-file-transfers';

const REFETCH_INTERVAL_MS = 2000;
const VIDEO_FILE_TYPES = 'video/*,.mkv,.mxf,.ts,.mts,.m2ts,.flv,.vob,.dv';

const megabyteFormat = new Intl.NumberFormat(undefined, {
  style: 'unit',
  unit: 'megabyte',
  maximumFractionDigits: 1,
});

export function UploadList(): ReactNode {
  const { addFile, pendingCount } = useFileTransfers();
  return (
    <>
      <PipelineGate feature="Uploads">
        <Card sx={{ mt: 2, p: 2 }}>
          <Stack direction={{ sm: 'row' }} sx={{ alignItems: { sm: 'center' }, gap: 2 }}>
            <FileButton
              multiple
              label="Upload videos"
              variant="contained"
              accept={VIDEO_FILE_TYPES}
              sx={{ flexShrink: 0 }}
              onFiles={(files) => files.forEach((file) => addFile(file))}
            />
            <Typography sx={{ color: 'text.secondary' }}>
              {pendingCount > 0
                ? `Files left to send: ${pendingCount}. Keep this tab open.`
                : 'Each file becomes a hidden video. Open it to set its details and publish it.'}
            </Typography>
          </Stack>
        </Card>
      </PipelineGate>
      <RecordList
        sort={{ field: 'createdAt', order: 'DESC' }}
        queryOptions={{ refetchInterval: REFETCH_INTERVAL_MS }}
        rowClick={false}
      >
        <ListColumn
          source="fileName"
          label="File"
          sx={{ minWidth: 160, overflowWrap: 'anywhere' }}
        />
        <ListColumn<VideoUpload>
          label="Size"
          sx={{ whiteSpace: 'nowrap' }}
          render={({ sizeBytes }) => megabyteFormat.format(sizeBytes / 1e6)}
        />
        <ListColumn source="createdAt" label="Added" field={TimeField} />
        <ListColumn<VideoUpload>
          label="Status"
          render={(upload) => <UploadStatus upload={upload} />}
        />
        <ListColumn<VideoUpload>
          label="Actions"
          render={(upload) => <UploadActions upload={upload} />}
        />
      </RecordList>
    </>
  );
}

function UploadStatus({ upload }: { upload: VideoUpload }): ReactNode {
  const transferPercent = useTransferPercent(upload.id);
  switch (upload.status) {
    case 'uploading':
      if (transferPercent === null) return 'Incomplete. Choose the same file to resume.';
      return <Progress label="Uploading" percent={transferPercent} />;
    case 'queued':
      return 'Waiting to be transcoded';
    case 'transcoding':
      return <Progress label="Transcoding" percent={upload.progressPercent} />;
    case 'ready':
      return upload.captionLabels.length > 0
        ? `Ready, with captions in ${upload.captionLabels.join(', ')}`
        : 'Ready';
    case 'failed':
      return <Box sx={{ color: 'error.main' }}>{upload.failureCause}</Box>;
  }
}

function Progress({ label, percent }: { label: string; percent: number }): ReactNode {
  return (
    <Box sx={{ minWidth: 140 }}>
      {label} {percent}%
      <LinearProgress aria-label={label} variant="determinate" value={percent} sx={{ mt: 0.5 }} />
    </Box>
  );
}

function UploadActions({ upload: { id, status, videoId } }: { upload: VideoUpload }): ReactNode {
  const deletion = useApiMutation(deleteUpload, 'Upload removed');
  if (status === 'queued' || status === 'transcoding') return null;
  if (status === 'ready') {
    return (
      <Stack direction="row" sx={{ gap: 1, whiteSpace: 'nowrap' }}>
        <Button size="small" component={Link} to={`/videos/${videoId}`}>
          Open video
        </Button>
        <CaptionsButton uploadId={id} />
      </Stack>
    );
  }
  return (
    <ConfirmButton
      label="Remove"
      size="small"
      consequence="The server discards what it has received of this file."
      onConfirm={() => deletion.mutate({ params: { id } })}
    />
  );
}

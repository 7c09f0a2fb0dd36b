import type { BroadcastDetails } from '@combat/contract/admin';
import { Alert, Box, Typography } from '@mui/material';
import { round } from 'es-toolkit';
import { Fragment, type ReactNode } from 'react';

import { SectionCard } from '../../components/section-card';

const MAX_NORMAL_DELAY_SEC = 5;

export function IngestHealth({ broadcast }: { broadcast: BroadcastDetails }): ReactNode {
  const { status, feedFormat, ladder } = broadcast;
  const { encoder, delaySec, problem } = broadcast.health ?? {};
  const rows = {
    Encoder: encoder ? `Connected over ${encoder.protocol.toUpperCase()}` : 'Not connected',
    'Bit rate': encoder && `${encoder.inputKbps.toLocaleString()} kbit/s`,
    Picture: feedFormat && describePicture(feedFormat),
    'Processing delay': delaySec?.toFixed(1).concat(' s'),
    Renditions: ladder?.map(describePicture).reverse().join('\n'),
  };
  return (
    <SectionCard title="Ingest health" gap={2}>
      {problem && (
        <Alert severity="error" sx={{ overflowWrap: 'anywhere' }}>
          {problem}
        </Alert>
      )}
      {status === 'signal_lost' && (
        <Alert severity="warning">The slate replaces the feed for up to 30 minutes.</Alert>
      )}
      {status === 'receiving' && !feedFormat?.hasAudio && (
        <Alert severity="warning">The feed has no audio track.</Alert>
      )}
      {status === 'receiving' && (delaySec ?? 0) > MAX_NORMAL_DELAY_SEC && (
        <Alert severity="warning">
          The stream is falling behind. Check the venue’s uplink and the server’s CPU.
        </Alert>
      )}
      <Box component="dl" sx={{ display: 'grid', gap: 1.5, gridTemplateColumns: 'auto 1fr', m: 0 }}>
        {Object.entries(rows).map(([label, value]) => (
          <Fragment key={label}>
            <Typography component="dt" sx={{ color: 'text.secondary' }}>
              {label}
            </Typography>
            <Typography component="dd" sx={{ textAlign: 'right', whiteSpace: 'pre-line' }}>
              {value ?? '–'}
            </Typography>
          </Fragment>
        ))}
      </Box>
    </SectionCard>
  );
}

function describePicture(picture: { width: number; height: number; frameRate: number }): string {
  return `${picture.width} × ${picture.height}, ${round(picture.frameRate, 2)} fps`;
}

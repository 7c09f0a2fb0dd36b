import type { Bout } from '@combat/contract';
import { type Corner, formatRank, formatRecord, joinDetails } from '@combat/domain';
import { Box, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';

import { COLORS } from '../../components/colors';
import { Thumbnail } from '../../components/thumbnail';

const CORNER_COLORS: Record<Corner, string> = { red: COLORS.redCorner, blue: COLORS.blueCorner };

/** The red corner, then the blue one. A loser's name is dimmed. */
export function Matchup({ bout }: { bout: Bout }): ReactNode {
  return (
    <Stack direction={{ sm: 'row' }} sx={{ alignItems: { sm: 'center' }, gap: 1 }}>
      <CornerFighter bout={bout} corner="red" />
      <Typography
        variant="overline"
        color="textSecondary"
        sx={{ display: { xs: 'none', sm: 'block' } }}
      >
        vs
      </Typography>
      <CornerFighter bout={bout} corner="blue" />
    </Stack>
  );
}

function CornerFighter({ bout, corner }: { bout: Bout; corner: Corner }): ReactNode {
  const fighter = bout[`${corner}Fighter`];
  const winnerId = bout.result?.winnerId;
  const isMirrored = corner === 'blue';
  return (
    <Stack
      direction={{ xs: 'row', sm: isMirrored ? 'row-reverse' : 'row' }}
      sx={{
        flex: 1,
        alignItems: 'center',
        gap: 1.5,
        textAlign: { sm: isMirrored ? 'right' : 'left' },
        overflowWrap: 'anywhere',
      }}
    >
      <Thumbnail imageUrl={fighter?.photoUrl} isPortrait borderColor={CORNER_COLORS[corner]} />
      <Box>
        <Typography
          component="p"
          variant="h6"
          color={winnerId && winnerId !== fighter?.id ? 'textSecondary' : 'textPrimary'}
        >
          {fighter?.name ?? 'TBA'}
        </Typography>
        <Typography variant="body2" color="textSecondary">
          {fighter && joinDetails(formatRank(fighter), formatRecord(fighter))}
        </Typography>
      </Box>
    </Stack>
  );
}

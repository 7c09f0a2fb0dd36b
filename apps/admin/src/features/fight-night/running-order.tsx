import type { FightEvent, Segment } from '@combat/contract';
import { startSegment, undoSegmentStart } from '@combat/contract/admin';
import {
  findLiveBout,
  findNextBout,
  formatSegmentChannel,
  groupCardBySegment,
  isEventOver,
  joinDetails,
  SEGMENT_KIND_LABELS,
} from '@combat/domain';
import { Box, Card, Stack, Typography } from '@mui/material';
import { type ReactNode, useState } from 'react';

import { BoutControls } from './bout-controls';
import { StepButton } from './step-button';

/** The card in the order in which it is fought. */
export function RunningOrder({ event }: { event: FightEvent }): ReactNode {
  const canStartBout = !isEventOver(event) && !findLiveBout(event.bouts);
  const [isEditingByBoutId, setIsEditingByBoutId] = useState<Record<string, boolean>>({});
  // The next bout takes the focus, so the Enter meant for an unsent result would start it.
  const hasUnsentResult = event.bouts.some(({ id }) => isEditingByBoutId[id]);
  const nextBout =
    event.status === 'live' && !hasUnsentResult ? findNextBout(event.bouts) : undefined;
  return groupCardBySegment(event)
    .reverse()
    .map(({ segment, bouts }) => {
      const title = segment ? SEGMENT_KIND_LABELS[segment.kind] : 'No segment';
      const hasStartedBout = bouts.some((bout) => bout.startedAt !== null);
      return (
        <Card key={title} component="section" aria-label={title} sx={{ px: 1.5 }}>
          <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 1, py: 1.5 }}>
            <Box sx={{ flex: '1 1 10rem' }}>
              <Typography component="h2" variant="h6">
                {title}
              </Typography>
              <Typography variant="body2" color="textSecondary">
                {segment && describeSegment(segment)}
              </Typography>
            </Box>
            {segment && !hasStartedBout && !isEventOver(event) && (
              <StepButton
                endpoint={segment.startedAt ? undoSegmentStart : startSegment}
                input={{ params: { id: segment.id } }}
                color={segment.startedAt ? 'secondary' : 'primary'}
                variant="outlined"
              >
                {segment.startedAt ? 'Undo segment start' : 'Start segment'}
              </StepButton>
            )}
          </Stack>
          {bouts.toReversed().map((bout) => (
            <BoutControls
              key={bout.id}
              bout={bout}
              canStart={canStartBout}
              isNext={bout === nextBout}
              isEditing={isEditingByBoutId[bout.id] ?? false}
              onEditingChange={(isEditing) =>
                setIsEditingByBoutId((flags) => ({ ...flags, [bout.id]: isEditing }))
              }
            />
          ))}
        </Card>
      );
    });
}

function describeSegment(segment: Segment): string {
  const time = new Date(segment.startedAt ?? segment.broadcastAt).toLocaleTimeString([], {
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
  return joinDetails(
    `${segment.startedAt ? 'Started' : 'Airs'} at ${time}`,
    formatSegmentChannel(segment),
  );
}

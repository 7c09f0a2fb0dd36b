import type { Bout } from '@combat/contract';
import { removeBoutResult, startBout, undoBoutStart } from '@combat/contract/admin';
import { formatBoutClass, formatBoutResult } from '@combat/domain';
import { Box, Button, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';

import { useApiMutation } from '../../api/queries';
import { ConfirmButton } from '../../components/confirm-button';
import { Matchup } from './matchup';
import { ResultForm } from './result-form';
import { getSavedResult } from './result-values';
import { StepButton } from './step-button';

interface BoutControlsProps {
  bout: Bout;
  /** False while another bout is in progress, and after the event. */
  canStart: boolean;
  /** Gives the start button the keyboard focus. */
  isNext: boolean;
  /** Keeps the result form open when the bout is not in progress. */
  isEditing: boolean;
  onEditingChange: (isEditing: boolean) => void;
}

export function BoutControls({
  bout,
  canStart,
  isNext,
  isEditing,
  onEditingChange,
}: BoutControlsProps): ReactNode {
  const removal = useApiMutation(removeBoutResult);
  const { redFighter, blueFighter, status } = bout;
  const title = `${redFighter.name} vs ${blueFighter?.name ?? 'TBA'}`;
  const input = { params: { id: bout.id } };
  const isPending = status === 'scheduled' && blueFighter !== null;
  return (
    <Box
      role="group"
      aria-label={title}
      sx={{
        px: 1.5,
        pt: 1.5,
        pb: 0.5,
        mb: 1.5,
        border: 1,
        borderRadius: 1,
        borderColor: status === 'live' ? 'primary.main' : 'divider',
      }}
    >
      <Matchup bout={bout} />
      <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', columnGap: 1 }}>
        <Typography
          variant="body2"
          color={status === 'live' ? 'primary' : 'textPrimary'}
          sx={{ flex: '1 1 14rem', py: 1 }}
        >
          {describeBout(bout)}
        </Typography>
        {(isPending || status === 'completed') && !isEditing && (
          <Button color="secondary" onClick={() => onEditingChange(true)}>
            {isPending ? 'Enter result' : 'Correct result'}
          </Button>
        )}
        {isPending && canStart && (
          <StepButton
            // React applies autoFocus only on mount.
            key={String(isNext)}
            endpoint={startBout}
            input={input}
            variant={isNext ? 'contained' : 'text'}
            autoFocus={isNext}
          >
            Start bout
          </StepButton>
        )}
        {status === 'live' && (
          <StepButton endpoint={undoBoutStart} input={input} color="secondary">
            Undo bout start
          </StepButton>
        )}
        {status === 'completed' && (
          <ConfirmButton
            label="Undo result"
            consequence={`This removes “${describeBout(bout)}” and takes back its points. Its alert stays sent.`}
            variant="text"
            color="secondary"
            loading={removal.isPending}
            onConfirm={() =>
              removal.mutate({ ...input, body: { expectedResult: getSavedResult(bout) } })
            }
          />
        )}
      </Stack>
      {(isEditing || status === 'live') && (
        <ResultForm
          bout={bout}
          onChange={() => onEditingChange(true)}
          onClose={() => onEditingChange(false)}
        />
      )}
    </Box>
  );
}

function describeBout(bout: Bout): string | null {
  if (bout.result) return formatBoutResult(bout.result, [bout.redFighter, bout.blueFighter]);
  if (bout.status === 'live') return 'Fighting now';
  return bout.status === 'cancelled' ? 'Cancelled' : formatBoutClass(bout);
}

import type { FighterSummary } from '@combat/contract';
import { MAX_ROUND_COUNT, reopenBoutPicks } from '@combat/contract/admin';
import { joinDetails, SEGMENT_KIND_LABELS } from '@combat/domain';
import { Box, Stack } from '@mui/material';
import { ArrowLeftRight, Trash2 } from 'lucide-react';
import { type ReactNode, useId } from 'react';
import { BooleanInput, NumberInput, SelectInput, TextInput } from 'react-admin';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { useApiMutation } from '../../api/queries';
import { createChoices } from '../../components/choices';
import { ConfirmButton } from '../../components/confirm-button';
import { InputRow } from '../../components/input-row';
import { ItemAction } from '../../components/item-actions';
import { RecordPicker } from '../../components/record-picker';
import { useWeightClasses } from '../../components/use-weight-classes';
import type { BoutDraft, EventDraft } from './event-draft';
import { ItemGroup } from './item-group';

interface BoutInputsProps {
  bout: Pick<BoutDraft, 'id' | 'status' | 'hasPickLock'>;
  index: number;
  onRemove: () => void;
  /** Further `ItemAction` elements. */
  children: ReactNode;
}

export function BoutInputs({
  bout: { id, status, hasPickLock },
  index,
  onRemove,
  children,
}: BoutInputsProps): ReactNode {
  const { control, getValues, setValue } = useFormContext<EventDraft>();
  const segmentKinds = useWatch({ control, name: 'segments' }).map(({ kind }) => kind);
  const path = `bouts.${index}` as const;
  const hasStarted = status === 'live' || status === 'completed';
  const fighterProps = {
    reference: 'fighters',
    optionText: formatFighterOption,
    readOnly: hasStarted,
    helperText: false,
  } as const;

  function swapCorners(): void {
    const { redFighterId, blueFighterId } = getValues(path);
    setValue(`${path}.redFighterId`, blueFighterId, { shouldDirty: true });
    setValue(`${path}.blueFighterId`, redFighterId, { shouldDirty: true });
  }

  const actions = (
    <>
      <ItemAction label="Swap corners" icon={ArrowLeftRight} onClick={swapCorners} />
      {children}
      <ItemAction label="Remove bout" icon={Trash2} disabled={hasStarted} onClick={onRemove} />
    </>
  );
  return (
    <ItemGroup title={`Bout ${index + 1}`} actions={actions}>
      <InputRow>
        <RecordPicker source={`${path}.redFighterId`} label="Red corner" {...fighterProps} />
        <RecordPicker source={`${path}.blueFighterId`} label="Blue corner" {...fighterProps} />
      </InputRow>
      <InputRow>
        <SelectInput
          source={`${path}.segmentKind`}
          label="Segment"
          choices={createChoices(segmentKinds, SEGMENT_KIND_LABELS)}
          emptyText="Not assigned"
          helperText={false}
        />
        <WeightClassInput source={`${path}.weightClass`} />
        <NumberInput
          source={`${path}.rounds`}
          label="Rounds"
          min={1}
          max={MAX_ROUND_COUNT}
          helperText={false}
        />
      </InputRow>
      <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap' }}>
        <BooleanInput source={`${path}.isTitleBout`} label="Title bout" helperText={false} />
        <BooleanInput
          source={`${path}.isCancelled`}
          label="Cancelled"
          helperText={false}
          readOnly={hasStarted}
        />
        {id !== null && hasPickLock && status === 'scheduled' && <ReopenPicksButton boutId={id} />}
      </Stack>
    </ItemGroup>
  );
}

/** Two fighters can share a name. */
function formatFighterOption(
  fighter: Pick<FighterSummary, 'name' | 'nickname' | 'weightClass'>,
): string {
  return joinDetails(fighter.name, fighter.weightClass ?? fighter.nickname);
}

/** Suggests the divisions, and accepts any text, such as "Catchweight". */
function WeightClassInput({ source }: { source: string }): ReactNode {
  const listId = useId();
  const divisions = useWeightClasses().data;
  return (
    <Box>
      <TextInput
        source={source}
        label="Weight class"
        helperText={false}
        slotProps={{ htmlInput: { list: listId } }}
      />
      <datalist id={listId}>
        {divisions?.map(({ id, name }) => (
          <option key={id} value={name} />
        ))}
      </datalist>
    </Box>
  );
}

/** Disabled while the form has changes, which reloading the event would discard. */
function ReopenPicksButton({ boutId }: { boutId: string }): ReactNode {
  const reopening = useApiMutation(reopenBoutPicks, 'Picks reopened');
  return (
    <ConfirmButton
      label="Reopen picks"
      consequence="Fans can change their picks on this bout again until its broadcast time."
      size="small"
      disabled={useFormState().isDirty}
      loading={reopening.isPending}
      onConfirm={() => reopening.mutate({ params: { id: boutId } })}
    />
  );
}

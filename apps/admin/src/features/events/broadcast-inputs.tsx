import {
  SEGMENT_CHANNEL_LABELS,
  SEGMENT_CHANNELS,
  SEGMENT_KIND_LABELS,
  SEGMENT_KINDS,
  type SegmentKind,
} from '@combat/domain';
import { Button, Stack } from '@mui/material';
import { Plus, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { SelectInput, TextInput } from 'react-admin';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';

import { createChoices } from '../../components/choices';
import { InputRow } from '../../components/input-row';
import { ItemAction } from '../../components/item-actions';
import { MediaPicker } from '../../components/media-picker';
import { SectionCard } from '../../components/section-card';
import { useStaffRole } from '../../components/use-staff-role';
import { ZonedTimeInput } from '../../components/zoned-time-input';
import type { EventDraft } from './event-draft';
import { ItemGroup } from './item-group';

const CHANNEL_CHOICES = createChoices(SEGMENT_CHANNELS, SEGMENT_CHANNEL_LABELS);

export function BroadcastInputs(): ReactNode {
  const isAdmin = useStaffRole() === 'admin';
  const { control, getValues, setValue } = useFormContext<EventDraft>();
  const { fields, insert, remove } = useFieldArray({ control, name: 'segments' });
  const timeZone = useWatch({ control, name: 'timeZone' });
  const kinds = fields.map(({ kind }) => kind);

  function addSegment(kind: SegmentKind): void {
    const index = SEGMENT_KINDS.filter((other) => [...kinds, kind].includes(other)).indexOf(kind);
    insert(index, {
      kind,
      broadcastAt: getValues('startsAt'),
      channel: 'subscription',
      broadcasterName: null,
      streamAssetId: null,
    });
  }

  function removeSegment(kind: SegmentKind): void {
    remove(kinds.indexOf(kind));
    getValues('bouts').forEach((bout, index) => {
      if (bout.segmentKind === kind) setValue(`bouts.${index}.segmentKind`, null);
    });
  }

  return (
    <SectionCard title="Broadcast">
      <InputRow>
        <TextInput
          source="ppvProductId"
          label="Pay-per-view product"
          helperText="Its product id in the app stores. Admins only."
          readOnly={!isAdmin}
        />
        <ZonedTimeInput
          source="libraryReleaseAt"
          label="Library release"
          timeZone={timeZone}
          helperText={`When subscribers get the recordings, in ${timeZone}. Admins only.`}
          readOnly={!isAdmin}
        />
      </InputRow>
      {fields.map(({ id, kind, channel }, index) => (
        <ItemGroup
          key={id}
          title={SEGMENT_KIND_LABELS[kind]}
          actions={
            <ItemAction
              label="Remove segment"
              icon={Trash2}
              disabled={!isAdmin && channel !== 'subscription'}
              onClick={() => removeSegment(kind)}
            />
          }
        >
          <SegmentInputs
            index={index}
            timeZone={timeZone}
            isChannelFixed={!isAdmin || kind === 'early_prelims'}
          />
        </ItemGroup>
      ))}
      <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1 }}>
        {SEGMENT_KINDS.filter((kind) => !kinds.includes(kind)).map((kind) => (
          <Button key={kind} startIcon={<Plus size={16} />} onClick={() => addSegment(kind)}>
            Add {SEGMENT_KIND_LABELS[kind].toLowerCase()}
          </Button>
        ))}
      </Stack>
    </SectionCard>
  );
}

interface SegmentInputsProps {
  index: number;
  timeZone: string;
  isChannelFixed: boolean;
}

function SegmentInputs({ index, timeZone, isChannelFixed }: SegmentInputsProps): ReactNode {
  const channel = useWatch<EventDraft>({ name: `segments.${index}.channel` });
  return (
    <InputRow>
      <ZonedTimeInput
        source={`segments.${index}.broadcastAt`}
        label="Broadcast time"
        timeZone={timeZone}
        isRequired
      />
      <SelectInput
        source={`segments.${index}.channel`}
        label="Channel"
        choices={CHANNEL_CHOICES}
        readOnly={isChannelFixed}
        isRequired
      />
      <MediaPicker source={`segments.${index}.streamAssetId`} label="Stream" />
      {channel === 'tv' && (
        <TextInput source={`segments.${index}.broadcasterName`} label="Broadcaster" />
      )}
    </InputRow>
  );
}

import { getEvent } from '@combat/contract';
import { createVideoPreview, type VideoRecord } from '@combat/contract/admin';
import { formatMatchup } from '@combat/domain';
import { Alert, Box } from '@mui/material';
import type { ReactNode } from 'react';
import {
  BooleanInput,
  FormDataConsumer,
  required,
  SelectInput,
  TextInput,
  useRecordContext,
} from 'react-admin';
import { useFormContext } from 'react-hook-form';

import { useApiQuery } from '../../api/queries';
import { DisciplineInput } from '../../components/discipline-input';
import { EventPicker } from '../../components/event-picker';
import { ImageUploadInput } from '../../components/image-upload-input';
import { InputRow } from '../../components/input-row';
import { MediaPicker } from '../../components/media-picker';
import { MediaPreview } from '../../components/media-preview';
import { PromotionPicker } from '../../components/promotion-picker';
import { StrictNumberInput } from '../../components/strict-number-input';
import { useStaffRole } from '../../components/use-staff-role';
import { ZonedTimeInput } from '../../components/zoned-time-input';
import { ACCESS_CHOICES, KIND_CHOICES } from './video-choices';

export function VideoInputs(): ReactNode {
  const video = useRecordContext<VideoRecord>();
  return (
    <>
      {video?.durationSec ? (
        <Box key={video.rowVersion} sx={{ mb: 2, width: '100%', maxWidth: 560 }}>
          <MediaPreview endpoint={createVideoPreview} id={video.id} hasMedia />
        </Box>
      ) : null}
      {video?.segmentId || video?.streamId ? (
        <Alert severity="info" sx={{ mb: 2, width: '100%' }}>
          The title, time and access level of this video follow its event’s card.
        </Alert>
      ) : (
        <StandaloneInputs />
      )}
      {!video?.segmentId && (
        <InputRow>
          <OffsetInput source="startOffsetSec" label="Move the start (seconds)" />
          <OffsetInput source="endOffsetSec" label="Move the end (seconds)" />
        </InputRow>
      )}
      <ImageUploadInput source="imageUrl" label="thumbnail" />
      <BooleanInput source="isHidden" label="Hidden from fans" />
    </>
  );
}

function StandaloneInputs(): ReactNode {
  const isAdmin = useStaffRole() === 'admin';
  const { setValue } = useFormContext<VideoRecord>();
  return (
    <>
      <TextInput source="title" validate={required()} />
      <InputRow>
        <SelectInput source="kind" label="Type" choices={KIND_CHOICES} validate={required()} />
        {isAdmin && (
          <SelectInput
            source="access"
            choices={ACCESS_CHOICES}
            defaultValue="subscription"
            validate={required()}
          />
        )}
        <ZonedTimeInput source="startsAt" label="Published or live at" validate={required()} />
      </InputRow>
      <MediaPicker
        source="assetId"
        label="Media"
        helperText="An upload, or a broadcast for a live stream"
      />
      <InputRow>
        <PromotionPicker validate={required()} />
        <DisciplineInput />
      </InputRow>
      <InputRow>
        <EventPicker source="eventId" onChange={() => setValue('boutId', null)} />
        <FormDataConsumer<VideoRecord>>
          {({ formData: { eventId } }) => eventId && <BoutInput eventId={eventId} />}
        </FormDataConsumer>
      </InputRow>
    </>
  );
}

function BoutInput({ eventId }: { eventId: string }): ReactNode {
  const { data: event, isPending } = useApiQuery(getEvent, { params: { id: eventId } });
  const choices = (event?.bouts ?? []).map(({ id, redFighter, blueFighter }) => ({
    id,
    name: formatMatchup(redFighter.name, blueFighter?.name),
  }));
  return (
    <SelectInput
      source="boutId"
      label="Bout"
      choices={choices}
      isPending={isPending}
      helperText="Links the video from both fighters’ profiles"
    />
  );
}

function OffsetInput(props: { source: string; label: string }): ReactNode {
  return (
    <StrictNumberInput
      {...props}
      kind="integer"
      defaultValue={0}
      isRequired
      helperText="A negative number is earlier"
    />
  );
}

import { type VideoRecord, videoResource } from '@combat/contract/admin';
import { formatRoundTime, hasPassed } from '@combat/domain';
import { Chip, type ChipProps } from '@mui/material';
import { Clapperboard } from 'lucide-react';
import { ReferenceField, SelectField, SelectInput } from 'react-admin';

import { EventPicker } from '../../components/event-picker';
import { ListColumn } from '../../components/list-column';
import { createResourcePage } from '../../components/resource-page';
import { TimeField } from '../../components/time-field';
import { ACCESS_CHOICES, KIND_CHOICES } from './video-choices';
import { VideoInputs } from './video-inputs';

function getStatusChip({
  isHidden,
  isListed,
  assetId,
  startsAt,
}: VideoRecord): Pick<ChipProps, 'label' | 'color'> {
  if (isHidden) return { label: 'Hidden' };
  if (assetId === null) return { label: 'No media', color: 'warning' };
  if (!isListed) return { label: 'Not available' };
  return hasPassed(startsAt, Date.now())
    ? { label: 'Published', color: 'success' }
    : { label: 'Scheduled' };
}

export const videoPage = createResourcePage({
  resource: videoResource,
  label: 'Videos',
  recordName: 'video',
  icon: Clapperboard,
  recordRepresentation: 'title',
  sort: { field: 'startsAt', order: 'DESC' },
  defaultValues: { kind: 'interview', discipline: 'mma' },
  filters: [
    <SelectInput key="kind" source="kind" label="Type" choices={KIND_CHOICES} alwaysOn />,
    <SelectInput key="access" source="access" choices={ACCESS_CHOICES} alwaysOn />,
    <EventPicker key="eventId" source="eventId" alwaysOn />,
  ],
  columns: (
    <>
      <ListColumn source="title" sx={{ minWidth: '12rem', overflowWrap: 'anywhere' }} />
      <ListColumn source="eventId" label="Event" disableSort>
        <ReferenceField source="eventId" reference="events" link={false} />
      </ListColumn>
      <ListColumn source="kind" label="Type">
        <SelectField noWrap source="kind" choices={KIND_CHOICES} />
      </ListColumn>
      <ListColumn source="access">
        <SelectField noWrap source="access" choices={ACCESS_CHOICES} />
      </ListColumn>
      <ListColumn source="startsAt" label="Date" field={TimeField} />
      <ListColumn<VideoRecord>
        label="Length"
        render={({ durationSec }) => durationSec && formatRoundTime(durationSec)}
      />
      <ListColumn<VideoRecord>
        label="Status"
        render={(video) => <Chip size="small" {...getStatusChip(video)} />}
      />
    </>
  ),
  canDelete: (video) => video.segmentId === null && video.streamId === null,
  inputs: <VideoInputs />,
});

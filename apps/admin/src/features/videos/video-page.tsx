import { type VideoRecord, videoResource } from '@combat/contract/admin';
import { formatRoundTime, hasPassed } from '@combat/domain';
import { Clapperboard } from 'lucide-react';
import { DataTable, ReferenceField, SelectField, SelectInput } from 'react-admin';

import { RecordPicker } from '../../components/record-picker';
import { createResourcePage } from '../../components/resource-page';
import { TimeField } from '../../components/time-field';
import { ACCESS_CHOICES, KIND_CHOICES } from './video-choices';
import { VideoInputs } from './video-inputs';

function describeVisibility({ isHidden, isListed, assetId, startsAt }: VideoRecord): string {
  if (isHidden) return 'Hidden';
  if (assetId === null) return 'No media';
  if (!isListed) return 'Not available';
  return hasPassed(startsAt, Date.now()) ? 'Published' : 'Scheduled';
}

export const videoPage = createResourcePage({
  resource: videoResource,
  label: 'Videos',
  icon: Clapperboard,
  recordRepresentation: 'title',
  sort: { field: 'startsAt', order: 'DESC' },
  defaultValues: { kind: 'interview', discipline: 'mma' },
  filters: [
    <SelectInput key="kind" source="kind" label="Type" choices={KIND_CHOICES} alwaysOn />,
    <SelectInput key="access" source="access" choices={ACCESS_CHOICES} alwaysOn />,
    <RecordPicker key="eventId" source="eventId" label="Event" reference="events" alwaysOn />,
  ],
  columns: (
    <>
      <DataTable.Col source="title" />
      <DataTable.Col source="eventId" label="Event" disableSort>
        <ReferenceField source="eventId" reference="events" link={false} />
      </DataTable.Col>
      <DataTable.Col source="kind" label="Type">
        <SelectField source="kind" choices={KIND_CHOICES} />
      </DataTable.Col>
      <DataTable.Col source="access">
        <SelectField source="access" choices={ACCESS_CHOICES} />
      </DataTable.Col>
      <DataTable.Col source="startsAt" label="Date">
        <TimeField source="startsAt" />
      </DataTable.Col>
      <DataTable.Col<VideoRecord>
        label="Length"
        render={({ durationSec }) => durationSec && formatRoundTime(durationSec)}
      />
      <DataTable.Col<VideoRecord> label="Status" render={describeVisibility} />
    </>
  ),
  inputs: <VideoInputs />,
});

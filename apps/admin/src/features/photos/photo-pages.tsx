import { galleryResource, presenterResource } from '@combat/contract/admin';
import { Images, Sparkles } from 'lucide-react';
import {
  ArrayInput,
  BooleanInput,
  DataTable,
  NumberInput,
  ReferenceField,
  required,
  SimpleFormIterator,
  TextInput,
} from 'react-admin';

import { RecordPicker } from '../../components/record-picker';
import { createResourcePage } from '../../components/resource-page';
import { TimeField } from '../../components/time-field';
import { ZonedTimeInput } from '../../components/zoned-time-input';
import { PhotoListInput } from './photo-list-input';

export const galleryPage = createResourcePage({
  resource: galleryResource,
  label: 'Galleries',
  icon: Images,
  recordRepresentation: 'title',
  sort: { field: 'publishedAt', order: 'DESC' },
  defaultValues: () => ({ publishedAt: new Date().toISOString(), photos: [] }),
  columns: (
    <>
      <DataTable.Col source="title" />
      <DataTable.Col source="eventId" label="Event" disableSort>
        <ReferenceField source="eventId" reference="events" />
      </DataTable.Col>
      <DataTable.Col source="photos.length" label="Photos" disableSort />
      <DataTable.Col source="publishedAt" label="Published" field={TimeField} />
    </>
  ),
  inputs: (
    <>
      <TextInput source="title" validate={required()} />
      <RecordPicker source="eventId" reference="events" label="Event" />
      <BooleanInput
        source="containsResults"
        label="Shows results of the event"
        helperText="Hidden from fans in spoiler mode until they have seen the event."
      />
      <ZonedTimeInput source="publishedAt" label="Publish at" validate={required()} />
      <PhotoListInput source="photos" hasCaptions />
    </>
  ),
});

export const presenterPage = createResourcePage({
  resource: presenterResource,
  label: 'Presenters',
  icon: Sparkles,
  recordRepresentation: 'name',
  sort: { field: 'name', order: 'ASC' },
  defaultValues: { facts: [], photoUrls: [] },
  columns: (
    <>
      <DataTable.Col source="name" />
      <DataTable.Col source="hometown" />
    </>
  ),
  inputs: (
    <>
      <TextInput source="name" validate={required()} />
      <TextInput source="hometown" />
      <NumberInput source="heightCm" label="Height (cm)" />
      <ArrayInput source="facts">
        <SimpleFormIterator disableClear>
          <TextInput source="" label="Fact" validate={required()} />
        </SimpleFormIterator>
      </ArrayInput>
      <PhotoListInput source="photoUrls" />
    </>
  ),
});

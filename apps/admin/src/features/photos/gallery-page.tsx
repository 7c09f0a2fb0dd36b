import { galleryResource } from '@combat/contract/admin';
import { Images } from 'lucide-react';
import { BooleanInput, ReferenceField, required, TextInput } from 'react-admin';

import { EventPicker } from '../../components/event-picker';
import { ListColumn } from '../../components/list-column';
import { createResourcePage } from '../../components/resource-page';
import { ThumbnailField } from '../../components/thumbnail';
import { TimeField } from '../../components/time-field';
import { ZonedTimeInput } from '../../components/zoned-time-input';
import { PhotoListInput } from './photo-list-input';

export const galleryPage = createResourcePage({
  resource: galleryResource,
  label: 'Galleries',
  recordName: 'gallery',
  icon: Images,
  recordRepresentation: 'title',
  sort: { field: 'publishedAt', order: 'DESC' },
  defaultValues: () => ({ publishedAt: new Date().toISOString(), photos: [] }),
  columns: (
    <>
      <ListColumn source="title">
        <ThumbnailField source="title" imageSource="photos.0.url" />
      </ListColumn>
      <ListColumn source="eventId" label="Event" disableSort>
        <ReferenceField source="eventId" reference="events" link={false} />
      </ListColumn>
      <ListColumn source="photos.length" label="Photos" disableSort />
      <ListColumn source="publishedAt" label="Published" field={TimeField} />
    </>
  ),
  inputs: (
    <>
      <TextInput source="title" validate={required()} />
      <EventPicker source="eventId" />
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

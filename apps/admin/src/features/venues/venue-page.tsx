import { venueResource } from '@combat/contract/admin';
import { MapPin } from 'lucide-react';
import { NumberField, required, TextInput } from 'react-admin';

import { LATEST_EVENT_FIRST } from '../../components/event-picker';
import { InputRow } from '../../components/input-row';
import { ListColumn } from '../../components/list-column';
import { RecordArrayPicker } from '../../components/record-picker';
import { createResourcePage } from '../../components/resource-page';
import { StrictNumberInput } from '../../components/strict-number-input';

export const venuePage = createResourcePage({
  resource: venueResource,
  label: 'Venues',
  recordName: 'venue',
  icon: MapPin,
  recordRepresentation: 'name',
  sort: { field: 'name', order: 'ASC' },
  columns: (
    <>
      <ListColumn source="name" />
      <ListColumn source="addressLine" label="Address" />
      <ListColumn source="postcode" />
      <ListColumn source="city" />
      <ListColumn
        source="eventIds.length"
        label="Events"
        disableSort
        align="right"
        field={NumberField}
      />
    </>
  ),
  inputs: (
    <>
      <TextInput source="name" validate={required()} />
      <TextInput source="addressLine" label="Address" validate={required()} />
      <InputRow>
        <TextInput source="postcode" />
        <TextInput
          source="city"
          helperText="Add the state or country to a common name: Paris, TX"
        />
      </InputRow>
      <InputRow>
        <StrictNumberInput
          kind="decimal"
          source="lat"
          label="Latitude"
          helperText="Leave both empty to use the postcode or city"
        />
        <StrictNumberInput kind="decimal" source="lng" label="Longitude" />
      </InputRow>
      <RecordArrayPicker
        source="eventIds"
        label="Events shown"
        reference="events"
        sort={LATEST_EVENT_FIRST}
        helperText="Finished events are removed when you save"
      />
    </>
  ),
});

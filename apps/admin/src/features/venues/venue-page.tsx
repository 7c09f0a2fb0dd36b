import { venueResource } from '@combat/contract/admin';
import { Stack } from '@mui/material';
import { MapPin } from 'lucide-react';
import { DataTable, NumberInput, required, TextInput } from 'react-admin';

import { RecordArrayPicker } from '../../components/record-picker';
import { createResourcePage } from '../../components/resource-page';

export const venuePage = createResourcePage({
  resource: venueResource,
  label: 'Venues',
  icon: MapPin,
  recordRepresentation: 'name',
  sort: { field: 'name', order: 'ASC' },
  columns: (
    <>
      <DataTable.Col source="name" />
      <DataTable.Col source="addressLine" label="Address" />
      <DataTable.Col source="postcode" />
      <DataTable.Col source="city" />
      <DataTable.NumberCol source="eventIds.length" label="Events" disableSort />
    </>
  ),
  inputs: (
    <>
      <TextInput source="name" validate={required()} />
      <TextInput source="addressLine" label="Address" validate={required()} />
      <Stack direction={{ sm: 'row' }} sx={{ columnGap: 2, width: '100%' }}>
        <TextInput source="postcode" />
        <TextInput
          source="city"
          helperText="Add the state or country to a common name: Paris, TX"
        />
      </Stack>
      <Stack direction={{ sm: 'row' }} sx={{ columnGap: 2, width: '100%' }}>
        <NumberInput
          source="lat"
          label="Latitude"
          helperText="Leave both empty to use the postcode or city"
        />
        <NumberInput source="lng" label="Longitude" />
      </Stack>
      <RecordArrayPicker
        source="eventIds"
        label="Events shown"
        reference="events"
        sort={{ field: 'startsAt', order: 'DESC' }}
        helperText="Finished events are removed when you save"
      />
    </>
  ),
});

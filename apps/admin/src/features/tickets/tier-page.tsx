import { type AdminTicketTier, ticketTierResource } from '@combat/contract/admin';
import { formatMinorAmount } from '@combat/domain';
import { Armchair } from 'lucide-react';
import { DataTable, NumberInput, ReferenceField, required, TextInput } from 'react-admin';

import { RecordPicker } from '../../components/record-picker';
import { createResourcePage } from '../../components/resource-page';
import { TimeField } from '../../components/time-field';
import { ZonedTimeInput } from '../../components/zoned-time-input';
import { PriceInputs } from './price-inputs';

export const tierPage = createResourcePage({
  resource: ticketTierResource,
  label: 'Ticket tiers',
  icon: Armchair,
  recordRepresentation: 'name',
  sort: { field: 'onSaleAt', order: 'DESC' },
  defaultValues: () => ({ currency: 'EUR', onSaleAt: new Date().toISOString() }),
  filters: [
    <RecordPicker key="event" source="eventId" reference="events" label="Event" alwaysOn />,
  ],
  columns: (
    <>
      <DataTable.Col source="eventId" label="Event" disableSort>
        <ReferenceField source="eventId" reference="events" link={false} />
      </DataTable.Col>
      <DataTable.Col source="name" />
      <DataTable.Col<AdminTicketTier>
        source="priceMinor"
        label="Price"
        align="right"
        render={(tier) => formatMinorAmount(tier.priceMinor, tier.currency)}
      />
      <DataTable.NumberCol source="capacity" />
      <DataTable.NumberCol source="availableCount" label="Available" />
      <DataTable.Col source="onSaleAt" label="On sale">
        <TimeField source="onSaleAt" />
      </DataTable.Col>
    </>
  ),
  inputs: (
    <>
      <RecordPicker source="eventId" reference="events" label="Event" validate={required()} />
      <TextInput source="name" validate={required()} />
      <PriceInputs />
      <NumberInput source="capacity" validate={required()} />
      <ZonedTimeInput source="onSaleAt" label="On sale from" validate={required()} />
    </>
  ),
});

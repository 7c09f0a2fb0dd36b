import { type AdminTicketTier, ticketTierResource } from '@combat/contract/admin';
import { formatMinorAmount } from '@combat/domain';
import { Armchair } from 'lucide-react';
import { NumberField, ReferenceField, required, TextInput } from 'react-admin';

import { EventPicker } from '../../components/event-picker';
import { InputRow } from '../../components/input-row';
import { ListColumn } from '../../components/list-column';
import { createResourcePage } from '../../components/resource-page';
import { StrictNumberInput } from '../../components/strict-number-input';
import { TimeField } from '../../components/time-field';
import { ZonedTimeInput } from '../../components/zoned-time-input';
import { PriceInputs } from './price-inputs';

export const tierPage = createResourcePage({
  resource: ticketTierResource,
  label: 'Ticket tiers',
  recordName: 'ticket tier',
  icon: Armchair,
  recordRepresentation: 'name',
  sort: { field: 'onSaleAt', order: 'DESC' },
  defaultValues: () => ({ currency: 'EUR', onSaleAt: new Date().toISOString() }),
  filters: [<EventPicker key="event" source="eventId" alwaysOn />],
  columns: (
    <>
      <ListColumn source="eventId" label="Event" disableSort>
        <ReferenceField source="eventId" reference="events" link={false} />
      </ListColumn>
      <ListColumn source="name" />
      <ListColumn<AdminTicketTier>
        source="priceMinor"
        label="Price"
        align="right"
        render={(tier) => formatMinorAmount(tier.priceMinor, tier.currency)}
      />
      <ListColumn source="capacity" align="right" field={NumberField} />
      <ListColumn source="availableCount" label="Available" align="right" field={NumberField} />
      <ListColumn source="onSaleAt" label="On sale" field={TimeField} />
    </>
  ),
  inputs: (
    <>
      <EventPicker source="eventId" validate={required()} />
      <TextInput source="name" validate={required()} />
      <PriceInputs />
      <InputRow>
        <StrictNumberInput kind="integer" source="capacity" isRequired />
        <ZonedTimeInput source="onSaleAt" label="On sale from" validate={required()} />
      </InputRow>
    </>
  ),
});

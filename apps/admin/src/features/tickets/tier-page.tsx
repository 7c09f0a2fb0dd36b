import { type AdminTicketTier, ticketTierResource } from '@combat/contract/admin';
import { formatMinorAmount, getMinorUnitsPerUnit, TICKET_CURRENCIES } from '@combat/domain';
import { Armchair } from 'lucide-react';
import type { ReactNode } from 'react';
import {
  DataTable,
  DateField,
  NumberInput,
  ReferenceField,
  required,
  SelectInput,
  TextInput,
} from 'react-admin';
import { useWatch } from 'react-hook-form';

import { RecordPicker } from '../../components/record-picker';
import { createResourcePage } from '../../components/resource-page';
import { ZonedTimeInput } from '../../components/zoned-time-input';

/** Staff type the price as it is printed; the API takes minor units. */
function PriceInput(): ReactNode {
  const minorUnitsPerUnit = getMinorUnitsPerUnit(
    useWatch<AdminTicketTier, 'currency'>({ name: 'currency' }),
  );
  return (
    <NumberInput
      source="priceMinor"
      label="Price"
      validate={required()}
      format={(priceMinor: number | null) =>
        priceMinor ? String(priceMinor / minorUnitsPerUnit) : ''
      }
      parse={(price: string) =>
        price === '' ? null : Math.round(Number(price) * minorUnitsPerUnit)
      }
    />
  );
}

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
        <DateField source="onSaleAt" showTime />
      </DataTable.Col>
    </>
  ),
  inputs: (
    <>
      <RecordPicker source="eventId" reference="events" label="Event" validate={required()} />
      <TextInput source="name" validate={required()} />
      <SelectInput
        source="currency"
        choices={TICKET_CURRENCIES}
        translateChoice={false}
        validate={required()}
      />
      <PriceInput />
      <NumberInput source="capacity" validate={required()} />
      <ZonedTimeInput source="onSaleAt" label="On sale from" validate={required()} />
    </>
  ),
});

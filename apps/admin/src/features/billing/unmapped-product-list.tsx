import { setProductMapping, type UnmappedProduct } from '@combat/contract/admin';
import { Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { required } from 'react-admin';

import { useApiMutation } from '../../api/queries';
import { ConfirmButton } from '../../components/confirm-button';
import { EventPicker } from '../../components/event-picker';
import { FormDialogButton } from '../../components/form-dialog-button';
import { ListColumn } from '../../components/list-column';
import { RecordList } from '../../components/record-list';
import { TimeField } from '../../components/time-field';

const Column = ListColumn<UnmappedProduct>;

export function UnmappedProductList(): ReactNode {
  const removal = useApiMutation(setProductMapping, 'Mapping removed');
  return (
    <RecordList
      emptyText="Every purchased product belongs to an event."
      description="Fans paid for these store products, but no event names them as its pay-per-view."
      sort={{ field: 'lastPurchasedAt', order: 'DESC' }}
      rowClick={false}
    >
      <Column source="id" label="Product" />
      <Column source="purchaseCount" label="Purchases" />
      <Column source="lastPurchasedAt" label="Last bought" field={TimeField} />
      <Column
        source="eventName"
        label="Unlocks"
        render={({ eventName }) => eventName ?? 'Nothing'}
      />
      <Column
        label="Action"
        render={(product) =>
          product.eventName === null ? (
            <MappingButton productId={product.id} />
          ) : (
            <ConfirmButton
              label="Remove mapping"
              size="small"
              consequence={`Everyone who bought ${product.id} loses ${product.eventName} at once.`}
              onConfirm={() => removal.mutate({ body: { productId: product.id, eventId: null } })}
            />
          )
        }
      />
    </RecordList>
  );
}

function MappingButton({ productId }: { productId: string }): ReactNode {
  const mapping = useApiMutation(setProductMapping, 'Product mapped');
  return (
    <FormDialogButton<{ eventId: string }>
      label="Map to event"
      submitLabel="Map product"
      isPending={mapping.isPending}
      onSubmit={({ eventId }, onSuccess) =>
        mapping.mutate({ body: { productId, eventId } }, { onSuccess })
      }
    >
      <Typography gutterBottom>
        Past and future buyers of {productId} get the event’s pay-per-view.
      </Typography>
      <EventPicker source="eventId" validate={required()} />
    </FormDialogButton>
  );
}

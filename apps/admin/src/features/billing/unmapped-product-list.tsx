import { setProductMapping, type UnmappedProduct } from '@combat/contract/admin';
import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Typography,
} from '@mui/material';
import { type ReactNode, useState } from 'react';
import { DataTable, Form, required } from 'react-admin';

import { useApiMutation } from '../../api/queries';
import { ConfirmButton } from '../../components/confirm-button';
import { RecordList } from '../../components/record-list';
import { RecordPicker } from '../../components/record-picker';
import { formatTimestamp } from '../../components/time-field';

const Column = DataTable.Col<UnmappedProduct>;

export function UnmappedProductList(): ReactNode {
  const [selectedProduct, setSelectedProduct] = useState<UnmappedProduct>();
  const removal = useApiMutation(setProductMapping, 'Mapping removed');
  return (
    <>
      <Typography color="textSecondary" sx={{ mt: 2 }}>
        Fans paid for these store products, but no event names them as its pay-per-view.
      </Typography>
      <RecordList sort={{ field: 'lastPurchasedAt', order: 'DESC' }} rowClick={false}>
        <Column source="id" label="Product" />
        <Column source="purchaseCount" label="Purchases" />
        <Column
          source="lastPurchasedAt"
          label="Last bought"
          render={({ lastPurchasedAt }) => formatTimestamp(lastPurchasedAt)}
        />
        <Column
          source="eventName"
          label="Unlocks"
          render={({ eventName }) => eventName ?? 'Nothing'}
        />
        <Column
          label="Action"
          render={(product) =>
            product.eventName === null ? (
              <Button variant="outlined" size="small" onClick={() => setSelectedProduct(product)}>
                Map to event
              </Button>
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
      {selectedProduct && (
        <MappingDialog product={selectedProduct} onClose={() => setSelectedProduct(undefined)} />
      )}
    </>
  );
}

interface MappingDialogProps {
  product: UnmappedProduct;
  onClose: () => void;
}

function MappingDialog({ product, onClose }: MappingDialogProps): ReactNode {
  const mapping = useApiMutation(setProductMapping, 'Product mapped');
  return (
    <Dialog open fullWidth onClose={onClose}>
      <DialogTitle>Map to event</DialogTitle>
      <Form
        onSubmit={({ eventId }: { eventId?: string }) =>
          mapping.mutate(
            { body: { productId: product.id, eventId: eventId ?? null } },
            { onSuccess: onClose },
          )
        }
      >
        <DialogContent sx={{ pt: 0 }}>
          <Typography gutterBottom>
            Past and future buyers of {product.id} get the event’s pay-per-view.
          </Typography>
          <RecordPicker
            source="eventId"
            label="Event"
            reference="events"
            sort={{ field: 'startsAt', order: 'DESC' }}
            validate={required()}
          />
        </DialogContent>
        <DialogActions>
          <Button onClick={onClose}>Cancel</Button>
          <Button type="submit" variant="contained" disabled={mapping.isPending}>
            Map product
          </Button>
        </DialogActions>
      </Form>
    </Dialog>
  );
}

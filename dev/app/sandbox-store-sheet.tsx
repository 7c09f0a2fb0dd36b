import type { StoreProduct } from '@combat/mobile/src/interfaces/billing-service';
import { Button, Column, Row, Sheet, Text } from '@combat/mobile/src/ui';
import type { ReactNode } from 'react';
import { type StoreApi, useStore } from 'zustand';

export type SheetChoice = 'pay' | 'request_approval' | 'fail' | 'cancel';

export interface SheetRequest {
  product: StoreProduct;
  onChoose: (choice: SheetChoice) => void;
}

/** Stands in for the payment sheet of the App Store or Google Play. */
export function SandboxStoreSheet({
  requestStore,
}: {
  requestStore: StoreApi<SheetRequest | null>;
}): ReactNode {
  const request = useStore(requestStore);
  if (!request) return null;
  const { product, onChoose } = request;
  return (
    <Sheet title="Sandbox store" onClose={() => onChoose('cancel')}>
      <Row gap="md">
        <Column grow>
          <Text variant="bodyStrong">{product.id}</Text>
          <Text variant="caption" color="textSecondary">
            Nothing is charged. Renew, expire or refund it on the /dev page.
          </Text>
        </Column>
        <Text variant="heading">{product.priceText}</Text>
      </Row>
      <Column gap="sm">
        <Button variant="inverse" label="Confirm purchase" onPress={() => onChoose('pay')} />
        <Button
          variant="secondary"
          label="Ask a parent to approve"
          onPress={() => onChoose('request_approval')}
        />
        <Button variant="secondary" label="Fail the payment" onPress={() => onChoose('fail')} />
      </Column>
    </Sheet>
  );
}

import type {
  PaymentFormProps,
  PaymentOutcome,
} from '@combat/mobile/src/interfaces/payment-service';
import { useServices } from '@combat/mobile/src/stores/app-context';
import { Button, Column, Notice, TextField } from '@combat/mobile/src/ui';
import { type ReactNode, useState, useTransition } from 'react';

/** Takes the place of Stripe's form, and sends a test card to the payment fake. */
export function SandboxCardForm({ payment, payLabel, onOutcome }: PaymentFormProps): ReactNode {
  const { apiUrl } = useServices();
  const [cardNumber, setCardNumber] = useState('4242 4242 4242 4242');
  const [isPaying, startPaying] = useTransition();

  async function submitCard(): Promise<PaymentOutcome> {
    const response = await fetch(`${apiUrl}/dev/payments/cards`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ clientSecret: payment.clientSecret, cardNumber }),
    });
    const { isApproved, message } = (await response.json()) as {
      isApproved: boolean;
      message: string;
    };
    return isApproved ? { type: 'submitted' } : { type: 'failed', message };
  }

  function payOrder(): void {
    startPaying(async () =>
      onOutcome(
        await submitCard().catch((): PaymentOutcome => ({
          type: 'failed',
          message: 'The sandbox did not answer.',
        })),
      ),
    );
  }

  return (
    <Column gap="md">
      <Notice message="Sandbox: 4242 4242 4242 4242 is approved, 4000 0000 0000 0002 is declined." />
      <TextField
        label="Card number"
        inputMode="numeric"
        value={cardNumber}
        onChangeText={setCardNumber}
      />
      <Button label={payLabel} isLoading={isPaying} onPress={payOrder} />
    </Column>
  );
}

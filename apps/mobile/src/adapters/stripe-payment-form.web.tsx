import type { Stripe, StripeElements } from '@stripe/stripe-js';
// The main entry loads Stripe's script on import; this one waits for the call.
import { loadStripe } from '@stripe/stripe-js/pure';
import { type ReactNode, useEffect, useRef, useState, useTransition } from 'react';

import type { PaymentFormProps } from '../interfaces/payment-service';
import { Button, colors, Column, Notice } from '../ui';

interface MountedForm {
  stripe: Stripe;
  elements: StripeElements;
}

/** Shows Stripe's Payment Element, an iframe, so that this page never sees the card number. */
export function StripePaymentForm({
  payment: { publishableKey, clientSecret },
  payLabel,
  onOutcome,
}: PaymentFormProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const [form, setForm] = useState<MountedForm | 'failed'>();
  const [loadCount, setLoadCount] = useState(1);
  const [isPaying, startPaying] = useTransition();

  useEffect(() => {
    const mounting = loadStripe(publishableKey)
      .then((stripe) => {
        if (!stripe || !containerRef.current) return undefined;
        const elements = stripe.elements({
          clientSecret,
          appearance: {
            theme: 'night',
            variables: { colorPrimary: colors.accentText, colorBackground: colors.surface },
          },
        });
        const element = elements.create('payment');
        element.on('ready', () => setForm({ stripe, elements }));
        element.on('loaderror', () => setForm('failed'));
        element.mount(containerRef.current);
        return element;
      })
      .catch(() => setForm('failed'));
    return () => void mounting.then((element) => element?.destroy());
  }, [publishableKey, clientSecret, loadCount]);

  async function submitPayment({ stripe, elements }: MountedForm): Promise<void> {
    const { error } = await stripe.confirmPayment({
      elements,
      redirect: 'if_required',
      confirmParams: { return_url: window.location.href },
    });
    // The element marks an incomplete field itself, and no charge was attempted.
    if (error?.type === 'validation_error') return;
    onOutcome(
      error
        ? { type: 'failed', message: error.message ?? 'The payment failed.' }
        : { type: 'submitted' },
    );
  }

  return (
    <Column gap="lg">
      <div ref={containerRef} />
      {form === 'failed' ? (
        <Notice
          tone="error"
          message="The card form didn’t load."
          action={{ label: 'Retry', onPress: () => setLoadCount(loadCount + 1) }}
        />
      ) : (
        <Button
          label={payLabel}
          isLoading={!form || isPaying}
          onPress={() => form && startPaying(() => submitPayment(form))}
        />
      )}
    </Column>
  );
}

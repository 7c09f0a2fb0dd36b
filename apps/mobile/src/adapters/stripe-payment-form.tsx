import { brand } from '@combat/domain';
import {
  handleURLCallback,
  initPaymentSheet,
  initStripe,
  PaymentSheetError,
  presentPaymentSheet,
} from '@stripe/stripe-react-native';
import * as Linking from 'expo-linking';
import { type ReactNode, useEffect, useTransition } from 'react';

import {
  PAYMENT_RETURN_PATH,
  type PaymentFormProps,
  type PaymentOutcome,
} from '../interfaces/payment-service';
import { Button } from '../ui';

/** Opens Stripe's PaymentSheet, in which the fan can try several cards and complete 3-D Secure. */
export function StripePaymentForm({ payment, payLabel, onOutcome }: PaymentFormProps): ReactNode {
  const [isPaying, startPaying] = useTransition();

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => void handleURLCallback(url));
    return () => subscription.remove();
  }, []);

  return (
    <Button
      label={payLabel}
      isLoading={isPaying}
      onPress={() => startPaying(async () => onOutcome(await runPaymentSheet(payment)))}
    />
  );
}

async function runPaymentSheet({
  publishableKey,
  clientSecret,
}: PaymentFormProps['payment']): Promise<PaymentOutcome> {
  await initStripe({ publishableKey, urlScheme: brand.urlScheme });
  const initialization = await initPaymentSheet({
    merchantDisplayName: brand.name,
    paymentIntentClientSecret: clientSecret,
    returnURL: `${brand.urlScheme}://${PAYMENT_RETURN_PATH}`,
    style: 'alwaysDark',
  });
  const { error } = initialization.error ? initialization : await presentPaymentSheet();
  if (!error) return { type: 'submitted' };
  return {
    type: 'failed',
    message:
      error.code === PaymentSheetError.Canceled
        ? 'The payment was not completed.'
        : (error.localizedMessage ?? error.message),
  };
}

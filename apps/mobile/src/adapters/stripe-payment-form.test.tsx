import { brand } from '@combat/domain';
import { loadStripe } from '@stripe/stripe-js/pure';
import * as nativeSdk from '@stripe/stripe-react-native';
import { act, fireEventAsync, render, renderAsync, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { StripePaymentForm } from './stripe-payment-form';
import { StripePaymentForm as WebPaymentForm } from './stripe-payment-form.web';

jest.mock('@stripe/stripe-js/pure', () => ({ loadStripe: jest.fn() }));
jest.mock('@stripe/stripe-react-native', () => ({
  PaymentSheetError: { Canceled: 'Canceled' },
  handleURLCallback: jest.fn(),
  initStripe: jest.fn(),
  initPaymentSheet: jest.fn(async () => ({})),
  presentPaymentSheet: jest.fn(),
}));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(() => ({ remove: jest.fn() })) }));

const onOutcome = jest.fn();
const props = {
  payment: { publishableKey: 'pk_1', clientSecret: 'pi_1_secret' },
  payLabel: 'Pay €90.00',
  onOutcome,
};

async function pressPayButton() {
  await fireEventAsync.press(screen.getByRole('button', { name: props.payLabel }));
}

beforeEach(() => jest.clearAllMocks());

describe('PaymentSheet', () => {
  test.each([
    [undefined, { type: 'submitted' }],
    [
      { code: 'Canceled', message: 'The payment flow has been canceled' },
      { type: 'failed', message: 'The payment was not completed.' },
    ],
    [
      { code: 'Failed', message: 'Error -1009', localizedMessage: 'You are offline.' },
      { type: 'failed', message: 'You are offline.' },
    ],
  ])('a sheet that closes with the error %j has the outcome %j', async (error, expectedOutcome) => {
    jest.mocked(nativeSdk.presentPaymentSheet).mockResolvedValueOnce({ error } as never);
    render(<StripePaymentForm {...props} />);

    await pressPayButton();

    expect(onOutcome.mock.calls).toEqual([[expectedOutcome]]);
  });

  test('the sheet pays the order’s intent, and gets the return link of 3-D Secure', async () => {
    jest.mocked(nativeSdk.presentPaymentSheet).mockResolvedValueOnce({});
    const returnURL = `${brand.urlScheme}://payment-return`;
    render(<StripePaymentForm {...props} />);

    await pressPayButton();
    const [[, openUrl]] = jest.mocked(Linking.addEventListener).mock.calls;
    openUrl({ url: returnURL });

    expect(nativeSdk.initStripe).toHaveBeenCalledWith({
      publishableKey: 'pk_1',
      urlScheme: brand.urlScheme,
    });
    expect(nativeSdk.initPaymentSheet).toHaveBeenCalledWith(
      expect.objectContaining({ paymentIntentClientSecret: 'pi_1_secret', returnURL }),
    );
    expect(nativeSdk.handleURLCallback).toHaveBeenCalledWith(returnURL);
  });
});

test('the Payment Element loads on a retry, keeps the order after a typing error, and reports a decline', async () => {
  const element = { on: jest.fn(), mount: jest.fn(), destroy: jest.fn() };
  const confirmPayment = jest
    .fn()
    .mockResolvedValueOnce({ error: { type: 'validation_error' } })
    .mockResolvedValueOnce({ error: { type: 'card_error', message: 'Your card was declined.' } });
  jest
    .mocked(loadStripe)
    .mockRejectedValueOnce(new Error('Failed to load Stripe.js'))
    .mockResolvedValueOnce({
      elements: () => ({ create: () => element }),
      confirmPayment,
    } as never);
  Object.assign(window, { location: { href: 'https://fans.example.com/events/1/tickets' } });
  await renderAsync(<WebPaymentForm {...props} />, { createNodeMock: () => ({}) });

  await fireEventAsync.press(screen.getByRole('button', { name: 'Retry' }));
  act(Object.fromEntries(element.on.mock.calls).ready);
  await pressPayButton();
  expect(onOutcome).not.toHaveBeenCalled();
  await pressPayButton();

  expect(confirmPayment).toHaveBeenCalledWith(expect.objectContaining({ redirect: 'if_required' }));
  expect(onOutcome.mock.calls).toEqual([[{ type: 'failed', message: 'Your card was declined.' }]]);
});

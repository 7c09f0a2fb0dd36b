import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@combat/domain';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import {
  APPROVED_CARD_NUMBER,
  createPaymentFake,
  DECLINED_CARD_NUMBER,
  type SignedWebhook,
} from '../../../../test/payment-fake';
import { setUpTestServer } from '../../../../test/support/server-fixture';
import { signStripeEvent, startStripeServer } from '../../../../test/support/stripe-server';
import { PaymentUnavailableError } from '../interfaces/payment-gateway';
import { createPaymentGateway } from './payment-gateway';
import { createStripeGateway } from './stripe-gateway';

const webhooks: SignedWebhook[] = [];
const recordWebhook = async (webhook: SignedWebhook) => void webhooks.push(webhook);

const fake = await createPaymentFake((await setUpTestServer()).context.pool, recordWebhook);
const stripeServer = await startStripeServer(recordWebhook);
const { environment } = stripeServer;
const stripeGateway = await createPaymentGateway(environment);
const shortTimeoutOptions = {
  apiUrl: environment.STRIPE_API_URL,
  secretKey: environment.STRIPE_SECRET_KEY,
  publishableKey: '',
  webhookSecret: '',
  timeoutMs: 200,
};
afterAll(() => stripeServer.close());

describe.each([
  { name: 'the fake', gateway: fake, shortTimeoutGateway: fake, provider: fake },
  {
    name: 'the Stripe adapter',
    gateway: stripeGateway,
    shortTimeoutGateway: createStripeGateway(shortTimeoutOptions),
    provider: stripeServer,
  },
])('$name', ({ gateway, shortTimeoutGateway, provider }) => {
  afterEach(() => provider.setFault(null));

  function createPayment() {
    return gateway.createPayment({ orderId: randomUUID(), amountMinor: 9000, currency: 'EUR' });
  }

  async function createSucceededPayment() {
    const payment = await createPayment();
    await provider.submitCard(payment.clientSecret, APPROVED_CARD_NUMBER);
    return payment;
  }

  function parseLastWebhook() {
    return gateway.parseWebhook(Buffer.from(webhooks.at(-1).body), webhooks.at(-1).signature);
  }

  test('an approved card completes the payment and sends a signed event', async () => {
    const payment = await createSucceededPayment();
    const expected = { ...payment, status: 'succeeded', amountMinor: 9000, currency: 'EUR' };

    expect(await gateway.getPayment(payment.id)).toEqual(expected);
    expect(parseLastWebhook()).toEqual({ type: 'succeeded', payment: expected });
  });

  test('a declined payment stays payable until it is cancelled', async () => {
    const { id, clientSecret } = await createPayment();
    await provider.submitCard(clientSecret, DECLINED_CARD_NUMBER);
    expect((await gateway.getPayment(id)).status).toBe('open');

    expect((await gateway.cancelPayment(id)).status).toBe('cancelled');
    expect((await gateway.cancelPayment(id)).status).toBe('cancelled');
    expect((await provider.submitCard(clientSecret, APPROVED_CARD_NUMBER)).isApproved).toBe(false);
  });

  test('cancelling a succeeded payment reports that it succeeded', async () => {
    expect((await gateway.cancelPayment((await createSucceededPayment()).id)).status).toBe(
      'succeeded',
    );
  });

  test('a refund can be repeated, and fails for an unpaid payment', async () => {
    const { id } = await createSucceededPayment();

    expect([await gateway.refundPayment(id), await gateway.refundPayment(id)]).toEqual([
      'succeeded',
      'succeeded',
    ]);
    expect(await gateway.refundPayment((await createPayment()).id)).toBe('failed');
  });

  test('a refund at the provider sends a reversal', async () => {
    const { id } = await createSucceededPayment();
    await provider.refundExternally(id);

    expect(parseLastWebhook()).toEqual({
      type: 'reversed',
      paymentId: id,
      refundStatus: 'succeeded',
    });
  });

  test('a webhook with an altered body or a bad signature is refused', async () => {
    await createSucceededPayment();
    const { body, signature } = webhooks.at(-1);

    expect(gateway.parseWebhook(Buffer.from(body.replace('9000', '1')), signature)).toBeUndefined();
    expect(gateway.parseWebhook(Buffer.from(body), 'undefined')).toBeUndefined();
  });

  test.each(['rate_limit', 'server_error', 'timeout'] as const)(
    '%s rejects as unavailable, and changes nothing',
    async (fault) => {
      const { id } = await createPayment();
      provider.setFault(fault);

      await expect(
        (fault === 'timeout' ? shortTimeoutGateway : gateway).cancelPayment(id),
      ).rejects.toThrow(PaymentUnavailableError);

      provider.setFault(null);
      expect((await gateway.getPayment(id)).status).toBe('open');
    },
  );
});

describe('Stripe', () => {
  function parseEvent(type: string, object: object, timestampMs?: number) {
    const { body, signature } = signStripeEvent(type, object, timestampMs);
    return stripeGateway.parseWebhook(Buffer.from(body), signature);
  }

  test.each([
    [
      'charge.dispute.created',
      { payment_intent: 'pi_1' },
      { type: 'reversed', paymentId: 'pi_1', refundStatus: null },
    ],
    [
      'refund.failed',
      { payment_intent: 'pi_1', status: 'failed' },
      { type: 'reversed', paymentId: 'pi_1', refundStatus: 'failed' },
    ],
    ['refund.created', { payment_intent: null, status: 'succeeded' }, { type: 'ignored' }],
    ['payment_intent.payment_failed', { id: 'pi_1' }, { type: 'ignored' }],
  ])('converts %s with %j', (type, object, expected) => {
    expect(parseEvent(type, object)).toEqual(expected);
  });

  test('a webhook signed over five minutes ago is refused', () => {
    expect(
      parseEvent('charge.dispute.created', { payment_intent: 'pi_1' }, Date.now() - 6 * MINUTE_MS),
    ).toBeUndefined();
  });

  test('no variables disable the gateway, and an incomplete set names the missing ones', async () => {
    expect(await createPaymentGateway({})).toBeNull();
    await expect(createPaymentGateway({ STRIPE_SECRET_KEY: 'sk_test_1' })).rejects.toThrow(
      /STRIPE_PUBLISHABLE_KEY.*STRIPE_WEBHOOK_SECRET/s,
    );
  });
});

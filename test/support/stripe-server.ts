import { randomUUID } from 'node:crypto';

import formBody from '@fastify/formbody';
import Fastify, { type FastifyReply } from 'fastify';
import Stripe from 'stripe';

import { evaluateCard, type ProviderFault, type SignedWebhook } from '../payment-fake';

const SECRET_KEY = 'sk_test_loopback';
const WEBHOOK_SECRET = 'whsec_loopback';

interface PaymentIntent {
  id: string;
  object: 'payment_intent';
  amount: number;
  currency: string;
  client_secret: string;
  status: 'requires_payment_method' | 'succeeded' | 'canceled';
}

type Route = { Params: { id: string }; Body: Record<string, string> };

export type StripeServer = Awaited<ReturnType<typeof startStripeServer>>;

export function signStripeEvent(
  type: string,
  object: object,
  timestampMs = Date.now(),
): SignedWebhook {
  const body = JSON.stringify({
    id: `evt_${randomUUID()}`,
    object: 'event',
    type,
    data: { object },
  });
  const timestamp = Math.floor(timestampMs / 1000);
  return {
    body,
    signature: Stripe.webhooks.generateTestHeaderString({
      payload: body,
      secret: WEBHOOK_SECRET,
      timestamp,
    }),
  };
}

function sendError(reply: FastifyReply, status: number, code: string) {
  return reply.code(status).send({
    error: { type: status >= 500 ? 'api_error' : 'invalid_request_error', code, message: code },
  });
}

/** A loopback server with the documented behaviour of the Stripe endpoints that the adapter calls. */
export async function startStripeServer(deliverWebhook: (webhook: SignedWebhook) => unknown) {
  const intents = new Map<string, PaymentIntent>();
  const refundedIntentIds = new Set<string>();
  let currentFault: ProviderFault | null = null;

  async function createRefund(intentId: string) {
    refundedIntentIds.add(intentId);
    const refund = {
      id: `re_${randomUUID()}`,
      object: 'refund',
      payment_intent: intentId,
      status: 'succeeded',
    };
    await deliverWebhook(signStripeEvent('refund.created', refund));
    return refund;
  }

  const app = Fastify({ forceCloseConnections: true });
  await app.register(formBody);
  app.addHook('preHandler', async ({ headers }, reply) => {
    if (headers.authorization !== `Bearer ${SECRET_KEY}`)
      return sendError(reply, 401, 'api_key_invalid');
    if (currentFault === 'rate_limit') return sendError(reply, 429, 'rate_limit');
    if (currentFault === 'server_error') return sendError(reply, 500, 'api_error');
    if (currentFault === 'timeout') await new Promise(() => undefined);
  });
  app.get('/v1/payment_intents', () => ({ object: 'list', data: [], has_more: false }));
  app.post<Route>('/v1/payment_intents', ({ body }, reply) => {
    if (!/^[a-z]{3}$/.test(String(body.currency)) || 'payment_method_types[0]' in body)
      return sendError(reply, 400, 'parameter_unknown');
    const id = `pi_${randomUUID()}`;
    intents.set(id, {
      id,
      object: 'payment_intent',
      amount: Number(body.amount),
      currency: String(body.currency),
      client_secret: `${id}_secret_${randomUUID()}`,
      status: 'requires_payment_method',
    });
    return intents.get(id);
  });
  app.get<Route>(
    '/v1/payment_intents/:id',
    ({ params }, reply) => intents.get(params.id) ?? sendError(reply, 404, 'resource_missing'),
  );
  app.post<Route>('/v1/payment_intents/:id/cancel', ({ params }, reply) => {
    const intent = intents.get(params.id);
    if (intent?.status !== 'requires_payment_method')
      return sendError(reply, 400, 'payment_intent_unexpected_state');
    return Object.assign(intent, { status: 'canceled' });
  });
  app.post<Route>('/v1/refunds', async ({ body }, reply) => {
    const intent = intents.get(String(body.payment_intent));
    if (intent?.status !== 'succeeded') return sendError(reply, 400, 'charge_not_refundable');
    return refundedIntentIds.has(intent.id)
      ? sendError(reply, 400, 'charge_already_refunded')
      : createRefund(intent.id);
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    /** The production server's variables for this server. */
    environment: {
      STRIPE_API_URL: url,
      STRIPE_SECRET_KEY: SECRET_KEY,
      STRIPE_PUBLISHABLE_KEY: 'pk_test_loopback',
      STRIPE_WEBHOOK_SECRET: WEBHOOK_SECRET,
    },
    listCharges: () =>
      [...intents.values()]
        .filter((intent) => intent.status === 'succeeded')
        .map(({ id, amount }) => ({
          paymentId: id,
          amountMinor: amount,
          isRefunded: refundedIntentIds.has(id),
        })),
    async submitCard(clientSecret: string, cardNumber: string) {
      const intent = intents.get(clientSecret.replace(/_secret_.*/, ''));
      if (intent?.status !== 'requires_payment_method')
        return { isApproved: false as const, message: 'payment_intent_unexpected_state' };
      const result = evaluateCard(cardNumber);
      if (result.isApproved) intent.status = 'succeeded';
      await deliverWebhook(
        signStripeEvent(
          result.isApproved ? 'payment_intent.succeeded' : 'payment_intent.payment_failed',
          intent,
        ),
      );
      return result;
    },
    refundExternally: async (paymentId: string) => void (await createRefund(paymentId)),
    setFault(fault: ProviderFault | null) {
      currentFault = fault;
    },
    close: () => app.close(),
  };
}

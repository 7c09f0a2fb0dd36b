import { formatMinorAmount } from '@combat/domain';
import { type Html, html } from '@combat/server/http/html';
import { PAYMENT_WEBHOOK_PATH } from '@combat/server/modules/tickets';
import type { ServerContext } from '@combat/server/server-context';
import { z } from 'zod';

import {
  APPROVED_CARD_NUMBER,
  createPaymentFake,
  DECLINED_CARD_NUMBER,
  type PaymentFake,
  type SignedWebhook,
} from '../../../test/payment-fake';
import type { Sandbox, SandboxOptions } from './sandbox';

const DISPLAYED_ORDER_COUNT = 10;
const config = { access: 'public' } as const;

export interface PaymentSandbox extends Sandbox {
  gateway: PaymentFake;
}

export function postPaymentWebhook(
  serverUrl: string,
  { body, signature }: SignedWebhook,
): Promise<Response> {
  return fetch(serverUrl + PAYMENT_WEBHOOK_PATH, {
    method: 'POST',
    body,
    headers: { 'content-type': 'application/json', 'stripe-signature': signature },
  });
}

export async function createPaymentSandbox({
  pool,
  getServerUrl,
}: SandboxOptions): Promise<PaymentSandbox> {
  const gateway = await createPaymentFake(
    pool,
    async (webhook) => void (await postPaymentWebhook(getServerUrl(), webhook)),
  );
  return {
    title: 'Ticket payments',
    gateway,
    registerRoutes(scope) {
      scope.post(
        '/payments/cards',
        {
          config,
          schema: { body: z.object({ clientSecret: z.string(), cardNumber: z.string() }) },
        },
        ({ body }) => gateway.submitCard(body.clientSecret, body.cardNumber),
      );
      scope.post(
        '/payments/refunds',
        { config, schema: { body: z.object({ paymentId: z.string() }) } },
        async ({ body }) => {
          await gateway.refundExternally(body.paymentId);
          return {};
        },
      );
    },
    renderPanel,
  };
}

async function renderPanel({ database }: ServerContext): Promise<Html> {
  const orders = await database
    .selectFrom('ticketOrders')
    .selectAll()
    .where('status', '=', 'paid')
    .orderBy('createdAt', 'desc')
    .limit(DISPLAYED_ORDER_COUNT)
    .execute();
  return html`
    <p>The card ${APPROVED_CARD_NUMBER} is approved, and ${DECLINED_CARD_NUMBER} is declined.</p>
    ${orders.map(
      (order) => html`
        <form method="post" action="/dev/payments/refunds">
          ${order.code} · ${formatMinorAmount(order.totalMinor, order.currency, 'en')}
          <button name="paymentId" value="${order.paymentId}">Refund at the provider</button>
        </form>
      `,
    )}
  `;
}

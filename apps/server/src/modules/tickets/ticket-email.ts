import { formatCount, formatEventLocation, formatMinorAmount } from '@combat/domain';
import QRCode from 'qrcode';

import { html } from '../../http/html';
import type { EmailMessage } from '../../interfaces/mailer';
import type { JobPayloads } from '../../jobs/job-payloads';
import type { ServerContext } from '../../server-context';
import { type Order, selectOrders } from './order-queries';

/** Sends nothing when the order has moved on from `status`, or its account was deleted. */
export async function sendTicketEmail(
  { database, mailer }: ServerContext,
  { orderId, status }: JobPayloads['sendTicketEmail'],
): Promise<void> {
  const order = await selectOrders(database)
    .innerJoin('users', 'users.id', 'ticketOrders.userId')
    .select('users.email')
    .where('ticketOrders.id', '=', orderId)
    .where('ticketOrders.status', '=', status)
    .executeTakeFirst();
  if (!order) return;
  await mailer.sendEmail({
    to: order.email,
    ...(status === 'paid' ? await createConfirmation(order) : createRefundNotice(order)),
  });
}

async function createConfirmation(order: Order): Promise<Omit<EmailMessage, 'to'>> {
  const { event, code } = order;
  const lines = [
    event.name,
    formatEventTime(event),
    formatEventLocation(event),
    `${formatCount(order.quantity, 'ticket')}, ${order.tier}: ${formatTotal(order)}`,
    `Order code: ${code}`,
    'Show this code at the door. Everyone on the order enters together.',
  ].filter(Boolean);
  return {
    subject: `Your tickets for ${event.name}`,
    text: lines.join('\n'),
    html: html`${lines.map((line) => html`<p>${line}</p>`)}<img
        src="cid:order-code"
        alt="QR code of ${code}"
      />`.markup,
    attachments: [
      {
        filename: 'order-code.png',
        cid: 'order-code',
        content: await QRCode.toBuffer(code, { scale: 8 }),
      },
    ],
  };
}

function createRefundNotice(order: Order): Omit<EmailMessage, 'to'> {
  const explanation =
    order.refundStatus === null
      ? 'Its payment was disputed with the bank.'
      : 'The refund goes to the card you paid with, and can take 10 business days to appear.';
  return {
    subject: `Your order for ${order.event.name} was cancelled`,
    text: `Order ${order.code} (${formatTotal(order)}) is no longer valid. ${explanation}`,
  };
}

function formatTotal({ totalMinor, currency }: Order): string {
  return formatMinorAmount(totalMinor, currency, 'en');
}

/** In the venue's time zone, as the reader's is unknown. */
function formatEventTime({ startsAt, hasStartTime, timeZone }: Order['event']): string {
  const dateOptions = { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' } as const;
  const timeOptions = {
    timeZone,
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  } as const;
  return new Date(startsAt).toLocaleString('en-GB', {
    ...dateOptions,
    ...(hasStartTime ? timeOptions : { timeZone: 'UTC' }),
  });
}

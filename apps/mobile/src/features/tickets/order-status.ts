import type { TicketOrder } from '@combat/contract';

import type { BadgeProps } from '../../ui';

interface OrderStatus extends BadgeProps {
  explanation: string;
  /** Whether the order code can still admit anyone. */
  isValid?: boolean;
}

export function getOrderStatus({ status, checkedInAt, event }: TicketOrder): OrderStatus {
  if (status === 'refunded')
    return { label: 'Refunded', explanation: 'This order was refunded to the card you paid with.' };
  if (status === 'pending')
    return {
      label: 'Awaiting payment',
      tone: 'gold',
      explanation: 'These seats are reserved but not paid for yet.',
    };
  if (status !== 'paid')
    return {
      label: 'Not paid',
      explanation: 'This order was not paid, and its seats were released.',
    };
  if (event.status === 'cancelled')
    return {
      label: 'Event cancelled',
      tone: 'gold',
      explanation: 'We’ll email you when your refund is on its way.',
    };
  if (checkedInAt)
    return {
      label: 'Checked in',
      explanation: 'These tickets have been scanned. Enjoy the fights.',
    };
  return {
    label: 'Confirmed',
    tone: 'success',
    isValid: true,
    explanation: 'Show this at the door. Everyone on the order enters together.',
  };
}

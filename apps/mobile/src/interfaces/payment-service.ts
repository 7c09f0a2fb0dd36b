import type { TicketPayment } from '@combat/contract';
import type { ComponentType } from 'react';

/** The path of the app link to which a bank's 3-D Secure page returns. */
export const PAYMENT_RETURN_PATH = 'payment-return';

/** What happened at the provider. Only the server decides whether an order is paid. */
export type PaymentOutcome = { type: 'submitted' } | { type: 'failed'; message: string };

export interface PaymentFormProps {
  payment: TicketPayment;
  /** The text of the button, such as "Pay €90.00". */
  payLabel: string;
  onOutcome: (outcome: PaymentOutcome) => void;
}

export interface PaymentService {
  /** Collects the card and sends it straight to the payment provider. */
  PaymentForm: ComponentType<PaymentFormProps>;
}

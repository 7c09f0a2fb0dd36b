/**
 * Decimal places of each currency that tickets can be priced in. It is an allowlist, because
 * Stripe's exponent differs from ISO 4217's for some other currencies.
 */
const CURRENCY_EXPONENTS = {
  AED: 2,
  AUD: 2,
  BRL: 2,
  CAD: 2,
  CHF: 2,
  CZK: 2,
  DKK: 2,
  EUR: 2,
  GBP: 2,
  JPY: 0,
  KRW: 0,
  MXN: 2,
  NOK: 2,
  NZD: 2,
  PLN: 2,
  SAR: 2,
  SEK: 2,
  SGD: 2,
  USD: 2,
  ZAR: 2,
} as const;

export type TicketCurrency = keyof typeof CURRENCY_EXPONENTS;
export const TICKET_CURRENCIES = Object.keys(CURRENCY_EXPONENTS) as TicketCurrency[];

/** 100 for a currency with cents, 1 for yen. */
export function getMinorUnitsPerUnit(currency: string): number {
  return 10 ** (CURRENCY_EXPONENTS[currency as TicketCurrency] ?? 2);
}

export function formatMinorAmount(amountMinor: number, currency: string, locale?: string): string {
  return new Intl.NumberFormat(locale, { style: 'currency', currency }).format(
    amountMinor / getMinorUnitsPerUnit(currency),
  );
}

import { getMinorUnitsPerUnit } from '@combat/domain';

/**
 * Returns minor units, or null for text that is not a price. A point or a comma is the decimal
 * separator, so "1,250" has too many decimals for EUR.
 */
export function parsePrice(text: string, currency: string): number | null {
  const [, units, decimals = ''] = /^(\d+)(?:[.,](\d*))?$/.exec(text.trim()) ?? [];
  const decimalCount = Math.log10(getMinorUnitsPerUnit(currency));
  if (units === undefined || decimals.length > decimalCount) return null;
  return Number(units + decimals.padEnd(decimalCount, '0'));
}

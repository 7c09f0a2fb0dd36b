import { formatMinorAmount } from '@combat/domain';

import { useAppStore } from '../../stores/app-context';

export function usePriceFormatter(): (amountMinor: number, currency: string) => string {
  const locale = useAppStore('locale', (state) => state.locale);
  return (amountMinor, currency) => formatMinorAmount(amountMinor, currency, locale);
}

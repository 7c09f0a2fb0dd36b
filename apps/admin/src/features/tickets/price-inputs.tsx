import { getMinorUnitsPerUnit, TICKET_CURRENCIES } from '@combat/domain';
import type { ReactNode } from 'react';
import { NumberInput, required, SelectInput } from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';

import { InputRow } from '../../components/input-row';

interface PriceValues {
  currency: string;
  priceMinor: number | null;
}

/** Staff type the price as it is printed; the API takes minor units. */
export function PriceInputs(): ReactNode {
  const { control, getValues, setValue } = useFormContext<PriceValues>();
  const minorUnitsPerUnit = getMinorUnitsPerUnit(useWatch({ control, name: 'currency' }));

  function formatPrice(priceMinor: number | null): string {
    return priceMinor ? String(priceMinor / minorUnitsPerUnit) : '';
  }

  function parsePrice(price: string): number | null {
    if (price === '') return null;
    return Math.round(Number(price) * getMinorUnitsPerUnit(getValues('currency')));
  }

  /** Until the next render, `formatPrice` uses the previous currency and `parsePrice` the new one. */
  function preserveDisplayedPrice(): void {
    setValue('priceMinor', parsePrice(formatPrice(getValues('priceMinor'))), { shouldDirty: true });
  }

  return (
    <InputRow>
      <SelectInput
        source="currency"
        choices={TICKET_CURRENCIES}
        translateChoice={false}
        validate={required()}
        onChange={preserveDisplayedPrice}
      />
      <NumberInput
        source="priceMinor"
        label="Price"
        validate={required()}
        format={formatPrice}
        parse={parsePrice}
      />
    </InputRow>
  );
}

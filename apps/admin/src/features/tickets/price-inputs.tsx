import { ticketTierResource } from '@combat/contract/admin';
import { formatMinorAmount, getMinorUnitsPerUnit, TICKET_CURRENCIES } from '@combat/domain';
import type { ReactNode } from 'react';
import { required, SelectInput, TextInput } from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';

import { InputRow } from '../../components/input-row';
import { useTypedText } from '../../components/use-typed-text';
import { parsePrice } from './parse-price';

interface PriceValues {
  currency: string;
  priceMinor: number | null;
}

const priceSchema = ticketTierResource.input.shape.priceMinor;

const PRICE_VALIDATORS = [
  required('Enter the price in digits, without thousands separators'),
  validatePriceRange,
];

/** Staff type the price as it is printed; the API takes minor units. */
export function PriceInputs(): ReactNode {
  const { control, getValues, setValue } = useFormContext<PriceValues>();
  const currency = useWatch({ control, name: 'currency' });
  const textProps = useTypedText(formatPrice, (text) => parsePrice(text, currency));

  function formatPrice(priceMinor: number): string {
    return String(priceMinor / getMinorUnitsPerUnit(currency));
  }

  /** Until the next render, `formatPrice` uses the previous currency. */
  function preserveDisplayedPrice(): void {
    const { priceMinor, currency: newCurrency } = getValues();
    if (priceMinor)
      setValue('priceMinor', parsePrice(formatPrice(priceMinor), newCurrency), {
        shouldDirty: true,
      });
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
      {/* In an English browser, a number input drops the comma of "45,50" and yields 4550. */}
      <TextInput
        source="priceMinor"
        label="Price"
        validate={PRICE_VALIDATORS}
        slotProps={{ htmlInput: { inputMode: 'decimal' } }}
        {...textProps}
      />
    </InputRow>
  );
}

/** The server's message states the range in minor units. */
function validatePriceRange(priceMinor: number, { currency }: PriceValues): string | undefined {
  if (priceSchema.safeParse(priceMinor).success) return undefined;
  const [minPrice, maxPrice] = [priceSchema.minValue, priceSchema.maxValue].map((limit) =>
    formatMinorAmount(Number(limit), currency),
  );
  return `Enter a price from ${minPrice} to ${maxPrice}`;
}

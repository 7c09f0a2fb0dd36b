import { z } from 'zod';

/** Store transaction ids arrive as strings or as numbers. */
export const identifierSchema = z
  .union([z.string(), z.number()])
  .transform(String)
  .pipe(z.string().regex(/^[ -~]{1,500}$/, 'Expected up to 500 printable ASCII characters'));

/** Webhooks write APP_STORE where the REST API writes app_store. */
export const storeSchema = identifierSchema.transform((store) => store.toLowerCase());

/** Google's webhooks append `:<base plan>`, which the REST API leaves out. */
export function removeBasePlan(productId: string): string {
  return productId.replace(/:.*/, '');
}

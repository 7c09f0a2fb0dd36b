import { z } from 'zod';

export const MAX_PAGE_SIZE = 100;
const DEFAULT_PAGE_SIZE = 20;

/** Lower case, because ids are also compared as strings and used in cache tags. */
export const idSchema = z.guid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** A repeatable query parameter, which arrives as a string when it occurs once. */
export const idListParameterSchema = z.union([
  idSchema.transform((id) => [id]),
  z.array(idSchema).max(MAX_PAGE_SIZE),
]);

/** A timestamp in a response. Handlers pass a `Date` or a string; clients get ISO 8601 in UTC. */
export const timestampSchema = z
  .union([z.date(), z.string()])
  .transform((value) => new Date(value).toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));

/** A timestamp in a request. Clients pass ISO 8601 with an offset; handlers get a `Date`. */
export const timestampInputSchema = z.iso
  .datetime({ offset: true })
  .regex(/^(19|2[01])/, 'Expected a year from 1900 to 2199')
  .transform((value) => new Date(value));

/** A path on the API's origin, as returned by an image upload. */
export const imageUrlSchema = z
  .string()
  .regex(/^\/images\/[0-9a-f]{32}\/full\.webp$/, 'Expected the URL of an uploaded image');

export const searchTextSchema = z.string().trim().max(100);

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().min(1).max(maxLength);
}

/** An enum in a response. An installed app reads a value added by a later server as `unknown`. */
export function createOpenEnum<const Value extends string>(
  values: readonly Value[],
): z.ZodType<Value | 'unknown', Value | 'unknown'> {
  return z.literal<(Value | 'unknown')[]>([...values, 'unknown']).catch('unknown');
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** Validation messages by dotted field path. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorResponse = z.output<typeof errorResponseSchema>;

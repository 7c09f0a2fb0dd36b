import type { StaffAccessLevel } from '@combat/domain';
import { z } from 'zod';

import {
  type CacheTag,
  type Endpoint,
  idListParameterSchema,
  idParamsSchema,
  idSchema,
  MAX_PAGE_SIZE,
  searchTextSchema,
} from '../core';

/** A table that staff list, create, edit and delete at `/v1/admin/<name>`. */
export interface AdminResource {
  name: string;
  access: StaffAccessLevel;
  /** The writable fields. */
  input: z.ZodObject;
  /** Extends `adminRecordSchema`. Lists can be sorted by each of its fields. */
  record: z.ZodObject;
  /** Optional fields of `record` that lists can be filtered by, for equality. */
  filters?: z.ZodObject;
  /** Fields of `input` that only an admin may change. For other roles a new record gets the column default. */
  adminOnlyFields?: readonly string[];
  /** Published after each write. */
  tags: readonly CacheTag[];
}

export function defineAdminResource<const R extends AdminResource>(resource: R): R {
  return resource;
}

/** A write states the `rowVersion` that it read, and is refused when the row has changed since. */
export const adminRecordSchema = z.object({ id: idSchema, rowVersion: z.int32() });

/** The paging, sorting and searching that the console's data provider sends to every list. */
export const adminListQuerySchema = z.object({
  page: z.coerce.number<number>().int().min(1).max(100_000).default(1),
  perPage: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(25),
  sort: z.string().max(50).default('id'),
  order: z.enum(['asc', 'desc']).default('asc'),
  q: searchTextSchema.optional(),
  ids: idListParameterSchema.optional(),
});
export type AdminListQuery = z.output<typeof adminListQuerySchema>;

/**
 * A list's `total` stops at this value, so that its cost does not grow with the table. Each counted
 * row costs more in a search.
 */
export function getTotalLimit({
  page,
  perPage,
  q,
}: Pick<AdminListQuery, 'page' | 'perPage' | 'q'>): number {
  return (page - 1) * perPage + (q ? 200 : 10_000);
}

export function createAdminListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; total: z.ZodInt }> {
  return z.object({ items: z.array(itemSchema), total: z.int() });
}

type ResourceOperation = 'list' | 'get' | 'create' | 'update' | 'delete';

export function getResourceEndpoints(resource: AdminResource): Record<ResourceOperation, Endpoint> {
  const { name, access, input, record, filters } = resource;
  const collection = { path: `/v1/admin/${name}`, access };
  const member = { path: `/v1/admin/${name}/:id`, access, params: idParamsSchema };
  const adminOnlyFields = Object.entries(z.object(input.shape).partial().shape).filter(([field]) =>
    resource.adminOnlyFields?.includes(field),
  );
  const body = input.safeExtend(Object.fromEntries(adminOnlyFields));
  return {
    list: {
      ...collection,
      method: 'GET',
      summary: `List ${name}`,
      query: adminListQuerySchema.extend({ ...filters?.shape, sort: record.keyof().default('id') }),
      response: createAdminListSchema(record),
    },
    get: { ...member, method: 'GET', summary: `Get a record of ${name}`, response: record },
    create: {
      ...collection,
      method: 'POST',
      summary: `Add a record to ${name}`,
      body,
      response: record,
    },
    update: {
      ...member,
      method: 'PUT',
      summary: `Replace a record of ${name}`,
      body: body.safeExtend({ rowVersion: adminRecordSchema.shape.rowVersion }),
      response: record,
    },
    delete: { ...member, method: 'DELETE', summary: `Delete a record of ${name}` },
  };
}

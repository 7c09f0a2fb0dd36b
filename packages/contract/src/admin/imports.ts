import { z } from 'zod';

import { createTextSchema, defineEndpoint, idParamsSchema, idSchema } from '../core';

export const IMPORT_KINDS = [
  'fighters',
  'events',
  'bouts',
  'rankings',
  'venues',
  'locations',
] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** A GeoNames file has fixed columns and no header, so `locations` has no field to map. */
export const IMPORT_FIELDS = {
  fighters: [
    'externalId',
    'name',
    'firstName',
    'lastName',
    'nickname',
    'weightClass',
    'height',
    'reach',
    'stance',
    'wins',
    'losses',
    'draws',
  ],
  events: ['externalId', 'name', 'startsAt', 'venue', 'city', 'promotion'],
  bouts: [
    'externalId',
    'event',
    'date',
    'red',
    'blue',
    'matchup',
    'winner',
    'weightClass',
    'rounds',
    'method',
    'round',
    'time',
  ],
  rankings: ['date', 'weightClass', 'fighter', 'rank'],
  venues: ['externalId', 'name', 'addressLine', 'postcode', 'lat', 'lng'],
  locations: [],
} as const satisfies Record<ImportKind, readonly string[]>;
export type ImportField<Kind extends ImportKind = ImportKind> =
  (typeof IMPORT_FIELDS)[Kind][number];

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The request body is the file. The response is the new import. */
export const IMPORT_UPLOAD = {
  path: '/v1/admin/imports',
  summary: 'Upload a file to import',
  access: 'editor',
  query: z.object({
    kind: z.enum(IMPORT_KINDS),
    fileName: createTextSchema(255),
  }),
  maxMegabytes: 10,
  maxRowCount: 200_000,
} as const;

const lineSchema = z.int32().positive();

const importOptionsSchema = z.object({
  /** The header of each field's column, or null for none. An absent field is matched by its name. */
  columns: z.record(z.string().max(50), createTextSchema(500).nullable()).default({}),
  dateOrder: z.enum(DATE_ORDERS).nullable().default(null),
  /** The fighter that a shared name means on one line, or on all lines when `line` is null. */
  fighterChoices: z
    .array(
      z.object({ name: createTextSchema(200), line: lineSchema.nullable(), fighterId: idSchema }),
    )
    .max(1000)
    .default([]),
});
export type ImportOptions = z.output<typeof importOptionsSchema>;

const importLayoutSchema = z.object({
  headers: z.array(z.string()),
  /** The index in `headers` of each mapped field. */
  columnIndexes: z.record(z.string(), z.int()),
  sampleRows: z.array(z.object({ line: lineSchema, cells: z.array(z.string()) })),
});
export type ImportLayout = z.output<typeof importLayoutSchema>;

const invalidImportRowSchema = z.object({
  line: lineSchema,
  field: z.string().nullable(),
  column: z.string().nullable(),
  cause: z.string(),
  /** Present when the cause is a name that several fighters share. */
  sharedName: z
    .object({
      name: z.string(),
      candidates: z.array(
        z.object({ id: idSchema, externalId: z.string().nullable(), description: z.string() }),
      ),
    })
    .optional(),
  /** The row's mapped cells. */
  excerpt: z.string(),
});
export type InvalidImportRow = z.output<typeof invalidImportRowSchema>;

const importReportSchema = z.object({
  isSaved: z.boolean(),
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  invalidCount: z.int(),
  /** Stored ranking entries that the file's version of their list lacks. */
  removedCount: z.int(),
  invalidRows: z.array(invalidImportRowSchema),
  /** Records that are created because a row names them. */
  additions: z.array(
    z.object({
      kind: z.enum(['fighters', 'events', 'promotions', 'divisions']),
      names: z.array(z.string()),
    }),
  ),
});
export type ImportReport = z.output<typeof importReportSchema>;

/** "8,995 created, 0 updated, 0 unchanged, 80 invalid" */
export function formatImportCounts(report: ImportReport): string {
  return (['created', 'updated', 'removed', 'unchanged', 'invalid'] as const)
    .filter((outcome) => outcome !== 'removed' || report.removedCount > 0)
    .map((outcome) => `${report[`${outcome}Count`].toLocaleString('en-US')} ${outcome}`)
    .join(', ');
}

const importProgressSchema = z.object({ phase: z.enum(['checking', 'saving']), percent: z.int() });
export type ImportProgress = z.output<typeof importProgressSchema>;

export const fileImportSchema = z.object({
  id: idSchema,
  kind: z.enum(IMPORT_KINDS),
  fileName: z.string(),
  status: z.enum(['previewing', 'previewed', 'applying', 'applied', 'failed']),
  options: importOptionsSchema,
  progress: importProgressSchema.nullable(),
  layout: importLayoutSchema.nullable(),
  report: importReportSchema.nullable(),
  errorMessage: z.string().nullable(),
});
export type FileImport = z.output<typeof fileImportSchema>;

export const getImport = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/imports/:id',
  summary: 'Get the progress and the report of an import',
  access: 'editor',
  params: idParamsSchema,
  response: fileImportSchema,
});

export const previewImport = defineEndpoint({
  method: 'PUT',
  path: '/v1/admin/imports/:id/options',
  summary: 'Preview an import with other options',
  access: 'editor',
  params: idParamsSchema,
  body: importOptionsSchema,
  response: fileImportSchema,
});

export const applyImport = defineEndpoint({
  method: 'POST',
  path: '/v1/admin/imports/:id/application',
  summary: 'Apply an import',
  access: 'editor',
  params: idParamsSchema,
  body: z.object({ skipsInvalidRows: z.boolean() }),
  response: fileImportSchema,
});

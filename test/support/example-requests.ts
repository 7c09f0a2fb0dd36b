import { randomUUID } from 'node:crypto';

import type { Endpoint } from '@combat/contract';
import { mapValues, snakeCase } from 'es-toolkit';
import type pg from 'pg';
import { z } from 'zod';

export const REQUEST_PARTS = ['params', 'query', 'headers', 'body'] as const;
export type ExampleRequest = Partial<
  Record<(typeof REQUEST_PARTS)[number], Record<string, unknown>>
>;

type JsonSchema = z.core.JSONSchema.JSONSchema;

/** Returns a function that gives the id of an existing row for a name such as `eventId` or `bouts`. */
export async function loadExampleIds(pool: pg.Pool) {
  const { rows: tables } = await pool.query(
    "select table_name from information_schema.columns where table_schema = 'public' and column_name = 'id' and data_type = 'uuid' order by length(table_name)",
  );
  const idsByTable = new Map<string, string>();
  for (const { table_name: tableName } of tables) {
    const { rows } = await pool.query(`select id from ${tableName} limit 1`);
    if (rows[0]) idsByTable.set(toStem(tableName), rows[0].id);
  }
  return (name: string) => {
    const stem = toStem(name);
    return (
      [...idsByTable].find(
        ([tableStem]) => tableStem.endsWith(stem) || stem.endsWith(tableStem),
      )?.[1] ?? randomUUID()
    );
  };
}

function toStem(name: string) {
  return snakeCase(name)
    .replace(/_ids?$/, '')
    .replace(/ies$/, 'y')
    .replace(/s$/, '');
}

/** Builds a request with a plausible value in every field of the endpoint's schemas. */
export function createExampleRequest(
  endpoint: Endpoint,
  getId: (name: string) => string,
): ExampleRequest {
  const collectionName = /([\w-]+)\/:id\b/.exec(endpoint.path)?.[1] ?? 'id';

  function createValue(schema: JsonSchema, name: string): unknown {
    const alternative = (schema.anyOf ?? schema.oneOf)?.[0];
    if (alternative) return createValue(alternative, name);
    if (schema.enum ?? schema.const) return schema.enum?.[0] ?? schema.const;
    switch ([schema.type].flat()[0]) {
      case 'object':
        return mapValues(schema.properties ?? {}, (property, key) =>
          createValue(property as JsonSchema, String(key)),
        );
      case 'array':
        return [createValue(schema.items as JsonSchema, name)];
      case 'boolean':
        return false;
      case 'integer':
      case 'number':
        return schema.default ?? Math.max(schema.minimum ?? 1, 1);
      default:
        return createString(schema, name);
    }
  }

  function createString(
    { format, pattern, minLength = 0, maxLength = Infinity }: JsonSchema,
    name: string,
  ) {
    if (name === 'cursor') return undefined;
    if (format === 'uuid' || (!pattern && /(Fighter|promotion)Id$/.test(name)))
      return getId(name === 'id' ? collectionName : name);
    if (/^is[A-Z]/.test(name)) return 'false';
    if (format?.startsWith('date'))
      return new Date().toISOString().slice(0, format === 'date' ? 10 : undefined);
    const candidates = [
      `/images/${'0'.repeat(32)}/full.webp`,
      '123456',
      '1:23',
      'a'.repeat(Math.max(minLength, 8)),
      'a'.repeat(64),
    ];
    const valuesByName: Record<string, string> = {
      email: `${randomUUID()}@example.com`,
      timeZone: 'Europe/Lisbon',
    };
    return (
      valuesByName[name] ??
      (pattern
        ? candidates.find((text) => text.length <= maxLength && new RegExp(pattern, 'u').test(text))
        : 'an'.padEnd(minLength, 'a'))
    );
  }

  return Object.fromEntries(
    REQUEST_PARTS.flatMap((part) =>
      endpoint[part]
        ? [
            [
              part,
              createValue(
                z.toJSONSchema(endpoint[part], { io: 'input', unrepresentable: 'any' }),
                part,
              ),
            ],
          ]
        : [],
    ),
  );
}

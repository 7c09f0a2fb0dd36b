import { ApiError } from '@combat/contract';
import {
  type AdminListQuery,
  type AdminResource,
  getResourceEndpoints,
} from '@combat/contract/admin';
import { foldText } from '@combat/domain';
import { isEqual, omit } from 'es-toolkit';
import { type Expression, type Kysely, type Selectable, sql, type Updateable } from 'kysely';
import type { z } from 'zod';

import { selectAdminList } from '../database/admin-list';
import { publishChange } from '../database/changes';
import type { Database, Transaction } from '../database/connection';
import type { DB } from '../database/generated-types';
import { matchSubstring } from '../database/like-pattern';
import type { Session } from './access-control';
import { createEditConflictError, createNotFoundError } from './errors';
import type { Router } from './router';

type VersionedTable = {
  [Table in keyof DB]: DB[Table] extends { id: unknown; rowVersion: unknown } ? Table : never;
}[keyof DB];

export interface AdminResourceOptions<Input, Table, Row> {
  table: Table;
  /** The column that `q` searches. For a column named `searchText`, `q` is folded first. */
  searchColumn: keyof Row & string;
  /** Replaces the substring match, for a column that has another kind of index. */
  matchText?: (column: string, text: string) => Expression<boolean>;
  /** Converts the input to columns. Without it, each input field is the column of that name. */
  toColumns?(input: Input, transaction: Transaction): Updateable<Row> | Promise<Updateable<Row>>;
  /** Runs in the write's transaction. `before` is absent on creation, `after` on deletion. */
  afterWrite?(
    transaction: Transaction,
    rows: { before?: Selectable<Row>; after?: Selectable<Row> },
    session: Session,
  ): Promise<void>;
}

type UntypedRow = Record<string, unknown>;
type UntypedDatabase = Kysely<Record<string, UntypedRow>>;

interface ResourceRequest {
  params: { id: string };
  query: AdminListQuery & UntypedRow;
  body: UntypedRow;
  session: Session;
  transaction: Transaction;
}

/** Registers list, get, create, update and delete for a table whose rows are the records. */
export function registerAdminResource<Resource extends AdminResource, Table extends VersionedTable>(
  router: Router,
  database: Database,
  resource: Resource,
  options: AdminResourceOptions<z.output<Resource['input']>, Table, DB[Table]>,
): void {
  const endpoints = getResourceEndpoints(resource);
  // The signature checks the options against the table; the handlers work on any table.
  const handlers = createHandlers(database, resource, options);
  for (const operation of ['list', 'get', 'create', 'update', 'delete'] as const) {
    router.register(endpoints[operation], (input) =>
      handlers[operation](input as unknown as ResourceRequest),
    );
  }
}

function createHandlers(
  database: Database,
  resource: AdminResource,
  options: AdminResourceOptions<UntypedRow, string, UntypedRow>,
): Record<
  keyof ReturnType<typeof getResourceEndpoints>,
  (request: ResourceRequest) => Promise<unknown>
> {
  const { table, searchColumn, matchText = matchSubstring } = options;

  function selectRow(source: Database, id: string): Promise<UntypedRow> {
    return eraseTypes(source)
      .selectFrom(table)
      .selectAll()
      .where('id', '=', id)
      .$if(source.isTransaction, (selection) => selection.forNoKeyUpdate())
      .executeTakeFirstOrThrow(() => createNotFoundError('record'));
  }

  async function getColumns(
    { body, session, transaction }: ResourceRequest,
    before?: UntypedRow,
  ): Promise<UntypedRow> {
    const input = omit(body, ['rowVersion']);
    const forbiddenField = resource.adminOnlyFields?.find(
      (field) =>
        session.staffRole !== 'admin' &&
        input[field] !== undefined &&
        !isEqual(input[field], before?.[field]),
    );
    if (forbiddenField)
      throw new ApiError(
        403,
        'forbidden',
        `${forbiddenField}: Only an admin can change this field.`,
      );
    return (await options.toColumns?.(input, transaction)) ?? input;
  }

  async function completeWrite(
    { transaction, session }: ResourceRequest,
    rows: { before?: UntypedRow; after?: UntypedRow },
  ): Promise<UntypedRow | undefined> {
    await options.afterWrite?.(transaction, rows, session);
    await publishChange(transaction, resource.tags);
    return rows.after;
  }

  return {
    list({ query }) {
      let selection = eraseTypes(database).selectFrom(table).selectAll();
      if (query.q) {
        const text = searchColumn === 'searchText' ? foldText(query.q) : query.q;
        selection = selection.where(matchText(searchColumn, text));
      }
      for (const field of Object.keys(resource.filters?.shape ?? {})) {
        if (query[field] !== undefined) selection = selection.where(field, '=', query[field]);
      }
      return selectAdminList(database, selection, query);
    },
    get: ({ params }) => selectRow(database, params.id),
    async create(request) {
      const columns = await getColumns(request);
      const after = await eraseTypes(request.transaction)
        .insertInto(table)
        .values(columns)
        .returningAll()
        .executeTakeFirstOrThrow();
      return completeWrite(request, { after });
    },
    async update(request) {
      const { params, body, transaction } = request;
      const before = await selectRow(transaction, params.id);
      if (before.rowVersion !== body.rowVersion) throw createEditConflictError();
      const after = await eraseTypes(transaction)
        .updateTable(table)
        .set({ ...(await getColumns(request, before)), rowVersion: sql`row_version + 1` })
        .where('id', '=', params.id)
        .returningAll()
        .executeTakeFirstOrThrow();
      return completeWrite(request, { before, after });
    },
    async delete(request) {
      const { params, transaction } = request;
      const before = await selectRow(transaction, params.id);
      await eraseTypes(transaction).deleteFrom(table).where('id', '=', params.id).execute();
      await completeWrite(request, { before });
    },
  };
}

function eraseTypes(database: Database): UntypedDatabase {
  return database as unknown as UntypedDatabase;
}

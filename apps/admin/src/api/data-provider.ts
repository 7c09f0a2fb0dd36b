import { ApiError, type Endpoint, MAX_PAGE_SIZE } from '@combat/contract';
import { getTotalLimit } from '@combat/contract/admin';
import { chunk } from 'es-toolkit';
import { type DataProvider, type GetListParams, type GetListResult, HttpError } from 'react-admin';
import { z } from 'zod';

import { api } from './client';
import { getErrorMessage } from './queries';

/** The server validates both directions, so the provider passes records through untyped. */
async function callResource<Result>(
  method: Endpoint['method'],
  path: string,
  input: { query?: object; body?: object } = {},
): Promise<Result> {
  const untyped = z.unknown();
  const endpoint = {
    method,
    path: `/v1/admin/${path}`,
    summary: path,
    access: 'staff',
    query: untyped,
    body: untyped,
    response: untyped,
  } as const;
  try {
    return (await api.call(endpoint, { query: input.query, body: input.body })) as Result;
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new Error(getErrorMessage(error as Error), { cause: error });
  }
}

/**
 * react-admin shows `body.errors` beside the form's fields. After a failure without them, the form
 * counts as saved and no longer warns of unsaved changes.
 */
function throwFormError(error: Error): never {
  const { status, fields } = error instanceof ApiError ? error : { status: 0, fields: {} };
  throw new HttpError(error.message, status, {
    errors: { ...fields, root: { serverError: error.message } },
  });
}

async function listRecords(
  resource: string,
  { pagination, sort, filter }: GetListParams,
): Promise<GetListResult<never>> {
  const query = {
    ...(filter as { q?: string }),
    ...pagination,
    sort: sort?.field,
    order: sort?.order.toLowerCase(),
  };
  const { items, total } = await callResource<{ items: never[]; total: number }>('GET', resource, {
    query,
  });
  if (!pagination || total < getTotalLimit({ ...pagination, q: query.q }))
    return { data: items, total };
  // A total at its limit is only a lower bound.
  return { data: items, pageInfo: { hasPreviousPage: pagination.page > 1, hasNextPage: true } };
}

function rejectBulkWrite(): Promise<never> {
  return Promise.reject(new Error('The API writes one record at a time, each with its rowVersion'));
}

export const dataProvider: DataProvider = {
  getList: listRecords,
  getManyReference: (resource, params) =>
    listRecords(resource, {
      ...params,
      filter: { ...(params.filter as object), [params.target]: params.id },
    }),
  async getMany(resource, { ids }) {
    const pages = await Promise.all(
      chunk(ids, MAX_PAGE_SIZE).map((idChunk) =>
        listRecords(resource, { filter: { ids: idChunk, perPage: MAX_PAGE_SIZE } }),
      ),
    );
    return { data: pages.flatMap((page) => page.data) };
  },
  getOne: async (resource, { id }) => ({ data: await callResource('GET', `${resource}/${id}`) }),
  create: async (resource, { data }) => ({
    data: await callResource<never>('POST', resource, { body: data }).catch(throwFormError),
  }),
  update: async (resource, { id, data }) => ({
    data: await callResource<never>('PUT', `${resource}/${id}`, { body: data }).catch(
      throwFormError,
    ),
  }),
  async delete(resource, { id, previousData }) {
    await callResource('DELETE', `${resource}/${id}`);
    return { data: previousData as never };
  },
  updateMany: rejectBulkWrite,
  deleteMany: rejectBulkWrite,
};

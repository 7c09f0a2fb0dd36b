import { ApiError, type Endpoint } from '@combat/contract';
import { FAN_REQUESTS_PER_MINUTE } from '@combat/server/http/access-control';
import { MAX_BODY_BYTES } from '@combat/server/http/http-app';
import { merge, sortBy } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import { expect, test } from 'vitest';

import { seedDemoData } from '../../dev/server/demo';
import { runConcurrently } from '../support/concurrency';
import { listContractEndpoints } from '../support/contract-endpoints';
import { loadExampleOverrides } from '../support/example-overrides';
import {
  createExampleRequest,
  type ExampleRequest,
  loadExampleIds,
  REQUEST_PARTS,
} from '../support/example-requests';
import { prepareExampleRows } from '../support/example-rows';
import { getFreePort } from '../support/ports';
import { setUpTestServer } from '../support/server-fixture';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** No field of any type accepts these. */
const INVALID_VALUES = ['a\0b'];

/** Each of these is valid for some fields. None may cause a server error. */
const EDGE_CASE_VALUES = [
  '',
  `%_\\'"<b>`,
  'x'.repeat(900),
  -1,
  2 ** 31,
  1e300,
  UNKNOWN_ID,
  '0000-01-01',
  '0000-01-01T00:00:00Z',
  null,
  [{}],
];

const FORGED_CURSORS = [
  [],
  ['a\0', UNKNOWN_ID],
  [1e300, UNKNOWN_ID],
  ['0000-01-01T00:00:00Z', UNKNOWN_ID],
  1e300,
  [2 ** 31],
].map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

// The variable enables broadcasts. Only a worker would connect to the address.
const server = await setUpTestServer({
  environment: { MEDIAMTX_API_URL: `http://127.0.0.1:${await getFreePort()}` },
});
const { pool } = server.context;
await seedDemoData(server.context);
const getId = await loadExampleIds(pool);
const overrides = await loadExampleOverrides(server);

/** Deletions come last, and that of a part before that of its record, so that each finds its row. */
const endpoints = sortBy(
  listContractEndpoints().filter(({ params, query, body }) => params ?? query ?? body),
  [
    ({ method }) => Number(method === 'DELETE'),
    ({ method, path }) => Number(method === 'DELETE' && path.endsWith(':id')),
  ],
);

// Counts committed writes. A refused sign-in is counted on purpose, and staff activity is recorded.
await pool.query(`
  create table dev.writes ();
  create function dev.count_write() returns trigger language plpgsql
    as 'begin insert into dev.writes default values; return null; end';
  do $$ declare name text; begin
    for name in select tablename from pg_tables where schemaname = 'public' and tablename !~ '^(sessions|sign_in_)' loop
      execute format('create trigger count_write after insert or update or delete on %I for each row execute function dev.count_write()', name);
    end loop;
  end $$
`);

function listFieldPaths(value: unknown, path: string[]): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [...path, key],
    ...listFieldPaths(child, [...path, key]),
  ]);
}

/** Without the new version, every edit after an accepted one would be refused as a conflict. */
function updateRowVersion({ body }: ExampleRequest, response: unknown) {
  if (typeof body?.rowVersion !== 'number') return;
  body.rowVersion =
    (response as { rowVersion: number } | undefined)?.rowVersion ?? body.rowVersion + 1;
}

test.each(endpoints)(
  '$method $path refuses bad input with a 4xx and stores nothing',
  async (endpoint) => {
    const admin = await server.createUser({ staffRole: 'admin', displayName: 'Admin' });
    const routeName = `${endpoint.method} ${endpoint.path}`;
    const example = merge(createExampleRequest(endpoint, getId), overrides[routeName] ?? {});
    await prepareExampleRows(server, admin, routeName, example);
    // An invalid example would stop each variation of it before the handler.
    for (const part of REQUEST_PARTS)
      expect(endpoint[part]?.safeParse(example[part]).error, part).toBeUndefined();

    let successCount = 0;

    async function sendRequest(input: ExampleRequest, description: string) {
      const error = await admin.call<Endpoint>(endpoint, input).then(
        (response) => updateRowVersion(example, response),
        (cause) => cause,
      );
      const writeCount =
        endpoint.method === 'GET' ? 0 : (await pool.query('delete from dev.writes')).rowCount;
      if (!error) {
        successCount++;
        return undefined;
      }
      expect
        .soft(
          { isClientError: error instanceof ApiError && error.code !== 'internal', writeCount },
          `${description}: ${error.message}`,
        )
        .toEqual({ isClientError: true, writeCount: 0 });
      return error;
    }

    await pool.query('delete from dev.writes');
    for (const path of ['params', 'query', 'body'].flatMap((part) =>
      listFieldPaths(example[part], [part]),
    )) {
      const fieldName = path.slice(1).join('.');
      const sendValue = (value: unknown) =>
        sendRequest(
          set(structuredClone(example), path, value),
          `${fieldName} = ${JSON.stringify(value).slice(0, 60)}`,
        );
      for (const value of INVALID_VALUES) {
        expect
          .soft(await sendValue(value))
          .toMatchObject({ status: 400, message: expect.stringContaining(path[1]) });
      }
      for (const value of fieldName === 'cursor' ? FORGED_CURSORS : EDGE_CASE_VALUES)
        await sendValue(value);
    }

    // The variations prove nothing if each one is refused before its fields are used.
    const exampleError = await sendRequest(example, 'The example');
    expect(exampleError?.status, exampleError?.message).not.toBe(404);
    if (endpoint.body ?? endpoint.query)
      expect(successCount, exampleError?.message).toBeGreaterThan(0);
  },
);

test.each([
  ['a missing body', '', 400],
  ['malformed JSON', '{"email":', 400],
  ['a body over the size limit', JSON.stringify({ email: 'x'.repeat(MAX_BODY_BYTES) }), 413],
  ['a deeply nested body', `{"email":${'['.repeat(50_000)}${']'.repeat(50_000)}}`, 400],
  ['an unpaired surrogate', '{"email":"\\ud800@example.com"}', 400],
])('%s is refused in the API’s error format', async (_name, body, status) => {
  const response = await server.app.inject({
    method: 'POST',
    url: '/v1/auth/codes',
    body,
    headers: { 'content-type': 'application/json' },
  });

  expect([response.statusCode, response.json().error.code]).toEqual([status, 'invalid_request']);
});

test('a JSON content type without a body is accepted where no body is needed', async () => {
  const { token } = await server.createUser();
  const headers = { 'content-type': 'application/json' };

  expect((await server.fetch('/v1/me', { method: 'DELETE', token, headers })).status).toBe(204);
});

test('an account over its rate limit is refused, and others at the same address are not', async () => {
  const [fan, otherFan] = [await server.createUser(), await server.createUser()];
  const getStatus = async (token: string) =>
    (
      await server.app.inject({
        method: 'PATCH',
        url: '/v1/me',
        headers: { authorization: `Bearer ${token}` },
      })
    ).statusCode;

  await runConcurrently(FAN_REQUESTS_PER_MINUTE, 8, async () =>
    expect(await getStatus(fan.token)).toBe(400),
  );

  expect([await getStatus(fan.token), await getStatus(otherFan.token)]).toEqual([429, 400]);
});

import { deleteMe, listPresenters } from '@combat/contract';
import {
  getResourceEndpoints,
  getStaffIdentity,
  listAuditEntries,
  promotionResource,
  setStaffRole,
} from '@combat/contract/admin';
import { MINUTE_MS } from '@combat/domain';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { setUpTestServer } from '../../../../test/support/server-fixture';
import { STAFF_IDLE_TIMEOUT_MS } from './access-control';

const server = await setUpTestServer();
const admin = await server.createUser({ staffRole: 'admin' });
const editor = await server.createUser({ staffRole: 'editor' });

async function callPresenters(method: string, path: string, json?: object) {
  const response = await server.fetch(`/v1/admin/presenters${path}`, {
    token: editor.token,
    method,
    json,
  });
  return { status: response.status, ...(response.status === 204 ? {} : await response.json()) };
}

async function listPublicNames() {
  return (await server.guest.call(listPresenters, { query: {} })).items.map(
    (presenter) => presenter.name,
  );
}

test('each write shows in the cached public list at once, and is audited', async () => {
  expect(await listPublicNames()).toEqual([]);
  const { id, rowVersion } = await callPresenters('POST', '', { name: 'Ana' });
  expect(await listPublicNames()).toEqual(['Ana']);
  await callPresenters('PUT', `/${id}`, { name: 'Anna', rowVersion });
  expect(await listPublicNames()).toEqual(['Anna']);
  await callPresenters('DELETE', `/${id}`);
  expect(await listPublicNames()).toEqual([]);

  expect((await admin.call(listAuditEntries, { query: { q: id } })).items).toMatchObject([
    { actorEmail: editor.email, route: 'POST /v1/admin/presenters', details: { name: 'Ana' } },
    { route: 'PUT /v1/admin/presenters/:id', details: { name: 'Anna' } },
    { route: 'DELETE /v1/admin/presenters/:id' },
  ]);
});

test('of two saves from the same version one is refused, and leaves no audit entry', async () => {
  const { id, rowVersion } = await callPresenters('POST', '', { name: 'Bea' });

  const results = await Promise.all(
    ['First', 'Second'].map((name) => callPresenters('PUT', `/${id}`, { name, rowVersion })),
  );

  expect(results.map((result) => result.status).sort()).toEqual([200, 409]);
  expect((await admin.call(listAuditEntries, { query: { q: id } })).total).toBe(2);
});

test('a search counts 200 rows from the start of the requested page', async () => {
  const names = range(230).map((index) => ({ name: `Regional ${index}` }));
  await server.database.insertInto('promotions').values(names).execute();
  const { list } = getResourceEndpoints(promotionResource);
  const listPage = (page: number) => editor.call(list, { query: { q: 'regional', page } } as never);

  expect([await listPage(1), await listPage(3)]).toMatchObject([{ total: 200 }, { total: 230 }]);
});

test('lists are searched literally, sorted and paged', async () => {
  for (const name of ['100% Cleo', '100% Dana', '100% Eva', '1000 Fay'])
    await callPresenters('POST', '', { name });

  expect(
    await callPresenters('GET', '?q=100%25&sort=name&order=desc&perPage=2&page=2'),
  ).toMatchObject({ total: 3, items: [{ name: '100% Cleo' }] });

  const firstPage = await server.guest.call(listPresenters, { query: { limit: 2 } });
  const otherPages = await server.guest.call(listPresenters, {
    query: { cursor: firstPage.nextCursor },
  });
  expect([...firstPage.items, ...otherPages.items].map((presenter) => presenter.name)).toEqual(
    await listPublicNames(),
  );
});

test('a cached response is revalidated by its ETag', async () => {
  const etag = (await server.fetch('/v1/presenters')).headers.get('etag');
  const getStatus = async () =>
    (await server.fetch('/v1/presenters', { headers: { 'if-none-match': etag } })).status;

  expect(await getStatus()).toBe(304);
  await callPresenters('POST', '', { name: 'Gia' });
  expect(await getStatus()).toBe(200);
});

test('after a lost LISTEN connection the cache is cleared', async () => {
  await listPublicNames();
  await server.database
    .insertInto('presenters')
    .values({ name: 'Unpublished write', facts: [], photoUrls: [] })
    .execute();
  expect(await listPublicNames()).not.toContain('Unpublished write');

  await server.context.pool.query(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = 'change-listener'",
  );

  await expect.poll(listPublicNames).toContain('Unpublished write');
});

test('the audit log holds no email address, and the last admin keeps the role', async () => {
  const { id } = await admin.call(setStaffRole, {
    body: { email: 'new@example.com', staffRole: 'editor' },
  });

  expect((await admin.call(listAuditEntries, { query: { q: id } })).items[0].details).toEqual({
    staffRole: 'editor',
  });
  await expect(
    admin.call(setStaffRole, { body: { email: admin.email, staffRole: null } }),
  ).rejects.toMatchObject({ code: 'last_admin' });
  await expect(admin.call(deleteMe)).rejects.toMatchObject({ code: 'last_admin' });
});

test('staff access continues while it is used, and ends when idle', async () => {
  await server.advanceTime(STAFF_IDLE_TIMEOUT_MS - 5 * MINUTE_MS);
  await editor.call(getStaffIdentity);
  await server.advanceTime(10 * MINUTE_MS);

  expect((await editor.call(getStaffIdentity)).staffRole).toBe('editor');
  await expect(admin.call(getStaffIdentity)).rejects.toMatchObject({
    status: 401,
    code: 'staff_session_idle',
  });
});

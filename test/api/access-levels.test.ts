import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { listContractEndpoints } from '../support/contract-endpoints';
import { setUpTestServer } from '../support/server-fixture';

let unprotectedRouteError: unknown;
const server = await setUpTestServer({
  async beforeListen({ app }) {
    try {
      app.get('/v1/forgotten', () => ({}));
    } catch (error) {
      unprotectedRouteError = error;
    }
  },
});
const routes = server.router.routes.filter((route) => !route.path.startsWith('/dev'));

const tokens = {
  guest: undefined,
  fan: (await server.createUser()).token,
  ticket_scanner: (await server.createUser({ staffRole: 'ticket_scanner' })).token,
  editor: (await server.createUser({ staffRole: 'editor' })).token,
  admin: (await server.createUser({ staffRole: 'admin' })).token,
};

/** Stated by subject, apart from the contract: an editor has no prices, access levels, money or users. */
const ADMIN_ONLY_PATTERN =
  /users|staff-roles|audit|ticket-|billing|purchases|buyers|product|temporary-access|winners/;

function getAllowedRoles({ method, path }: { method: string; path: string }) {
  if (method === 'DELETE' && /\/(events|media-assets)\/:id$/.test(path)) return ['admin'];
  if (path === '/v1/admin/me') return ['ticket_scanner', 'editor', 'admin'];
  if (path.startsWith('/v1/admin/check-in')) return ['ticket_scanner', 'admin'];
  return ADMIN_ONLY_PATTERN.test(path) ? ['admin'] : ['editor', 'admin'];
}

async function getStatus({ method, path }: { method: string; path: string }, token?: string) {
  const response = await server.fetch(path.replace(/:\w+|\*/g, randomUUID()), { method, token });
  await response.arrayBuffer();
  return response.status;
}

test('every route has an access level, and a route without one cannot be registered', () => {
  expect(new Set(routes.map((route) => route.access))).toEqual(
    new Set([
      'public',
      'optional',
      'user',
      'signature',
      'staff',
      'ticket_scanner',
      'editor',
      'admin',
    ]),
  );
  expect(unprotectedRouteError).toEqual(new Error('Route GET /v1/forgotten has no config.access'));
});

test('every endpoint of the contract is served and documented', async () => {
  const { paths } = await (await server.fetch('/openapi.json')).json();

  for (const { method, path, access } of listContractEndpoints()) {
    expect(routes).toContainEqual({ method, path, access });
    expect(paths[path.replace(/:(\w+)/g, '{$1}')], path).toHaveProperty(method.toLowerCase());
  }
});

test('each admin route admits exactly its roles, and never a guest or a fan', async () => {
  for (const route of routes.filter(({ path }) => path.startsWith('/v1/admin/'))) {
    const admittedRoles = [];
    for (const [role, token] of Object.entries(tokens)) {
      if ((await getStatus(route, token)) !== (token ? 403 : 401)) admittedRoles.push(role);
    }
    expect.soft(admittedRoles, `${route.method} ${route.path}`).toEqual(getAllowedRoles(route));
  }
});

test('each route of a user refuses a guest and an unknown token', async () => {
  for (const route of routes.filter(({ access }) => access === 'user')) {
    expect
      .soft(
        [await getStatus(route), await getStatus(route, 'unknown')],
        `${route.method} ${route.path}`,
      )
      .toEqual([401, 401]);
  }
});

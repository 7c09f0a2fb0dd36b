import { once } from 'node:events';
import { readdir } from 'node:fs/promises';

import { LIVE_SOCKET_PATH } from '@combat/contract';
import { execa } from 'execa';
import { afterAll, expect, test } from 'vitest';
import which from 'which';
import { WebSocket } from 'ws';

import { startDeployment } from '../support/broadcast/deployment';

const MEGABYTE = 1024 * 1024;

const deployment = await startDeployment();
afterAll(() => deployment.stop());

test('HTTP redirects to HTTPS, which serves the web app and the console', async () => {
  const redirect = await fetch(`${deployment.nginx.httpUrl}/schedule?a=1`, { redirect: 'manual' });
  expect(redirect.headers.get('location')).toBe('https://127.0.0.1/schedule?a=1');
  for (const path of ['/schedule', '/admin/']) {
    const response = await deployment.fetch(path);
    expect(await response.text()).toContain('<script');
    expect(response.headers.get('strict-transport-security')).toContain('max-age=');
  }
});

test('large JSON responses are compressed', async () => {
  const response = await deployment.fetch('/openapi.json', {
    headers: { 'accept-encoding': 'gzip' },
  });
  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect(await response.json()).toHaveProperty('paths');
});

test('the live socket opens through nginx', async () => {
  const socket = new WebSocket(deployment.url + LIVE_SOCKET_PATH, {
    ca: deployment.nginx.certificate,
  });
  await once(socket, 'open');
  socket.ping('probe');
  expect(String(await once(socket, 'pong'))).toBe('probe');
  socket.terminate();
});

test.each(['/metrics', '/internal/ingest-access', '/%69nternal/media-access/token/id'])(
  'nginx answers %s itself',
  async (path) => {
    const response = await deployment.fetch(path);
    expect(response.status).toBe(404);
    expect(await response.text()).toContain('nginx');
  },
);

test('only staff routes accept large bodies', async () => {
  const postBytes = (path: string, byteCount: number) =>
    deployment.fetch(path, {
      method: 'POST',
      headers: { authorization: `Bearer ${deployment.admin.token}`, 'content-type': 'image/png' },
      body: Buffer.alloc(byteCount),
    });
  const imageResponse = await postBytes('/v1/admin/images', 24 * MEGABYTE);
  expect(await imageResponse.text()).toContain('Expected a JPEG');
  const signInResponse = await postBytes('/v1/auth/codes', 2 * MEGABYTE);
  expect(signInResponse.status).toBe(413);
});

test('a refused media request has a CORS header', async () => {
  const response = await deployment.fetch(`/media/forged/${crypto.randomUUID()}/720p/0.ts`);
  expect(response.status).toBe(403);
  expect(response.headers.get('access-control-allow-origin')).toBe('*');
});

test.runIf(which.sync('systemd-analyze', { nothrow: true }))(
  'systemd accepts the units without a warning',
  async () => {
    const unitPaths = (await readdir('deploy/systemd')).map((name) => `deploy/systemd/${name}`);
    const { all } = await execa({ all: true })`systemd-analyze verify ${unitPaths}`;
    expect(all).not.toContain('combat-');
  },
);

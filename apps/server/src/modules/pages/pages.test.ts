import { expect, test } from 'vitest';

import { setUpTestServer } from '../../../../../test/support/server-fixture';

const FINGERPRINT = Array(32).fill('AB').join(':');
const server = await setUpTestServer({
  environment: {
    APP_ID: 'com.example.fights',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERTIFICATE_SHA256: FINGERPRINT,
  },
});

async function fetchText(path: string) {
  return (await server.fetch(path)).text();
}

test.each([
  ['/terms', 'renews automatically'],
  ['/privacy', '<a href="/delete-account">'],
  ['/support', 'Restore purchases'],
  ['/delete-account', 'The store keeps billing you'],
])('a new database serves %s', async (path, expectedText) => {
  expect(await fetchText(path)).toContain(expectedText);
});

test('an edit shows at once, and markup in it stays text', async () => {
  const { token } = await server.createUser({ staffRole: 'editor' });
  const [page] = (await (await server.fetch('/v1/admin/site-pages?q=Terms', { token })).json())
    .items;
  const body =
    '**New** <script>alert(1)</script> [link](javascript:alert(1)) <code><img/src=x onerror=alert(1)>';

  await server.fetch(`/v1/admin/site-pages/${page.id}`, {
    token,
    method: 'PUT',
    json: { ...page, title: '<i>Terms</i>', body },
  });

  const markup = await fetchText('/terms');
  expect(markup).toContain('<strong>New</strong> &lt;script&gt;');
  expect(markup).not.toMatch(/<script|<img|<i>|javascript:/);
});

test('the universal-link files name the app', async () => {
  expect(
    JSON.parse(await fetchText('/.well-known/apple-app-site-association')).applinks.details,
  ).toEqual([
    {
      appIDs: ['ABCDE12345.com.example.fights'],
      components: expect.arrayContaining([{ '/': '/articles*' }, { '/': '/events*' }]),
    },
  ]);
  expect(JSON.parse(await fetchText('/.well-known/assetlinks.json'))).toMatchObject([
    { target: { package_name: 'com.example.fights', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});

import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { publishBreakingNews } from '../../../../../test/support/factories/alerts';
import { createEventWithCard } from '../../../../../test/support/factories/events';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import { registerBuiltSites } from '.';

const sitesDirectory = await mkdtemp(path.join(tmpdir(), 'combat-sites-'));
for (const name of ['web', 'console']) {
  await mkdir(path.join(sitesDirectory, name, 'assets'), { recursive: true });
  await writeFile(path.join(sitesDirectory, name, 'index.html'), `<head></head>${name}`);
  await writeFile(path.join(sitesDirectory, name, 'assets', 'main-1a2b.js'), `// ${name}`);
}
afterAll(() => rm(sitesDirectory, { recursive: true }));
const server = await setUpTestServer({
  beforeListen: ({ app, context }) => registerBuiltSites(app, context, sitesDirectory),
});

async function fetchText(pagePath: string) {
  return (await server.fetch(pagePath)).text();
}

test('a deep link gets the web app, /admin the console, and an unknown API path a 404', async () => {
  expect([await fetchText('/fighters/unknown'), await fetchText('/admin')]).toEqual([
    '<head></head>web',
    '<head></head>console',
  ]);
  for (const missingPath of ['/v1/unknown', '/assets/old-chunk.js'])
    expect((await server.fetch(missingPath)).status).toBe(404);
});

test('pages have security headers, and hashed files are cached for a year', async () => {
  expect((await server.fetch('/admin/')).headers.get('content-security-policy')).toMatch(
    /frame-ancestors 'self';.*script-src 'self' https/,
  );
  expect((await server.fetch('/assets/main-1a2b.js')).headers.get('cache-control')).toMatch(
    /max-age=315\d+, immutable/,
  );
});

test('a shared event or article link has a preview, in which the title stays text', async () => {
  const imageId = 'a'.repeat(32);
  const event = await createEventWithCard(server, {
    name: '"Rock" & <Roll> $&',
    imageUrl: `/images/${imageId}/full.webp`,
  });
  await publishBreakingNews(server, 'Title fight announced');
  const article = await server.database
    .selectFrom('articles')
    .select('id')
    .executeTakeFirstOrThrow();

  const markup = await fetchText(`/events/${event.id}`);

  expect(markup).toContain(
    '<meta property="og:title" content="&quot;Rock&quot; &amp; &lt;Roll&gt; $&amp;" />',
  );
  expect(markup).toContain(
    `<meta property="og:image" content="${server.url}/images/${imageId}/medium.webp" />`,
  );
  expect(await fetchText(`/articles/${article.id}`)).toContain('content="Title fight announced"');
});

import { renderMarkdown } from '@combat/contract/markdown';
import { brand } from '@combat/domain';

import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../http/errors';
import { Html, html } from '../../http/html';

export async function renderSitePage(database: Database, slug: string): Promise<string> {
  const { title, body } = await database
    .selectFrom('sitePages')
    .selectAll()
    .where('slug', '=', slug)
    .executeTakeFirstOrThrow(() => createNotFoundError('page'));
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta
        http-equiv="content-security-policy"
        content="default-src 'none'; style-src 'unsafe-inline'; img-src 'self'"
      />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>${title} · ${brand.name}</title>
      <style>
        :root {
          color-scheme: dark;
          font:
            17px/1.6 system-ui,
            sans-serif;
          background: #0b0c0f;
        }
        main {
          max-width: 40rem;
          margin: 2rem auto;
          padding: 0 1rem;
          overflow-wrap: anywhere;
        }
        h2 {
          margin-top: 2rem;
          font-size: 1.2rem;
        }
        a {
          color: inherit;
        }
        img {
          display: block;
          max-width: 100%;
        }
      </style>
      <main>
        <a href="/">${brand.name}</a>
        <h1>${title}</h1>
        ${new Html(renderMarkdown(body))}
      </main>
    </html>`.markup;
}

import { isSafeArticleLink } from '@combat/contract';
import { brand } from '@combat/domain';
import escapeHtml from 'escape-html';
import { Marked } from 'marked';

import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../http/errors';
import { Html, html } from '../../http/html';

/** Raw HTML, an image and an unsafe link all stay text. Returning false selects the default. */
const markdown = new Marked({
  renderer: {
    html: ({ text }) => escapeHtml(text),
    image: ({ text }) => escapeHtml(text),
    link: ({ href, text }) => !isSafeArticleLink(href) && escapeHtml(text),
    // After a raw <pre> or <script> tag, marked would pass the following text through.
    text: (token) => token.type === 'text' && token.escaped === true && escapeHtml(token.text),
  },
});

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
      </style>
      <main>
        <a href="/">${brand.name}</a>
        <h1>${title}</h1>
        ${new Html(markdown.parse(body, { async: false }))}
      </main>
    </html>`.markup;
}

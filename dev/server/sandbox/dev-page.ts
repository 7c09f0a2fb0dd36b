import { brand } from '@combat/domain';
import { type Html, html } from '@combat/server/http/html';
import type { ServerContext } from '@combat/server/server-context';

import { DEMO_ADMIN_EMAIL } from '../demo/demo-seed';
import type { Sandbox } from './sandbox';

export async function renderDevPage(
  context: ServerContext,
  sandboxes: readonly Sandbox[],
): Promise<Html> {
  const panels = await Promise.all(
    sandboxes.map(
      async (sandbox) =>
        html`<section>
          <h2>${sandbox.title}</h2>
          ${await sandbox.renderPanel(context)}
        </section>`,
    ),
  );
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <link rel="icon" href="data:," />
      <title>${brand.name} sandbox</title>
      <style>
        :root {
          color-scheme: dark;
          font:
            15px/1.5 system-ui,
            sans-serif;
          background: #0b0c0f;
        }
        body {
          max-width: 60rem;
          margin: 2rem auto;
          padding: 0 1rem;
        }
        section {
          margin: 1rem 0;
          padding: 0 1.25rem 1rem;
          border: 1px solid #272a32;
          border-radius: 12px;
          background: #16181d;
          overflow-x: auto;
        }
        table {
          width: 100%;
          border-collapse: collapse;
        }
        th,
        td {
          padding: 0.4rem 0.5rem;
          border-top: 1px solid #272a32;
          text-align: left;
        }
        button,
        input,
        select {
          margin: 0.15rem;
          padding: 0.4rem 0.75rem;
          font: inherit;
        }
        pre {
          white-space: pre-wrap;
        }
      </style>
      <main>
        <h1>${brand.name} sandbox</h1>
        <p>
          <a href="/">App</a> · <a href="/admin/">Console</a> (sign in as ${DEMO_ADMIN_EMAIL}) ·
          <a href="/openapi.json">OpenAPI</a> · <a href="/dev">Refresh</a>
        </p>
        ${panels}
      </main>
    </html>`;
}

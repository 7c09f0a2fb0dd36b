import { type Html, html } from '@combat/server/http/html';
import { z } from 'zod';

import { createPushFake, type LoggedPush, type PushFake } from '../../push-fake';
import type { Sandbox, SandboxOptions } from './sandbox';

const DISPLAYED_PUSH_COUNT = 20;

export interface PushSandbox extends Sandbox {
  sender: PushFake;
}

export async function createPushSandbox({ pool }: SandboxOptions): Promise<PushSandbox> {
  const sender = await createPushFake(pool);
  return {
    title: 'Push log',
    sender,
    registerRoutes(scope) {
      scope.get(
        '/pushes',
        {
          config: { access: 'public' },
          schema: { querystring: z.object({ to: z.string().optional() }) },
        },
        async ({ query }) => ({ items: await sender.listPushes(query.to), nextCursor: null }),
      );
    },
    renderPanel: async () => renderPushLog(await sender.listPushes()),
  };
}

function renderPushLog(pushes: LoggedPush[]): Html {
  if (pushes.length === 0) {
    return html`<p>
      No pushes yet. Turn on a topic in <a href="/alerts">Alerts</a>, then play a fight night.
    </p>`;
  }
  return html`<table>
    <tr>
      <th>Time</th>
      <th>Type</th>
      <th>Message</th>
      <th>To</th>
    </tr>
    ${pushes.slice(0, DISPLAYED_PUSH_COUNT).map(
      (push) =>
        html`<tr>
          <td>${push.sentAt.toLocaleTimeString()}</td>
          <td>${push.data.type}</td>
          <td><strong>${push.title}</strong><br />${push.body}</td>
          <td><code>${push.to}</code></td>
        </tr>`,
    )}
  </table>`;
}

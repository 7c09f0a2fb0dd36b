import { html } from '@combat/server/http/html';

import type { Sandbox } from './sandbox';

export function createFightNightSandbox(): Sandbox {
  return { title: 'Fight night', registerRoutes() {}, renderPanel: () => html`` };
}

import { html } from '@combat/server/http/html';
import type { PushSender } from '@combat/server/interfaces/push-sender';

import type { Sandbox, SandboxOptions } from './sandbox';

export interface PushSandbox extends Sandbox {
  sender: PushSender;
}

export async function createPushSandbox(_options: SandboxOptions): Promise<PushSandbox> {
  return { title: 'Push', sender: {}, registerRoutes() {}, renderPanel: () => html`` };
}

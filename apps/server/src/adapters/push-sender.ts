import type { Environment } from '../config/parse-environment';
import type { PushSender } from '../interfaces/push-sender';

export async function createPushSender(_environment: Environment): Promise<PushSender> {
  return {};
}

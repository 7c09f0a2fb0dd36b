import { type Environment, parseEnvironment } from '../config/parse-environment';
import type { PushSender } from '../interfaces/push-sender';
import { createExpoPushSender, expoPushConfigSchema } from './expo-push-sender';

/** The Expo push service needs no credentials by default, so alerts are always enabled. */
export function createPushSender(environment: Environment): PushSender {
  return createExpoPushSender(parseEnvironment(expoPushConfigSchema, environment));
}

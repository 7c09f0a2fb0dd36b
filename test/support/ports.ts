import { randomInt } from 'node:crypto';

import getPort, { portNumbers } from 'get-port';

/** The port is below the ephemeral range, so no outgoing connection takes it before it is bound. */
export function getFreePort(): Promise<number> {
  return getPort({ host: '127.0.0.1', port: portNumbers(randomInt(11_000, 31_000), 32_000) });
}

import { once } from 'node:events';
import {
  type AddressInfo,
  connect,
  createServer,
  type NetConnectOpts,
  type Socket,
} from 'node:net';

/**
 * `reset` closes every connection. `hang` discards all data, as a host that lost power does, and
 * the connections that it has affected never answer again.
 */
export type ProxyFault = 'reset' | 'hang';

/** Forwards a loopback port to `target`. */
export async function startTcpProxy(target: NetConnectOpts) {
  const upstreamsByClient = new Map<Socket, Socket | undefined>();
  let currentFault: ProxyFault | null = null;

  function connectUpstream(client: Socket) {
    const upstream = connect({ ...target, noDelay: true }).on('error', () => client.destroy());
    client.pipe(upstream).pipe(client);
    return upstream;
  }

  function applyFault(client: Socket) {
    if (currentFault === 'reset') client.destroy();
    if (currentFault !== 'hang') return;
    client.unpipe().resume();
    upstreamsByClient.get(client)?.unpipe().destroy();
  }

  function setFault(fault: ProxyFault | null) {
    currentFault = fault;
    for (const client of upstreamsByClient.keys()) applyFault(client);
  }

  const server = createServer({ noDelay: true }, (client) => {
    const upstream = currentFault ? undefined : connectUpstream(client);
    upstreamsByClient.set(client, upstream);
    client.on('error', () => undefined);
    client.on('close', () => {
      upstream?.destroy();
      upstreamsByClient.delete(client);
    });
    applyFault(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    host: `127.0.0.1:${(server.address() as AddressInfo).port}`,
    setFault,
    async close() {
      setFault('reset');
      await once(server.close(), 'close');
    },
  };
}

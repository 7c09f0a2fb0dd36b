import { fightEventSchema, LIVE_SOCKET_PATH } from '@combat/contract';

import type { Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import { createSessionReader } from '../accounts';
import { loadFightEvent } from '../events';
import { createAccountSnapshotReader } from './account-snapshot';
import { ChangeBroadcaster } from './change-broadcaster';
import { receiveHello } from './handshake';
import { LiveClients, sendMessage } from './live-clients';

const NO_JITTER = { public: 0, user: 0 };

export function registerLiveRoutes(
  { app }: Router,
  { preparedDatabase, changes }: ServerContext,
): void {
  const sessions = createSessionReader(preparedDatabase);
  const findAccountSnapshot = createAccountSnapshotReader(preparedDatabase, changes);
  const clients = new LiveClients();
  const broadcaster = new ChangeBroadcaster(clients, async (eventId) =>
    fightEventSchema.parse(await loadFightEvent(preparedDatabase, eventId)),
  );

  changes.on('change', ({ tags, userId }) => {
    if (userId === undefined) broadcaster.addTags(tags);
    else clients.sendToUser(userId, { type: 'change', tags, events: [], maxJitterMs: NO_JITTER });
  });
  changes.on('reset', () => broadcaster.addTags('all'));

  app.get(LIVE_SOCKET_PATH, { websocket: true, config: { access: 'public' } }, async (socket) => {
    const hello = await receiveHello(socket);
    if (!hello) return;
    // A client with an ended session is a guest here. Its refetch after `ready` gets the 401.
    const session = hello.token === undefined ? undefined : await sessions.findSession(hello.token);
    const account = session && (await findAccountSnapshot(session.userId));
    if (socket.readyState !== socket.OPEN) return;
    clients.addSocket(socket, session?.userId);
    const { msSinceLastChange } = broadcaster;
    sendMessage([socket], { type: 'ready', msSinceLastChange, account });
  });

  app.addHook('preClose', (done) => {
    // An unreachable client would delay the shutdown by the 30 s of its closing handshake.
    for (const socket of app.websocketServer.clients) socket.terminate();
    done();
  });
}

import { addFavourites, createApiClient, getFavourites, LIVE_SOCKET_PATH } from '@combat/contract';
import { postBoutResult } from '@combat/contract/admin';
import type { WebSocketRoute } from '@playwright/test';

import { expect, signInToApp, test } from '../support/browser-fixtures';
import { publishBreakingNews } from '../support/factories/alerts';
import { createEventWithCard } from '../support/factories/events';
import { startSecondApi } from '../support/second-api';

test.use({ hasDemoData: false });

test('a result posted through one API process appears in a browser connected to another', async ({
  page,
  server,
}) => {
  const event = await createEventWithCard(server);
  const editor = await server.createUser({ staffRole: 'editor' });
  const [secondApi] = await Promise.all([startSecondApi(server), page.goto(`/events/${event.id}`)]);
  const secondClient = createApiClient({ baseUrl: secondApi.url, getToken: () => editor.token });
  try {
    await expect(page.getByRole('heading', { name: 'Main card' })).toBeVisible();

    // The second result shows the socket at work: no load or catch-up is still running by then.
    for (const round of [1, 2]) {
      const { id, redFighterId } = event.bouts[round];
      await secondClient.call(postBoutResult, {
        params: { id },
        body: { winnerId: redFighterId, method: 'submission', round, time: '3:41' },
      });
      await expect(page.getByText(`by submission · R${round} 3:41`)).toBeVisible();
    }
  } finally {
    await secondApi.stop();
  }
});

test('news appears without a reload, and the app refetches after a lost socket', async ({
  page,
  server,
}) => {
  const connections: WebSocketRoute[] = [];
  let isReachable = true;
  await page.routeWebSocket(`**${LIVE_SOCKET_PATH}`, async (socket) => {
    if (isReachable) connections.push(socket, socket.connectToServer());
    else await socket.close();
  });
  await publishBreakingNews(server, 'Card announced');
  await page.goto('/');
  await expect(page.getByText('Card announced')).toBeVisible();

  await publishBreakingNews(server, 'Champion injured');
  await expect(page.getByText('Champion injured')).toBeVisible();

  isReachable = false;
  for (const connection of connections) await connection.close();
  await publishBreakingNews(server, 'Replacement found');
  isReachable = true;
  await expect(page.getByText('Replacement found')).toBeVisible();
});

test('a restart gets the account from the socket, or over HTTP when the socket is blocked', async ({
  page,
  server,
}) => {
  const [{ redFighterId, blueFighterId }] = (await createEventWithCard(server)).bouts;
  const fan = await signInToApp(page, server);
  async function expectFavouriteAfterRestart(fighterId: string) {
    await page.waitForFunction(
      (path) => localStorage.getItem('query-cache')?.includes(path),
      getFavourites.path,
    );
    await page.goto('about:blank');
    await fan.call(addFavourites, { body: { fighterIds: [fighterId] } });
    await page.goto(`/fighters/${fighterId}`);
    await expect(page.getByRole('button', { name: 'Remove from favourites' })).toBeVisible();
  }

  await page.route(`**${getFavourites.path}`, (route) =>
    page.url().includes(redFighterId) ? route.abort() : route.continue(),
  );
  await expectFavouriteAfterRestart(redFighterId);

  await page.routeWebSocket(`**${LIVE_SOCKET_PATH}`, (socket) => socket.close());
  await expectFavouriteAfterRestart(blueFighterId);
});

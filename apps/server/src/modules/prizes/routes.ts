import * as api from '@combat/contract';
import * as adminApi from '@combat/contract/admin';

import { registerAdminResource } from '../../http/admin-resource';
import { sendCsv } from '../../http/csv-response';
import type { Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import { assertContestOpen, closeContest } from './close-contest';
import { listContests, listUserPrizes, listWinners } from './queries';

export function registerPrizeRoutes(router: Router, { database }: ServerContext): void {
  router.register(api.listContests, ({ query }) => listContests(database, query));
  router.register(api.getMyPrizes, async ({ session }) => ({
    prizes: await listUserPrizes(database, session.userId),
  }));

  registerAdminResource(router, database, adminApi.contestResource, {
    table: 'contests',
    searchColumn: 'name',
    afterWrite: (_transaction, { before }) => Promise.resolve(assertContestOpen(before)),
  });
  router.register(adminApi.closeContest, ({ transaction, params }) =>
    closeContest(transaction, params.id),
  );
  router.register(adminApi.getContestWinners, async ({ params }) => ({
    winners: await listWinners(database, [params.id]),
  }));

  router.app.get<{ Params: { id: string } }>(
    `${adminApi.getContestWinners.path}.csv`,
    {
      config: { access: 'admin' },
      schema: { summary: "Export a closed contest's winners as CSV", params: api.idParamsSchema },
    },
    async (request, reply) => {
      const winners = await listWinners(database, [request.params.id]);
      await router.auditExport(request);
      return sendCsv(
        reply,
        'prize-winners.csv',
        ['Place', 'Prize', 'Display name', 'Email', 'Points', 'Correct methods', 'Last pick'],
        [
          winners.map((winner) => [
            winner.position,
            winner.title,
            winner.displayName,
            winner.email,
            winner.points,
            winner.methodCount,
            winner.lastPickedAt,
          ]),
        ],
      );
    },
  );
}

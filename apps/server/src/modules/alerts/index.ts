import type { ServerModule } from '../../server-module';
import { deleteOldAlerts } from './alert-queue';
import { enqueueNewsAlert, enqueuePrizeAlert } from './announcements';
import { deliverAlerts } from './delivery';
import { deleteUnreachableDevices } from './devices';
import { readPushReceipts } from './push-batches';
import { registerAlertRoutes } from './routes';
import { syncEventAlerts } from './sync-event-alerts';

export { mergeAnnouncedWinners } from './sync-event-alerts';

export const alertsModule: ServerModule = {
  registerRoutes: registerAlertRoutes,
  jobs: {
    syncEventAlerts: ({ database }, { eventId }) => syncEventAlerts(database, eventId),
    sendNewsAlert: ({ database }, { articleId }) => enqueueNewsAlert(database, articleId),
    sendPrizeAlert: ({ database }, payload) => enqueuePrizeAlert(database, payload),
    deliverAlerts: (context, _payload, { abortSignal }) => deliverAlerts(context, abortSignal),
    readPushReceipts: (context, { batchId }) => readPushReceipts(context, batchId),
    async deleteExpiredAlerts({ database }) {
      await deleteOldAlerts(database);
      await deleteUnreachableDevices(database);
    },
  },
  schedules: { deleteExpiredAlerts: '20 10 * * *' },
};

import { createApiClient } from '@combat/contract';
import { sample } from 'es-toolkit';

import { startEmailSandbox } from '../../../dev/server/sandbox/email-sandbox';
import { postPaymentWebhook } from '../../../dev/server/sandbox/payment-sandbox';
import { startExpoPushServer } from '../expo-push-server';
import { createProductionStorage } from '../production-storage';
import { startRevenueCatServer } from '../revenuecat-server';
import { type ServerProcess, startServerProcess } from '../server-process';
import { startStripeServer } from '../stripe-server';
import { startDatabaseProxy } from './database-proxy';
import { startTcpProxy } from './tcp-proxy';

const SMTP_FAULTS = { timeout: 'hang', server_error: 'reset' } as const;

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** Two API processes and two workers, whose database connections and providers can be made to fail. */
export async function startCluster() {
  const storage = await createProductionStorage();
  const databaseProxy = await startDatabaseProxy(storage.databaseUrl);
  const email = await startEmailSandbox();
  const smtpPort = Number(new URL(email.smtpUrl).port);
  const smtpProxy = await startTcpProxy({ host: '127.0.0.1', port: smtpPort });
  const revenueCat = await startRevenueCatServer();
  const push = await startExpoPushServer();
  // Unlike Stripe, this never repeats a webhook that failed.
  const stripe = await startStripeServer((webhook) =>
    postPaymentWebhook(chooseApiUrl(), webhook)
      .then((response) => response.text())
      .catch(() => undefined),
  );

  function startProcess(role: 'api' | 'worker'): Promise<ServerProcess> {
    const environment = {
      ...revenueCat.environment,
      ...push.environment,
      ...stripe.environment,
      SMTP_URL: `smtp://${smtpProxy.host}`,
      MEDIA_DIRECTORY: storage.mediaDirectory,
      DATABASE_POOL_SIZE: '8',
    };
    return startServerProcess({ databaseUrl: databaseProxy.url, role, environment });
  }

  function chooseApiUrl(): string {
    return sample(processes.api).url;
  }

  const startPair = (role: 'api' | 'worker') => Promise.all([role, role].map(startProcess));
  const [api, worker] = await Promise.all([startPair('api'), startPair('worker')]);
  const processes = { api, worker };

  return {
    ...storage,
    databaseProxy,
    email,
    revenueCat,
    push,
    stripe,
    processes,
    chooseApiUrl,
    createClient: (token?: string, baseUrl = chooseApiUrl()) =>
      createApiClient({ baseUrl, getToken: () => token }),
    setProviderFault(fault: keyof typeof SMTP_FAULTS | null) {
      smtpProxy.setFault(fault && SMTP_FAULTS[fault]);
      revenueCat.setFault(fault);
      push.setFault(fault);
      stripe.setFault(fault);
    },
    /** Kills one process of `role`, and starts another as a process manager would. */
    async replaceProcess(role: 'api' | 'worker') {
      await processes[role][0].stop('SIGKILL');
      processes[role][0] = await startProcess(role);
    },
    async close() {
      await Promise.all([...api, ...worker].map((serverProcess) => serverProcess.stop('SIGKILL')));
      const services = [databaseProxy, smtpProxy, email, revenueCat, push, stripe, storage];
      for (const service of services) await service.close();
    },
  };
}

import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { BillingFailureReason } from '@combat/server/interfaces/billing-provider';

import { createSubscriberBody, type StoreTransaction } from '../../dev/revenuecat-format';

export interface RevenueCatServer {
  /** The variables that point the production adapter at this server. */
  environment: Record<
    'REVENUECAT_API_URL' | 'REVENUECAT_SECRET_KEY' | 'REVENUECAT_WEBHOOK_AUTHORIZATION',
    string
  >;
  /** What the REST API reports. Tests add to it. */
  transactions: StoreTransaction[];
  /** `timeout` leaves each request unanswered until `close`. Null ends the fault. */
  setFault(fault: BillingFailureReason | null): void;
  getRequestCount(): number;
  close(): Promise<void>;
}

/** Serves RevenueCat's `GET /v1/subscribers/{id}` on loopback. */
export async function startRevenueCatServer(): Promise<RevenueCatServer> {
  const secretKey = `sk_${randomBytes(16).toString('hex')}`;
  const transactions: StoreTransaction[] = [];
  let fault: BillingFailureReason | null = null;
  let requestCount = 0;

  function getResponse({ method, url = '', headers }: IncomingMessage): [number, object] {
    const userId = /^\/v1\/subscribers\/([^/]+)$/.exec(url)?.[1];
    if (fault === 'rate_limited') return [429, { message: 'Too many requests' }];
    if (fault === 'server_error') return [500, { message: 'Internal server error' }];
    if (headers.authorization !== `Bearer ${secretKey}`) return [401, { message: 'Invalid key' }];
    if (method !== 'GET' || userId === undefined) return [404, { message: 'Not found' }];
    const ownTransactions = transactions.filter((transaction) => transaction.userId === userId);
    // Reading an unknown customer creates it.
    const status = ownTransactions.length > 0 ? 200 : 201;
    return [status, createSubscriberBody(ownTransactions, Date.now())];
  }

  const server = createServer((request, response) => {
    requestCount += 1;
    if (fault === 'timeout') return;
    const [status, body] = getResponse(request);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    environment: {
      REVENUECAT_API_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      REVENUECAT_SECRET_KEY: secretKey,
      REVENUECAT_WEBHOOK_AUTHORIZATION: `Bearer ${randomBytes(16).toString('hex')}`,
    },
    transactions,
    setFault: (nextFault) => void (fault = nextFault),
    getRequestCount: () => requestCount,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

import { EventEmitter } from 'node:events';

import { TimeoutError, withTimeout } from 'es-toolkit';
import pg from 'pg';
import type { Logger } from 'pino';

import { type Change, CHANGE_CHANNEL } from './changes';
import { getClientConfig } from './connection';

const HEALTH_CHECK_INTERVAL_MS = 1000;
const QUERY_TIMEOUT_MS = 5000;

interface ChangeEvents {
  change: [Change];
  /** The connection was lost and is back: any data may have changed in between. */
  reset: [];
  /** The connection stopped answering, or an attempt to restore it failed. */
  unresponsive: [];
}

/** Receives what `publishChange` sends from any process, on a dedicated connection. */
export class ChangeListener extends EventEmitter<ChangeEvents> {
  /** True from a failed attempt to restore the connection until a successful one. */
  isUnreachable = false;
  private client: pg.Client | undefined;
  private timer: NodeJS.Timeout | undefined;
  private lastOperation: Promise<void> = Promise.resolve();

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {
    super();
  }

  get isConnected(): boolean {
    return this.client !== undefined;
  }

  async start(): Promise<void> {
    await this.openConnection();
    this.timer = setTimeout(
      () => void this.flush().then(() => this.timer?.refresh()),
      HEALTH_CHECK_INTERVAL_MS,
    );
  }

  /**
   * Resolves after every change committed before the call has been emitted, or the connection has
   * been found lost. PostgreSQL delivers pending notifications before it completes a query.
   */
  flush(): Promise<void> {
    this.lastOperation = this.lastOperation.then(() => this.checkConnection());
    return this.lastOperation;
  }

  async stop(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    await this.lastOperation;
    await this.closeConnection();
  }

  private async checkConnection(): Promise<void> {
    if (!this.timer) return;
    const { client } = this;
    try {
      if (client) {
        await withTimeout(() => client.query('select 1'), QUERY_TIMEOUT_MS);
      } else {
        await this.openConnection();
        this.isUnreachable = false;
        this.emit('reset');
      }
    } catch (error) {
      this.logger.warn({ err: error }, 'LISTEN connection is unavailable');
      void this.closeConnection();
      this.isUnreachable = client === undefined;
      if (this.isUnreachable || error instanceof TimeoutError) this.emit('unresponsive');
    }
  }

  private async openConnection(): Promise<void> {
    const client = new pg.Client({
      ...getClientConfig(this.databaseUrl),
      application_name: 'change-listener',
    });
    client.on('error', (error) => this.logger.warn({ err: error }, 'LISTEN connection failed'));
    client.on('notification', ({ payload = '' }) =>
      this.emit('change', JSON.parse(payload) as Change),
    );
    await client.connect();
    this.client = client;
    await withTimeout(() => client.query(`listen ${CHANGE_CHANNEL}`), QUERY_TIMEOUT_MS);
  }

  private async closeConnection(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    await client?.end();
  }
}

import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import * as api from '@combat/contract';
import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';

import { startEmailSandbox } from '../../dev/server/sandbox/email-sandbox';
import { createTemporaryDatabase } from '../../dev/temporary-database';
import { createEventWithCard } from '../support/factories/events';
import { createSignedInUser } from '../support/factories/sessions';
import { buyTickets, createTier } from '../support/factories/tickets';
import { createPlayableVideo } from '../support/factories/videos';
import { startPlayback } from '../support/hls-client';
import { createProductionStorage } from '../support/production-storage';
import { startServerProcess } from '../support/server-process';
import { startStripeServer } from '../support/stripe-server';

/** Runs the first shell block under `heading` in the deployment guide. */
async function runDocumentedCommands(heading: string, env: Record<string, string>) {
  const [, section] = (await readFile('docs/deployment.md', 'utf8')).split(`## ${heading}\n`);
  const [, commands] = section.split(/```(?:sh)?\n/);
  await execa('sh', ['-euc', commands], { env });
}

async function fetchFirstSegment(viewer: api.ApiClient, videoId: string) {
  const { segmentUrls } = await (await startPlayback(viewer, videoId)).fetchPlaylist();
  const response = await fetch(segmentUrls[0]);
  expect(response.status).toBe(200);
  return Buffer.from(await response.arrayBuffer());
}

test('the documented backup of a running server restores its sessions, orders, jobs and video', async () => {
  const original = await createProductionStorage();
  onTestFinished(() => original.close());
  const emptyDatabase = await createTemporaryDatabase();
  onTestFinished(() => emptyDatabase.drop());
  const backupDirectory = await mkdtemp(path.join(tmpdir(), 'combat-backup-'));
  onTestFinished(() => rm(backupDirectory, { recursive: true }));
  const stripe = await startStripeServer(() => undefined);
  onTestFinished(() => stripe.close());
  const email = await startEmailSandbox();
  onTestFinished(() => email.close());

  const event = await createEventWithCard(original);
  const tier = await createTier(original.database, { eventId: event.id, capacity: 3 });
  const video = await createPlayableVideo(original, { access: 'free' });
  const fan = await createSignedInUser(original.database);

  async function startServer(environment: Record<string, string>) {
    const server = await startServerProcess({
      databaseUrl: environment.DATABASE_URL,
      role: 'api',
      environment: { ...stripe.environment, ...environment },
    });
    onTestFinished(async () => void (await server.stop()));
    return api.createApiClient({ baseUrl: server.url, getToken: () => fan.token });
  }

  const source = { DATABASE_URL: original.databaseUrl, MEDIA_DIRECTORY: original.mediaDirectory };
  const originalClient = await startServer(source);
  // No worker runs, so the order's email is still queued in the backup.
  const order = await buyTickets(stripe, originalClient, tier.id, 2);
  const card = await originalClient.call(api.getEvent, { params: { id: event.id } });
  const segment = await fetchFirstSegment(originalClient, video.id);

  const target = {
    DATABASE_URL: emptyDatabase.url,
    MEDIA_DIRECTORY: path.join(backupDirectory, 'restored-media'),
  };
  await runDocumentedCommands('Backup', { ...source, BACKUP_DIRECTORY: backupDirectory });
  await runDocumentedCommands('Restore', { ...target, BACKUP_DIRECTORY: backupDirectory });
  const client = await startServer(target);

  expect(await client.call(api.getTicketOrder, { params: { id: order.id } })).toEqual(order);
  expect(await client.call(api.getEvent, { params: { id: event.id } })).toEqual(card);
  expect(segment.equals(await fetchFirstSegment(client, video.id))).toBe(true);
  await expect(buyTickets(stripe, client, tier.id, 2)).rejects.toMatchObject({ code: 'sold_out' });
  expect(await buyTickets(stripe, client, tier.id, 1)).toMatchObject({ status: 'paid' });

  const worker = await startServerProcess({
    databaseUrl: emptyDatabase.url,
    role: 'worker',
    environment: { SMTP_URL: email.smtpUrl },
  });
  onTestFinished(async () => void (await worker.stop()));
  await expect
    .poll(() => email.listEmails().some(({ text }) => text.includes(String(order.code))))
    .toBe(true);
});

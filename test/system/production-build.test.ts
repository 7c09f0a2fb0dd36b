/** The tests share one installation and run in order, as the steps of a first deployment. */
import { once } from 'node:events';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { chromium, expect as baseExpect } from '@playwright/test';
import { execa, execaNode } from 'execa';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createDevServer } from '../../dev/server/dev-server';
import { startEmailSandbox } from '../../dev/server/sandbox/email-sandbox';
import { createTemporaryDatabase } from '../../dev/temporary-database';
import { bundleServer } from '../../scripts/bundlers';
import { getChromiumLaunchOptions } from '../support/chromium';
import { fetchStatus } from '../support/hls-client';
import { getFreePort } from '../support/ports';
import { getProductionSites } from '../support/production-sites';
import { type ServerProcessOptions, startServerProcess } from '../support/server-process';
import { readSignInCode } from '../support/sign-in-code';
import { startTestServer } from '../support/test-server';

const ADMIN_EMAIL = 'founder@example.com';
const BROWSER_TIMEOUT_MS = 60_000;
const expectInBrowser = baseExpect.configure({ timeout: BROWSER_TIMEOUT_MS });

const installDirectory = await mkdtemp(path.join(tmpdir(), 'combat-production-'));
afterAll(() => rm(installDirectory, { recursive: true }));
await installProductionBuild();

const emptyDatabase = await createTemporaryDatabase();
afterAll(() => emptyDatabase.drop());
const email = await startEmailSandbox();
afterAll(() => email.close());

const metricsPort = String(await getFreePort());
const processes = await Promise.all([
  startProcess({ environment: { METRICS_PORT: metricsPort } }),
  startProcess({ role: 'api' }),
  startProcess({ role: 'worker' }),
]);
afterAll(() => Promise.all(processes.map((serverProcess) => serverProcess.stop('SIGKILL'))));
const [server, secondApi] = processes;
const sessionTokens = new Set<string>();

/** The directory gets the manifests and the build's output, and no source file. */
async function installProductionBuild() {
  const { packages } = JSON.parse(await readFile('package-lock.json', 'utf8'));
  const manifests = Object.keys(packages)
    .filter((directory) => !directory.includes('node_modules'))
    .map((directory) => path.join(directory, 'package.json'));
  for (const file of [...manifests, 'package-lock.json', '.npmrc'])
    await cp(file, path.join(installDirectory, file));
  await execa({
    cwd: installDirectory,
  })`npm ci --prefix ${installDirectory} --omit=dev --workspace @combat/server --prefer-offline --no-audit`;
  await bundleServer(path.join(installDirectory, 'apps/server/dist'));
  const { SITES_DIRECTORY } = await getProductionSites();
  await cp(SITES_DIRECTORY, path.join(installDirectory, 'dist/sites'), { recursive: true });
}

function startProcess({ environment, ...options }: Partial<ServerProcessOptions>) {
  return startServerProcess({
    databaseUrl: emptyDatabase.url,
    installDirectory,
    environment: {
      SMTP_URL: email.smtpUrl,
      MEDIA_DIRECTORY: 'media',
      LOG_LEVEL: 'debug',
      ...environment,
    },
    ...options,
  });
}

test('the first admin signs in by email and publishes an article, which the web app shows', async () => {
  await execaNode('apps/server/dist/cli.js', ['grant-role', ADMIN_EMAIL, 'admin'], {
    cwd: installDirectory,
    nodeOptions: [],
    env: { DATABASE_URL: emptyDatabase.url },
  });
  const browser = await chromium.launch(getChromiumLaunchOptions());
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  page.setDefaultTimeout(BROWSER_TIMEOUT_MS);
  const browserErrors: string[] = [];
  page.on('pageerror', (error) => browserErrors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error')
      browserErrors.push(`${message.text()} at ${message.location().url}`);
  });
  page.on('request', (pageRequest) => {
    const { authorization } = pageRequest.headers();
    if (authorization) sessionTokens.add(authorization.replace('Bearer ', ''));
  });

  await page.goto(`${server.url}/admin`);
  await page.getByRole('textbox', { name: 'Email' }).fill(ADMIN_EMAIL);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Six-digit code' });
  await expectInBrowser(codeField).toBeVisible();
  await codeField.fill(readSignInCode(email, ADMIN_EMAIL));
  await expectInBrowser(codeField).toBeHidden();
  await page.goto(`${server.url}/admin/#/articles/create`);
  await page.getByRole('textbox', { name: 'Headline' }).fill('Opening night is set');
  await page.getByRole('textbox', { name: 'Body' }).fill('Both camps have signed.');
  await page.getByRole('button', { name: 'Save draft' }).click();
  await page.getByRole('button', { name: 'Publish' }).click();
  await page.getByRole('button', { name: 'Publish now' }).click();
  await expectInBrowser(page.getByRole('dialog')).toBeHidden();

  await page.goto(secondApi.url);
  await page.getByRole('link', { name: /Opening night is set/i }).click();
  await expectInBrowser(page.getByRole('article')).toContainText('Both camps have signed.');
  await page.goto(`${secondApi.url}/alerts`);
  await expectInBrowser(page.getByText('Alerts need the phone app.')).toBeVisible();
  expect(browserErrors).toEqual([]);
});

test('there is no /dev route and no demo account', async () => {
  for (const devPath of ['/dev', '/dev/', '/dev/emails'])
    expect(await fetchStatus(server.url + devPath)).toBe(404);
  const { stdout } = await execa`psql ${emptyDatabase.url} -AtXc ${'select email from users'}`;
  expect(stdout).toBe(ADMIN_EMAIL);
});

test('metrics are served on their own port only', async () => {
  const metrics = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
  expect(metrics).toContain('database_up 1');
  expect(metrics).toContain('route="/v1/auth/sessions",status="200"');
  expect(await fetchStatus(`${server.url}/metrics`)).toBe(404);
});

test('the production and development servers refuse each other’s database', async () => {
  const mediaDirectory = path.join(installDirectory, 'dev-media');
  const devServer = await startTestServer({ mediaDirectory });
  onTestFinished(() => devServer.close());

  await expect(
    startProcess({ databaseUrl: devServer.context.config.DATABASE_URL }),
  ).rejects.toThrow('The development server has used the database');
  await expect(
    createDevServer({
      mediaDirectory,
      environment: { DATABASE_URL: emptyDatabase.url, PORT: '0' },
    }),
  ).rejects.toThrow('A production server has used the database');
});

test('SIGTERM lets a running request finish, and every process exits with code 0', async () => {
  const runningRequest = request(`${server.url}/v1/auth/codes`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
    // Like nginx, this client leaves the connection open after the response.
    agent: new Agent({ keepAlive: true }),
  });
  await once(runningRequest, 'continue');

  const exitCodes = Promise.all(processes.map((serverProcess) => serverProcess.stop()));
  await expect.poll(() => fetchStatus(`${server.url}/health/live`).catch(() => 503)).toBe(503);
  runningRequest.end(JSON.stringify({ email: 'fan@example.com' }));

  const [response] = await once(runningRequest, 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await exitCodes).toEqual([0, 0, 0]);
});

test('the logs are JSON lines without a token, a sign-in code or an email address', () => {
  const lines = processes.flatMap((serverProcess) => serverProcess.getOutput().split('\n'));
  // A process id can have six digits too.
  const logText = lines.map((line) => JSON.stringify({ ...JSON.parse(line), pid: null })).join();

  expect(logText).toContain('Server stopped');
  expect(sessionTokens.size).toBe(1);
  expect(logText).not.toContain([...sessionTokens][0]);
  expect(logText).not.toMatch(new RegExp(`\\b${readSignInCode(email, ADMIN_EMAIL)}\\b`));
  expect(logText).not.toContain('@example.com');
});

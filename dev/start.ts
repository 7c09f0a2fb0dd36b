/** `npm run dev`: starts the server, Metro and Vite, and ends all of them together. */
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { describeError, exitWithError, loadEnvironmentFile } from '@combat/server/process';
import concurrently from 'concurrently';
import getPort from 'get-port';
import qrcode from 'qrcode';
import waitOn from 'wait-on';

import { DEMO_ADMIN_EMAIL } from './server/demo/demo-seed';

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!lanAddress) throw new Error('--lan: this computer has no IPv4 network address');
  return lanAddress.address;
}

/** Resolves once Metro has built the web bundle, so that the printed URL opens without a wait. */
async function waitUntilLoaded(serverUrl: string): Promise<void> {
  const pageUrls = [`${serverUrl}/health/ready`, `${serverUrl}/`, `${serverUrl}/admin/`];
  await waitOn({
    resources: pageUrls.map((url) => url.replace('http:', 'http-get:')),
    interval: 500,
    simultaneous: 1,
  });
  const indexHtml = await (await fetch(serverUrl)).text();
  for (const [, scriptPath] of indexHtml.matchAll(/<script src="([^"]+)"/g)) {
    await (await fetch(`${serverUrl}${scriptPath}`)).arrayBuffer();
  }
}

async function printLanInstructions(publicUrl: string, metroUrl: string): Promise<void> {
  console.log(`${await qrcode.toString(publicUrl, { type: 'terminal', small: true })}
  Scan the code to open the app in a phone's browser. In the sandbox app, enter ${metroUrl}
  Anyone on this network can read sign-in codes at /dev.`);
}

async function main(): Promise<void> {
  const { values: options } = parseArgs({
    options: { lan: { type: 'boolean' }, reset: { type: 'boolean' } },
  });
  loadEnvironmentFile();
  const port = process.env.PORT || String(await getPort({ port: 4000 }));
  const metroPort = await getPort({ port: 8081 });
  const vitePort = await getPort({ port: 5173 });
  const host = options.lan ? getLanAddress() : 'localhost';
  const publicUrl = `http://${host}:${port}`;

  const { commands, result } = concurrently(
    [
      {
        name: 'server',
        command: `tsx dev/server/main.ts --metro-url http://localhost:${metroPort} --vite-url http://localhost:${vitePort} ${options.reset ? '--reset' : ''}`,
        env: { PORT: port, HOST: options.lan ? '0.0.0.0' : '127.0.0.1', PUBLIC_URL: publicUrl },
      },
      {
        name: 'app',
        command: `expo start dev/app --port ${metroPort} ${options.lan ? '--lan' : '--localhost'}`,
        env: { EXPO_PUBLIC_API_URL: publicUrl, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
      {
        name: 'console',
        command: `vite apps/admin --port ${vitePort} --strictPort --logLevel warn`,
        env: { VITE_PORT: String(vitePort) },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['red', 'blue', 'yellow'] },
  );
  result.then(
    () => process.exit(),
    () => process.exit(1),
  );

  try {
    await waitUntilLoaded(`http://127.0.0.1:${port}`);
  } catch (cause) {
    // Exiting here would leave the child processes running.
    console.error(describeError(new Error('Start-up did not finish.', { cause })));
    process.exitCode = 1;
    for (const command of commands) command.kill();
    return;
  }
  if (options.lan) await printLanInstructions(publicUrl, `http://${host}:${metroPort}`);
  console.log(`
  App       ${publicUrl}
  Console   ${publicUrl}/admin/  (sign in as ${DEMO_ADMIN_EMAIL})
  Sandbox   ${publicUrl}/dev  (emails, pushes, store and fight-night controls)
`);
}

await main().catch(exitWithError);

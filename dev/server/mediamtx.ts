import path from 'node:path';
import { createInterface } from 'node:readline';

import { describeError } from '@combat/server/process';
import { execa } from 'execa';
import getPort from 'get-port';
import which from 'which';

const CONFIG_PATH = path.join(import.meta.dirname, '../../deploy/mediamtx.yml');
const HOST = '127.0.0.1';

export interface MediaMtx {
  /** The server's variables for this process. */
  environment: Record<string, string>;
  stop(): Promise<void>;
}

interface MediaMtxOptions {
  /** The port of the API, which authorizes each connection. */
  serverPort: number;
  controlPort: number;
  /** RTMP uses this TCP port, and SRT the UDP port with the same number. */
  ingestPort: number;
  onLog?: (line: string) => void;
}

/** Resolves to undefined when MediaMTX is not on PATH or fails to start: the demo does not need it. */
export async function startDevMediaMtx(serverPort: number): Promise<MediaMtx | undefined> {
  if (!(await which('mediamtx', { nothrow: true }))) return undefined;
  return startMediaMtx({
    serverPort,
    controlPort: await getPort({ host: HOST }),
    ingestPort: await getPort({ host: HOST, port: 1935 }),
  }).catch((error: unknown) => {
    console.warn(`Live ingest is disabled. ${describeError(error)}`);
    return undefined;
  });
}

/** Runs MediaMTX with the production configuration, on loopback. */
export async function startMediaMtx(options: MediaMtxOptions): Promise<MediaMtx> {
  const ingestAddress = `${HOST}:${options.ingestPort}`;
  const controlAddress = `${HOST}:${options.controlPort}`;
  const subprocess = execa('mediamtx', [CONFIG_PATH], {
    all: true,
    buffer: false,
    reject: false,
    env: {
      MTX_AUTHHTTPADDRESS: `http://${HOST}:${options.serverPort}/internal/ingest-access`,
      MTX_APIADDRESS: controlAddress,
      MTX_RTMPADDRESS: ingestAddress,
      MTX_SRTADDRESS: ingestAddress,
    },
  });
  await new Promise<void>((resolve, reject) => {
    let lastLine: string | undefined;
    createInterface(subprocess.all).on('line', (line) => {
      lastLine = line;
      options.onLog?.(line);
      // The control API is the last listener to open.
      if (/\[API\].*listener/.test(line)) resolve();
    });
    void subprocess.then(({ shortMessage }) =>
      reject(new Error(`MediaMTX exited during start-up: ${lastLine ?? shortMessage}`)),
    );
  });
  return {
    environment: {
      MEDIAMTX_API_URL: `http://${controlAddress}`,
      MEDIAMTX_RTMP_URL: `rtmp://${ingestAddress}`,
      INGEST_RTMP_URL: `rtmp://${ingestAddress}`,
      INGEST_SRT_URL: `srt://${ingestAddress}`,
    },
    async stop() {
      subprocess.kill();
      await subprocess;
    },
  };
}

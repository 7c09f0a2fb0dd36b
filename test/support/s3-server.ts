import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import { execa } from 'execa';
import waitOn from 'wait-on';

import { getFreePort } from './ports';

const HOST = '127.0.0.1';
const INTERNAL_PORT_NAMES = ['master', 'volume', 'filer']
  .flatMap((service) => [`${service}.port`, `${service}.port.grpc`])
  .concat('s3.port.grpc');

/** Starts SeaweedFS on loopback with one empty bucket, and returns the server's S3 variables. */
export async function startS3Server() {
  const directory = await mkdtemp(path.join(tmpdir(), 'combat-s3-'));
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = { name: 'test', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  await writeFile(path.join(directory, 's3.json'), JSON.stringify({ identities: [identity] }));

  const port = await getFreePort();
  const options: Record<string, string | number | boolean> = {
    dir: directory,
    ip: HOST,
    'ip.bind': HOST,
    'master.peers': 'none',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 32,
    'volume.minFreeSpace': '100MiB',
    'filer.localSocket': path.join(directory, 'filer.sock'),
    s3: true,
    's3.config': path.join(directory, 's3.json'),
    's3.localSocket': path.join(directory, 's3.sock'),
    's3.port': port,
    's3.port.iceberg': 0,
  };
  for (const name of INTERNAL_PORT_NAMES) options[name] = await getFreePort();
  const flags = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
  const subprocess = execa('weed', ['-logtostderr', 'server', ...flags], {
    cwd: directory,
    reject: false,
  });
  await waitOn({ resources: [`http-get://${HOST}:${port}/status`], timeout: 120_000 });

  const environment = {
    S3_BUCKET: 'media',
    S3_REGION: 'us-east-1',
    S3_ENDPOINT: `http://${HOST}:${port}`,
    S3_ACCESS_KEY_ID: accessKey,
    S3_SECRET_ACCESS_KEY: secretKey,
  };
  await new S3Client({
    region: environment.S3_REGION,
    endpoint: environment.S3_ENDPOINT,
    credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
  }).send(new CreateBucketCommand({ Bucket: environment.S3_BUCKET }));

  return {
    environment,
    async stop() {
      subprocess.kill('SIGKILL');
      await subprocess;
      await rm(directory, { recursive: true });
    },
  };
}

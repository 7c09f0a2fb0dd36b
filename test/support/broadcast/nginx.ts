import { readFile, writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';
import waitOn from 'wait-on';

import { getFreePort } from '../ports';

interface NginxOptions {
  directory: string;
  port: number;
  apiPorts: number[];
}

/** Runs deploy/nginx.conf on loopback, with its files in `directory` and a self-signed certificate. */
export async function startNginx({ directory, port, apiPorts }: NginxOptions) {
  const httpPort = await getFreePort();
  // nginx creates these directories even when no location uses their protocols.
  const unusedTemporaryPaths = ['fastcgi', 'scgi', 'uwsgi']
    .map((protocol) => `${protocol}_temp_path ${directory}/${protocol};`)
    .join('');
  const replacements = {
    'user www-data;': userInfo().uid === 0 ? 'user root;' : '',
    'http {': `http { ${unusedTemporaryPaths}`,
    'listen 80': `listen 127.0.0.1:${httpPort}`,
    'listen 443': `listen 127.0.0.1:${port}`,
    'server 127.0.0.1:4000;': apiPorts.map((apiPort) => `server 127.0.0.1:${apiPort};`).join(''),
    '/run/': `${directory}/`,
    '/var/log/nginx': directory,
    '/var/lib/nginx': directory,
    '/etc/combat/tls': directory,
  };
  let config = await readFile('deploy/nginx.conf', 'utf8');
  for (const [text, replacement] of Object.entries(replacements)) {
    if (!config.includes(text)) throw new Error(`deploy/nginx.conf does not contain "${text}"`);
    config = config.replaceAll(text, replacement);
  }
  const configPath = path.join(directory, 'nginx.conf');
  await writeFile(configPath, config);
  await execa({ cwd: directory })`openssl req -x509 -nodes -newkey rsa:2048 -subj /CN=localhost
    -addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem`;

  const subprocess = execa('nginx', ['-e', 'stderr', '-c', configPath, '-g', 'daemon off;']);
  await Promise.race([
    subprocess,
    waitOn({ resources: [`tcp:127.0.0.1:${port}`], interval: 50, timeout: 30_000 }),
  ]);
  const readTextFile = (name: string) => readFile(path.join(directory, name), 'utf8');
  return {
    httpUrl: `http://127.0.0.1:${httpPort}`,
    certificate: await readTextFile('fullchain.pem'),
    /** nginx flushes the access log once a second. */
    readLog: (name: 'access' | 'error') => readTextFile(`${name}.log`),
    async stop() {
      subprocess.kill();
      await subprocess;
    },
  };
}

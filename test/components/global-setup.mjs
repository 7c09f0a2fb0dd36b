import { execaNode } from 'execa';

export default async function startServer() {
  globalThis.serverProcess = execaNode('test/components/server-main.ts', {
    nodeOptions: ['--import', 'tsx'],
    stderr: 'inherit',
  });
  process.env.TEST_SERVER = JSON.stringify(await globalThis.serverProcess.getOneMessage());
}

import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { execaNode } from 'execa';
import { expect, test } from 'vitest';

import { setUpTestServer } from '../../../../test/support/server-fixture';
import { getCliPath } from '../../../../test/support/server-process';

const server = await setUpTestServer();
const filePath = path.join(server.mediaDirectory, 'fighters.csv');
await writeFile(filePath, 'FIGHTER,HEIGHT,AGE\nAna Souza,165 cm,30\nTom Hill,tall,31\n');

async function runImportCommand(...commandArguments: string[]) {
  const { exitCode, all: output } = await execaNode(
    await getCliPath(),
    ['import', ...commandArguments],
    {
      env: { DATABASE_URL: server.context.config.DATABASE_URL },
      nodeOptions: [],
      ipc: false,
      all: true,
      reject: false,
    },
  );
  return {
    exitCode,
    output,
    fighters: await server.database.selectFrom('fighters').select('name').execute(),
  };
}

test('an invalid row fails the command, and with --skip-invalid is only reported', async () => {
  const rowReport = expect.stringContaining('line 3, column HEIGHT (height): Expected a length');

  const abortedRun = await runImportCommand('fighters', filePath, '--map', 'name=FIGHTER');
  const skippingRun = await runImportCommand(
    'fighters',
    filePath,
    '--map',
    'name=FIGHTER',
    '--skip-invalid',
  );

  expect(abortedRun).toEqual({ exitCode: 1, output: rowReport, fighters: [] });
  expect(skippingRun).toEqual({
    exitCode: 0,
    output: rowReport,
    fighters: [{ name: 'Ana Souza' }],
  });
  expect(skippingRun.output).toContain('Columns without a field: AGE');
  expect(skippingRun.output).toContain('Fighters: 1 created, 0 updated, 0 unchanged, 1 invalid.');
});

test('an absent file fails the command with its path', async () => {
  expect(await runImportCommand('fighters', `${filePath}.absent`)).toMatchObject({
    exitCode: 1,
    output: expect.stringContaining(`file: Cannot read ${filePath}.absent`),
  });
});

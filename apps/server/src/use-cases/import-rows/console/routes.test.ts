import {
  applyImport,
  type FileImport,
  getImport,
  IMPORT_UPLOAD,
  previewImport,
} from '@combat/contract/admin';
import { DAY_MS } from '@combat/domain';
import { expect, test } from 'vitest';

import { setUpTestServer } from '../../../../../../test/support/server-fixture';
import { enqueueJob } from '../../../jobs/enqueue-job';

const server = await setUpTestServer();
const editor = await server.createUser({ staffRole: 'editor' });

function postFile(kind: string, body: string | Buffer) {
  return server.fetch(`${IMPORT_UPLOAD.path}?kind=${kind}&fileName=list.csv`, {
    method: 'POST',
    token: editor.token,
    body,
  });
}

async function uploadFile(kind: string, body: string) {
  const { id } = (await (await postFile(kind, body)).json()) as FileImport;
  return { id };
}

async function finishStep(params: { id: string }) {
  await server.runDueJobs();
  return editor.call(getImport, { params });
}

test('staff correct the options until the preview works, and apply it once', async () => {
  const params = await uploadFile(
    'events',
    'Title,startsAt\nSpring Night,03/04/2019\nBad Night,never',
  );
  const selectEvents = () =>
    server.database.selectFrom('events').select(['name', 'startsAt']).execute();
  const requestImport = (skipsInvalidRows: boolean) =>
    editor.call(applyImport, { params, body: { skipsInvalidRows } });

  expect(await finishStep(params)).toMatchObject({
    status: 'failed',
    errorMessage: expect.stringContaining('Map a column to name'),
    layout: { headers: ['Title', 'startsAt'], columnIndexes: { startsAt: 1 } },
  });
  await expect(requestImport(true)).rejects.toMatchObject({ status: 409 });

  await editor.call(previewImport, { params, body: { columns: { name: 'Title' } } });
  await editor.call(previewImport, {
    params,
    body: { columns: { name: 'Title' }, dateOrder: 'dmy' },
  });
  expect(await finishStep(params)).toMatchObject({
    status: 'previewed',
    report: { createdCount: 1, invalidRows: [{ line: 3 }] },
  });

  await requestImport(false);
  expect(await finishStep(params)).toMatchObject({ status: 'previewed' });
  expect(await selectEvents()).toEqual([]);

  await requestImport(true);
  expect(await finishStep(params)).toMatchObject({
    status: 'applied',
    progress: { phase: 'saving', percent: 100 },
  });
  expect(await selectEvents()).toEqual([
    { name: 'Spring Night', startsAt: new Date('2019-04-03T12:00Z') },
  ]);
  await expect(requestImport(true)).rejects.toMatchObject({ status: 409 });
});

test.each([
  [
    'an image',
    'fighters',
    Buffer.from('89504e470d0a1a0a', 'hex'),
    'neither UTF-8 text nor an xlsx',
  ],
  ['too many rows', 'fighters', 'name\n'.padEnd(500_000, 'A\n'), '200,000 rows'],
  ['an unknown kind', 'judges', 'name\nAna', 'kind:'],
])('an upload with %s is refused', async (_description, kind, body, cause) => {
  const response = await postFile(kind, body);

  expect(response.status).toBe(400);
  expect(await response.text()).toContain(cause);
});

test('an uploaded file is deleted after two days', async () => {
  await uploadFile('fighters', 'name\nAna Souza');
  await server.advanceTime(2 * DAY_MS + 1000);

  await enqueueJob(server.database, 'deleteExpiredImports', {});
  await server.runDueJobs();

  expect(await server.database.selectFrom('imports').select('id').execute()).toEqual([]);
});

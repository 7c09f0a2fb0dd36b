import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  completeUpload,
  createUpload,
  deleteUpload,
  getUploadCaptionsPath,
  getUploadContentPath,
} from '@combat/contract/admin';
import { SECOND_MS } from '@combat/domain';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { setUpTestServer } from '../../../../../test/support/server-fixture';
import type { TestUser } from '../../../../../test/support/test-server';
import { enqueueJob } from '../../jobs/enqueue-job';
import { createMediaAsset, getCaptionsKey } from '../media';
import { UPLOAD_RETENTION_MS } from './delete-uploads';
import { loadUpload, updateUpload } from './uploads';

const CUE = '00:01.000 --> 00:02.000\nÉ o fim\n';

const UPLOAD_DIRECTORY = await mkdtemp(path.join(tmpdir(), 'combat-uploads-'));
const reportedErrors: unknown[] = [];
const server = await setUpTestServer({
  environment: { UPLOAD_DIRECTORY, FFPROBE_PATH: 'absent-ffprobe', MAX_UPLOAD_GIGABYTES: '1' },
  dependencies: { errorReporter: { reportError: (error) => reportedErrors.push(error) } },
});
const { database } = server;
await database.insertInto('promotions').values({ name: 'Ironclad' }).execute();
afterAll(() => rm(UPLOAD_DIRECTORY, { recursive: true }));

let editor: TestUser;
beforeEach(async () => {
  editor = await server.createUser({ staffRole: 'editor' });
});

function startUpload({ fileName = `${randomUUID()}.mp4`, sizeBytes = 10 } = {}) {
  const modifiedAt = '2020-01-01T00:00:00Z';
  return editor.call(createUpload, { body: { fileName, sizeBytes, modifiedAt } });
}

function requestContent(id: string, chunk?: { offset: number; body: string }) {
  return server.fetch(getUploadContentPath(id), {
    method: chunk ? 'PATCH' : 'HEAD',
    token: editor.token,
    body: chunk?.body,
    headers: {
      'tus-resumable': '1.0.0',
      ...(chunk && {
        'content-type': 'application/offset+octet-stream',
        'upload-offset': String(chunk.offset),
      }),
    },
  });
}

async function listUploadFiles(id: string) {
  return (await readdir(UPLOAD_DIRECTORY)).filter((name) => name.startsWith(id));
}

async function postCaptions(language: string, body: string | Uint8Array<ArrayBuffer>) {
  const { id } = await startUpload();
  const { id: assetId } = await createMediaAsset(database, { name: id, source: 'upload' });
  await updateUpload(database, id, { status: 'ready', assetId });
  const init = {
    method: 'POST',
    token: editor.token,
    body: new Blob([body], { type: 'text/vtt' }),
  };
  const response = await server.fetch(getUploadCaptionsPath(id, language), init);
  const content = await server.context.mediaStore.getObject(getCaptionsKey(assetId, language));
  return { json: await response.json(), storedText: content?.toString() };
}

test('choosing a file again resumes its upload, which is queued only when complete', async () => {
  const upload = await startUpload();
  await requestContent(upload.id, { offset: 0, body: '0123' });
  await expect(editor.call(completeUpload, { params: upload })).rejects.toThrow('4 of 10 bytes');

  expect((await startUpload(upload)).id).toBe(upload.id);
  expect((await requestContent(upload.id)).headers.get('upload-offset')).toBe('4');
  expect((await requestContent(upload.id, { offset: 0, body: 'xxxx' })).status).toBe(409);
  await requestContent(upload.id, { offset: 4, body: '456789' });
  await editor.call(completeUpload, { params: upload });

  expect(await readFile(path.join(UPLOAD_DIRECTORY, upload.id), 'utf8')).toBe('0123456789');
  expect(await startUpload(upload)).toMatchObject({ id: upload.id, status: 'queued' });
  expect((await requestContent(upload.id)).status).toBe(404);
  await expect(editor.call(deleteUpload, { params: upload })).rejects.toMatchObject({
    status: 409,
  });
});

test('refuses an empty file, one above the limit, and more bytes than were declared', async () => {
  await expect(startUpload({ sizeBytes: 0 })).rejects.toThrow('The file is empty');
  await expect(startUpload({ sizeBytes: 1e9 + 1 })).rejects.toThrow('The limit is 1 GB');
  const { id } = await startUpload({ sizeBytes: 3 });
  expect((await requestContent(id, { offset: 0, body: '0123' })).status).toBe(413);
});

test('a server fault is retried, and then fails the upload with its cause', async () => {
  const upload = await startUpload({ sizeBytes: 1 });
  await requestContent(upload.id, { offset: 0, body: '0' });
  await editor.call(completeUpload, { params: upload });

  await server.runDueJobs();
  expect(String(reportedErrors[0])).toContain('absent-ffprobe');
  expect(await loadUpload(database, upload.id)).toMatchObject({ status: 'queued' });

  // The queue records a failure after its run has ended, so a retry can take several runs.
  const runNextAttempt = () =>
    server.advanceTime(10 * SECOND_MS).then(() => loadUpload(database, upload.id));
  await expect.poll(runNextAttempt).toMatchObject({
    status: 'failed',
    failureCause: 'Transcoding failed: absent-ffprobe failed with ENOENT',
  });
  expect(await listUploadFiles(upload.id)).toEqual([]);
  expect((await startUpload(upload)).id).not.toBe(upload.id);
});

test('a removed or expired upload leaves no files', async () => {
  const [removed, expired] = [await startUpload(), await startUpload()];
  await editor.call(deleteUpload, { params: removed });
  expect(await listUploadFiles(removed.id)).toEqual([]);

  for (const [elapsedMs, fileCount] of [
    [0, 2],
    [UPLOAD_RETENTION_MS, 0],
  ] as const) {
    await enqueueJob(database, 'deleteExpiredUploads', {});
    await server.advanceTime(elapsedMs);
    expect(await listUploadFiles(expired.id)).toHaveLength(fileCount);
  }
});

test('captions get a header that aligns them with the video', async () => {
  const file = `\uFEFFWEBVTT - title\nX-TIMESTAMP-MAP=MPEGTS:900000,LOCAL:00:00:00.000\n\n${CUE}`;
  expect(await postCaptions('pt-BR', file.replaceAll('\n', '\r\n'))).toEqual({
    json: { language: 'pt-BR', label: 'Brazilian Portuguese' },
    storedText: `WEBVTT\nX-TIMESTAMP-MAP=MPEGTS:126000,LOCAL:00:00:00.000\n\n${CUE}`,
  });
});

test.each([
  ['en', '1\n00:00:01,000 --> 00:00:02,000\nSubRip\n', 'file: Expected a WebVTT file'],
  ['en', 'WEBVTT\n\n', 'file: The file has no cues'],
  ['en', Uint8Array.from(Buffer.from(`WEBVTT\n\n${CUE}`, 'latin1')), 'file: Expected UTF-8'],
  ['English', `WEBVTT\n\n${CUE}`, 'language: Expected a tag'],
])('refuses invalid captions (%#)', async (language, body, message) => {
  expect(await postCaptions(language, body)).toMatchObject({
    json: { error: { message: expect.stringContaining(message) } },
    storedText: undefined,
  });
});

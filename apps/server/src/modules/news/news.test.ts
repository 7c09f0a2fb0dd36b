import { type EndpointInput, getArticle, listArticles } from '@combat/contract';
import { type AdminArticle, publishArticle, unpublishArticle } from '@combat/contract/admin';
import { addMs, MINUTE_MS, SECOND_MS } from '@combat/domain';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { createArticle } from '../../../../../test/support/factories/content';
import { createFighter } from '../../../../../test/support/factories/events';
import { setUpTestServer } from '../../../../../test/support/server-fixture';

const server = await setUpTestServer();
const editor = await server.createUser({ staffRole: 'editor' });

async function callArticles(path: string, init?: { method?: string; json: object }) {
  const response = await server.fetch(`/v1/admin/articles${path}`, {
    token: editor.token,
    ...init,
  });
  return (await response.json()) as AdminArticle;
}

function createDraft(values: object = {}) {
  return callArticles('', { json: { title: 'Headline', body: 'Body', ...values } });
}

async function publishLatestVersion(
  id: string,
  body: Partial<EndpointInput<typeof publishArticle>['body']> = {},
) {
  const { rowVersion } = await callArticles(`/${id}`);
  await editor.call(publishArticle, { params: { id }, body: { rowVersion, ...body } });
}

function scheduleWithAlert(id: string, delayMs: number) {
  return publishLatestVersion(id, {
    publishAt: addMs(Date.now(), delayMs).toISOString(),
    isAlertRequested: true,
  });
}

async function isInFeed(id: string) {
  const { items } = await server.guest.call(listArticles, { query: {} });
  return items.some((article) => article.id === id);
}

async function countAlertJobs(articleId: string) {
  const { rows } = await sql`
    select from graphile_worker.jobs join graphile_worker._private_jobs using (id)
    where task_identifier = 'sendNewsAlert' and payload ->> 'articleId' = ${articleId}
  `.execute(server.database);
  return rows.length;
}

test('an article is public only between publishing and returning to draft', async () => {
  const { id } = await createDraft();
  const getVisibility = async () => [
    await isInFeed(id),
    (await server.fetch(`/v1/articles/${id}`)).status,
  ];
  expect(await getVisibility()).toEqual([false, 404]);

  await publishLatestVersion(id);
  expect(await getVisibility()).toEqual([true, 200]);
  expect(await countAlertJobs(id)).toBe(0);

  await editor.call(unpublishArticle, { params: { id } });
  expect(await getVisibility()).toEqual([false, 404]);
});

test('publishing again keeps the time and sends no second alert', async () => {
  const { id } = await createDraft();
  await publishLatestVersion(id, { isAlertRequested: true });
  const article = await server.guest.call(getArticle, { params: { id } });
  await publishLatestVersion(id, { isAlertRequested: true });

  expect(article.isBreaking).toBe(true);
  expect(await server.guest.call(getArticle, { params: { id } })).toEqual(article);
  expect(await countAlertJobs(id)).toBe(1);
});

test('a scheduled article enters the cached feed, and sends its alert, at its time', async () => {
  const { id } = await createDraft();
  await scheduleWithAlert(id, MINUTE_MS);
  await scheduleWithAlert(id, 3 * MINUTE_MS);

  await server.advanceTime(3 * MINUTE_MS - 30 * SECOND_MS);
  expect(await isInFeed(id)).toBe(false);
  expect((await callArticles(`/${id}`)).alertSentAt).toBeNull();

  await server.advanceTime(30 * SECOND_MS);
  expect(await isInFeed(id)).toBe(true);
  expect((await callArticles(`/${id}`)).alertSentAt).not.toBeNull();
});

test('returning a scheduled article to draft cancels its alert', async () => {
  const { id } = await createDraft();
  await scheduleWithAlert(id, MINUTE_MS);
  await editor.call(unpublishArticle, { params: { id } });
  await server.advanceTime(MINUTE_MS);
  expect(await callArticles(`/${id}`)).toMatchObject({ publishedAt: null, alertSentAt: null });
});

test('text that another editor changed is not published unseen', async () => {
  const draft = await createDraft();
  await callArticles(`/${draft.id}`, { method: 'PUT', json: { ...draft, title: 'Changed' } });
  await expect(
    publishLatestVersion(draft.id, { rowVersion: draft.rowVersion }),
  ).rejects.toMatchObject({ code: 'edit_conflict' });
});

test('an article that contains results must name its event', async () => {
  expect(await createDraft({ containsResults: true })).toHaveProperty('error.fields.eventId');
});

test('related fighters keep their order, and a fighter’s articles are paged newest first', async () => {
  const fighterIds = [(await createFighter(server)).id, (await createFighter(server)).id].reverse();
  const older = await createArticle(server, { fighterIds, publishedAt: '2024-01-01T10:00Z' });
  const newer = await createArticle(server, { fighterIds, publishedAt: '2024-01-02T10:00Z' });
  await createArticle(server);

  const { fighters } = await server.guest.call(getArticle, { params: older });
  expect(fighters.map(({ id }) => id)).toEqual(fighterIds);

  const query = { fighterId: fighterIds[0], limit: 1 };
  const firstPage = await server.guest.call(listArticles, { query });
  const lastPage = await server.guest.call(listArticles, {
    query: { ...query, cursor: firstPage.nextCursor! },
  });
  expect(firstPage.items).toMatchObject([{ id: newer.id }]);
  expect(lastPage).toMatchObject({ items: [{ id: older.id }], nextCursor: null });
});

import type * as api from '@combat/contract';
import { type FighterSummary, idSchema, timestampInputSchema } from '@combat/contract';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../database/connection';
import type { Articles, DB } from '../../database/generated-types';
import { selectPage } from '../../database/pagination';
import { createNotFoundError } from '../../http/errors';
import type { HandlerInput, HandlerOutput } from '../../http/router';

type PublishedArticle = Selectable<Articles> & { publishedAt: Date };

export function listArticles(
  database: Database,
  query: HandlerInput<typeof api.listArticles>['query'],
): Promise<HandlerOutput<typeof api.listArticles>> {
  const selection = selectPublishedArticles(database).$if(
    query.fighterId !== undefined,
    (articles) => articles.where(sql<boolean>`fighter_ids @> ${[query.fighterId]}`),
  );
  return selectPage(selection, query, 'desc', { publishedAt: timestampInputSchema, id: idSchema });
}

/** Resolves to undefined for a draft or a scheduled article too. */
export function findPublishedArticle(
  database: Database,
  articleId: string,
): Promise<PublishedArticle | undefined> {
  return selectPublishedArticles(database).where('id', '=', articleId).executeTakeFirst();
}

export async function getArticleDetail(
  database: Database,
  articleId: string,
): Promise<HandlerOutput<typeof api.getArticle>> {
  const article = await findPublishedArticle(database, articleId);
  if (!article) throw createNotFoundError('article');
  const fighters = await database
    .selectFrom('fighterSummaries')
    .selectAll()
    .where(sql<boolean>`id = any(${article.fighterIds})`)
    .orderBy(sql`array_position(${article.fighterIds}, id)`)
    .$narrowType<FighterSummary>()
    .execute();
  return { ...article, fighters };
}

function selectPublishedArticles(
  database: Database,
): SelectQueryBuilder<DB, 'articles', PublishedArticle> {
  return database
    .selectFrom('articles')
    .selectAll()
    .where('publishedAt', '<=', new Date())
    .$narrowType<{ publishedAt: Date }>();
}

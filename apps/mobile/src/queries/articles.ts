import { type Article, type ArticleDetail, getArticle, listArticles } from '@combat/contract';

import { useApiPagedQuery, useApiQuery } from './api';
import { addFallbackData } from './fallback-data';
import type { PagedQueryResult, QueryResult } from './results';
import type { Masked } from './spoilers';

const FIGHTER_ARTICLE_COUNT = 3;

export function useArticles({ enabled = true } = {}): PagedQueryResult<Article> {
  return useApiPagedQuery(listArticles, { query: {} }, { enabled, isPersisted: true });
}

/** The latest few articles about one fighter. */
export function useFighterArticles(fighterId: string): PagedQueryResult<Masked<Article>> {
  return useApiPagedQuery(listArticles, { query: { fighterId, limit: FIGHTER_ARTICLE_COUNT } });
}

/** An article in the cached feed opens at once, offline too; its related fighters follow. */
export function useArticle(articleId: string): QueryResult<Masked<ArticleDetail>> {
  const result = useApiQuery(getArticle, { params: { id: articleId } }, { isPersisted: true });
  const feedArticle = useArticles({ enabled: false }).data?.find(({ id }) => id === articleId);
  return addFallbackData(result, feedArticle && { ...feedArticle, fighters: [] });
}

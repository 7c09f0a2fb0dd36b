import type { ServerModule } from '../../server-module';
import { announceArticle } from './publication';
import { registerNewsRoutes } from './routes';

export { mergeArticleFighters } from './merge-article-fighters';
export { findPublishedArticle } from './published-articles';

export const newsModule: ServerModule = {
  registerRoutes: registerNewsRoutes,
  jobs: {
    announceArticle: ({ database }, { articleId }) =>
      database.transaction().execute((transaction) => announceArticle(transaction, articleId)),
  },
};

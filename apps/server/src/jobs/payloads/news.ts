export interface NewsJobPayloads {
  /** Runs at the publication time of a scheduled article. */
  announceArticle: { articleId: string };
}

export interface NewsJobPayloads {
  publishArticle: { articleId: string };
}

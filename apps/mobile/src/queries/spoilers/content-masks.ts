import type {
  Article,
  ArticleDetail,
  Gallery,
  LibraryRow,
  Video,
  VideoDetails,
} from '@combat/contract';

import { maskFighter } from './fighter-masks';
import type { HiddenOutcomes, Masked } from './hidden-outcomes';

export function maskArticle(article: Article, hidden: HiddenOutcomes): Masked<Article> {
  const eventName = findHiddenEventName(article, hidden);
  if (eventName === undefined) return article;
  return {
    ...article,
    title: `A story from ${eventName}`,
    body: '',
    imageUrl: null,
    tags: ['Hidden until you reveal it'],
    fighterIds: [],
    isBreaking: false,
    isHidden: true,
  };
}

export function maskArticleDetail(
  detail: ArticleDetail,
  hidden: HiddenOutcomes,
): Masked<ArticleDetail> {
  const article = maskArticle(detail, hidden);
  const fighters = article.isHidden ? [] : detail.fighters;
  return { ...article, fighters: fighters.map((fighter) => maskFighter(fighter, hidden)) };
}

export function maskGallery(gallery: Gallery, hidden: HiddenOutcomes): Masked<Gallery> {
  const eventName = findHiddenEventName(gallery, hidden);
  if (eventName === undefined) return gallery;
  const title = `Photos from ${eventName}`;
  return { ...gallery, title, coverUrl: null, photoCount: 0, photos: [], isHidden: true };
}

/** The length of a fight or a broadcast tells whether its bouts ended early. */
export function maskVideo<AnyVideo extends Video>(
  video: AnyVideo,
  hidden: HiddenOutcomes,
): Masked<AnyVideo> {
  const showsBouts = video.kind !== 'interview' && video.kind !== 'press';
  return showsBouts && hidden.includes(video)
    ? { ...video, durationSec: null, isHidden: true }
    : video;
}

export function maskVideoDetails(video: VideoDetails, hidden: HiddenOutcomes): VideoDetails {
  const nextVideo = video.nextVideo && maskVideo(video.nextVideo, hidden);
  return { ...maskVideo(video, hidden), nextVideo };
}

export function maskLibraryRow(row: LibraryRow, hidden: HiddenOutcomes): LibraryRow {
  return { ...row, videos: row.videos.map((video) => maskVideo(video, hidden)) };
}

/** Undefined when the article or gallery is visible. */
function findHiddenEventName(
  { eventId, containsResults }: Article | Gallery,
  hidden: HiddenOutcomes,
): string | undefined {
  if (!containsResults || !hidden.includes({ eventId })) return undefined;
  return hidden.index.events.find(({ id }) => id === eventId)?.name;
}

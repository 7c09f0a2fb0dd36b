import * as api from '@combat/contract';

import * as content from './content-masks';
import * as fighters from './fighter-masks';
import type { HiddenOutcomes } from './hidden-outcomes';
import * as picks from './pick-masks';

/** `pathId` is the request's `:id`, or null if its path has none. */
type Mask<Value> = (value: Value, hidden: HiddenOutcomes, pathId: string | null) => Value;

const MASKS = new Map([
  defineMask(api.getEvent, fighters.maskEvent),
  defineMask(api.getFighter, fighters.maskProfile),
  defineMask(api.listFighters, maskItems<api.Fighter>(fighters.maskFighter)),
  defineMask(api.listFighterBouts, maskItems(fighters.maskFighterBout)),
  defineMask(api.listRankings, maskItems(fighters.maskRankingList)),

  defineMask(api.getArticle, content.maskArticleDetail),
  defineMask(api.listArticles, maskItems(content.maskArticle)),
  defineMask(api.getGallery, content.maskGallery),
  defineMask(api.listGalleries, maskItems(content.maskGallery)),
  defineMask(api.getVideo, content.maskVideoDetails),
  defineMask(api.listVideos, maskItems<api.Video>(content.maskVideo)),
  defineMask(api.listLibraryRows, maskItems(content.maskLibraryRow)),

  defineMask(api.getLeague, picks.maskLeague),
  defineMask(api.getMyPoints, picks.maskPointTotals),
  defineMask(api.getMyStanding, picks.maskStanding),
  defineMask(api.listContests, maskItems(picks.maskContest)),
  defineMask(api.listMyPickHistory, maskItems(picks.maskPickHistory)),
  defineMask(api.getMyEventPicks, (response, hidden) => ({
    picks: response.picks.map((pick) => picks.maskPick(pick, hidden)),
  })),
  defineMask(api.getMyPrizes, ({ prizes }, hidden) => ({
    prizes: prizes.filter(({ eventId }) => !hidden.includesPoints(eventId)),
  })),
  defineMask(api.listLeaderboardEntries, (page, hidden, leaderboardId) =>
    hidden.includesPoints(leaderboardId) ? { items: [], nextCursor: null } : page,
  ),
]);

/** Undefined for an endpoint whose response contains no outcome. */
export function findMask<E extends api.Endpoint>(
  endpoint: E,
): Mask<api.EndpointResponse<E>> | undefined {
  return MASKS.get(endpoint) as Mask<api.EndpointResponse<E>> | undefined;
}

function defineMask<E extends api.Endpoint>(
  endpoint: E,
  mask: Mask<api.EndpointResponse<E>>,
): [api.Endpoint, unknown] {
  return [endpoint, mask];
}

function maskItems<Item>(
  maskItem: (item: Item, hidden: HiddenOutcomes) => Item,
): Mask<api.Page<Item>> {
  return (page, hidden) => ({ ...page, items: page.items.map((item) => maskItem(item, hidden)) });
}

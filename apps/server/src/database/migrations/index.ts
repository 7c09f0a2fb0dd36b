import platform from './01-platform';
import fighters from './02-fighters';
import events from './03-events';
import fighterSummaries from './04-fighter-summaries';
import billing from './05-billing';
import videos from './06-videos';
import broadcasts from './07-broadcasts';
import news from './08-news';
import photos from './09-photos';
import venues from './10-venues';
import tickets from './11-tickets';
import picks from './12-picks';
import alerts from './13-alerts';
import imports from './14-imports';
import spoilers from './15-spoilers';
import pages from './16-pages';
import spoilerModeTime from './17-spoiler-mode-time';
import leagueModeration from './18-league-moderation';
import counters from './19-counters';
import pushTotals from './20-push-totals';
import lookupIndexes from './21-lookup-indexes';

/** SQL by migration name, applied in name order. A released migration is never edited. */
export const MIGRATIONS: Record<string, string> = {
  '01-platform': platform,
  '02-fighters': fighters,
  '03-events': events,
  '04-fighter-summaries': fighterSummaries,
  '05-billing': billing,
  '06-videos': videos,
  '07-broadcasts': broadcasts,
  '08-news': news,
  '09-photos': photos,
  '10-venues': venues,
  '11-tickets': tickets,
  '12-picks': picks,
  '13-alerts': alerts,
  '14-imports': imports,
  '15-spoilers': spoilers,
  '16-pages': pages,
  '17-spoiler-mode-time': spoilerModeTime,
  '18-league-moderation': leagueModeration,
  '19-counters': counters,
  '20-push-totals': pushTotals,
  '21-lookup-indexes': lookupIndexes,
};

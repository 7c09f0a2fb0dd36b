import { CALENDAR_FEED_PATH, getEventCalendarPath, idParamsSchema } from '@combat/contract';
import { HOUR_MS } from '@combat/domain';

import type { CachePolicy } from '../../http/response-cache';
import type { Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import { renderCalendarFeed, renderEventCalendar } from './calendar';

const CACHE_POLICY: CachePolicy = {
  tags: ['events', 'fighters'],
  ttlMs: HOUR_MS,
  contentType: 'text/calendar; charset=utf-8',
};

export function registerCalendarRoutes(router: Router, { database, config }: ServerContext): void {
  const renderFeed = (): Promise<string> => renderCalendarFeed(database, config.PUBLIC_URL);
  router.app.get(
    CALENDAR_FEED_PATH,
    { config: { access: 'public' }, schema: { summary: 'Get the iCalendar feed of all events' } },
    // The cache is keyed by URL, so each query string would read all events again.
    (request, reply) =>
      request.url === CALENDAR_FEED_PATH
        ? router.sendCached(request, reply, CACHE_POLICY, renderFeed)
        : reply.redirect(CALENDAR_FEED_PATH, 301),
  );
  router.app.get<{ Params: { id: string } }>(
    getEventCalendarPath(':id'),
    {
      config: { access: 'public' },
      schema: { summary: 'Get the iCalendar file of an event', params: idParamsSchema },
    },
    (request, reply) =>
      router.sendCached(request, reply, CACHE_POLICY, () =>
        renderEventCalendar(database, config.PUBLIC_URL, request.params.id),
      ),
  );
}

import { readdirSync } from 'node:fs';

import * as api from '@combat/contract';

import { setEntitlement } from './factories/billing';
import { buyTickets } from './factories/tickets';
import type { TestServer, TestUser } from './test-server';

export interface ScreenExample {
  url: string;
  /** Text that shows once the screen has its data. */
  text: string;
}

/** The app's route patterns, such as `events/[id]`, from its route files. */
export function listAppRoutes() {
  return readdirSync('apps/mobile/src/app', { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.tsx') && !/_layout|\+native-intent/.test(fileName))
    .map((fileName) => fileName.replaceAll('\\', '/').replace(/(\/index)?\.tsx$/, ''));
}

/** Gives `fan` a subscription, tickets and a league on the demo data, and returns every screen. */
export async function createScreenCatalog(
  server: TestServer,
  fan: TestUser,
): Promise<Record<string, ScreenExample>> {
  const events = await fan.call(api.listEvents, { query: { period: 'upcoming' } });
  const event = getFirstItem({
    items: events.items.filter(
      ({ status, ticketsOnSale }) => status === 'scheduled' && ticketsOnSale,
    ),
  });
  const bout = getFirstItem({ items: (await fan.call(api.getEvent, { params: event })).bouts });
  const query = {};
  const tier = getFirstItem(await fan.call(api.listTicketTiers, { params: event, query }));
  const article = getFirstItem(await fan.call(api.listArticles, { query }));
  const gallery = getFirstItem(await fan.call(api.listGalleries, { query }));
  const presenter = getFirstItem(await fan.call(api.listPresenters, { query }));
  const fighter = getFirstItem(await fan.call(api.listFighters, { query }));
  const video = getFirstItem(
    await fan.call(api.listVideos, { query: { access: 'subscription', kind: 'fight' } }),
  );
  const newestVideo = getFirstItem(await fan.call(api.listVideos, { query }));
  const venue = await server.database.selectFrom('venues').selectAll().executeTakeFirstOrThrow();
  const order = await buyTickets(server.payments.gateway, fan, tier.id, 2);
  const newLeague = await fan.call(api.createLeague, { body: { name: 'Office league' } });
  const league = await fan.call(api.getLeague, { params: newLeague, query });
  await setEntitlement(server, fan.id, 'active');

  return {
    '(tabs)': { url: '/', text: article.title },
    '(tabs)/schedule': { url: '/schedule', text: 'Main card' },
    '(tabs)/watch': { url: '/watch', text: 'Live now' },
    '(tabs)/fighters': { url: '/fighters', text: fighter.name },
    '(tabs)/more': { url: '/more', text: fan.email },
    '+not-found': { url: '/no-such-page', text: 'No such page' },
    account: { url: '/account', text: 'Restore purchases' },
    alerts: { url: '/alerts', text: 'Breaking news' },
    'articles/[id]': { url: `/articles/${article.id}`, text: article.title },
    'events/[id]': { url: `/events/${event.id}`, text: 'Main card' },
    'events/[id]/compare/[boutId]': {
      url: `/events/${event.id}/compare/${bout.id}`,
      text: 'Reach',
    },
    'events/[id]/tickets': { url: `/events/${event.id}/tickets`, text: tier.name },
    'fighters/[id]': { url: `/fighters/${bout.redFighterId}`, text: 'Recent bouts' },
    leagues: { url: '/leagues', text: league.name },
    'leagues/[id]': { url: `/leagues/${league.id}`, text: league.name },
    'leagues/join/[code]': { url: `/leagues/join/${league.inviteCode}`, text: league.name },
    library: { url: '/library', text: newestVideo.title },
    paywall: { url: `/paywall?eventId=${event.id}`, text: 'Restore purchases' },
    photos: { url: '/photos', text: gallery.title },
    'photos/[id]': { url: `/photos/${gallery.id}`, text: gallery.title },
    picks: { url: `/picks?eventId=${event.id}`, text: 'Submission' },
    'picks/prizes': { url: '/picks/prizes', text: 'Rules' },
    presenters: { url: '/presenters', text: presenter.name },
    'presenters/[id]': { url: `/presenters/${presenter.id}`, text: String(presenter.facts[0]) },
    'sign-in': { url: '/sign-in', text: 'Send code' },
    spoilers: { url: '/spoilers', text: 'Hide results' },
    tickets: { url: '/tickets', text: order.code },
    'tickets/[id]': { url: `/tickets/${order.id}`, text: order.code },
    venues: { url: '/venues', text: 'postcode' },
    'venues/[id]': { url: `/venues/${venue.id}`, text: 'Directions' },
    'videos/[id]': { url: `/videos/${video.id}`, text: video.title },
  };
}

function getFirstItem<Item>({ items: [item] }: { items: Item[] }): Item {
  if (item === undefined) throw new Error('items is empty: the demo data lacks an example');
  return item;
}

import { readdirSync } from 'node:fs';

import * as api from '@combat/contract';
import { brand } from '@combat/domain';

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
  const getFirstItem = async (endpoint: api.Endpoint, query = {}) =>
    (await fan.call(endpoint, { query })).items[0];
  const event = (await fan.call(api.listEvents, { query: { period: 'upcoming' } })).items.find(
    ({ status, ticketsOnSale }) => status === 'scheduled' && ticketsOnSale,
  );
  const [bout] = (await fan.call(api.getEvent, { params: event })).bouts;
  const [tier] = (await fan.call(api.listTicketTiers, { params: event, query: {} })).items;
  const [article, gallery, presenter, fighter] = await Promise.all(
    [api.listArticles, api.listGalleries, api.listPresenters, api.listFighters].map((endpoint) =>
      getFirstItem(endpoint),
    ),
  );
  const video = await getFirstItem(api.listVideos, { access: 'subscription', kind: 'fight' });
  const venue = await server.database.selectFrom('venues').selectAll().executeTakeFirstOrThrow();
  const order = await buyTickets(server.payments.gateway, fan, tier.id, 2);
  const newLeague = await fan.call(api.createLeague, { body: { name: 'Office league' } });
  const league = await fan.call(api.getLeague, { params: newLeague });
  await setEntitlement(server, fan.id, 'active');

  return {
    '(tabs)': { url: '/', text: article.title },
    '(tabs)/schedule': { url: '/schedule', text: event.name },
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
    library: { url: '/library', text: brand.name },
    paywall: { url: `/paywall?eventId=${event.id}`, text: 'Restore purchases' },
    photos: { url: '/photos', text: gallery.title },
    'photos/[id]': { url: `/photos/${gallery.id}`, text: gallery.title },
    picks: { url: `/picks?eventId=${event.id}`, text: 'Submission' },
    'picks/prizes': { url: '/picks/prizes', text: 'Rules' },
    presenters: { url: '/presenters', text: presenter.name },
    'presenters/[id]': { url: `/presenters/${presenter.id}`, text: presenter.facts[0] },
    'sign-in': { url: '/sign-in', text: 'Send code' },
    spoilers: { url: '/spoilers', text: 'Hide results' },
    tickets: { url: '/tickets', text: order.code },
    'tickets/[id]': { url: `/tickets/${order.id}`, text: order.code },
    venues: { url: '/venues', text: 'postcode' },
    'venues/[id]': { url: `/venues/${venue.id}`, text: 'Directions' },
    'videos/[id]': { url: `/videos/${video.id}`, text: video.title },
  };
}

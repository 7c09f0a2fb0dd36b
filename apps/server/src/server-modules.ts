import { jobRetentionModule } from './jobs/retention';
import { accountsModule } from './modules/accounts';
import { alertsModule } from './modules/alerts';
import { billingModule } from './modules/billing';
import { broadcastsModule } from './modules/broadcasts';
import { calendarModule } from './modules/calendar';
import { countersModule } from './modules/counters';
import { eventsModule } from './modules/events';
import { fightersModule } from './modules/fighters';
import { imagesModule } from './modules/images';
import { leaguesModule } from './modules/leagues';
import { liveModule } from './modules/live';
import { locationsModule } from './modules/locations';
import { mediaModule } from './modules/media';
import { newsModule } from './modules/news';
import { pagesModule } from './modules/pages';
import { photosModule } from './modules/photos';
import { picksModule } from './modules/picks';
import { playbackModule } from './modules/playback';
import { prizesModule } from './modules/prizes';
import { rankingsModule } from './modules/rankings';
import { spoilersModule } from './modules/spoilers';
import { statusModule } from './modules/status';
import { ticketsModule } from './modules/tickets';
import { uploadsModule } from './modules/uploads';
import { venuesModule } from './modules/venues';
import { videosModule } from './modules/videos';
import type { ServerModule } from './server-module';
import { deleteAccountUseCase } from './use-cases/delete-account';
import { editEventUseCase } from './use-cases/edit-event';
import { importRowsUseCase } from './use-cases/import-rows';
import { mergeFightersUseCase } from './use-cases/merge-fighters';
import { runFightNightUseCase } from './use-cases/run-fight-night';

export const SERVER_MODULES: readonly ServerModule[] = [
  accountsModule,
  alertsModule,
  billingModule,
  broadcastsModule,
  calendarModule,
  countersModule,
  eventsModule,
  fightersModule,
  imagesModule,
  leaguesModule,
  liveModule,
  locationsModule,
  mediaModule,
  newsModule,
  pagesModule,
  photosModule,
  picksModule,
  playbackModule,
  prizesModule,
  rankingsModule,
  spoilersModule,
  statusModule,
  ticketsModule,
  uploadsModule,
  venuesModule,
  videosModule,
  deleteAccountUseCase,
  editEventUseCase,
  importRowsUseCase,
  mergeFightersUseCase,
  runFightNightUseCase,
  jobRetentionModule,
];

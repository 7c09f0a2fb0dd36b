import { expect, test } from 'vitest';

import * as api from '.';

const getItemSchema = (endpoint) => endpoint.response.shape.items.element;
const eventSchema = api.getEvent.response;

// Installed apps and other clients read these fields, so none can be renamed or removed.
test.each([
  [
    'a user',
    api.getMe.response,
    'id authSubject displayName createdAt entitlement entitlementExpiresAt',
  ],
  [
    'an article',
    getItemSchema(api.listArticles),
    'id title body imageUrl publishedAt tags fighterIds',
  ],
  ['an event', eventSchema, 'id name venue city startsAt status ppvProductId ticketsOnSale'],
  ['a segment', eventSchema.shape.segments.element, 'id eventId kind broadcastAt channel streamId'],
  [
    'a bout',
    eventSchema.shape.bouts.element,
    'id eventId segmentId order redFighterId blueFighterId weightClass rounds result',
  ],
  ['a result', api.boutResultSchema, 'winnerId method round time'],
  [
    'a fighter',
    getItemSchema(api.listFighters),
    'id name nickname weightClass wins losses draws heightCm reachCm stance photoUrl rank',
  ],
  ['a video', getItemSchema(api.listVideos), 'id title kind promotion durationSec access eventId'],
  [
    'a resume position',
    getItemSchema(api.listPlaybackProgress),
    'userId videoId positionSec updatedAt',
  ],
  [
    'a purchase',
    api.getMyBilling.response.shape.purchases.element,
    'id userId kind eventId storeTransactionId status',
  ],
  [
    'a ticket order',
    api.getTicketOrder.response,
    'id userId eventId tier quantity totalMinor currency status code',
  ],
  ['the alert preferences', api.getAlertPreferences.response, 'tuneIn news results tickets'],
  ['a pick', api.savePick.response, 'id userId boutId winnerId method lockedAt points'],
  ['a gallery', getItemSchema(api.listGalleries), 'id title eventId photos'],
  ['a presenter', getItemSchema(api.listPresenters), 'id name hometown heightCm facts photoUrls'],
  ['a venue', getItemSchema(api.listVenues), 'id name lat lng addressLine eventIds'],
])('the response for %s has its published fields', (_name, schema, fieldNames) => {
  expect(Object.keys(schema.shape)).toEqual(expect.arrayContaining(fieldNames.split(' ')));
});

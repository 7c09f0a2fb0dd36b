import { ALERT_TOPICS } from '@combat/domain';
import { z } from 'zod';

import { defineEndpoint, idParamsSchema, timestampSchema } from '../core';

export const getAlertRecipientCount = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/alert-recipients',
  summary: 'Count the devices that have opted into a topic',
  access: 'editor',
  query: z.object({ topic: z.enum(ALERT_TOPICS) }),
  response: z.object({ recipientCount: z.int() }),
});

export const getAlertDelivery = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/events/:id/alert-delivery',
  summary: 'Get the running totals of an event’s pushes, for each minute in which they changed',
  access: 'editor',
  params: idParamsSchema,
  response: z.object({
    points: z.array(
      z.object({
        time: timestampSchema,
        sentCount: z.int(),
        waitingCount: z.int(),
        expiredCount: z.int(),
        /** Refused by the push service, mostly because the app was uninstalled. */
        failedCount: z.int(),
      }),
    ),
  }),
});

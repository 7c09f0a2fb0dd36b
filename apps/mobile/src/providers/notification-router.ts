import { type NotificationData, notificationDataSchema } from '@combat/contract';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '../stores/app-context';

/** Opens the screen of a tapped notification. One of an unknown type only opens the app. */
export function NotificationRouter(): null {
  const { notificationTaps } = useServices();
  const router = useRouter();
  useEffect(
    () =>
      notificationTaps.subscribe((payload) => {
        const { data } = notificationDataSchema.safeParse(payload);
        if (data) router.navigate(getNotificationRoute(data));
      }),
    [notificationTaps, router],
  );
  return null;
}

function getNotificationRoute(data: NotificationData): string {
  if (data.type === 'news') return `/articles/${data.articleId}`;
  if (data.type === 'prize') return '/picks?tab=points';
  if (data.type === 'tickets') return `/events/${data.eventId}/tickets`;
  return `/events/${data.eventId}`;
}

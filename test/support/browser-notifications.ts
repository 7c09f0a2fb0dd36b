import type { Page } from '@playwright/test';

type RecordingWindow = typeof globalThis & { shownNotifications: Notification[] };

/** Grants the permission, and records the notifications that the page shows until it reloads. */
export async function recordNotifications(page: Page) {
  await page.context().grantPermissions(['notifications']);
  await page.addInitScript(() => {
    const shownNotifications: Notification[] = [];
    const RecordedNotification = new Proxy(Notification, {
      construct(target, args: ConstructorParameters<typeof Notification>) {
        const notification = new target(...args);
        shownNotifications.push(notification);
        return notification;
      },
    });
    Object.assign(globalThis, { shownNotifications, Notification: RecordedNotification });
  });
  return {
    listTexts: () =>
      page.evaluate(() =>
        (globalThis as RecordingWindow).shownNotifications.map(
          ({ title, body }) => `${title}: ${body}`,
        ),
      ),
    clickLatest: () =>
      page.evaluate(() =>
        (globalThis as RecordingWindow).shownNotifications
          .at(-1)
          ?.dispatchEvent(new Event('click')),
      ),
  };
}

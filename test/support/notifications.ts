import type { Page } from '@playwright/test';
import type { NotificationCenter } from '../../dev/app/notification-center.ts';

declare const notificationCenter: NotificationCenter;

/** Every notification displayed since the page loaded, oldest first. */
export function listNotifications(page: Page) {
  return page.evaluate(() => notificationCenter.system.history);
}

export function tapNotification(page: Page, id: string) {
  return page.evaluate((notificationId) => notificationCenter.tapNotification(notificationId), id);
}

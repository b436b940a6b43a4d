import type { Clock } from '@varda/core/clock';
import type { AlertProvider, LocalNotification } from '@/services/push/alert-provider';
import { createNotificationCenter } from './notification-center';

const SCHEDULE_CHECK_INTERVAL_MS = 500;
const BANNER_DURATION_MS = 10_000;
const BANNER_ID = 'dev-notification';
const BANNER_STYLE = `position: fixed; z-index: 1000; top: 8px; left: 50%; translate: -50%;
  width: min(92vw, 380px); padding: 12px 14px; border: 0; border-radius: 16px; cursor: pointer;
  background: #232928; color: #fff; font: 14px/1.35 system-ui; text-align: left;
  white-space: pre-line; box-shadow: 0 4px 16px #0006`;

/** Imitates the system's heads-up notification. */
function showBanner({ title, body }: LocalNotification, onClick: () => void): void {
  document.getElementById(BANNER_ID)?.remove();
  const banner = Object.assign(document.createElement('button'), { id: BANNER_ID });
  banner.style.cssText = BANNER_STYLE;
  banner.append(Object.assign(document.createElement('b'), { textContent: title }), `\n${body}`);
  banner.onclick = () => {
    banner.remove();
    onClick();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** Journeys get no banner, which would cover controls. They read `window.notificationCenter`. */
export function createBrowserAlerts(clock: Clock): AlertProvider {
  const notificationCenter = createNotificationCenter((notification) => {
    console.info(`notification: ${notification.title}: ${notification.body}`);
    if (navigator.webdriver) return;
    showBanner(notification, () => notificationCenter.tapNotification(notification.id));
  });
  setInterval(
    () => notificationCenter.fireDueNotifications(clock.now()),
    SCHEDULE_CHECK_INTERVAL_MS
  );
  Object.assign(window, { notificationCenter });
  return notificationCenter;
}

import { z } from 'zod';
import type { DayPeriod } from '../../src/core/periods/mealtime';
import type { Clock } from '../../src/platform/clock/clock';
import type {
  DatedNotification,
  Notifications,
} from '../../src/platform/notifications/notifications';

const STORAGE_KEY = 'notifications';
const CHECK_EVERY_MS = 1000;

const pendingSchema = z.array(
  z.object({
    at: z.coerce.date(),
    title: z.string(),
    body: z.string(),
    dayPeriod: z.custom<DayPeriod>(),
  }),
);

const readPending = () =>
  pendingSchema.parse(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]'));

const savePending = (pending: readonly DatedNotification[]) =>
  localStorage.setItem(STORAGE_KEY, JSON.stringify(pending));

/** Over the app, as a phone's banner is. It is styled in public/index.html. */
function showBanner({ title, body }: DatedNotification, onTap: () => void) {
  const banner = Object.assign(document.createElement('aside'), {
    id: 'notification',
    ariaLabel: 'Notification',
  });
  const open = Object.assign(document.createElement('button'), {
    innerText: `${title}\n${body}`,
    onclick: onTap,
  });
  const dismiss = Object.assign(document.createElement('button'), {
    innerText: '×',
    ariaLabel: 'Dismiss',
  });

  banner.append(open, dismiss);
  banner.onclick = () => banner.remove();
  document.getElementById(banner.id)?.remove();
  document.body.append(banner);
}

/** Shows a notification on the page when it is due by the clock, also if the page was closed then. */
export function pageNotifications(clock: Clock): Notifications {
  const listeners = new Set<(dayPeriod: DayPeriod) => void>();

  function showDue() {
    const now = clock.now();
    const pending = readPending();
    const due = pending.findLast(({ at }) => at <= now);
    if (!due) return;

    savePending(pending.filter(({ at }) => at > now));
    showBanner(due, () => listeners.forEach((listener) => listener(due.dayPeriod)));
  }

  showDue();
  setInterval(showDue, CHECK_EVERY_MS);

  return {
    nameChannel: () => Promise.resolve(),
    isAllowed: () => Promise.resolve(true),
    askPermission: () => Promise.resolve(),
    openExactTimeSettings: null,

    schedule(notifications) {
      showDue();
      savePending(notifications);
      return Promise.resolve();
    },

    onTap(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

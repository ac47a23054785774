import type { Clock } from '../../src/platform/clock/clock';

const UPTIME_KEY = 'uptimeMs';

/**
 * A clock that is set to the given moment and then runs as usual. Its uptime is how long the page has
 * been open, over all reloads.
 */
export function clockFrom(start = new Date()): Clock {
  const offsetMs = start.getTime() - Date.now();
  const earlierMs = Number(localStorage.getItem(UPTIME_KEY));

  return {
    now: () => new Date(Date.now() + offsetMs),

    uptimeMs() {
      const totalMs = earlierMs + performance.now();
      localStorage.setItem(UPTIME_KEY, String(totalMs));
      return totalMs;
    },
  };
}

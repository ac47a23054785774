import { elapsedMs, type Moment } from '../../src/core/lock/moment';
import type { Clock } from '../../src/platform/clock/clock';

const UPTIME_KEY = 'uptime';

interface Uptime {
  readAt: Moment;
  totalMs: number;
}

/**
 * A clock that starts at the given moment and then runs as usual. Its uptime outlasts a reload: a
 * later start counts as time that has passed, and an earlier one as a clock that was set back.
 */
export function clockFrom(start = new Date()): Clock {
  const offsetMs = start.getTime() - Date.now();
  const wallMs = () => Date.now() + offsetMs;

  return {
    now: () => new Date(wallMs()),

    uptimeMs() {
      const readAt = { wallMs: wallMs(), uptimeMs: performance.now() };
      const last = JSON.parse(localStorage.getItem(UPTIME_KEY) ?? 'null') as Uptime | null;
      const totalMs = last ? last.totalMs + elapsedMs(last.readAt, readAt) : 0;

      localStorage.setItem(UPTIME_KEY, JSON.stringify({ readAt, totalMs }));
      return totalMs;
    },
  };
}

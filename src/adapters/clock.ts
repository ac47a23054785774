import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import type { Clock } from '../services/clock';

const readZone = () => getCalendars()[0].timeZone;

/**
 * Hermes keeps the time zone in which it started, and React Native never tells it of another. So the
 * app starts afresh when it is opened in a new zone, or meals would go to the wrong day and period.
 */
export function startPhoneClock(): Clock {
  const zone = readZone();

  AppState.addEventListener('change', (state) => {
    if (state === 'active' && readZone() !== zone) void reloadAppAsync('The time zone changed');
  });

  // React Native counts `performance.now` from the phone's start, not from the app's.
  return { now: () => new Date(), uptimeMs: () => performance.now() };
}

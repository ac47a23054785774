import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import type { Clock } from './clock';

const readZone = () => getCalendars()[0].timeZone;

export function startPhoneClock(): Clock {
  const zone = readZone();

  return {
    now: () => new Date(),
    // React Native counts `performance.now` from the phone's start, not from the app's.
    uptimeMs: () => performance.now(),
    // Hermes keeps the time zone in which it started, and React Native never tells it of another.
    fixedZone: {
      isOutdated: () => readZone() !== zone,
      restartApp: () => void reloadAppAsync('The time zone changed'),
    },
  };
}

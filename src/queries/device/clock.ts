import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { partOfDay } from '../../core/days/greeting';
import type { DateKey } from '../../core/time/dates';
import { diaryTimeOf } from '../../core/time/diary-time';
import type { Clock } from '../../platform/clock/clock';
import { useServices } from './services-context';

const MINUTE_MS = 60_000;

/**
 * Signals each full minute and each return to the app. One timer set for midnight would miss a
 * change of time zone, and stands still while the phone sleeps.
 */
function watchClock(clock: Clock, onTick: () => void) {
  let timer: ReturnType<typeof setTimeout>;

  function tick() {
    onTick();
    timer = setTimeout(tick, MINUTE_MS - (clock.now().getTime() % MINUTE_MS));
  }

  tick();
  const listener = AppState.addEventListener('change', onTick);

  return () => {
    clearTimeout(timer);
    listener.remove();
  };
}

function useClock<Reading>(read: (now: Date) => Reading): Reading {
  const { clock } = useServices();
  const subscribe = useCallback((onTick: () => void) => watchClock(clock, onTick), [clock]);

  return useSyncExternalStore(subscribe, () => read(clock.now()));
}

/** Today's date, which moves on at midnight. */
export const useToday = (): DateKey => useClock((now) => diaryTimeOf(now).date);

export const usePartOfDay = () => useClock(partOfDay);

export const useZoneOffsetMin = () => useClock((now) => now.getTimezoneOffset());

/** The minute on the clock. */
export const useNowMin = () => useClock((now) => diaryTimeOf(now).timeMin);

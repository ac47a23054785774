import { useCallback, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { partOfDay } from '../../core/days/greeting';
import { dateKeyOf, type DateKey } from '../../core/time/dates';
import { timeMinOf } from '../../core/time/time-of-day';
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
export const useToday = (): DateKey => useClock(dateKeyOf);

export const usePartOfDay = () => useClock(partOfDay);

export const useZoneOffsetMin = () => useClock((now) => now.getTimezoneOffset());

/** The time of day at which the calling component appeared. */
export function useOpeningTimeMin(): number {
  const { clock } = useServices();
  const [timeMin] = useState(() => timeMinOf(clock.now()));
  return timeMin;
}

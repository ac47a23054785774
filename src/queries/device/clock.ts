import { useSyncExternalStore } from 'react';
import { partOfDay } from '../../core/days/greeting';
import { addDays, type DateKey } from '../../core/time/dates';
import { diaryTimeOf, isBeforeDawn } from '../../core/time/diary-time';
import { timeMinOf } from '../../core/time/time-of-day';
import { useSetup } from '../setup';
import { useServices } from './services-context';
import { ticksOf } from './ticks';

/** Draws again only when the reading changes. */
export function useClock<Reading>(read: (now: Date) => Reading): Reading {
  const { clock } = useServices();
  return useSyncExternalStore(ticksOf(clock), () => read(clock.now()));
}

/** The diary's today, which moves on when the user's day ends. */
export function useToday(): DateKey {
  const { dayEndMin } = useSetup().settings;
  return useClock((now) => diaryTimeOf(now, dayEndMin).date);
}

/** The `date` with which a day opens a logging screen. Today gives none, which means "now". */
export const useChosenDate = (date: DateKey) => (date === useToday() ? undefined : date);

/** The day that a screen logs on: the one that it was opened for, or else today as that moves on. */
export function useLoggingDate(chosen: DateKey | undefined): DateKey {
  const today = useToday();
  return chosen ?? today;
}

/** The day that the user may well mean instead of that one, in today's small hours. */
export function useLastNight(date: DateKey): DateKey | null {
  const { dayEndMin } = useSetup().settings;
  const today = useToday();
  const isNight = useClock((now) => isBeforeDawn(timeMinOf(now), dayEndMin));

  return isNight && date === today ? addDays(today, -1) : null;
}

export const usePartOfDay = () => useClock(partOfDay);

export const useZoneOffsetMin = () => useClock((now) => now.getTimezoneOffset());

/** The minute on the clock. */
export const useNowMin = () => useClock(timeMinOf);

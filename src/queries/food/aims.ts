import {
  aimAt,
  forThePresent,
  mealtimeOf,
  standingAim,
  withPeriod,
  type Aim,
} from '../../core/periods/aim';
import { addDays, type DateKey } from '../../core/time/dates';
import { useClock, useLastNight, useNowMin, useToday } from '../device/clock';
import { useServices } from '../device/services-context';
import { useSetup } from '../setup';

/** Where a food logged now on that day goes. Whatever is left out, the clock decides. */
export function useMealtime(date?: DateKey, periodId?: number | null) {
  const { periods } = useSetup();
  const now = { date: useToday(), timeMin: useNowMin() };

  return mealtimeOf({ date, periodId }, now, periods);
}

export type Aiming = ReturnType<typeof useAiming>;

/** Where Add Food's next food goes, as the clock moves on, and the ways to change that. */
export function useAiming(given: Aim, onChange: (aim: Aim) => void) {
  const { clock } = useServices();
  const { dayEndMin } = useSetup().settings;
  const today = useToday();
  const aim = useClock((now) => standingAim(given, now, dayEndMin));
  const mealtime = useMealtime(aim.date, aim.periodId);
  const lastNight = useLastNight(mealtime.date);
  const yesterday = addDays(today, -1);

  return {
    mealtime,
    isByTheClock: aim.date === undefined,
    lastNight,
    chooseLastNight: () => onChange(forThePresent({ ...aim, date: yesterday }, clock.now())),
    chooseDate: (date: DateKey) => onChange(aimAt({ ...aim, date }, clock.now(), dayEndMin)),
    choosePeriod: (id: number | null) => onChange(withPeriod(aim, id, clock.now(), dayEndMin)),
  };
}

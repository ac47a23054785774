import { freeSwatch } from '../../appearance/swatches';
import { GROUP_NAME_MAX_LENGTH } from '../../groups/color-group';
import { mealtimeAt, mealtimeIn, type Mealtime } from '../../periods/mealtime';
import { overlaps, PERIOD_NAME_MAX_LENGTH, type Period } from '../../periods/period';
import { countCharacters } from '../../text/characters';
import { shiftTime } from '../../time/time-of-day';
import { parseTime, usualTimeMin } from '../cells/time-text';
import { mealNamed, plain, remembering } from '../cells/words';
import type { FoundFood } from '../rows/read-food';
import type { DiaryState } from './diary-state';

/** A column with more names than this holds something other than colour groups. */
const MAX_GROUPS = 100;

const OTHER = /^(other|その他)$/i;

/** Drops the seconds, and turns 25:00 into 01:00. */
const onTheClock = (timeMin: number) => shiftTime(Math.floor(timeMin), 0);

/**
 * Finds the period and the colour group of each food, and makes those that the diary lacks. They
 * have negative ids until they are saved.
 */
export function createSorter(diary: DiaryState) {
  const periods = [...diary.periods];
  const groups = [...diary.groups];

  function addPeriod(name: string, hours: string): Period | undefined {
    const [startMin = null, endMin = null] = hours.split(/[-–~〜～]/).map(parseTime);
    if (startMin === null || endMin === null) return undefined;

    const range = { startMin: onTheClock(startMin), endMin: onTheClock(endMin) };
    const fits = !periods.some((period) => overlaps(period, range));
    if (!fits || !name || countCharacters(name) > PERIOD_NAME_MAX_LENGTH) return undefined;

    const id = -periods.length - 1;
    periods.push({ id, meal: null, name, color: freeSwatch(periods), alertMin: null, ...range });
    return periods.at(-1);
  }

  const periodOf = remembering((name) =>
    remembering(
      (hours) =>
        periods.find((period) => period.name !== null && plain(period.name) === plain(name)) ??
        periods.find((period) => period.meal === mealNamed(name)) ??
        addPeriod(name, hours),
    ),
  );

  function mealtimeOf({ date, meal, periodRange, timeMin: exactMin }: FoundFood): Mealtime {
    const period = periodOf(meal)(periodRange);
    const timeMin = onTheClock(exactMin ?? period?.startMin ?? usualTimeMin(meal));

    // An exported entry keeps its time, though its period's range may have changed since.
    if (period && periodRange) return { date, timeMin, periodId: period.id };
    if (period) return mealtimeIn(period, { date, timeMin });
    if (exactMin === null || OTHER.test(meal)) return { date, timeMin, periodId: null };
    return mealtimeAt({ date, timeMin }, periods);
  }

  const groupIdOf = remembering((name) => {
    if (!name || countCharacters(name) > GROUP_NAME_MAX_LENGTH) return null;

    const known = groups.find((group) => plain(group.name) === plain(name));
    if (known) return known.id;
    if (groups.length >= MAX_GROUPS) return null;

    const id = -groups.length - 1;
    groups.push({ id, name, color: freeSwatch(groups) });
    return id;
  });

  return { mealtimeOf, groupIdOf, periods, groups };
}

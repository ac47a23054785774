import { freeSwatch } from '../../appearance/swatches';
import { GROUP_NAME_MAX_LENGTH } from '../../groups/color-group';
import { overlaps, PERIOD_NAME_MAX_LENGTH, periodAt, type Period } from '../../periods/period';
import { countCharacters } from '../../text/characters';
import { shiftTime } from '../../time/time-of-day';
import { parseTime, usualTimeMin } from '../cells/time-text';
import { mealNamed, plain, remembering } from '../cells/words';
import type { FoundFood } from '../rows/read-food';
import type { Planning } from './plan';

/** A column with more names than this holds something other than colour groups. */
const MAX_GROUPS = 100;

const OTHER = /^(other|その他)$/i;

/** Drops the seconds, and turns 25:00 into 01:00. */
const onTheClock = (timeMin: number) => shiftTime(Math.floor(timeMin), 0);

/** Finds the period and the colour group of each food, and makes those that the diary lacks. */
export function createSorter({ periods, groups }: Planning) {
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

  /** A row's meal wins over its time, and a time that it gives is kept. */
  function mealtimeOf({ meal, hours = '', timeMin: exactMin }: FoundFood) {
    const named = periodOf(meal)(hours);
    const timeMin = onTheClock(exactMin ?? named?.startMin ?? usualTimeMin(meal));
    const period =
      named ?? (exactMin === null || OTHER.test(meal) ? null : periodAt(timeMin, periods));
    return { timeMin, periodId: period?.id ?? null };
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

  return { mealtimeOf, groupIdOf };
}

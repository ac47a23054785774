import { memoize } from 'es-toolkit/function/memoize';
import { freeSwatch } from '../../appearance/swatches';
import { listActivities, type ActivityChoices } from '../../exercise/activity';
import { GROUP_NAME_MAX_LENGTH, type ColorGroup } from '../../groups/color-group';
import { UNNAMED_MEASURE, type Measure } from '../../measures/measure';
import { overlaps, PERIOD_NAME_MAX_LENGTH, type Period } from '../../periods/period';
import { LANGUAGES } from '../../text/language';
import { shiftTime } from '../../time/time-of-day';
import { parseTime } from '../cells/time-text';
import { mealNamed, plain } from '../cells/words';
import { isLonger } from '../rows/row';

/** What entries are filed under. */
export interface Kinds {
  periods: Period[];
  groups: ColorGroup[];
  measures: Measure[];
}

/** A period or a group that the diary lacks has a negative id. */
export const isNew = ({ id }: { id: number }) => id < 0;

/** A column with more names than this holds something other than colour groups. */
const MAX_GROUPS = 100;

/** Drops the seconds, and turns 25:00 into 01:00. */
export const onTheClock = (timeMin: number) => shiftTime(Math.floor(timeMin), 0);

const added = <Item>(list: Item[], item: Item) => list[list.push(item) - 1];

/** Finds what an entry is filed under by its name, and makes what the diary lacks. */
export function createFiling(diary: Kinds & { activities: ActivityChoices }) {
  const [periods, groups, measures] = [[...diary.periods], [...diary.groups], [...diary.measures]];

  /** Only the diary's own export gives a period's hours. */
  function addPeriod(name: string, hours: string): Period | undefined {
    const [startMin = null, endMin = null] = hours.split(/[-–~〜～]/).map(parseTime);
    if (startMin === null || endMin === null) return undefined;

    const range = { startMin: onTheClock(startMin), endMin: onTheClock(endMin) };
    const fits = !periods.some((period) => overlaps(period, range));
    if (!fits || !name || isLonger(name, PERIOD_NAME_MAX_LENGTH)) return undefined;

    const [id, color] = [-periods.length - 1, freeSwatch(periods)];
    return added(periods, { id, meal: null, name, color, alertMin: null, ...range });
  }

  const periodNamed = memoize((name: string) => ({ name: plain(name), meal: mealNamed(name) }));
  const periodOf = (name: string, hours: string) =>
    periods.find((period) => period.name && plain(period.name) === periodNamed(name).name) ??
    periods.find((period) => period.meal === periodNamed(name).meal) ??
    addPeriod(name, hours);

  const groupOf = memoize((name: string) => {
    if (!name || isLonger(name, GROUP_NAME_MAX_LENGTH)) return undefined;

    const known = groups.find((group) => plain(group.name) === plain(name));
    if (known || groups.length >= MAX_GROUPS) return known;
    return added(groups, { id: -groups.length - 1, name, color: freeSwatch(groups) });
  });

  function ownMeasureOf(name: string, unit: string) {
    const known = measures.find((measure) => measure.name === name);
    if (known || !name || isLonger(name)) return known;

    const last = Math.max(...measures.map(({ id }) => Number(id.split(':')[1] ?? 0)));
    return added(measures, { ...UNNAMED_MEASURE, id: `own:${last + 1}`, name, unit, isOn: false });
  }

  const activityOf = memoize((name: string) => {
    const all = LANGUAGES.flatMap((language) => listActivities(diary.activities, language));
    return all.find((activity) => plain(activity.name) === plain(name));
  });

  return { kinds: { periods, groups, measures }, periodOf, groupOf, ownMeasureOf, activityOf };
}

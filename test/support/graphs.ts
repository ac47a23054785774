import { withFoodKcal } from '../../src/core/days/day';
import { intakeKcalOf } from '../../src/core/entries/food-entry';
import { totalNutrient } from '../../src/core/entries/nutrient-total';
import { DETAILS, GRAPH_TYPES } from '../../src/core/graphs/graph-types';
import { MACRO_KEYS, NO_DETAILS, sourceOf } from '../../src/core/graphs/source';
import { rangeEndingOn } from '../../src/core/graphs/spans';
import { groupBy } from '../../src/core/numbers/group-by';
import { DEFAULT_PERIODS } from '../../src/core/periods/period';
import { datesIn } from '../../src/core/time/dates';
import { GOAL, PROFILE, TODAY } from './examples';

export const SETTING = {
  today: TODAY,
  profile: PROFILE,
  goals: [GOAL],
  periods: DEFAULT_PERIODS.map((period, index) => ({ ...period, id: index + 1 })),
  groups: [
    { id: 1, name: 'Party', color: 'purple' },
    { id: 2, name: 'Sweets', color: 'pink' },
  ],
};

const BLANK = {
  foods: [],
  exercises: [],
  body: null,
  laterBody: null,
  measures: [],
  memo: null,
  isIncomplete: false,
};

/** The days of a span that ends today, of which the last hold what is given. */
export const logsEndingWith = (latest, span = 'week') =>
  datesIn(rangeEndingOn(TODAY, span)).map((date, index, dates) => {
    const log = { ...BLANK, ...latest.at(index - dates.length), date };
    return withFoodKcal({ ...log, body: log.body && { bodyFatPct: null, ...log.body, date } });
  });

const PART_OF = {
  periods: ({ periodId }) => periodId,
  groups: ({ groupId }) => groupId,
  macros: ({ portion }) => Number(MACRO_KEYS.some((key) => portion[key] === undefined)),
};

/** What the app has SQL add up, by the rules of Day Detail. */
function foodDetailsOf(logs, detail) {
  const eachDay = (foods, addUp) =>
    new Map([...groupBy(foods, ({ date }) => date)].map(([date, some]) => [date, addUp(some)]));
  const foods = logs.flatMap(({ date, foods }) => foods.map((food) => ({ ...food, date })));
  const parts = PART_OF[detail] ? [...groupBy(foods, PART_OF[detail])] : [];

  return {
    kcalByPart: new Map(parts.map(([part, some]) => [part, eachDay(some, intakeKcalOf)])),
    macroGrams: eachDay(foods, (some) => MACRO_KEYS.map((key) => totalNutrient(some, key).amount)),
  };
}

export function graphOf(id, latest, { span = 'week', goals = SETTING.goals } = {}) {
  const logs = logsEndingWith(latest, span);
  const range = {
    ...NO_DETAILS,
    ...foodDetailsOf(logs, DETAILS[id]),
    span,
    logs,
    openingStreakDays: 1,
  };

  return GRAPH_TYPES[id].build(sourceOf(range, { ...SETTING, goals }));
}

export const columnOf = ({ series, rows }, label) =>
  rows.map(({ values }) => values[series.findIndex((each) => each.label === label)]);

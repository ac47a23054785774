import { GRAPH_TYPES } from '../../src/core/graphs/graph-types';
import { sourceOf } from '../../src/core/graphs/source';
import { rangeEndingOn } from '../../src/core/graphs/spans';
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
    return { ...log, body: log.body && { bodyFatPct: null, ...log.body, date } };
  });

export function graphOf(id, latest, { span = 'week', goals = SETTING.goals } = {}) {
  const logs = logsEndingWith(latest, span);
  const range = { span, logs, runUp: [], cycles: [], openingStreakDays: 1, earlierWeighIn: null };

  return GRAPH_TYPES[id].build(sourceOf(range, { ...SETTING, goals }));
}

export const columnOf = ({ series, rows }, label) =>
  rows.map(({ values }) => values[series.findIndex((each) => each.label === label)]);

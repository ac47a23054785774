import type { BodyEntry } from '../body/body';
import { summarizeSums, type DaySummary, type DaySums } from '../days/day';
import type { Dieter } from '../goals/dieter';
import type { ColorGroup } from '../groups/color-group';
import type { Period } from '../periods/period';
import type { DateKey } from '../time/dates';
import type { Value } from './graph';
import type { Span } from './spans';

export const MACRO_KEYS = ['proteinG', 'fatG', 'carbG'] as const;

/** The part of the food that is without one of those figures. It is SQL's true. */
export const LACKING_A_MACRO = 1;

/** What only some graphs need. The rest of it is left unread, and empty. */
export interface Details {
  /** Each day's kcal in each part of the food: a period's id, a group's, or `LACKING_A_MACRO`. */
  kcalByPart: ReadonlyMap<number | null, ReadonlyMap<DateKey, number>>;
  /** In the order of `MACRO_KEYS`. */
  macroGrams: ReadonlyMap<DateKey, readonly Value[]>;
  trendKg: ReadonlyMap<DateKey, number>;
  /** The day before the range. */
  eve?: DaySums;
  /** The run of logged days as it stood on the first day of the range. */
  openingStreakDays: number;
  /** The last weigh-in before the range. */
  earlierWeighIn: BodyEntry | null;
}

export type Detail = 'periods' | 'groups' | 'macros' | 'trend' | 'streak' | 'earlierWeighIn';

export const NO_DETAILS: Details = {
  kcalByPart: new Map(),
  macroGrams: new Map(),
  trendKg: new Map(),
  openingStreakDays: 0,
  earlierWeighIn: null,
};

export interface GraphLogs extends Details {
  span: Span;
  /** Each day of the range, logged or not. */
  logs: readonly DaySums[];
}

interface GraphSetting extends Pick<Dieter, 'profile' | 'goals'> {
  today: DateKey;
  periods: readonly Period[];
  groups: readonly ColorGroup[];
}

export type GraphDay = DaySums & DaySummary;

/** What every graph is made from. */
export type GraphSource = ReturnType<typeof sourceOf>;

export const sourceOf = ({ logs, ...range }: GraphLogs, setting: GraphSetting) => ({
  ...range,
  ...setting,
  days: logs.map((log): GraphDay => ({ ...log, ...summarizeSums(log, setting.goals) })),
});

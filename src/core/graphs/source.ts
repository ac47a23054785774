import type { BodyEntry } from '../body/body';
import type { Cycle } from '../cycles/cycle';
import { summarizeDay, type DayLog, type DaySummary } from '../days/day';
import type { Dieter } from '../goals/dieter';
import type { ColorGroup } from '../groups/color-group';
import type { Period } from '../periods/period';
import type { DateKey } from '../time/dates';
import type { Span } from './spans';

export interface GraphLogs {
  span: Span;
  /** Each day of the range, logged or not. */
  logs: readonly DayLog[];
  /** The days before the range that a trend grows from, or none if no trend is wanted. */
  runUp: readonly DayLog[];
  /** The periods whose water a trend allows for, or none if no trend is wanted. */
  cycles: readonly Cycle[];
  /** The run of logged days as it stood on the first day of the range. */
  openingStreakDays: number;
  /** The last weigh-in before the range. */
  earlierWeighIn: BodyEntry | null;
}

interface GraphSetting extends Pick<Dieter, 'profile' | 'goals'> {
  today: DateKey;
  periods: readonly Period[];
  groups: readonly ColorGroup[];
}

export type GraphDay = DayLog & DaySummary;

/** What every graph is made from. */
export type GraphSource = ReturnType<typeof sourceOf>;

export const sourceOf = ({ logs, ...range }: GraphLogs, setting: GraphSetting) => ({
  ...range,
  ...setting,
  days: logs.map((log): GraphDay => ({ ...log, ...summarizeDay(log, setting.goals) })),
});

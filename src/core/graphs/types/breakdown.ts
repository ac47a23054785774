import type { Swatch } from '../../appearance/swatches';
import { intakeKcalOf, type FoodEntry } from '../../entries/food-entry';
import { sum, wholePercents } from '../../numbers/numbers';
import { dailyAverage, daysCounted, foodByDay, type Column } from '../columns';
import type { Graph, Label, Series } from '../graph';
import type { GraphSource } from '../source';

/** A period or a colour group. */
interface Part {
  label: Label;
  /** Other and the ungrouped have none, so they cannot be taken for a part that the user made. */
  color?: Swatch;
  holds: (entry: FoodEntry) => boolean;
}

const periodsOf = ({ periods }: GraphSource): Part[] =>
  [...periods, null].map((period) => ({
    label: { period },
    color: period?.color,
    holds: ({ periodId }) => periodId === (period?.id ?? null),
  }));

const groupsOf = ({ groups }: GraphSource): Part[] =>
  [...groups, null].map((group) => ({
    label: group ? { group } : 'ungrouped',
    color: group?.color,
    holds: ({ groupId }) => groupId === (group?.id ?? null),
  }));

const TOTAL: Column = { label: 'total', unit: 'kcal', of: (day) => day.intakeKcal };

function stacked(source: GraphSource, parts: readonly Part[]): Graph {
  const columns = parts
    .filter(({ holds }) => source.days.some(({ foods }) => foods.some(holds)))
    .map(({ holds, ...part }): Column => ({
      ...part,
      unit: 'kcal',
      mark: 'amount',
      of: ({ foods }) => intakeKcalOf(foods.filter(holds)),
    }));

  return {
    ...foodByDay(source, [TOTAL, ...columns]),
    headline: dailyAverage(source, TOTAL),
    figures: [daysCounted(source)],
  };
}

/** Everything eaten in the range, but for the days that are marked as incomplete. */
export const entriesOf = ({ days }: GraphSource) =>
  days.flatMap(({ foods, isIncomplete }) => (isIncomplete ? [] : foods));

export const SHARE: Series = { label: 'share', unit: 'share', mark: 'amount' };

function shares(source: GraphSource, parts: readonly Part[]): Graph {
  const entries = entriesOf(source);
  const kcals = parts.map(({ holds }) => intakeKcalOf(entries.filter(holds)));
  const percents = wholePercents(kcals);

  return {
    series: [SHARE, TOTAL],
    rows: parts.flatMap(({ label, color }, index) => {
      const kcal = kcals[index];
      return kcal ? { label, color, values: [percents[index] ?? 0, kcal] } : [];
    }),
    headline: { label: 'total', unit: 'kcal', value: sum(kcals) },
    figures: [],
  };
}

export const periodStack = (source: GraphSource) => stacked(source, periodsOf(source));
export const periodShare = (source: GraphSource) => shares(source, periodsOf(source));
export const groupStack = (source: GraphSource) => stacked(source, groupsOf(source));
export const groupShare = (source: GraphSource) => shares(source, groupsOf(source));

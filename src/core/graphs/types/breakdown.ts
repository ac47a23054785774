import type { Swatch } from '../../appearance/swatches';
import { sum, wholePercents } from '../../numbers/numbers';
import { dailyAverage, daysCounted, foodByDay, type Column } from '../columns';
import type { Graph, Label, Series } from '../graph';
import type { GraphDay, GraphSource } from '../source';

/** A period or a colour group. */
interface Part {
  label: Label;
  /** Other and the ungrouped have none, so they cannot be taken for a part that the user made. */
  color?: Swatch;
  id: number | null;
}

const periodsOf = ({ periods }: GraphSource): Part[] =>
  [...periods, null].map((period) => ({
    label: { period },
    color: period?.color,
    id: period?.id ?? null,
  }));

const groupsOf = ({ groups }: GraphSource): Part[] =>
  [...groups, null].map((group) => ({
    label: group ? { group } : 'ungrouped',
    color: group?.color,
    id: group?.id ?? null,
  }));

const TOTAL: Column = { label: 'total', unit: 'kcal', of: (day) => day.intakeKcal };

export const kcalIn =
  ({ kcalByPart }: GraphSource, part: Part['id']) =>
  ({ date }: GraphDay) =>
    kcalByPart.get(part)?.get(date) ?? 0;

function stacked(source: GraphSource, parts: readonly Part[]): Graph {
  const columns = parts
    .filter(({ id }) => source.kcalByPart.has(id))
    .map(({ id, ...part }): Column => ({
      ...part,
      unit: 'kcal',
      mark: 'amount',
      of: kcalIn(source, id),
    }));

  return {
    ...foodByDay(source, [TOTAL, ...columns]),
    headline: dailyAverage(source, TOTAL),
    figures: [daysCounted(source)],
  };
}

/** A share takes in today, and leaves out only the days that are marked as incomplete. */
export const sharedDays = ({ days }: GraphSource) => days.filter((day) => !day.isIncomplete);

export const SHARE: Series = { label: 'share', unit: 'share', mark: 'amount' };

function shares(source: GraphSource, parts: readonly Part[]): Graph {
  const days = sharedDays(source);
  const kcals = parts.map(({ id }) => sum(days.map(kcalIn(source, id))));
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

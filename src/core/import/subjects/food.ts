import { BARE_KCAL_ID, isBareKcal } from '../../entries/bare-kcal';
import { intakeKcalOf } from '../../entries/food-entry';
import { kcalOf } from '../../foods/serving';
import { periodAt } from '../../periods/period';
import { usualTimeMin } from '../cells/time-text';
import { onTheClock } from '../plan/filing';
import type { NewEntry } from '../plan/plan';
import { figureOf, isLonger, textOf, type Row } from '../rows/row';
import { readServing } from './serving';
import { withoutKnown, type Importer, type Planning } from './subject';

type Entry = NewEntry<'food'>;

/** A row's meal wins over its time, and a time that it gives is kept. */
function mealtimeOf({ meal, cells, timeMin: exactMin }: Row, { filing }: Planning) {
  const named = filing.periodOf(meal)(textOf(cells.periodRange));
  const timeMin = onTheClock(exactMin ?? named?.startMin ?? usualTimeMin(meal));
  const isOther = exactMin === null || /^(other|その他)$/i.test(meal);
  const period = named ?? (isOther ? null : periodAt(timeMin, filing.kinds.periods));
  return { timeMin, periodId: period?.id ?? null };
}

/** A row without a food's name is called after its meal or its column. */
function titleOf({ meal, cells: { kcal } }: Row) {
  const heading = kcal?.heading.replace(/(?!^)\s*[([（【].*/s, '') ?? '';
  return (kcal?.meal ? heading : meal || heading) || 'kcal';
}

const foodKey = (entry: Entry) => `${kcalOf(entry)} ${entry.name}`;

/** Either the time or the period is enough, since periods can be edited between two imports. */
const KEYS = [
  (entry: Entry) => `${entry.timeMin} ${entry.periodId ?? ''} ${foodKey(entry)}`,
  (entry: Entry) => `${entry.timeMin} ${foodKey(entry)}`,
  (entry: Entry) => `${entry.periodId ?? ''} ${foodKey(entry)}`,
];

/** Apps round each food, so a total may be a few kcal off their sum. */
const isAbout = (kcal: number, total: number) => total > 0 && Math.abs(kcal - total) <= total / 200;

/** Tells which of a day's new entries would count twice, as foods and as their total. */
function doublesAmong(fresh: readonly Entry[], logged: readonly Entry[]) {
  const foods = [...logged, ...fresh.filter((entry) => !isBareKcal(entry))];
  const freshKcal = intakeKcalOf(fresh);
  const counterparts = fresh.every(isBareKcal) ? logged : logged.filter(isBareKcal);
  const isWholeDay = isAbout(freshKcal, intakeKcalOf(counterparts));

  return (entry: Entry, { meal, timeMin, cells }: Row) => {
    // The diary's own export holds no totals among its foods.
    if (isWholeDay || !isBareKcal(entry) || cells.periodRange) return isWholeDay;

    const kcal = intakeKcalOf(foods.filter(({ periodId }) => !meal || periodId === entry.periodId));
    // Where no row names a food, each may be the sum of a day or a meal.
    const isSum = !cells.name && (meal !== '' || timeMin === null || fresh.length === 1);
    const sums = [kcal, freshKcal - kcalOf(entry)];
    return kcal > 0 && (isSum || sums.some((sum) => isAbout(kcalOf(entry), sum)));
  };
}

export const food: Importer<'food'> = {
  read(row, planning) {
    const { date, cells } = row;
    const [written, kcal] = [textOf(cells.name), figureOf(row, 'kcal')];
    if (kcal === null) return written ? row.skip('noKcal', written) : null;
    if (kcal === 0 && !written) return null;

    const [name, brand] = [written || titleOf(row), textOf(cells.brand)];
    if (isLonger(name) || isLonger(brand)) return row.skip('tooLong');

    const serving = readServing(row);
    if (!serving) return null;
    serving.portion.label ||= planning.words.onePortion;

    const groupId = planning.filing.groupOf(textOf(cells.group))?.id ?? null;
    if (cells.group?.text && groupId === null) row.skip('detailLeftOut', cells.group.text);

    // Without a name, it is no food that could be offered again.
    const isBare = !written || (cells.kcalEach !== undefined && !textOf(cells.unit));
    const foodId = isBare ? BARE_KCAL_ID : null;
    const what = { foodId, name: name.replace(/\s*\n\s*/g, ' '), brand: brand || null };
    return { row, entry: { date, ...mealtimeOf(row, planning), groupId, ...what, ...serving } };
  },

  plan(found, logged) {
    const fresh = withoutKnown(found, logged, KEYS);
    const entries = fresh.map(({ entry }) => entry);
    const isDouble = doublesAmong(entries, logged);

    for (const offer of fresh) if (isDouble(offer.entry, offer.row)) offer.doubt = 'total';
    return fresh;
  },
};

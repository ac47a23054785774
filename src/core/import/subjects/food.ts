import { BARE_KCAL_ID, isBareKcal } from '../../entries/bare-kcal';
import { intakeKcalOf, type Helping } from '../../entries/food-entry';
import { amountIn } from '../../entries/nutrient-total';
import { inGrams, kcalOf, oneOf, QUANTITY, type Serving } from '../../foods/serving';
import { roundTo } from '../../numbers/numbers';
import { NUTRIENT_KEYS, NUTRIENTS } from '../../nutrients/nutrients';
import { knownFigures, nutrientRange, saltOfSodium } from '../../nutrients/nutrients';
import { PORTION_KCAL } from '../../own-foods/custom-food';
import { periodAt } from '../../periods/period';
import { parseFigure } from '../cells/figure-text';
import { usualTimeMin } from '../cells/time-text';
import { isBlank } from '../cells/words';
import { onTheClock } from '../plan/filing';
import { withoutKnown, type Importer, type NewEntry, type Task } from '../plan/plan';
import { checked, DECIMALS, figureOf, isLonger, textOf, within, type Row } from '../rows/row';

const LABEL_MAX_LENGTH = 300;
const ANY = { min: 0, max: 1e8, decimals: DECIMALS };

/** The diary's own export also gives the portion. That holds unless a total was edited since. */
function exportedServing(row: Row, food: Omit<Helping, keyof Serving>): Serving | null {
  const [kcal, grams] = [checked(row, 'kcalEach', ANY), checked(row, 'portionGrams', ANY)];
  const unit = grams && textOf(row.cells.unit) === 'g' ? 'gram' : 'portion';
  const quantity = kcal === null ? null : within(figureOf(row, 'amount') ?? 1, QUANTITY[unit]);
  if (kcal === null || quantity === null || grams === 0) return null;

  const figures = knownFigures((key) => checked(row, `${key}Each`, ANY));
  const label = textOf(row.cells.portion);
  const portion = { id: label, label, grams, kcal, ...figures };
  const serving: Serving = { portion, unit, quantity };

  const isUnedited = NUTRIENT_KEYS.every((key) => {
    const [total, amount] = [figureOf(row, key), amountIn({ ...food, ...serving }, key)];
    return total === null || total === roundTo(amount ?? NaN, NUTRIENTS[key].decimals);
  });
  return isUnedited && figureOf(row, 'kcal') === kcalOf(serving) ? serving : null;
}

/** All that was eaten becomes one portion. */
function wholeServing(row: Row, onePortion: string): Serving | null {
  // A row's figures are for one piece only where its total shows them to be.
  const each = Number(figureOf(row, 'kcal'));
  const count = (row.cells.totalKcal && figureOf(row, 'amount')) ?? 1;
  const pieces = Math.abs(each * count - (figureOf(row, 'totalKcal') ?? NaN)) < 1 ? count : 1;
  const kcal = checked(row, 'kcal', { ...PORTION_KCAL, decimals: DECIMALS }, each * pieces);
  if (kcal === null) return null;

  const figures = knownFigures((key) => {
    const from = key === 'saltG' && figureOf(row, key) === null ? 'sodium' : key;
    const figure = from === key ? figureOf(row, key) : saltOfSodium(figureOf(row, from));
    return checked(row, from, nutrientRange(key), figure && figure * pieces);
  });

  const amount = `${textOf(row.cells.amount)} ${textOf(row.cells.unit)}`.trim();
  const { value = NaN, unit = row.cells.amount?.unit } = parseFigure(amount, ',') ?? {};
  const grams = unit === 'g' ? within(value, QUANTITY.gram) : null;
  const words = [textOf(row.cells.portion), amount.replace(/\.0+\b/, '')].filter(Boolean);
  const label = grams ? `${grams} g` : words.join(' × ').slice(0, LABEL_MAX_LENGTH) || onePortion;

  return inGrams(oneOf({ id: label, label, grams, kcal, ...figures }));
}

/** A row's meal wins over its time, and a time that it gives is kept. */
function mealtimeOf({ meal, cells, timeMin: exactMin }: Row, { filing }: Task) {
  const named = filing.periodOf(meal, textOf(cells.periodRange));
  const timeMin = onTheClock(exactMin ?? named?.startMin ?? usualTimeMin(meal));
  const isOther = exactMin === null || /^(other|その他)$/i.test(meal);
  const period = named ?? (isOther ? null : periodAt(timeMin, filing.kinds.periods));
  return { timeMin, periodId: period?.id ?? null };
}

/** A row without a food's name is called after its meal or its column. */
function titleOf({ meal, cells: { name, kcal } }: Row) {
  const heading = (name?.meal ? name : kcal)?.heading.replace(/(?!^)\s*[([（【].*/s, '') ?? '';
  return (kcal?.meal ? heading : meal || heading) || 'kcal';
}

type Entry = NewEntry<'food'>;

/** Either the time or the period is enough, since periods can be edited between two imports. */
const KEYS = [
  (entry: Entry) => [entry.timeMin, entry.periodId, kcalOf(entry), entry.name].join(),
  (entry: Entry) => [entry.timeMin, kcalOf(entry), entry.name].join(),
  (entry: Entry) => [entry.periodId, kcalOf(entry), entry.name].join(),
];

/** Apps round each food, so a total may be a few kcal off their sum. */
const isAbout = (kcal: number, total: number) => total > 0 && Math.abs(kcal - total) <= total / 200;

export const food: Importer<'food'> = {
  read(row, task) {
    const { date, cells } = row;
    const [written, kcal] = [textOf(cells.name), figureOf(row, 'kcal')];
    if (kcal === null) return isBlank(written) ? null : row.skip('noKcal', written);
    if (kcal === 0 && !written) return null;

    const [name, brand] = [written || titleOf(row), textOf(cells.brand)];
    if (isLonger(name) || isLonger(brand)) return row.skip('tooLong');

    // Without a name, it is no food that could be offered again.
    const foodId = !written || (cells.kcalEach && !textOf(cells.unit)) ? BARE_KCAL_ID : null;
    const what = { foodId, name: name.replace(/\s*\n\s*/g, ' '), brand: brand || null };
    const serving = exportedServing(row, what) ?? wholeServing(row, task.words.onePortion);
    if (!serving) return null;

    const groupId = task.filing.groupOf(textOf(cells.group))?.id ?? null;
    if (cells.group?.text && groupId === null) row.skip('detailLeftOut', cells.group.text);
    return { row, entry: { date, ...mealtimeOf(row, task), groupId, ...what, ...serving } };
  },

  /** What would count twice, as foods and as their total, is doubted. */
  plan(found, logged) {
    const offers = withoutKnown(found, logged, KEYS);
    const fresh = offers.map(({ entry }) => entry);
    const counterparts = fresh.every(isBareKcal) ? logged : logged.filter(isBareKcal);
    const isWholeDay = isAbout(intakeKcalOf(fresh), intakeKcalOf(counterparts));
    const foods = [...logged, ...fresh.filter((entry) => !isBareKcal(entry))];
    const hasParts = foods.length > 0 || offers.some(({ row }) => row.meal);

    return offers.map(({ row, entry }) => {
      // A row with no name may add up its meal or its day, except in the diary's own export.
      const mayAddUp = isBareKcal(entry) && !row.cells.periodRange && hasParts;
      const addsUp = mayAddUp && (!row.meal || foods.some((it) => it.periodId === entry.periodId));
      return { row, entry, doubt: isWholeDay || addsUp ? 'total' : undefined };
    });
  },
};

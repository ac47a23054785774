import { givenOrImplied } from '../../foods/implied-figures';
import { oneOf, QUANTITY, type Serving } from '../../foods/serving';
import { roundTo } from '../../numbers/numbers';
import { knownFigures, nutrientRange, NUTRIENTS, saltOfSodium } from '../../nutrients/nutrients';
import type { Nutrients } from '../../nutrients/nutrients';
import { PORTION_KCAL } from '../../own-foods/custom-food';
import { parseFigure } from '../cells/figure-text';
import { DECIMALS, detail, essential, figureOf, textOf, within, type Row } from '../rows/row';

const LABEL_MAX_LENGTH = 300;
const ANY_AMOUNT = { min: 0, max: 1e8, decimals: DECIMALS };
const ROW_KCAL = { ...PORTION_KCAL, decimals: DECIMALS };

/** How far a total may be from its portion's figure through the export's rounding alone. */
const roundingAt = (decimals: number) => 0.501 / 10 ** decimals;

/** The amount as a count of portions or of grams, which is how the diary's own export gives it. */
function countedServing(row: Row, totals: Nutrients): Serving | null {
  const grams = detail(row, 'portionGrams', { ...ANY_AMOUNT, min: 0.001 });
  const unit = grams && textOf(row.cells.unit) === 'g' ? 'gram' : 'portion';
  const quantity = within(figureOf(row, 'amount') ?? 1, QUANTITY[unit]);
  if (quantity === null) return null;

  const portions = grams && unit === 'gram' ? quantity / grams : quantity;

  const gives = (each: number | undefined, total: number, decimals: number) =>
    each !== undefined && Math.abs(each * portions - total) <= roundingAt(decimals);
  const perPortion = (total: number) => roundTo(total / portions, DECIMALS);

  const written = {
    kcal: detail(row, 'kcalEach', ANY_AMOUNT) ?? perPortion(totals.kcal),
    ...knownFigures((key) => detail(row, `${key}Each`, ANY_AMOUNT)),
  };
  const label = textOf(row.cells.portion);

  // A total that was changed in a spreadsheet wins over the portion's figure.
  const portion = {
    id: label,
    label,
    grams,
    kcal: gives(written.kcal, totals.kcal, 0) ? written.kcal : perPortion(totals.kcal),
    ...knownFigures((key) => {
      const total = totals[key];
      if (total === undefined) return null;

      const each = givenOrImplied(key, written, textOf(row.cells.name));
      return gives(each, total, NUTRIENTS[key].decimals) ? written[key] : perPortion(total);
    }),
  };
  return { portion, unit, quantity };
}

/** Other files give figures for all that was eaten, so that becomes one portion. */
function wholeServing(row: Row, totals: Nutrients): Serving {
  const amount = `${textOf(row.cells.amount)} ${textOf(row.cells.unit)}`.trim();
  const figure = amount ? parseFigure(amount, ',') : null;
  const isWeighed = figure && (figure.unit ?? row.cells.amount?.unit) === 'g';
  const grams = isWeighed ? within(figure.value, QUANTITY.gram) : null;
  if (grams) {
    const label = `${grams} g`;
    return { portion: { id: label, label, grams, ...totals }, unit: 'gram', quantity: grams };
  }

  const parts = [textOf(row.cells.portion), amount.replace(/\.0+\b/, '')];
  const label = parts.filter(Boolean).join(' × ').slice(0, LABEL_MAX_LENGTH);
  return oneOf({ id: label, label, grams: null, ...totals });
}

/** Its portion's label is empty if the file gives no amount. */
export function readServing(row: Row): Serving | null {
  const { kcalEach, totalKcal } = row.cells;
  // A row's figures are for all that was eaten, unless its total shows them to be for one piece.
  const value = Number(figureOf(row, 'kcal'));
  const count = (totalKcal && figureOf(row, 'amount')) ?? 1;
  const pieces = Math.abs(value * count - (figureOf(row, 'totalKcal') ?? NaN)) < 1 ? count : 1;
  // An exported row may hold twenty portions.
  const kcal = essential(row, 'kcal', kcalEach ? ANY_AMOUNT : ROW_KCAL, value * pieces);
  if (kcal === null) return null;

  const figures = knownFigures((key) => {
    const own = figureOf(row, key);
    const figure = own ?? (key === 'saltG' ? saltOfSodium(figureOf(row, 'sodium')) : null);
    const range = kcalEach ? ANY_AMOUNT : nutrientRange(key);
    return figure === null
      ? null
      : detail(row, own === null ? 'sodium' : key, range, figure * pieces);
  });
  const totals = { kcal, ...figures };
  return (kcalEach && countedServing(row, totals)) ?? wholeServing(row, totals);
}

import { givenOrImplied } from '../../foods/implied-figures';
import { oneOf, QUANTITY, type Serving } from '../../foods/serving';
import { roundTo } from '../../numbers/numbers';
import { knownFigures, NUTRIENTS, type Nutrients } from '../../nutrients/nutrients';
import { parseFigure } from '../cells/figure-text';
import { ANY_AMOUNT, DECIMALS, detailOf, measure, textOf, within, type Row } from './row';

const LABEL_MAX_LENGTH = 300;

/** How far a total may be from its portion's figure through the export's rounding alone. */
const roundingAt = (decimals: number) => 0.501 / 10 ** decimals;

/** The amount as a count of portions or of grams, which is how the diary's own export gives it. */
function countedServing(row: Row, totals: Nutrients): Serving | null {
  const grams = detailOf(row, 'portionGrams', { ...ANY_AMOUNT, min: 0.001 });
  const unit = grams && textOf(row, 'unit') === 'g' ? 'gram' : 'portion';
  const quantity = within(measure(row, 'amount') ?? 1, QUANTITY[unit]);
  if (quantity === null) return null;

  const portions = grams && unit === 'gram' ? quantity / grams : quantity;

  const gives = (each: number | undefined, total: number, decimals: number) =>
    each !== undefined && Math.abs(each * portions - total) <= roundingAt(decimals);
  const perPortion = (total: number) => roundTo(total / portions, DECIMALS);

  const written = {
    kcal: detailOf(row, 'kcalEach', ANY_AMOUNT) ?? perPortion(totals.kcal),
    ...knownFigures((key) => detailOf(row, `${key}Each`, ANY_AMOUNT)),
  };
  const label = textOf(row, 'portion');

  // A total that was changed in a spreadsheet wins over the portion's figure.
  const portion = {
    id: label,
    label,
    grams,
    kcal: gives(written.kcal, totals.kcal, 0) ? written.kcal : perPortion(totals.kcal),
    ...knownFigures((key) => {
      const total = totals[key];
      if (total === undefined) return null;

      const each = givenOrImplied(key, written, textOf(row, 'name'));
      return gives(each, total, NUTRIENTS[key].decimals) ? written[key] : perPortion(total);
    }),
  };
  return { portion, unit, quantity };
}

/** Other files give figures for all that was eaten, so that becomes one portion. */
function wholeServing(row: Row, totals: Nutrients): Serving {
  const amount = `${textOf(row, 'amount')} ${textOf(row, 'unit')}`.trim();
  const figure = amount ? parseFigure(amount, ',') : null;
  const isWeighed = figure && (figure.unit ?? row.columns.amount?.unit) === 'g';
  const grams = isWeighed ? within(figure.value, QUANTITY.gram) : null;
  if (grams) {
    const label = `${grams} g`;
    return { portion: { id: label, label, grams, ...totals }, unit: 'gram', quantity: grams };
  }

  const parts = [textOf(row, 'portion'), amount.replace(/\.0+\b/, '')];
  const label = parts.filter(Boolean).join(' × ').slice(0, LABEL_MAX_LENGTH);
  return oneOf({ id: label, label, grams: null, ...totals });
}

/** Its portion's label is empty if the file gives no amount. */
export const readServing = (row: Row, totals: Nutrients): Serving =>
  (row.columns.kcalEach && countedServing(row, totals)) ?? wholeServing(row, totals);

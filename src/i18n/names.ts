import { countedLabel } from '../core/amounts/counted-label';
import { isBareKcal } from '../core/entries/bare-kcal';
import { intakeKcalOf, type Helping } from '../core/entries/food-entry';
import { isBareWeight, type Food, type Portion } from '../core/foods/food';
import { gramsOf, oneOf, QUANTITY, type Serving } from '../core/foods/serving';
import type { Choice } from '../core/offers/offer';
import type { Period } from '../core/periods/period';
import type { DateRange } from '../core/time/dates';
import { formatKcal, formatNumber, joinDetails } from './format';
import type { Messages } from './translations';

export function periodName(period: Period | null, t: Messages): string {
  return period?.name ?? (period?.meal ? t.periods.meals[period.meal] : t.periods.other);
}

/** Every period and then Other, as choices. */
export const periodOptions = (periods: readonly Period[], t: Messages) =>
  [...periods, null].map((period) => ({ value: period?.id ?? null, label: periodName(period, t) }));

const gramsText = (grams: number | null) =>
  grams === null ? null : `${formatNumber(grams, 1)}\u00a0g`;

function countText({ portion: { label }, quantity }: Serving): string {
  if (quantity === 1) return label;
  return (
    countedLabel(label, quantity) ??
    `${label} × ${formatNumber(quantity, QUANTITY.portion.decimals)}`
  );
}

/** Beside a drink's volume, its weight would only be a second, slightly different number. */
const STATED_VOLUME = /(^|[（(・])[\d.,]+\s?ml/;

/** `茶碗1杯 · 150 g`, `茶碗1.5杯 · 225 g`, `350ml缶 × 2` or `180 g`. */
export function servingText(serving: Serving): string {
  const { portion, unit } = serving;
  const count = unit === 'portion' && !isBareWeight(portion) ? countText(serving) : '';

  return STATED_VOLUME.test(count) ? count : joinDetails(count, gramsText(gramsOf(serving)));
}

export const portionText = (portion: Portion) => servingText(oneOf(portion));

/** The small print under a helping's name. */
export const helpingText = (helping: Helping) =>
  joinDetails(helping.brand, !isBareKcal(helping) && servingText(helping));

/** `3 items · 520 kcal`. */
export const tallyText = (helpings: readonly Helping[], t: Messages) =>
  joinDetails(t.food.items(helpings.length), formatKcal(intakeKcalOf(helpings)));

/** A stand-in goes by the name of the product that was typed. */
export const foodName = ({ name, standsInFor }: Food) => standsInFor ?? name;

/** What a food is, and then whose figures it has and from when. */
export function sourceText(food: Food, t: Messages): string {
  const { name, gloss, brand, origin, correctedOn, standsInFor } = food;
  // Figures from the brand's own table name it as their source.
  const isBrandNamed = origin?.publisher === 'brand' && !correctedOn;

  return [
    standsInFor && t.sources.standIn(name),
    gloss,
    joinDetails(
      !isBrandNamed && brand,
      correctedOn
        ? t.sources.corrected(t.dates.dayWithYear(correctedOn))
        : origin && t.sources.origin(origin, brand),
      origin?.isDelisted && t.sections.delisted,
    ),
  ]
    .filter(Boolean)
    .join('\n');
}

export const choiceName = (choice: Choice, t: Messages) =>
  choice.kind === 'food' ? foodName(choice.food) : (choice.record?.name ?? t.meals.sameAsYesterday);

/** `Jan 5, 2027 – Feb 7, 2027`, or the one date. */
export const spanText = ({ from, to }: DateRange, { dates }: Messages) =>
  from === to
    ? dates.dayWithYear(from)
    : dates.between(dates.dayWithYear(from), dates.dayWithYear(to));

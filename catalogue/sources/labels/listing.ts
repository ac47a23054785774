import { brandFoodId } from '../../brands/brand-food-id';
import { kindOf } from '../../kinds/kind-of';
import { isBasisSize, per100Of, type Listing, type Serving } from '../../packs/pack';
import { readContents, type Contents } from '../../packs/wording/contents';
import { countLabel } from '../../packs/wording/counters';
import { splitPackName } from '../../packs/wording/pack-name';
import { readServing } from '../../packs/wording/serving';
import type { Amount } from '../../products/product';
import type { LabelRow } from './read-labels';

const BASIS_AMOUNTS: Record<string, Amount> = {
  '100g': { size: 100, unit: 'g' },
  '100ml': { size: 100, unit: 'ml' },
};

/** The size of a serving that is only counted, such as 1缶, where the pack's contents leave no doubt of it. */
function amountByContents(
  counted: string | undefined,
  contents: Contents,
  { name, figures }: LabelRow,
): Amount | null {
  const { unit, total, each, count, counter } = contents;
  if (!unit || !total || !counted) return null;
  if (counter && counted === countLabel(1, counter).ja) return { size: each ?? total, unit };

  // A bag may be one of several inside the pack, which the energy then gives away.
  const [least, most] = kindOf(name).kcalPer100g ?? (counted === '1缶' ? [0, Infinity] : [0, 0]);
  const { kcal } = per100Of(figures, total);
  const isWhole = !count && /^1(袋|缶|箱|パック)$/.test(counted) && kcal > least && kcal < most;
  return isWhole ? { size: total, unit } : null;
}

/** `100g当たり (1個の平均重量は30gです)` has the figures of 100 g, and the weight of a piece. */
function pieceBesideBasis(servingText: string): Serving | null {
  const [, aside = ''] = /^100 ?g\S* ?\((.*?)\)/.exec(servingText) ?? [];
  const { label, amount } = readServing(aside);
  return label && amount && { label, size: amount.size };
}

export function listingOf(row: LabelRow): Listing {
  const { barcode, brand, servingG, figures, asOf } = row;
  const { name, packText } = splitPackName(row.name);
  const [servingText = '', contentsText] = row.servingText.split(/ ?\(内容量 ?/);

  // A powder's name may end with its serving rather than its pack.
  const namesServing = servingText === '' && packText.startsWith('1食分');
  const contents = readContents(contentsText?.replace(/\)$/, '') ?? (namesServing ? '' : packText));
  const { label, amount: written } = readServing(namesServing ? packText : servingText);

  const piece = pieceBesideBasis(servingText);
  const amount =
    BASIS_AMOUNTS[piece ? '100g' : row.basis] ??
    (servingG ? { size: servingG, unit: 'g' as const } : written) ??
    amountByContents(label?.ja, contents, row);
  const isBasis = row.basis !== 'serving' || (!label && isBasisSize(amount?.size));

  return {
    id: barcode ? `jan:${barcode}` : brandFoodId(brand, 'jp', row.name),
    name,
    brandText: brand,
    barcode,
    origin: { publisher: 'brand', asOf, ...(row.isDelisted && { isDelisted: true }) },
    unit: amount?.unit ?? contents.unit ?? 'g',
    per100: amount && per100Of(figures, amount.size),
    serving: piece ?? (isBasis ? null : { label, size: amount?.size ?? null, figures }),
    contents,
  };
}

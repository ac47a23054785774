import type { Nutrients } from '../../../src/core/nutrients/nutrients';
import { bareWeight, ONE_SERVING, weighedPortion } from '../../catalogue-food';
import { plainText } from '../../names/tidy-text';
import { measuredPortion, type Product } from '../../products/product';
import { numberOf } from '../../tables/figure';
import type { DumpRow } from './read-dump';

const WHOLE_PACKAGE = { ja: '1パック', en: '1 package' };
const WHOLE_BOTTLE = { ja: '1本', en: '1 container' };
const BARE_VOLUME = { ja: '100 ml', en: '100 ml' };

/** A package above either is not finished at one sitting. */
const MAX_SITTING = { size: 700, kcal: 900 };

export function portionsOf(row: DumpRow, per100g: Nutrients): Product['portions'] {
  const isLiquid = /\d ?[mcd]?l\b/i.test(plainText(`${row.servingText} ${row.packageText}`));
  const unit = isLiquid ? 'ml' : 'g';

  const household = [
    { label: ONE_SERVING, size: numberOf(row.servingSize) ?? 0 },
    { label: isLiquid ? WHOLE_BOTTLE : WHOLE_PACKAGE, size: numberOf(row.packageSize) ?? 0 },
  ]
    // A serving of exactly 100 is the label's basis, copied into the wrong field.
    .filter(({ label, size }) => label !== ONE_SERVING || size !== 100)
    .filter(({ size }) => size >= 1 && size <= MAX_SITTING.size)
    .map(({ label, size }) => measuredPortion(label, { size, unit }, per100g))
    .filter(({ kcal }) => kcal <= MAX_SITTING.kcal);

  const basis = isLiquid
    ? { ...weighedPortion(BARE_VOLUME, 100, per100g), grams: null }
    : weighedPortion(bareWeight(100), 100, per100g);

  const [usual, ...others] = household;
  return usual ? [usual, ...others, basis] : [basis];
}

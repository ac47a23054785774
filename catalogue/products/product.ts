import type { Origin } from '../../src/core/foods/food';
import { roundTo } from '../../src/core/numbers/numbers';
import type { Nutrients } from '../../src/core/nutrients/nutrients';
import type { Localized } from '../../src/core/text/language';
import {
  weighedPortion,
  type CatalogueBrand,
  type CatalogueFood,
  type CataloguePortion,
} from '../catalogue-food';

/** One package of a food, as a register of barcodes lists it. */
export interface Product {
  id: string;
  name: string;
  brand: CatalogueBrand | null;
  market: CatalogueFood['market'];
  barcode: string | null;
  origin: Origin;
  /** For a liquid, per 100 ml. */
  per100g: Nutrients;
  /** The usual portion comes first. */
  portions: [CataloguePortion, ...CataloguePortion[]];
}

export interface Amount {
  size: number;
  unit: 'g' | 'ml';
}

/** A liquid's weight is unknown, so its portion has the volume in its label instead. */
export function measuredPortion(
  { ja, en }: Partial<Localized>,
  amount: Amount,
  per100g: Nutrients,
): CataloguePortion {
  const size = roundTo(amount.size, amount.size < 10 ? 2 : 0);
  if (amount.unit === 'g') return weighedPortion({ ja, en }, size, per100g);

  const label = {
    ja: ja && `${ja}（${size} ml）`.replace('）（', '・'),
    en: en && `${en} (${size} ml)`,
  };
  return { ...weighedPortion(label, size, per100g), grams: null };
}

export const monthOf = (isoDate: string) => /^\d{4}-\d\d/.exec(isoDate)?.[0] ?? null;

import type { Origin } from '../../src/core/foods/food';
import { knownFigures, type Nutrients } from '../../src/core/nutrients/nutrients';
import type { Localized } from '../../src/core/text/language';
import type { ProductLine } from '../brands/product-lines';
import type { BrandedRow } from '../brands/unify-brands';
import type { CatalogueBrand } from '../catalogue-food';
import type { Kind } from '../kinds/kinds';
import type { Amount } from '../products/product';
import type { Contents } from './wording/contents';

export interface Serving {
  /** `null` where the source gives only an amount. */
  label: Localized | null;
  /** In the pack's unit. */
  size: number | null;
  /** Where the source prints them for this serving. */
  figures?: Nutrients;
}

/** One pack of a Japanese product, as a source lists it. It has `per100`, a serving's figures or both. */
export interface Listing extends BrandedRow {
  id: string;
  englishName?: string;
  origin: Origin;
  unit: Amount['unit'];
  /** For 100 of the unit. */
  per100: Nutrients | null;
  serving: Serving | null;
  contents: Contents;
}

/** A listing, once it is known whose product it is and what kind of food. */
export interface Pack extends Listing {
  brand: CatalogueBrand | null;
  line?: ProductLine;
  kind: Kind;
}

export const isMakersOwn = ({ origin }: Listing) => origin.publisher === 'brand';

export const hasSize = ({ serving, contents }: Listing) =>
  serving !== null || contents.total !== null;

/** Labels give figures for 1, 10 or 100 g, so with no word for it such a size is no serving. */
export const isBasisSize = (size?: number) => size === 1 || size === 10 || size === 100;

export const ratioOf = (a: number, b: number) => Math.max(a / b, b / a);

export const per100Of = (figures: Nutrients, size: number): Nutrients => ({
  kcal: (figures.kcal * 100) / size,
  ...knownFigures((key) => figures[key] && (figures[key] * 100) / size),
});

/** Labels round, and recipes are adjusted, so one food's energy differs a little between packs. */
export const isAboutEqual = (kcal: number, otherKcal: number) =>
  Math.abs(kcal - otherKcal) <= 3 + 0.1 * kcal;

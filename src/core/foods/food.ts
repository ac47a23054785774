import type { Nutrients } from '../nutrients/nutrients';

/** One serving of a food, such as 茶碗1杯 or 並盛, with what that serving holds. */
export interface Portion extends Nutrients {
  label: string;
  /** `null` when the source gives no weight; the food then cannot be logged in grams. */
  grams: number | null;
}

/** Whose figures a food of the catalogue has. `brand` is the chain's or maker's own table. */
export const PUBLISHERS = [
  'mext',
  'recipe',
  'brand',
  'openFoodFacts',
  'fndds',
  'usdaBranded',
] as const;
export type Publisher = (typeof PUBLISHERS)[number];

export interface Origin {
  publisher: Publisher;
  /** `YYYY-MM-DD`, `YYYY-MM` or `YYYY`: as exactly as the source dates its figures, if it does. */
  asOf: string | null;
}

/** A food as the app shows it, already in the user's language. */
export interface Food {
  /** Made from the source's own key, so it survives a rebuild of the catalogue. */
  id: string;
  name: string;
  brand: string | null;
  source: 'bundled' | 'custom' | 'online';
  /** `null` for the user's own foods. */
  origin: Origin | null;
  /** The usual portion comes first. */
  portions: readonly [Portion, ...Portion[]];
}

/** The figures are computed from a typical recipe rather than measured. */
export const isEstimate = ({ origin }: Food) => origin?.publisher === 'recipe';

/** A portion such as "100 g", from a table that gives no household measure. */
export const isBareWeight = ({ label, grams }: Portion) => grams !== null && label === `${grams} g`;

/** One portion of a food keeps its label when its figures are edited, and its figures in translation. */
export const isSamePortion = (a: Portion, b: Portion) =>
  a.label === b.label || (a.grams === b.grams && a.kcal === b.kcal);

import type { Nutrients } from '../nutrients/nutrients';
import type { Market } from './market';
import { isBasisLabel, isEstimatedLabel } from './portion-label';

/** One serving of a food, such as 茶碗1杯 or 並盛, with what that serving holds. */
export interface Portion extends Nutrients {
  /**
   * Tells it from the food's other portions, in any language. It is the label in the source's own
   * language, which costs the catalogue no bytes, or `OWN_PORTION_ID`.
   */
  id: string;
  label: string;
  /** `null` when the source gives no weight; the food then cannot be logged in grams. */
  grams: number | null;
}

/** A custom food or a dish has one portion, which stays the same one however it is edited. */
export const OWN_PORTION_ID = 'own';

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
  /** Its seller has taken it off the list, although a packet may still be in a cupboard. */
  isDelisted?: true;
}

export const SHOP_KINDS = ['chain', 'store', 'maker'] as const;

/** A chain has one menu for each market, since its figures differ between them. */
export interface Shop {
  id: string;
  kind: (typeof SHOP_KINDS)[number];
  market: Market;
}

/** Where the server's catalogue has a food, so that the phone finds it in the same places. */
export interface Listing {
  /** Its names in both languages, their readings and its other spellings. */
  names: string[];
  brandNames: string[];
  shop: Shop | null;
  barcodes: string[];
}
export const DISH_PARTS = ['rice', 'noodles', 'soup'] as const;
export type DishPart = (typeof DISH_PARTS)[number];

/** A food as the app shows it, already in the user's language. */
export interface Food {
  /** Made from the source's own key, so it survives a rebuild of the catalogue. */
  id: string;
  name: string;
  brand: string | null;
  /** In English, what a Japanese name says, with romaji for the words that have no translation. */
  gloss?: string;
  /** On a result of search: the product that was typed, which the catalogue lacks. */
  standsInFor?: string;
  source: 'bundled' | 'custom' | 'online';
  /** `null` for the user's own foods. */
  origin: Origin | null;
  /** Only a food from the online lookup has it. */
  listing?: Listing;
  /** The day on which the user replaced its figures with those of its label. */
  correctedOn?: string;
  /** The ids by which the diary knows foods that have since been merged into this one. */
  formerIds?: readonly string[];
  /** The usual portion comes first. */
  portions: readonly [Portion, ...Portion[]];
  /** What can be left of the usual portion of a set meal, a bowl or a noodle dish. */
  parts?: Partial<Record<DishPart, Portion>>;
  /** It is weighed before it is cooked, and its name does not say so. */
  isRaw?: true;
}

export const idsOf = ({ id, formerIds = [] }: Food) => [id, ...formerIds];

/** The food with another of its portions as the usual one. */
export function withUsualPortion(food: Food, index: number): Food {
  const usual = food.portions[index] ?? food.portions[0];
  return { ...food, portions: [usual, ...food.portions.filter((other) => other !== usual)] };
}

/** A food that the user made, or that exists only as entries. */
export const userFood = (id: string, name: string, portion: Portion): Food => ({
  id,
  name,
  brand: null,
  source: 'custom',
  origin: null,
  portions: [portion],
});

/** The figures are computed from a typical recipe rather than measured. */
export const isEstimate = ({ origin }: Food) => origin?.publisher === 'recipe';

/** A portion such as "100 g", from a table that gives no household measure. */
export const isBareWeight = ({ label, grams }: Portion) => grams !== null && label === `${grams} g`;

/** Only the figures of 100 g or 100 ml are known, which is no amount that anyone eats. */
export const lacksServing = ({ portions: [usual] }: Food) => isBasisLabel(usual.label);

/** The label gives no size, so the catalogue took that of similar products and marked it. */
export const hasBorrowedServing = ({ portions: [usual] }: Food) => isEstimatedLabel(usual.label);

/** A few sources give several sizes of one food the same label. Their figures then join their ids. */
export function withDistinctIds(usual: Portion, others: readonly Portion[]): Food['portions'] {
  const all = [usual, ...others];
  const distinct = (portion: Portion) =>
    all.some((other) => other !== portion && other.id === portion.id)
      ? { ...portion, id: [portion.id, portion.grams, portion.kcal].join('/') }
      : portion;

  return [distinct(usual), ...others.map(distinct)];
}

/**
 * The food's portion that an entry's copy was made from. The copy's id may be a translated label,
 * if it dates from format 2 or came from the online lookup, or one that the source has reworded
 * since. It is then found by its label, or else by figures that no other portion has.
 */
export function findPortion({ portions }: Food, copy: Portion): Portion | undefined {
  const matches = [
    portions.filter(({ id }) => id === copy.id),
    portions.filter(({ label }) => label === copy.label),
    portions.filter(({ grams, kcal }) => grams === copy.grams && kcal === copy.kcal),
  ];
  return matches.find((found) => found.length === 1)?.[0];
}

/** An entry's own copy of its portion, and then the others in which its food comes today. */
export function portionChoices(food: Food | undefined, copy: Portion): Portion[] {
  const original = food && findPortion(food, copy);
  return [copy, ...(food?.portions.filter((portion) => portion !== original) ?? [])];
}

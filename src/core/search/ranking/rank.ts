import type { Market } from '../../foods/market';
import { leastBy } from '../../numbers/least-by';
import type { Phrase } from '../meanings/query';
import {
  BRAND_COST,
  FOOD_COST,
  LINE_COST,
  MATCH_COST,
  MAX_DOUBT_TO_LEAD,
  PHRASE_COST,
  PLACE_COST,
  PLACES,
  TIER_COST,
} from '../weights';
import { hasSameLetters } from '../words/fold';
import { namesIn, shownHeadOf, type SearchText } from '../words/search-text';
import { asksForBrand, withoutBrand } from './fit-brand';
import { fitOfFood, type PhraseFit } from './fit-food';

/** How likely a food is to be the one that was eaten, likeliest first. */
export const TIER = {
  custom: 0,
  staple: 1,
  everyday: 2,
  reference: 3,
  menu: 4,
  product: 5,
  /** Seldom what its name is typed for: a topping, a catering tray or a baby food. */
  marginal: 6,
  /** Named like another product of its brand, so that only its barcode finds it. */
  namesake: 7,
} as const;
export type Tier = (typeof TIER)[keyof typeof TIER];

/** All that search knows of a food. */
export interface Candidate<Item> extends SearchText {
  item: Item;
  tier: Tier;
  /** The sum of its `DOUBT`s. */
  doubt?: number;
  /** `null` for a food that is offered to everyone alike. */
  market: Market | null;
}

/** Who is searching. */
interface Person<Item> {
  home?: Market;
  /** How often they logged a food lately. */
  timesEaten?: (item: Item) => number | undefined;
}

export interface Hit<Item> extends PhraseFit {
  food: Candidate<Item>;
}

export const cheapest = <Item>(hits: readonly Hit<Item>[]) => leastBy(hits, (hit) => hit.cost);

function foodCost<Item>({ item, tier, doubt = 0, market }: Candidate<Item>, person: Person<Item>) {
  const timesEaten = person.timesEaten?.(item);
  if (timesEaten) return FOOD_COST.eaten + FOOD_COST.eatenTwiceAsOften * Math.log2(timesEaten);

  let cost = TIER_COST[tier] + doubt;
  if (market === null) return cost;

  if (market !== person.home) cost += FOOD_COST.otherMarket;
  if (tier === TIER.everyday) cost += FOOD_COST.listedBrand;
  if (tier === TIER.reference && market === 'jp') cost += FOOD_COST.noHouseholdPortion;
  return cost;
}

/** おにぎり 梅 leaves nothing of 梅おにぎり untyped, and must not follow a chain's おにぎり 梅. */
function fitOfPlainFood(food: Candidate<unknown>, fit: PhraseFit): PhraseFit {
  const { cost, phrase } = fit;
  if (cost - phrase.cost >= PLACE_COST.outsideName) return fit;

  const head = shownHeadOf(food);
  if (head.length !== phrase.letters.length) return fit;

  const isReordered = hasSameLetters(head, phrase.letters);
  return { ...fit, spells: 'head', cost: cost + (isReordered ? MATCH_COST.reordered : 0) };
}

function fitOfBrandsFood({ tier, market, brand }: Candidate<unknown>, fit: PhraseFit): PhraseFit {
  const { phrase, namesLine } = fit;
  const isProduct = tier === TIER.product && market === 'jp' && !namesLine;
  const isAskedFor = isProduct && Boolean(withoutBrand(phrase.text, namesIn(brand)));
  const isReadAloud = phrase.cost === PHRASE_COST.reading && !namesLine;

  const added =
    (isAskedFor ? BRAND_COST.withProduct : 0) + (isReadAloud ? MATCH_COST.readingInPart : 0);
  return added === 0 ? fit : { ...fit, cost: fit.cost + added };
}

/** Settles how far a fit counts as the food's exact name, which would make it lead. */
function fitAsName(food: Candidate<unknown>, fit: PhraseFit): PhraseFit {
  if (fit.spells === 'part')
    return (food.brand === '' ? fitOfPlainFood : fitOfBrandsFood)(food, fit);

  if ((food.doubt ?? 0) > MAX_DOUBT_TO_LEAD && !fit.namesLine) return { ...fit, spells: 'part' };

  // Nearly every plain word is some product's name, so it leads only with its brand or its line.
  const isDoubted = Boolean(food.doubt) || Boolean(food.lines);
  const isChance = isDoubted && !fit.namesLine && !asksForBrand(fit.phrase, food.brand);
  return isChance ? { ...fit, spells: 'part', namesProduct: fit.spells === 'name' } : fit;
}

export function findHits<Item>(
  candidates: readonly Candidate<Item>[],
  phrases: readonly Phrase[],
  person: Person<Item> = {},
): Hit<Item>[] {
  const hits: Hit<Item>[] = [];

  for (const food of candidates) {
    const isAbroad = food.market !== null && food.market !== person.home;
    const fit = fitOfFood(phrases, food, isAbroad ? LINE_COST.abroad : 0);
    if (!fit) continue;

    const { phrase, spells, standsInFor, namesLine, namesProduct, cost } = fitAsName(food, fit);
    hits.push({
      food,
      phrase,
      spells,
      standsInFor,
      namesLine,
      namesProduct,
      cost: cost + foodCost(food, person),
    });
  }
  return hits;
}

export const itemsOf = <Item>(hits: readonly Hit<Item>[]) => [
  ...new Set(hits.map((hit) => hit.food.item)),
];

/** Moves the brands' foods that repeat a name too often, qualifiers aside, to the end. */
function withRepeatsLast<Item>(hits: readonly Hit<Item>[]): Hit<Item>[] {
  const itemsByName = new Map<string, Set<Item>>();

  const firsts = hits.filter(({ food }) => {
    if (food.tier < TIER.menu) return true;

    const name = shownHeadOf(food);
    const items = itemsByName.get(name) ?? new Set();
    itemsByName.set(name, items.add(food.item));
    return items.size <= PLACES.perName;
  });
  return firsts.concat(hits);
}

/**
 * Each item once, by cost, with equal hits in their order. An exact name leads, along with the names
 * that only add a qualifier to it: "Mango, raw" need not follow a drink that is called Mango. Nor
 * need a line's product follow a chain that serves it.
 */
export function rank<Item>(hits: readonly Hit<Item>[]): Item[] {
  const byCost = withRepeatsLast([...hits].sort((a, b) => a.cost - b.cost));
  if (!hits.some((hit) => hit.spells === 'name')) return itemsOf(byCost);

  const leading = itemsOf(byCost.filter((hit) => hit.spells !== 'part' || hit.namesLine));
  return [...new Set([...leading.slice(0, PLACES.exactNames), ...itemsOf(byCost)])];
}

/** Ranks the hits, and lifts the best food that has no brand to near the top. */
export function rankWithPlainFood<Item>(hits: readonly Hit<Item>[]): Item[] {
  const ranked = rank(hits);
  const plain = rank(hits.filter((hit) => hit.food.brand === '')).slice(0, 1);
  return [...new Set([...ranked.slice(0, PLACES.beforePlainFood), ...plain, ...ranked])];
}

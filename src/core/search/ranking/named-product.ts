// Products cost so much that a chain's longer name passes them, even where their own was typed.
import { NAMED_PRODUCT_LEAD, PHRASE_COST } from '../weights';
import { asksForBrand } from './fit-brand';
import { cheapest, itemsOf, TIER, type Hit } from './rank';

const isNamedProduct = ({ food, phrase, namesLine, namesProduct, standsInFor }: Hit<unknown>) =>
  Boolean(namesLine ?? namesProduct) &&
  phrase.cost === PHRASE_COST.typed &&
  phrase.isTelling &&
  food.brand !== '' &&
  !standsInFor;

/** A table's food that has more to its name, or the item of a brand that was not asked for. */
function givesWayTo(product: Hit<unknown>, other: Hit<unknown>): boolean {
  const { food, phrase, spells, namesLine, cost } = other;
  if (food.tier < TIER.reference || namesLine || product.cost - cost > NAMED_PRODUCT_LEAD)
    return false;

  const isSameMarket = food.market === product.food.market;
  if (food.brand === '') return spells === 'part' && (isSameMarket || Boolean(product.food.lines));

  // A chain that serves ミニッツメイド オレンジ does not make it.
  const isServed = product.namesLine === true && food.tier === TIER.menu;
  const isWholeName = spells !== 'part' || other.namesProduct === true;
  const isAsWellNamed = isWholeName && phrase.cost <= PHRASE_COST.reading;
  return isSameMarket && (isServed || !isAsWellNamed) && !asksForBrand(phrase, food.brand);
}

/** Moves the product whose name or line was typed ahead of the foods that only resemble it. */
export function withNamedProductAhead<Item>(
  ranked: Item[],
  hits: readonly Hit<Item>[],
  timesEaten?: (item: Item) => number | undefined,
): Item[] {
  const product = cheapest(hits.filter(isNamedProduct));
  if (!product) return ranked;

  const hitsOf = (item: Item) => hits.filter(({ food }) => food.item === item);
  const before = ranked.slice(0, ranked.indexOf(product.food.item));
  const place = before.findIndex((item) => hitsOf(item).every((hit) => givesWayTo(product, hit)));
  if (place < 0) return ranked;

  const own = itemsOf(
    hits.filter(({ food }) => food.tier === TIER.custom || timesEaten?.(food.item)),
  );
  const leading = before.filter((item, at) => at < place || own.includes(item));
  return [...new Set([...leading, product.food.item, ...ranked])];
}

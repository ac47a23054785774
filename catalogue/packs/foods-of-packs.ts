import {
  compact,
  difference,
  groupBy,
  mapValues,
  partition,
  uniq,
  uniqBy,
  without,
} from 'es-toolkit';
import { TIER } from '../../src/core/search/ranking/rank';
import { DOUBT } from '../../src/core/search/weights';
import { readBrand } from '../brands/read-brand';
import { brandKey, type CatalogueFood } from '../catalogue-food';
import type { LeaveOut } from '../checks/left-out';
import { nameKey } from '../names/name-key';
import { inItsLanguage } from '../names/tidy-text';
import { doubtOf } from './doubt';
import { ownNamesOf } from './named-varieties';
import { isMakersOwn, type Pack } from './pack';
import { portionsOfRecipe } from './recipe-portions';
import { productsOf, type Recipe } from './recipes';
import { withOddServingsBehind, withRepeatsBehind } from './shared-names';
import { sizeLender, type SizeLender } from './sibling-sizes';
import { spellingsOf } from './spellings';

/** Where the barcode named another brand than the row did, the row's still finds the product. */
function writtenBrandOf({ brandText, brand }: Pack): string {
  const { name, known } = readBrand(brandText);
  return known.length > 0 || brandKey(brand).includes(nameKey(name)) ? '' : name;
}

function foodOf(recipe: Recipe, sizeFor: SizeLender, name = recipe[0].name) {
  const [first] = recipe;
  const { id, brand, line, kind, origin, englishName } = first;
  const portions = portionsOfRecipe(recipe, sizeFor);

  return {
    id,
    formerIds: without(uniq(recipe.map((pack) => pack.id)), id),
    tier: TIER.product,
    doubt: doubtOf(first, portions[0]),
    name: { ...(englishName && { en: englishName }), ...inItsLanguage(name) },
    readings: [],
    spellings: spellingsOf(first),
    keywords: compact([line?.food, writtenBrandOf(first)]),
    lines: line && [...line.names, ...ownNamesOf(first)],
    market: 'jp',
    brand,
    category: kind.category,
    barcodes: uniq(compact(recipe.map((pack) => pack.barcode))),
    origin,
    usesOdbl: !recipe.every(isMakersOwn),
    portions,
  } satisfies CatalogueFood;
}

/**
 * The first recipe is the product. Another is listed too if the maker gives it a size to tell it by.
 * Otherwise it is a namesake, which only its barcode finds.
 */
function foodsOfProduct(
  [shown, ...others]: readonly Recipe[],
  sizeFor: SizeLender,
): CatalogueFood[] {
  if (!shown) return [];

  const otherSizes = uniqBy([shown, ...others], ([first]) => first.contents.text)
    .slice(1)
    .filter(([first]) => isMakersOwn(first) && first.contents.text !== '');
  const [namesakes, unfindable] = partition(difference(others, otherSizes), (recipe) =>
    recipe.some((pack) => pack.barcode),
  );
  const food = foodOf(shown, sizeFor);

  return [
    { ...food, formerIds: [...food.formerIds, ...unfindable.flat().map(({ id }) => id)] },
    ...otherSizes
      .map((recipe) => foodOf(recipe, sizeFor, `${recipe[0].name} ${recipe[0].contents.text}`))
      .map((sized) => ({ ...sized, doubt: sized.doubt + DOUBT.spinOff })),
    ...namesakes.map((recipe) => ({ ...foodOf(recipe, sizeFor), tier: TIER.namesake })),
  ];
}

/** Lowers a line's doubts until its likeliest product has none, so that every line ranks alike. */
function withLinesLevelled(foods: readonly CatalogueFood[]): CatalogueFood[] {
  const lineOf = ({ brand, lines }: CatalogueFood) =>
    lines ? `${brandKey(brand)}:${lines[0]}` : '';
  const onSale = foods.filter(
    ({ lines, tier, origin }) => lines && tier === TIER.product && !origin.isDelisted,
  );
  const least = mapValues(groupBy(onSale, lineOf), (ofLine) =>
    Math.min(...ofLine.map(({ doubt = 0 }) => doubt)),
  );

  return foods.map((food) => ({
    ...food,
    doubt: Math.max((food.doubt ?? 0) - (least[lineOf(food)] ?? 0), 0),
  }));
}

/** One food for all the packs of a product, with their sizes and barcodes. */
export function foodsOfPacks(packs: readonly Pack[], leaveOut: LeaveOut): CatalogueFood[] {
  const products = productsOf(packs);
  const recipeCount = products.flat().length;
  const sizeFor = sizeLender(packs);
  const foods = products.flatMap((recipes) => foodsOfProduct(recipes, sizeFor));

  leaveOut('folded into another pack of the same food', packs.length - recipeCount);
  leaveOut(
    'named like a product with other figures, and without a barcode',
    recipeCount - foods.length,
  );
  return withRepeatsBehind(withOddServingsBehind(withLinesLevelled(foods)));
}

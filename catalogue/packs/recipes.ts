// Which packs are one food, and whose figures it has.
import { groupBy, orderBy } from 'es-toolkit';
import { lacksEnergy } from './false-zeros';
import { hasSize, isAboutEqual, isMakersOwn, type Pack } from './pack';
import { outlierFinder } from './pack-figures';
import { productKey } from './variety';

/** The packs of one product with one set of figures. The first is the one to believe. */
export type Recipe = [Pack, ...Pack[]];

const servingKcalOf = ({ serving, per100 }: Pack) =>
  serving?.figures?.kcal ?? (serving?.size && per100 ? (serving.size * per100.kcal) / 100 : null);

function isSameRecipe(first: Pack, other: Pack): boolean {
  const [kcal, otherKcal] = [servingKcalOf(first), servingKcalOf(other)];
  const isItsServing = (each?: number | null) =>
    kcal !== null && typeof each === 'number' && isAboutEqual(kcal, each);

  // The public may have entered the maker's serving as 100 g.
  if (isMakersOwn(first) && !isMakersOwn(other) && isItsServing(other.per100?.kcal)) return true;
  if (first.per100 && other.per100) return isAboutEqual(first.per100.kcal, other.per100.kcal);
  return isItsServing(otherKcal) || (otherKcal === null && !isMakersOwn(other));
}

/** The public often leaves the flavour out of a name, so that いろはす もも passes for the water. */
const mayBePlain = ({ kind, per100 }: Pack) => (per100?.kcal ?? 0) <= kind.maxPlainKcal;

/** The maker before the public, what is on sale before what was, and the newer before the older. */
const mostBelievedFirst = (packs: readonly Pack[]) =>
  orderBy(
    packs,
    [
      isMakersOwn,
      ({ origin }) => !origin.isDelisted,
      ({ origin }) => origin.asOf ?? '',
      hasSize,
      ({ englishName }) => !englishName,
    ],
    ['desc'],
  );

function recipesOfProduct(packs: readonly Pack[], isOutlier: (pack: Pack) => boolean): Recipe[] {
  const recipes: Recipe[] = [];
  for (const pack of packs) {
    const same = recipes.find(([first]) => isSameRecipe(first, pack));
    if (same) same.push(pack);
    else recipes.push([pack]);
  }

  // Of equally sure recipes, the one with the most packs, then one that is like its siblings, and
  // then the everyday size before the large.
  return orderBy(
    recipes,
    [
      ([first]) => isMakersOwn(first),
      ([first]) => !first.origin.isDelisted,
      ([first]) => (isMakersOwn(first) ? (first.origin.asOf ?? '') : ''),
      ([first]) => mayBePlain(first) && !lacksEnergy(first),
      (recipe) => recipe.some(hasSize),
      'length',
      ([first]) => !isOutlier(first),
      ([first]) => -(first.contents.total ?? 0),
    ],
    ['desc'],
  );
}

/** Each product's recipes, with the one to show first. */
export function productsOf(packs: readonly Pack[]): Recipe[][] {
  const ordered = mostBelievedFirst(packs);
  const isOutlier = outlierFinder(packs);
  const byBarcode = groupBy(ordered, ({ barcode, id }) => barcode ?? id);
  const listingsOf = ({ barcode, id }: Pack) => byBarcode[barcode ?? id] ?? [];

  // A barcode's other listings follow its best one, whatever they call it.
  const best = ordered.filter((pack) => listingsOf(pack)[0] === pack);
  return Object.values(groupBy(best, productKey)).map((ofProduct) =>
    recipesOfProduct(ofProduct, isOutlier).map((recipe) => recipe.flatMap(listingsOf) as Recipe),
  );
}

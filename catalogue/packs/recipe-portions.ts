import { compact, countBy, sortBy, uniqBy } from 'es-toolkit';
import type { MenuCategory } from '../../src/core/catalogue/menu-category';
import type { CataloguePortion } from '../catalogue-food';
import { isMakersOwn, type Pack } from './pack';
import { isBasis, isHelping, portionOf, portionsOf, sizeKey, sizeOf } from './portions';
import type { Recipe } from './recipes';
import type { SizeLender } from './sibling-sizes';

type Portions = [CataloguePortion, ...CataloguePortion[]];

const MAX_PORTIONS = 6;

/** Of a drink's sizes, the one that is bought most is the nearest to this. */
const COMMON_ML: Partial<Record<MenuCategory, number>> = { dairy: 200, alcohol: 350, drinks: 500 };

/** The public's row lends the maker's only its size, and only if the maker's figures can be scaled to it. */
function withFiguresOf(first: Pack, pack: Pack): Pack | null {
  if (isMakersOwn(pack)) return pack;
  if (!isMakersOwn(first)) return { ...pack, kind: first.kind, unit: first.unit };

  const { per100, kind, unit } = first;
  const size = pack.serving?.size;
  return per100 && { ...pack, per100, kind, unit, serving: size ? { label: null, size } : null };
}

/** All the packs' portions, the usual one first. Each has the barcodes of the packs that it suits. */
function listedPortions(recipe: Recipe): Portions {
  const [first] = recipe;
  const sized = compact(recipe.map((pack) => withFiguresOf(first, pack))).flatMap((pack) => {
    const [usual, ...others] = portionsOf(pack);
    return usual ? { pack, usual, others } : [];
  });

  const votes = countBy(sized, ({ usual }) => sizeKey(usual) ?? '');
  const commonMl = first.kind.isDrunk ? COMMON_ML[first.kind.category] : undefined;
  const ranked = sortBy(sized, [
    ({ usual }) => isBasis(usual),
    // A cracker that a source has weighed is surer than a bowl.
    ({ pack, usual }) => pack.kind.isEatenByPiece && isHelping(usual, pack),
    ({ pack }) => !isMakersOwn(pack),
    ({ usual }) => (commonMl ? Math.abs((sizeOf(usual) ?? commonMl) - commonMl) : 0),
    // One of many little bags in a large one is seldom what the product's name means.
    ({ pack, usual }) => usual.label.ja === '1袋' && (pack.contents.count ?? 1) > 1,
    ({ usual }) => -(votes[sizeKey(usual) ?? ''] ?? 0),
    ({ usual }) => -(sizeOf(usual) ?? 0),
  ]);

  // Where the maker gives a barcode's size, the public's for it is no further size.
  const packs = uniqBy(ranked, ({ pack }) => pack.barcode ?? pack.id).filter(
    ({ usual, others }, at) => at === 0 || !isBasis(usual) || others.length > 0,
  );
  const barcodesOf = (portion: CataloguePortion) =>
    compact(packs.map(({ pack, usual }) => sizeKey(usual) === sizeKey(portion) && pack.barcode));

  const all = [...packs.map(({ usual }) => usual), ...packs.flatMap(({ others }) => others)];
  return uniqBy(all, sizeKey)
    .filter((portion, at) => at === 0 || !isBasis(portion))
    .map((portion) => ({ ...portion, barcodes: barcodesOf(portion) }))
    .filter(({ barcodes }, at) => at < MAX_PORTIONS || barcodes.length > 0) as [
    CataloguePortion & { barcodes: string[] },
  ];
}

/** Where no pack gives more than 100 g, the size of the product's siblings leads. */
export function portionsOfRecipe(recipe: Recipe, sizeFor: SizeLender): Portions {
  const [first] = recipe;
  const [usual, ...others] = listedPortions(recipe);
  const lent = isBasis(usual) && portionOf(sizeFor(first), first);
  if (!lent) return [usual, ...others];

  const unlike = [{ ...usual, barcodes: [] }, ...others].filter(
    (each) => sizeKey(each) !== sizeKey(lent),
  );
  return [lent, ...unlike];
}

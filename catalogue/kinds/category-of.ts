// The part of its brand's menu in which a food is listed. A wrong guess costs little here.
import type { MenuCategory } from '../../src/core/catalogue/menu-category';
import { PRODUCT_LINES } from '../brands/product-lines';
import type { CatalogueFood } from '../catalogue-food';
import { kindOf, mentionedKindsIn, sureKindsIn } from './kind-of';
import { UNKNOWN_KIND, type Kind } from './kinds';

const SUSHI_CHAIN = /寿司|スシ|魚べい/;
const SIDE_AT_SUSHI_CHAIN = /揚|フライ|ポテト|天ぷら|天盛|おでん|フルーツ|蒸し$/;
const NO_SUSHI: readonly MenuCategory[] = ['sweets', 'drinks', 'alcohol'];

/** In a serving. */
const SAVOURY = { minSaltG: 0.5, minProteinG: 4 };
const SWEET = { maxSaltG: 0.9, minCarbG: 10, maxProteinPerCarb: 0.2, minFatG: 3 };

/** A shorter line's name is inside other words by chance. */
const RESOLD_DRINKS = PRODUCT_LINES.filter(
  ({ ja, food, isPlainWord }) => ja.length >= 4 && kindOf(food).isDrunk && !isPlainWord,
);

const MAIN_DISHES: readonly MenuCategory[] = ['riceDishes', 'noodles', 'sandwiches', 'setMeals'];

/** These mostly follow the name of another food: 豚しゃぶ ゆずポン酢, ジェラート チョコ, ココア 豆乳. */
const isFlavour = ({ category, isDrunk, leadsName }: Kind, isDish: boolean) =>
  category === 'seasonings' ||
  (category === 'dairy' && (isDish || (!isDrunk && !leadsName))) ||
  (category === 'snacks' && isDish);

const isAmong = (categories: readonly MenuCategory[]) => (kind: Kind) =>
  categories.includes(kind.category);

function sureKindOf(name: string, isDish: boolean): Kind | undefined {
  const sure = isDish ? sureKindsIn(name) : [kindOf(name)];
  const last = sure.findLast((kind) => kind !== UNKNOWN_KIND && !isFlavour(kind, isDish));
  // In カレー ハンバーグのせ, the meat is only the topping.
  if (last)
    return (last.category === 'dishes' ? sure.find(isAmong(MAIN_DISHES)) : undefined) ?? last;

  const resold = RESOLD_DRINKS.find(({ ja }) => name.includes(ja));
  return resold
    ? kindOf(resold.food)
    : sure.filter(isAmong(['dairy'])).find((kind) => !isFlavour(kind, false));
}

function likelyKindOf(name: string, isDish: boolean): Kind | undefined {
  const mentioned = mentionedKindsIn(name);
  return (
    mentioned.find(isAmong(['riceBalls', 'sushi'])) ??
    mentioned.findLast((kind) => !isFlavour(kind, isDish)) ??
    sureKindsIn(name).at(-1)
  );
}

function categoryByFigures({ portions: [usual] }: CatalogueFood): MenuCategory | undefined {
  const { proteinG = 0, fatG = 0, carbG = 0, saltG = 0 } = usual ?? {};
  const isSweet =
    saltG <= SWEET.maxSaltG &&
    carbG >= SWEET.minCarbG &&
    fatG >= SWEET.minFatG &&
    proteinG <= carbG * SWEET.maxProteinPerCarb;

  if (isSweet) return 'sweets';
  return saltG >= SAVOURY.minSaltG && proteinG >= SAVOURY.minProteinG ? 'dishes' : undefined;
}

export function categoryOf(food: CatalogueFood): MenuCategory {
  const { name, brand, category } = food;
  if (category && category !== 'other') return category;

  const text = name.ja ?? name.en ?? '';
  const isDish = brand?.kind === 'chain';
  const sure = sureKindOf(text, isDish);
  const named = (sure ?? likelyKindOf(text, isDish) ?? UNKNOWN_KIND).category;

  // There a fish's name alone is a plate of sushi.
  const mayBeTopping = sure ? named === 'dishes' : !NO_SUSHI.includes(named);
  if (mayBeTopping && SUSHI_CHAIN.test(brand?.name.ja ?? '') && !SIDE_AT_SUSHI_CHAIN.test(text))
    return 'sushi';

  // A restaurant's ショコラ is a dessert.
  if (isDish && named === 'snacks') return 'sweets';

  // A pack's figures may be those of 100 g of a sauce, so they tell nothing.
  const isUnsure = !category && (named === 'other' || named === 'seasonings');
  return (isUnsure ? categoryByFigures(food) : undefined) ?? named;
}

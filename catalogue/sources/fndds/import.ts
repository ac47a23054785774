import { sortBy } from 'es-toolkit';
import { foodKindOf } from '../../../src/core/foods/kinds/food-kind';
import { TIER } from '../../../src/core/search/ranking/rank';
import { weighedPortion, type CatalogueFood } from '../../catalogue-food';
import { withoutFaulty, withoutRepeats, type LeaveOut } from '../../checks/left-out';
import { faultPer100g } from '../../checks/plausibility';
import { nameKey } from '../../names/name-key';
import { plainText } from '../../names/tidy-text';
import { PRODUCTS, SPELLINGS } from './everyday-names';
import { FNDDS_ORIGIN, fnddsId } from './food-code';
import { measuresOf } from './portions';
import { readSurvey, type FnddsWorkbooks, type SurveyFood } from './read-survey';

/** The survey's marks for "not further specified" and "not specified", which the plain name says too. */
const UNSPECIFIED = /(,| or)? (NFS|NS as to fresh, frozen,? or canned|NS as to [^,]*)/g;

const RECIPE_PART = /\bas ingredient\b|\bfor use (with|on|in)\b/;
const SELDOM_MEANT = /^Baby Toddler |^Topping from |\bschool\b|diet frozen meal/;
const CHAIN_ITEM = /\((McDonalds|Burger King|Wendy'?s)\)/;

const nameOf = ({ description }: SurveyFood) => plainText(description).replace(UNSPECIFIED, '');

/** Kinds that go without saying, as in "Fish, tilapia". */
const IMPLIED_KIND = /^(Beef|Fish|Cheese|Bread|Pastry|Cookie|Candy|Nuts)$/;

/** The survey files pumpkin pie under "Pie, pumpkin". */
function spokenNamesOf(name: string): string[] {
  const [kind = '', variety, ...details] = name.split(', ');
  if (!variety || details.length > 0) return [];

  // Peanut butter is a food of its own, and not short for its cookie.
  const spoken = `${variety} ${kind}`;
  const isOtherFood = !['plate', foodKindOf(spoken)].includes(foodKindOf(variety));
  return IMPLIED_KIND.test(kind) && !isOtherFood ? [spoken, variety] : [spoken];
}

function faultOf({ description, per100g }: SurveyFood): string | null {
  if (RECIPE_PART.test(description)) return "a part of the survey's recipes";
  if (CHAIN_ITEM.test(description)) return "an estimate of a chain's item";
  return faultPer100g(per100g);
}

const foodOf = (food: SurveyFood): CatalogueFood => ({
  id: fnddsId(food.code),
  tier: SELDOM_MEANT.test(food.description) ? TIER.marginal : TIER.reference,
  name: { en: nameOf(food) },
  readings: [],
  spellings: [...spokenNamesOf(nameOf(food)), ...(SPELLINGS[nameOf(food)] ?? [])],
  keywords: [],
  products: PRODUCTS[nameOf(food)],
  market: 'us',
  brand: null,
  barcodes: [],
  origin: FNDDS_ORIGIN,
  portions: measuresOf(food.portions).map(({ label, grams }) =>
    weighedPortion(label, grams, food.per100g),
  ),
});

export async function importFndds(
  workbooks: FnddsWorkbooks | null,
  leaveOut: LeaveOut,
): Promise<CatalogueFood[]> {
  if (workbooks === null) return [];

  const foods = withoutFaulty(await readSurvey(workbooks), faultOf, leaveOut);
  const plainestFirst = sortBy(foods, [(food) => nameOf(food).length]);
  return withoutRepeats(plainestFirst, (food) => nameKey(nameOf(food)), leaveOut).map(foodOf);
}

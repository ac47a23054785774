// Why a food must be asked about although its name fits: the words said more, or too little.
import { splitAmount } from '../../amounts/typed-amount';
import { isCooksMeasure } from '../../amounts/unit-meanings';
import { isDrink } from '../../amounts/volumes';
import { isEstimate } from '../../foods/food';
import { foodKindOf } from '../../foods/kinds/food-kind';
import { kindWordsIn, plainSpelling, type NamedKind } from '../../foods/kinds/kind-words';
import { kcalOf } from '../../foods/serving';
import { nameOf } from '../division';
import { isSettled, type Finding } from '../finding';
import { isFamily, standsAlone } from '../japanese/dish-names';
import type { Match } from '../meal';
import { findNamed } from './named-food';
import { readNames } from './names';
import type { Reader } from './reader';

/** More letters than this before a name make another dish of it: チキンかあさん煮定食. */
const MAX_VARIETY_LENGTH = 7;

/** A food that adds less than both of these to another is only its flavour. */
const NOTICED = { kcal: 25, share: 0.15 };

/** Whether these folded letters name a food that would be missed beside the match. */
export async function isNoticedBeside(reader: Reader, name: string, match: Match) {
  if ((await readNames(reader, [name])).get(name) !== 'plain') return false;

  const [other] = (await findNamed(reader, name)).matches;
  const lostKcal = other && other.food?.id !== match.food?.id ? kcalOf(other.helping) : 0;
  return lostKcal > Math.max(NOTICED.kcal, kcalOf(match.helping) * NOTICED.share);
}

/** The 深谷 of 深谷ねぎ tells its kind, but the 明太子 of 明太子ごはん is a food that would go uncounted. */
async function losesFood(reader: Reader, { leftOver = '', matches: [match] }: Finding) {
  // What a dish is made of, as in 鮭の炊き込みご飯, takes the place of something in its recipe.
  if (!match || leftOver.length < 2 || leftOver.endsWith('の')) return false;

  return (
    leftOver.length > MAX_VARIETY_LENGTH ||
    isNoticedBeside(reader, leftOver.replace('たっぷり', ''), match)
  );
}

/** How the names of shops end, and the words for a style or a place. */
const SHOP_OR_STYLE =
  /(?:[屋家亭軒店堂庵苑園館房処や風製産式系の]|太郎|そば|うどん|ラーメン|寿司|珈琲|カフェ|ベーカリー|キッチン|マート|ストア|コンビニ|スーパー|[学社給]食|冷凍|市販|手作り|惣菜)$/;

/** An unknown word that stands apart before a dish may be a food of its own, unless it is a shop. */
async function losesWord(reader: Reader, text: string, { leftOver, matches: [match] }: Finding) {
  const { words, amount } = splitAmount(text);
  const [word = '', name] = words.split(' ');
  if (!match?.food || !name || leftOver !== nameOf(word) || SHOP_OR_STYLE.test(word)) return false;

  const isOrdered = isEstimate(match.food) || isFamily(name) || standsAlone(name);
  if (!isOrdered || reader.isRecipe || amount?.counts.some(isCooksMeasure)) return false;

  const alone = await findNamed(reader, word);
  return alone.namedBrand === null && !isSettled(alone);
}

/** Meat or fish would add more to a lighter dish than all that is in it. A soup has only a little. */
const MAX_LIGHT_DISH_KCAL = 100;
const HEARTY: readonly (NamedKind | undefined)[] = [
  'meat',
  'chicken',
  'sausage',
  'fish',
  'cheese',
  'avocado',
];

const isHearty = (name: string) =>
  kindWordsIn(plainSpelling(name)).some(({ kind }) => HEARTY.includes(kind));

/** 豚肉と大根の煮物 is much like 大根の煮物, but has several times its energy. */
function lacksFilling(words: string, { answers, matches: [match] }: Finding): boolean {
  if (answers !== 'nearly' || !match?.food || !isEstimate(match.food)) return false;

  const { name, portions } = match.food;
  const isLight = portions[0].kcal < MAX_LIGHT_DISH_KCAL && foodKindOf(name) !== 'soup';
  return isLight && isHearty(words) && !isHearty(name);
}

/** A maker sells its drink in these forms too, under the same name. */
const SPIN_OFF = /(?:ゼリー|jelly|パウダー|粉末)$/i;

/** Whether the product may be another form of the one that was meant, such as a yogurt's drink. */
function mayBeOtherForm(text: string, { isHabit, matches: [match, ...others] }: Finding): boolean {
  const food = match?.food;
  if (!food?.brand || isHabit) return false;
  if (food.standsInFor === undefined) {
    const [form] = SPIN_OFF.exec(food.name) ?? [];
    return form !== undefined && !text.includes(form) && foodKindOf(text) !== foodKindOf(food.name);
  }

  return (
    isDrink(food) &&
    others.some(({ food: other }) => other?.brand === food.brand && !isDrink(other))
  );
}

/** Each stands for dishes that are far apart. Hardly anyone means bare noodles by パスタ. */
const TOO_GENERAL =
  /^(?:パスタ|スパゲッ?ティー?|お?[肉魚]|麺類?|丼|定食|中華|おかず|デザート|お菓子)$/;

function isTooGeneral(
  { isRecipe }: Reader,
  text: string,
  { isHabit, isShopAlone }: Finding,
): boolean {
  const { words, amount } = splitAmount(text);
  if (isHabit) return false;
  if (isShopAlone) return amount === null;

  return TOO_GENERAL.test(words) && !isRecipe && !amount?.counts.some(isCooksMeasure);
}

export const leavesQuestion = async (reader: Reader, text: string, found: Finding) =>
  isTooGeneral(reader, text, found) ||
  lacksFilling(text, found) ||
  mayBeOtherForm(text, found) ||
  (await losesFood(reader, found)) ||
  losesWord(reader, text, found);

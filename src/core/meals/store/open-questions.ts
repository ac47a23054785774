// Why a food must be asked about although its name fits: the words said more, or too little.
import { splitAmount } from '../../amounts/typed-amount';
import { isCooksMeasure } from '../../amounts/unit-meanings';
import { isEstimate } from '../../foods/food';
import { foodKindOf } from '../../foods/kinds/food-kind';
import { kindWordsIn, plainSpelling, type NamedKind } from '../../foods/kinds/kind-words';
import { kcalOf } from '../../foods/serving';
import type { Finding } from '../finding';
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
  isTooGeneral(reader, text, found) || lacksFilling(text, found) || losesFood(reader, found);

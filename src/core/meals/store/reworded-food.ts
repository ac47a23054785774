// Other ways to put a food's words, for when search has no sound answer to them as they are.
import { stateIn } from '../../amounts/food-state';
import { isCountedIn, splitAmount } from '../../amounts/typed-amount';
import { isCooksMeasure, PACKS, PIECES } from '../../amounts/unit-meanings';
import { isEstimate, lacksServing } from '../../foods/food';
import { foodKindOf } from '../../foods/kinds/food-kind';
import { kindWordsIn, plainSpelling, type NamedKind } from '../../foods/kinds/kind-words';
import { gramsOf, kcalOf, nutrientIn } from '../../foods/serving';
import { withStandInId } from '../../foods/stand-in';
import { findById } from '../../offers/pantry-store';
import { addsToFood, changesFood, mayBeFlavour } from '../certainty';
import { isJapanese } from '../chatter';
import { nameOf } from '../division';
import { isFilledDish, isSubstitute } from '../japanese/dish-names';
import { plainerNamesOf } from '../japanese/plainer-names';
import { UNSWEETENED, withoutRemarks } from '../japanese/remarks';
import { doubted, matchOf } from '../match';
import type { Match } from '../meal';
import { findNamed, isAnswered, isSettled, type Finding } from './named-food';
import { readNames, standInFor } from './names';
import type { Reader } from './reader';

/** Gives a better finding than the one so far, or `null`. */
type Rewording = (reader: Reader, text: string, found: Finding) => Promise<Finding | null>;

/** Plain milk has nearly this much. */
const MAX_UNSWEETENED_CARB_SHARE = 0.05;

function isUnsweetened({ matches: [match] }: Finding): boolean {
  if (!match) return false;

  const carbG = nutrientIn(match.helping, 'carbG') ?? Infinity;
  return carbG <= (gramsOf(match.helping) ?? 0) * MAX_UNSWEETENED_CARB_SHARE;
}

const unremarked: Rewording = async (reader, text, found) => {
  const { words, amount } = splitAmount(text);
  const name = isSettled(found) ? words : withoutRemarks(words);
  if (name === words || name === '') return null;

  const bare = await findNamed(reader, name, amount);
  const lacksTopping = addsToFood(words, name) && Boolean(bare.leftOver);
  const isSound = bare.answers !== 'hardly' && !lacksTopping;
  return isSound && (!UNSWEETENED.test(words) || isUnsweetened(bare)) ? bare : null;
};

/** The 鮭 of 鮭 生 100g finds the grilled one, since the raw one is named 生鮭. */
const uncooked: Rewording = async (reader, text, found) => {
  if (found.matches[0]?.doubt !== 'state' || stateIn(text) !== 'raw') return null;

  const { words, amount } = splitAmount(text);
  const raw = await findNamed(reader, `生${words}`, amount);
  return isSettled(raw) && raw.matches[0]?.doubt === null ? raw : null;
};

const HOME_DISH = /^([^と]+)と([^と]+?)(?=の[^こ])/;

/** なすと豚肉の炒め物 is the list's 豚肉となすの炒め物, although a shop may sell one by that very name. */
const reordered: Rewording = async (reader, text, found) => {
  const { words, amount } = splitAmount(text);
  if (!HOME_DISH.test(words) || (found.answers === 'name' && !found.isUnasked)) return null;

  const plain = await findNamed(reader, words.replace(HOME_DISH, '$2と$1'), amount);
  return isAnswered(plain) && plain.matches[0]?.food?.brand === null ? plain : null;
};

/** A bar's glass of 八海山 has no volume, but the sake that stands in for it does. */
const asStandIn: Rewording = async (reader, text, { matches }) => {
  const { words, amount } = splitAmount(text);
  const { food, doubt } = matches[0] ?? {};
  if (!food?.brand || doubt !== 'unit' || !amount) return null;
  // Its packs and pieces are of its own size.
  if (isCountedIn(amount, ['any', ...PACKS, ...PIECES])) return null;

  const id = await standInFor(reader, nameOf(withoutRemarks(words)));
  const [plain] = id ? await findById(reader.pantry, [id]) : [];
  const match = plain && matchOf(withStandInId({ ...plain, standsInFor: words }), amount, reader);
  return match?.doubt === null
    ? { matches: [match, ...matches], answers: 'name', namedBrand: null }
    : null;
};

/** Where the words' own food is missing or cannot be measured so, the plain food that they name. */
const plainer: Rewording = async (reader, text, found) => {
  const { food, doubt = 'food' } = found.matches[0] ?? {};
  const { words, amount } = splitAmount(text);
  // A listed food is one of its own, as 麻婆豆腐 is.
  const isVariety = food?.brand !== null || lacksServing(food);
  const mayBePlainer =
    (doubt === 'food' || (isVariety && (doubt === 'unit' || doubt === 'wild'))) &&
    !(food?.brand && isSettled(found)) &&
    found.namedBrand === null &&
    !(doubt === 'food' && food?.name.startsWith(`${words} `)) &&
    !isSubstitute(words) &&
    isJapanese(words);
  if (!mayBePlainer || changesFood(words, '') || mayBeFlavour(words) || isFilledDish(words))
    return null;

  const endings = plainerNamesOf(words);
  const names = await readNames(
    reader,
    endings.map(({ name }) => name),
  );
  const ending = endings.find(({ name }) => names.get(name) === 'plain');
  const plain = ending && (await findNamed(reader, ending.name, amount));
  return plain?.matches[0]?.doubt === null ? { ...plain, leftOver: ending?.leftOver } : null;
};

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
const withNothingLost: Rewording = async (reader, _, found) => {
  const { leftOver, matches } = found;
  const [match] = matches;
  // What a dish is made of, as in 鮭の炊き込みご飯, takes the place of something in its recipe.
  if (!match || !leftOver || leftOver.length < 2 || leftOver.endsWith('の')) return null;

  const isLost =
    leftOver.length > MAX_VARIETY_LENGTH ||
    (await isNoticedBeside(reader, leftOver.replace('たっぷり', ''), match));
  return isLost ? { ...found, matches: matches.map(doubted) } : null;
};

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
const TOO_GENERAL = /^(?:パスタ|スパゲッ?ティー?|お?[肉魚]|麺類?|丼|定食|中華|おかず)$/;

function askedIfOpen({ isRecipe }: Reader, text: string, found: Finding): Finding {
  const { words, amount } = splitAmount(text);
  const isIngredient = isRecipe || amount?.counts.some(isCooksMeasure);
  const isOpen =
    (TOO_GENERAL.test(words) && !isIngredient && !found.isHabit) || lacksFilling(words, found);
  return isOpen ? { ...found, matches: found.matches.map(doubted) } : found;
}

export async function findReworded(reader: Reader, text: string): Promise<Finding> {
  let found = await findNamed(reader, text);
  for (const rewording of [unremarked, uncooked, reordered, asStandIn, plainer, withNothingLost])
    found = (await rewording(reader, text, found)) ?? found;

  return askedIfOpen(reader, text, found);
}

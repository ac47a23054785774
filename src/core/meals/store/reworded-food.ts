// Other ways to put a food's words, for when search has no sound answer to them as they are.
import { stateIn } from '../../amounts/food-state';
import { isCountedIn, splitAmount } from '../../amounts/typed-amount';
import { PACKS, PIECES } from '../../amounts/unit-meanings';
import { lacksServing } from '../../foods/food';
import { gramsOf, nutrientIn } from '../../foods/serving';
import { withStandInId } from '../../foods/stand-in';
import { findById } from '../../offers/pantry-store';
import { addsToFood, changesFood, mayBeFlavour } from '../certainty';
import { isJapanese } from '../chatter';
import { nameOf } from '../division';
import { inDoubt, isAnswered, isSettled, type Finding } from '../finding';
import { isFilledDish, isSubstitute } from '../japanese/dish-names';
import { UNSWEETENED, withoutRemarks } from '../japanese/remarks';
import { matchOf } from '../match';
import { findPlainer, madeFromMix, unpacked } from './home-dish';
import { findNamed } from './named-food';
import { standInFor } from './names';
import { leavesQuestion } from './open-questions';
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

/** A size stays among the words in case it is part of a name, but "sukiya mini gyudon" has none such. */
const unsized: Rewording = async (reader, text, found) => {
  const { words, amount } = splitAmount(text);
  const size = amount?.sizes.find((each) => each.text.length > 1 && words.includes(each.text));
  if (!size || isAnswered(found)) return null;

  const bare = await findNamed(reader, words.replace(size.text, ''), amount);
  return isSettled(bare) ? bare : null;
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
  const { words } = splitAmount(text);
  // A plain food with a portion, as 麻婆豆腐 is, is no variety of another.
  const isVariety = food?.brand !== null || lacksServing(food);
  const isUnfit = doubt === 'food' || (isVariety && (doubt === 'unit' || doubt === 'wild'));

  const lacksOnlyFlavour = doubt === 'food' && food?.name.startsWith(`${words} `) === true;
  const isOfBrand = found.namedBrand !== null || (food?.brand !== null && isSettled(found));
  if (!isUnfit || isOfBrand || lacksOnlyFlavour || !isJapanese(words)) return null;
  if (changesFood(words, '') || mayBeFlavour(words) || isFilledDish(words) || isSubstitute(words))
    return null;

  return findPlainer(reader, text);
};

const REWORDINGS = [
  unremarked,
  unsized,
  uncooked,
  reordered,
  asStandIn,
  plainer,
  unpacked,
  madeFromMix,
];

export async function findReworded(reader: Reader, text: string): Promise<Finding> {
  let found = await findNamed(reader, text);
  for (const rewording of REWORDINGS) found = (await rewording(reader, text, found)) ?? found;

  return (await leavesQuestion(reader, text, found)) ? inDoubt(found) : found;
}

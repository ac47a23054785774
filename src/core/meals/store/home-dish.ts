// Where a dish's name finds a maker's packet, the dish of the list is likelier meant.
import { splitAmount, type TypedCount } from '../../amounts/typed-amount';
import { SERVED_IN } from '../../amounts/unit-meanings';
import { isEstimate } from '../../foods/food';
import { foodKindOf } from '../../foods/kinds/food-kind';
import { kindWordsIn, plainSpelling } from '../../foods/kinds/kind-words';
import { changesFood } from '../certainty';
import { inDoubt, type Finding } from '../finding';
import { plainerNamesOf } from '../japanese/plainer-names';
import type { Match } from '../meal';
import { isHomeDish, isMixFor } from '../packets';
import { findNamed } from './named-food';
import { readNames } from './names';
import type { Reader } from './reader';

const NAMES_MIX = /[素用]|のもと|ル[ウー]|ソース|ミックス|ふりかけ/;

/** A lighter weight is of the mix itself. */
const MIN_DISH_G = 100;

const measuresDish = ({ unit, quantity }: TypedCount) =>
  unit === 'gram' ? quantity >= MIN_DISH_G : [...SERVED_IN, 'riceBowl', 'share'].includes(unit);

/** Bare rice or pasta would lose what the packet has in it. */
const isListedDish = ({ food }: Match) =>
  food !== null && (isEstimate(food) || !['rice', 'pasta'].includes(foodKindOf(food.name)));

/** The plain food of which the words name a variety: 四川麻婆豆腐 is a 麻婆豆腐. */
export async function findPlainer(reader: Reader, text: string): Promise<Finding | null> {
  const { words, amount } = splitAmount(text);
  const endings = plainerNamesOf(words);
  const names = await readNames(
    reader,
    endings.map(({ name }) => name),
  );
  const ending = endings.find(({ name }) => names.get(name) === 'plain');
  const plain = ending && (await findNamed(reader, ending.name, amount));
  return plain?.matches[0]?.doubt === null ? { ...plain, leftOver: ending?.leftOver } : null;
}

/** With no maker named, 黒酢酢豚 is a plate of 酢豚, and not the one small packet of that name. */
export async function unpacked(reader: Reader, text: string, found: Finding) {
  const food = found.matches[0]?.food;
  if (!food || !found.isPacket || !found.isUnasked || !isHomeDish(food.name)) return null;
  if (food.standsInFor !== undefined || changesFood(splitAmount(text).words, '')) return null;

  const plain = await findPlainer(reader, text);
  const [dish] = plain?.matches ?? [];
  return plain && dish && isListedDish(dish)
    ? { ...plain, matches: [dish, ...found.matches] }
    : null;
}

/** Nobody eats a roux by itself, but what was cooked with it is only a guess. */
export async function madeFromMix(reader: Reader, text: string, found: Finding) {
  const food = found.matches[0]?.food;
  const { words, amount } = splitAmount(text);
  if (!food || !isMixFor(words, food) || reader.isRecipe || found.isHabit) return null;
  if (NAMES_MIX.test(words) || amount?.counts.every(measuresDish) === false) return null;

  // The dish follows the maker's name, or ends the product's.
  const dish =
    words.split(' ').slice(1).find(isHomeDish) ?? kindWordsIn(plainSpelling(words))[0]?.sound;
  const dishes = dish ? (await findNamed(reader, dish, amount)).matches : [];
  const guesses = dishes.filter(({ helping }) => helping.brand === null).slice(0, 1);
  return inDoubt({ ...found, matches: [...guesses, ...found.matches] });
}

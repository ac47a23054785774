// A food's words with a note in brackets.
import { splitAmount } from '../../amounts/typed-amount';
import { isCooksMeasure } from '../../amounts/unit-meanings';
import { takeOffPart } from '../../amounts/words/part-words';
import { changesFood } from '../certainty';
import { nameOf } from '../division';
import { inDoubt, isSettled, type Finding } from '../finding';
import { isOnlyAmount } from '../japanese/clauses';
import { isIngredient } from '../japanese/dish-names';
import { withoutRemarks } from '../japanese/remarks';
import { areFarApart } from '../match';
import { findNamed } from './named-food';
import { isNoticedBeside } from './open-questions';
import type { Reader } from './reader';
import { findReworded } from './reworded-food';

const NOTE = /\(([^()]*)\)/g;
const MAX_NOTED_FOODS = 4;
const OR_ELSE =
  /^(?:または|又は|もしくは|なければ)、?|(?:でも?(?:可|よい|良い|代用)|など|等|、).*/g;

/** The honey of ヨーグルト(はちみつ、バナナ) would go uncounted. The tofu of 味噌汁(豆腐) is in its recipe. */
async function addsFood(reader: Reader, note: string, { matches: [match] }: Finding) {
  for (const name of note.split(/[、,・ と]/, MAX_NOTED_FOODS)) {
    const { words } = splitAmount(name);
    if (match && !isIngredient(words) && (await isNoticedBeside(reader, nameOf(words), match)))
      return true;
  }
  return false;
}

/** A note in brackets may pick the food, as (皮なし) does, be another name for it, or be for the cook. */
export async function findNoted(reader: Reader, text: string): Promise<Finding> {
  if (!text.includes('(')) return findReworded(reader, text);

  const counts = splitAmount(text.replace(NOTE, ' ')).amount?.counts ?? [];
  // 1丁(400g) is made exact by its note. 100g(150gでも) and 大さじ2(お好みで) need none.
  const addsToAmount = (note: string) =>
    isOnlyAmount(note) &&
    (counts.length === 0 || (!/好み|適/.test(note) && counts.every(({ unit }) => unit !== 'gram')));
  const notes = Array.from(text.matchAll(NOTE), ([, note = '']) => note).filter(
    (note) => !addsToAmount(note),
  );
  const plain = notes.reduce((soFar, note) => soFar.replace(`(${note})`, ' '), text);
  const [note] = notes;
  if (note === undefined || takeOffPart(`${plain.trim()} ${note}`))
    return findReworded(reader, text);

  if (withoutRemarks(note) === '') return findReworded(reader, text.replace(NOTE, ' $1 ').trim());

  const { words, amount } = splitAmount(plain);
  const whole = await findNamed(
    reader,
    plain.replace(words, () => `${words} ${note}`),
  );
  if (isSettled(whole) && !/\d/.test(note) && !whole.matches[0]?.doubt) return whole;

  const bare = await findReworded(reader, plain);
  // バナナ(乾) has no portion of its own, but is far from a fresh one.
  const [noted, fresh] = [whole.matches[0], bare.matches[0]];
  if (whole.answers === 'name' && noted && fresh && areFarApart(noted, fresh)) return whole;

  const isChanged =
    changesFood(note.replace(/[\dを]/g, ''), '') ||
    (!reader.isRecipe &&
      !counts.some(isCooksMeasure) &&
      bare.answers !== 'hardly' &&
      (await addsFood(reader, note, bare)));
  if (isChanged) return inDoubt(bare);
  if (bare.answers !== 'hardly') return bare;

  const renamed = await findNamed(reader, note.replace(OR_ELSE, ''), amount);
  return renamed.answers === 'name' && note.length > 1 ? renamed : bare;
}

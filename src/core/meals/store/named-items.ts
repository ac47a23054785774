import { splitAmount } from '../../amounts/typed-amount';
import { isCooksMeasure } from '../../amounts/unit-meanings';
import { takeOffPart } from '../../amounts/words/part-words';
import { changesFood } from '../certainty';
import { nameOf } from '../division';
import { isOnlyAmount } from '../japanese/clauses';
import { isIngredient } from '../japanese/dish-names';
import { withoutRemarks } from '../japanese/remarks';
import { doubted } from '../match';
import type { MealItem } from '../meal';
import { findNamed, isSettled, type Finding } from './named-food';
import { outrightItems } from './outright';
import type { Reader } from './reader';
import { findReworded, isNoticedBeside } from './reworded-food';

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
async function findNoted(reader: Reader, text: string): Promise<Finding> {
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
  const isChanged =
    changesFood(note.replace(/[\dを]/g, ''), '') ||
    (!reader.isRecipe &&
      !counts.some(isCooksMeasure) &&
      bare.answers !== 'hardly' &&
      (await addsFood(reader, note, bare)));
  if (isChanged) return { ...bare, matches: bare.matches.map(doubted) };
  if (bare.answers !== 'hardly') return bare;

  const renamed = await findNamed(reader, note.replace(OR_ELSE, ''), amount);
  return renamed.answers === 'name' && note.length > 1 ? renamed : bare;
}

/** A shop that was named, or whose item was. */
export interface Shop {
  brand: string;
  isNamed: boolean;
}

export function shopOf({ namedBrand, matches: [match] }: Pick<Finding, 'namedBrand' | 'matches'>) {
  const itsBrand = match?.food?.origin?.publisher === 'brand' && !match.doubt && match.food.brand;
  const brand = namedBrand ?? itsBrand;
  return brand ? { brand, isNamed: namedBrand !== null } : null;
}

/** After マックのバーガー, ナゲット is that chain's too. After ビッグマック, only what has a size is: ポテトM. */
export async function findAt(reader: Reader, text: string, { brand, isNamed }: Shop) {
  const { words, amount } = splitAmount(text);
  const hasSize = (amount?.sizes.length ?? 0) > 0;
  if (!isNamed && !hasSize) return null;

  const query = `${brand.replace(/ ?[(（].*/, '')} ${hasSize ? words : text}`;
  const found = await (hasSize ? findNamed(reader, query, amount) : findNoted(reader, query));
  const isSized = hasSize && found.answers === 'kind' && !found.matches[0]?.doubt;
  return (found.answers === 'name' || isSized) && isSettled(found) && found.namedBrand === brand
    ? found
    : null;
}

/** An item for each of these texts, or several for a saved meal. */
export async function readNamedItems(
  reader: Reader,
  texts: readonly string[],
): Promise<MealItem[]> {
  const items: MealItem[] = [];
  let shop: Shop | null = null;

  for (const text of texts) {
    const outright = outrightItems(reader, text);
    if (outright) {
      items.push(...outright);
      continue;
    }
    const found: Finding =
      (shop && (await findAt(reader, text, shop))) ?? (await findNoted(reader, text));
    if (!reader.isRecipe && (found.namedBrand || !shop)) shop = shopOf(found);
    items.push({ text, matches: found.matches });
  }
  return items;
}

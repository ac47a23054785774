import { splitAmount } from '../../amounts/typed-amount';
import { takeOffPart } from '../../amounts/words/part-words';
import { lacksServing } from '../../foods/food';
import { changesFood, mayBeFlavour } from '../certainty';
import { isOnlyAmount } from '../japanese/clauses';
import { isFilledDish } from '../japanese/dish-names';
import { plainerNamesOf } from '../japanese/plainer-names';
import { doubted } from '../match';
import type { MealItem } from '../meal';
import { findNamed, isAnswered, type Finding } from './named-food';
import { readNames } from './names';
import { outrightItems } from './outright';
import type { Reader } from './reader';

/** Where the words' own food is missing or cannot be measured so, the plain food that they name. */
async function findPlainly(reader: Reader, text: string): Promise<Finding> {
  const found = await findNamed(reader, text);
  const { food, doubt = 'food' } = found.matches[0] ?? {};
  const { words } = splitAmount(text);
  // A listed food is one of its own, as 麻婆豆腐 is.
  const isVariety = food?.brand !== null || lacksServing(food);
  const mayBePlainer =
    (doubt === 'food' || (isVariety && (doubt === 'unit' || doubt === 'wild'))) &&
    found.namedBrand === null &&
    text.includes(words);
  if (!mayBePlainer || changesFood(words, '') || mayBeFlavour(words) || isFilledDish(words))
    return found;

  const plainer = plainerNamesOf(words);
  const names = await readNames(reader, plainer);
  const name = plainer.find((each) => names.get(each) === 'plain');
  const plain =
    name === undefined ? found : await findNamed(reader, text.replace(words, `${name} `));
  return plain.matches[0]?.doubt === null ? plain : found;
}

const NOTE = /\(([^()]*)\)/g;
const OR_ELSE =
  /^(?:または|又は|もしくは|なければ)、?|(?:でも?(?:可|よい|良い|代用)|など|等|、).*/g;

/** A note in brackets may pick the food, as (皮なし) does, be another name for it, or be for the cook. */
async function findNoted(reader: Reader, text: string): Promise<Finding> {
  if (!text.includes('(')) return findPlainly(reader, text);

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
    return findPlainly(reader, text);

  const { words } = splitAmount(plain);
  const whole = await findNamed(
    reader,
    plain.replace(words, () => `${words} ${note}`),
  );
  if (isAnswered(whole) && !/\d/.test(note) && !whole.matches[0]?.doubt) return whole;

  const bare = await findPlainly(reader, plain);
  if (changesFood(note.replace(/\d/g, ''), ''))
    return { ...bare, matches: bare.matches.map(doubted) };
  if (bare.answers !== 'hardly') return bare;

  const renamed = await findNamed(
    reader,
    plain.replace(words, () => note.replace(OR_ELSE, '')),
  );
  return renamed.answers === 'name' && note.length > 1 ? renamed : bare;
}

/** After マックのバーガー, ポテトM is that chain's too. */
async function findAt(reader: Reader, text: string, brand: string | null): Promise<Finding> {
  if (brand === null) return findNoted(reader, text);

  const atBrand = await findNoted(reader, `${brand.replace(/ ?[(（].*/, '')} ${text}`);
  const hasSize = (splitAmount(text).amount?.sizes.length ?? 0) > 0;
  const isTheirs = atBrand.answers === 'name' || (hasSize && atBrand.answers === 'kind');
  return isTheirs && atBrand.namedBrand === brand ? atBrand : findNoted(reader, text);
}

/** An item for each of these texts, or several for a saved meal. */
export async function readNamedItems(
  reader: Reader,
  texts: readonly string[],
): Promise<MealItem[]> {
  const items: MealItem[] = [];
  let brand: string | null = null;

  for (const text of texts) {
    const outright = outrightItems(reader, text);
    if (outright) {
      items.push(...outright);
      continue;
    }
    const { matches, namedBrand }: Finding = await findAt(
      reader,
      text,
      reader.isRecipe ? null : brand,
    );
    brand = namedBrand ?? brand;
    items.push({ text, matches });
  }
  return items;
}

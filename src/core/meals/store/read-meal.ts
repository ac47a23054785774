import { familiarity, type Pantry } from '../../offers/pantry-store';
import { foldWidth } from '../../text/characters';
import { isJapanese, withoutChatter } from '../chatter';
import { nameOf } from '../division';
import { namesMore } from '../english/description';
import { phrasesOf, type FoodPhrase } from '../english/phrases';
import { isJapaneseDish } from '../english/word-kinds';
import { clausesOf } from '../japanese/clauses';
import { isAsking, MEAL_LIMITS, type MealItem, type MealReading, type Refusal } from '../meal';
import { ingredientLines } from '../recipe-text';
import { sittingsOf } from '../when';
import { isOneEnglishName, phrasesOfList, readDescribedItems } from './english-meal';
import { divideClauses } from './japanese-meal';
import { readNamedItems } from './named-items';
import { findNoted } from './noted-food';
import { outrightItems } from './outright';
import type { Reader } from './reader';

export interface MealRequest extends Pick<Reader, 'servingLabel' | 'kcalName'> {
  text: string;
  periodId?: number | null;
  /** Gives no items for one food's name and amount, which a list of results answers better. */
  skipsOneFood?: boolean;
}

const readerOf = (
  pantry: Pantry,
  { periodId = null, servingLabel, kcalName }: MealRequest,
): Reader => ({
  pantry,
  habits: pantry.habits,
  eaten: familiarity(pantry),
  periodId,
  servingLabel,
  kcalName,
  isRecipe: false,
});

const isTooLong = (text: string) => text.length > MEAL_LIMITS.characters;

/** Left as they are, 1½ would be normalised to 11⁄2, and a list's ② to a count. */
const plainWidth = (text: string) =>
  foldWidth(text.replace(/(?<=\d)(?=[¼-¾⅐-⅞])/g, ' ').replace(/[①-⑳]/g, '\n'))
    .replaceAll('⁄', '/')
    .replace(/ ?[→⇒] ?/g, ', ')
    .replace(/\r\n?/g, '\n');

/** A food has few places at which its words might divide. Past this, a text is refused unread. */
const MAX_CUTS = 4 * MEAL_LIMITS.foods;

const CUTS = /[、。,;\n]+|[とやに]|(?<=[^ -~]) (?=[^ -~])/g;

/** 昼 800 has no food of which it could be an amount. */
const LONE_NUMBER = /^[\s:]*;[\s:,]*(\d{2,4})\s*$/;

type Read = Promise<MealItem[] | Refusal>;

async function readJapanese(reader: Reader, text: string, skipsOneFood: boolean): Read {
  const texts = await divideClauses(reader, clausesOf(text));
  if (texts.length > MEAL_LIMITS.foods) return 'tooMany';

  const isOneFood = texts.length === 1 && nameOf(texts.join('')) === nameOf(text);
  return isOneFood && skipsOneFood ? [] : readNamedItems(reader, texts);
}

async function readPhrases(reader: Reader, phrases: readonly FoodPhrase[]): Read {
  if (phrases.length > MAX_CUTS) return 'tooMany';

  const isInJapan = phrases.some(({ words }) => words.some(isJapaneseDish));
  const pantry: Pantry = isInJapan ? { ...reader.pantry, home: 'jp' } : reader.pantry;
  return readDescribedItems({ ...reader, pantry }, phrases);
}

const isPlain = ({ matches: [match] }: Pick<MealItem, 'matches'>) => !match?.food?.brand;

/** Where search has only a guess, a longer name or some brand's item, a table may have the very food. */
async function readEnglishName(reader: Reader, text: string): Promise<MealItem[]> {
  const { matches, answers, isUnasked, isHabit } = await findNoted(reader, text);
  const named = { text, matches };
  const isLonger =
    answers !== 'name' && !isHabit && namesMore(matches[0]?.helping.name ?? '', text);
  const isLoose = isPlain(named) ? isLonger : isUnasked;
  if (!isLoose && !isAsking(named)) return [named];

  const [described, another] = await readDescribedItems(reader, phrasesOf(text));
  return [described && !another && isPlain(described) && !isAsking(described) ? described : named];
}

async function readEnglish(reader: Reader, text: string, skipsOneFood: boolean): Read {
  const phrases = (await isOneEnglishName(reader, text)) ? null : phrasesOf(text);
  if (phrases && phrases.length !== 1) return readPhrases(reader, phrases);

  const words = phrases?.[0]?.text ?? text.trim().toLowerCase();
  const listed = text.toLowerCase().includes(words) ? await phrasesOfList(reader, words) : [];
  if (listed.length > 0) return readPhrases(reader, listed);
  if (phrases) return readPhrases(reader, phrases);

  if (skipsOneFood) return [];
  return outrightItems(reader, text.trim()) ?? readEnglishName(reader, text.trim());
}

async function readItems(reader: Reader, text: string, skipsOneFood = false): Read {
  if ((text.match(CUTS)?.length ?? 0) > MAX_CUTS) return 'tooMany';

  const read = await (isJapanese(text) ? readJapanese : readEnglish)(reader, text, skipsOneFood);
  return typeof read !== 'string' && read.length > MEAL_LIMITS.foods ? 'tooMany' : read;
}

const resultOf = (read: MealItem[] | Refusal) =>
  typeof read === 'string' ? { items: [], refusal: read } : { items: read, refusal: null };

/** The foods of a meal in the user's own words, in the order written, and when it was eaten. */
export async function readMeal(pantry: Pantry, request: MealRequest): Promise<MealReading> {
  if (isTooLong(request.text)) return resultOf('tooLong');

  const whole = plainWidth(request.text);
  const reader = readerOf(pantry, request);
  const items: MealItem[] = [];

  for (const { text, when } of sittingsOf(withoutChatter(whole))) {
    const read = await readItems(
      reader,
      text.replace(LONE_NUMBER, '$1kcal'),
      request.skipsOneFood && text === whole,
    );
    if (typeof read === 'string' || items.length + read.length > MEAL_LIMITS.foods)
      return resultOf('tooMany');
    items.push(...read.map((item) => ({ ...item, when })));
  }
  return resultOf(items);
}

/** The foods of a recipe's list of ingredients, and how many it serves if it says so. */
export async function readIngredients(pantry: Pantry, request: MealRequest) {
  if (isTooLong(request.text)) return { ...resultOf('tooLong'), servings: null };

  const { lines, servings } = ingredientLines(plainWidth(request.text));
  const reader = { ...readerOf(pantry, request), habits: [], isRecipe: true };
  return { ...resultOf(await readItems(reader, lines.join('\n'))), servings };
}

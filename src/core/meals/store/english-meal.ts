import { measureOf, readLabel } from '../../amounts/portion-label';
import { splitAmount, type TypedAmount } from '../../amounts/typed-amount';
import type { Count } from '../../amounts/words/counts';
import { lookUpCandidates } from '../../catalogue/store/candidates';
import type { Market } from '../../foods/market';
import { findById } from '../../offers/pantry-store';
import { nameOf } from '../division';
import { fitterOf } from '../english/description';
import { amountOf, detailsAfter, nounOf, partsOfFood, type Description } from '../english/details';
import { lookupsFor } from '../english/lookups';
import { isMeasured, isSentence, phrasesOf, type FoodPhrase } from '../english/phrases';
import { isList, listSpansOf, mayBeList, startsWithMeasure } from '../english/spans';
import { doubted, matchOf, MAX_MATCHES } from '../match';
import type { Match, MealItem } from '../meal';
import { findNamed, isAnswered, isSettled } from './named-food';
import { findAt, shopOf, type Shop } from './named-items';
import { dividePlainly, readNames } from './names';
import { outrightItems } from './outright';
import type { Reader } from './reader';

const COST = {
  /** A food that knows the measure which was named is likelier the one that was meant. */
  unknownMeasure: 4,
  /** A table's "serving" will do for a bowl, but a food that knows its bowl does better. */
  unknownBowl: 1.5,
  foreignPortion: 0.7,
  unknownSize: 1.5,
};

function measureCost(
  { food, doubt, helping }: Match,
  amount: TypedAmount | null,
  home: Market,
): number {
  const size = amount?.sizes[0]?.size;
  const lacksSize = size && !readLabel(helping.portion.label).sizes.includes(size);
  const isWeighed = amount?.counts.some(({ unit }) => unit === 'gram');
  const isBowl = ({ unit }: Count) => unit === 'helping';
  const lacksBowl = amount?.counts.some(isBowl) && !measureOf(helping.portion).counts.some(isBowl);
  const isForeign =
    home === 'us' && !isWeighed && ['mext', 'recipe'].includes(food?.origin?.publisher ?? '');

  return (
    (doubt && doubt !== 'wild' ? COST.unknownMeasure : 0) +
    (lacksSize ? COST.unknownSize : 0) +
    (lacksBowl ? COST.unknownBowl : 0) +
    (isForeign ? COST.foreignPortion : 0)
  );
}

/** "2 large eggs" is one food's name and amount, and so is "fish and chips". */
export async function isOneEnglishName(reader: Reader, text: string): Promise<boolean> {
  if (!isSentence(text)) return text.trim() !== '';

  const name = nameOf(splitAmount(text).words);
  return !/[,;\n]/.test(text) && (await readNames(reader, [name])).get(name) === 'plain';
}

/** The phrases of a list that lacks its commas, or none if the words are no such list. */
export async function phrasesOfList(reader: Reader, text: string): Promise<FoodPhrase[]> {
  const division = mayBeList(text) ? await dividePlainly(reader, listSpansOf(text)) : [];
  if (!isList(division)) return [];

  const isMeasuredTwice = division.filter(({ hasAmount }) => hasAmount).length > 1;
  const isParted = isMeasuredTwice || division.slice(1).some(startsWithMeasure);
  const whole = isParted ? null : await findNamed(reader, text);
  return whole &&
    (isSettled(whole) || whole.answers === 'name' || whole.matches[0]?.food?.standsInFor)
    ? []
    : phrasesOf(division.map((span) => span.text).join(';'));
}

/** The item of the shop that it is said to be from, or that the food before it was. */
async function findAtShop(reader: Reader, { head, details }: Description, shop: Shop | null) {
  const source = details.find(({ isSource, amount }) => isSource && !amount);
  if (!source) return shop && findAt(reader, head.text, shop);

  const found = await findNamed(
    reader,
    `${source.text} ${splitAmount(head.text).words}`,
    head.amount,
  );
  return found.namedBrand &&
    found.matches[0]?.food?.origin?.publisher === 'brand' &&
    !found.matches[0].doubt
    ? found
    : null;
}

const isFamiliarWord = ({ pantry: { own, habits } }: Reader, word: string) =>
  [...habits, ...[...own.custom, ...own.dishes].map(({ food }) => food)].some(({ name }) =>
    name.toLowerCase().includes(word),
  );

async function rankDescribed(reader: Reader, description: Description, amount: TypedAmount | null) {
  const { pantry } = reader;
  const { catalogue } = pantry;
  const fitOf = fitterOf(description, pantry.home);
  const listed = catalogue ? await lookUpCandidates(catalogue, lookupsFor(description)) : [];

  const fits = listed
    .flatMap((candidate) => {
      const fit = fitOf(candidate);
      return fit && fit.missing.length < description.head.words.length
        ? { ...fit, id: candidate.item }
        : [];
    })
    .sort((a, b) => a.cost - b.cost)
    .slice(0, MAX_MATCHES);

  const foods = await findById(
    pantry,
    fits.map(({ id }) => id),
  );
  return fits
    .flatMap((fit) => {
      const food = foods.find(({ id }) => id === fit.id);
      const match = food && matchOf(food, amount, reader);
      return match
        ? [{ ...fit, match, cost: fit.cost + measureCost(match, amount, pantry.home) }]
        : [];
    })
    .sort((a, b) => a.cost - b.cost);
}

/** An item for each food that these phrases name. */
export async function readDescribedItems(
  reader: Reader,
  phrases: readonly FoodPhrase[],
  shop: Shop | null = null,
): Promise<MealItem[]> {
  const [head, ...following] = phrases;
  if (!head) return [];

  const outright = outrightItems(reader, head.text) ?? (head.words.length === 0 ? [] : null);
  if (outright) return [...outright, ...(await readDescribedItems(reader, following))];

  const description = { head, details: detailsAfter(following) };
  const amount = amountOf(description);
  const ranked = await rankDescribed(reader, description, amount);
  const [best] = ranked;
  let matches = ranked.map(({ match, missing, saysMore }) =>
    missing.length > 0 || saysMore ? doubted(match) : match,
  );

  const isInDoubt = !best || best.missing.length > 0 || best.saysMore;
  const atShop = await findAtShop(reader, description, shop);
  const mayBeHabit = best?.answered.length === 0 && isFamiliarWord(reader, nounOf(head));
  if (atShop) {
    matches = atShop.matches;
  } else if (isInDoubt || mayBeHabit) {
    // Search knows romaji, products and slips, and the user's own foods.
    const named = await findNamed(reader, head.text);
    const isBetter = isAnswered(named) && (!named.matches[0]?.doubt || best?.missing.length !== 0);
    if (named.isHabit === true || !best || (isInDoubt && isBetter)) {
      matches = amount === head.amount ? named.matches : named.matches.map(doubted);
    } else if (isInDoubt && head.link === 'with' && !isMeasured(head)) {
      // Words with no amount that merely follow a food may be a remark, which no guess would help.
      matches = [];
    }
  }

  const parts = partsOfFood(
    description,
    best?.match.helping.name.toLowerCase() ?? '',
    best?.answered ?? [],
  );
  const text = [head, ...parts].map((phrase) => phrase.text).join(', ');
  const rest = following.filter((phrase) => !parts.includes(phrase));
  const nextShop = shopOf({ matches, namedBrand: null }) ?? shop;
  return [{ text, matches }, ...(await readDescribedItems(reader, rest, nextShop))];
}

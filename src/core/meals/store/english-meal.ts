import { splitAmount } from '../../amounts/typed-amount';
import { lookUpCandidates } from '../../catalogue/store/candidates';
import { findById } from '../../offers/pantry-store';
import { nameOf } from '../division';
import { fitterOf } from '../english/description';
import {
  amountOf,
  changesFood,
  nounOf,
  partsOfFood,
  runsOf,
  type Description,
} from '../english/details';
import { lookupsFor } from '../english/lookups';
import { rankByMeasure } from '../english/measure-fit';
import { isMeasured, isSentence, phrasesOf, type FoodPhrase } from '../english/phrases';
import { isList, listSpansOf, mayBeList, startsWithMeasure } from '../english/spans';
import { isAnswered, isSettled } from '../finding';
import { doubted, matchOf, MAX_MATCHES } from '../match';
import type { MealItem } from '../meal';
import { findNamed } from './named-food';
import { dividePlainly, readNames } from './names';
import { outrightItems } from './outright';
import type { Reader } from './reader';
import { fromTheirShops, type LoneItem } from './shops';
import { sideBySide } from './side-by-side';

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

/** The item of the shop that it is said to be from. */
async function findFromSource(reader: Reader, { head, details }: Description) {
  const source = details.find(({ isSource, amount }) => isSource && !amount);
  if (!source) return null;

  const query = `${source.text} ${splitAmount(head.text).words}`;
  const { namedBrand, matches } = await findNamed(reader, query, head.amount);
  const isListed = matches[0]?.food?.origin?.publisher === 'brand' && !matches[0].doubt;
  return namedBrand && isListed ? matches : null;
}

const isFamiliarWord = ({ pantry: { own, habits } }: Reader, word: string) =>
  [...habits, ...[...own.custom, ...own.dishes].map(({ food }) => food)].some(({ name }) =>
    name.toLowerCase().includes(word),
  );

async function rankDescribed(reader: Reader, description: Description) {
  const amount = amountOf(description);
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
  const described = fits.flatMap((fit) => {
    const food = foods.find(({ id }) => id === fit.id);
    return food ? [{ ...fit, match: matchOf(food, amount, reader) }] : [];
  });
  return rankByMeasure(described, amount, pantry.home);
}

type Ranked = Awaited<ReturnType<typeof rankDescribed>>[number];

const isInDoubt = ({ missing, saysMore }: Ranked) => missing.length > 0 || saysMore;

/** Those that were ranked, unless search does better. It knows romaji, products, slips and the user's foods. */
async function bestMatches(reader: Reader, description: Description, ranked: readonly Ranked[]) {
  const { head } = description;
  const [best] = ranked;
  const matches = ranked.map((each) => (isInDoubt(each) ? doubted(each.match) : each.match));
  const isSure = best !== undefined && !isInDoubt(best);
  const mayBeHabit = best?.answered.length === 0 && isFamiliarWord(reader, nounOf(head));
  if (isSure && !mayBeHabit) return matches;

  const named = await findNamed(reader, head.text);
  const isBetter = isAnswered(named) && (!named.matches[0]?.doubt || best?.missing.length !== 0);
  if (named.isHabit === true || !best || (!isSure && isBetter))
    return amountOf(description) === head.amount ? named.matches : named.matches.map(doubted);

  // Words with no amount that merely follow a food may be a remark, which no guess would help.
  return !isSure && head.link === 'with' && !isMeasured(head) ? [] : matches;
}

/** The first phrase's food, and then those of the phrases that turn out not to describe it. */
async function readRun(
  reader: Reader,
  [head, ...details]: readonly FoodPhrase[],
): Promise<LoneItem[]> {
  if (!head) return [];

  const outright = outrightItems(reader, head.text) ?? (head.words.length === 0 ? [] : null);
  if (outright) return [...outright.map((item) => ({ item })), ...(await readRun(reader, details))];

  const description = { head, details };
  const ranked = await rankDescribed(reader, description);
  const fromSource = await findFromSource(reader, description);
  const found = fromSource ?? (await bestMatches(reader, description, ranked));

  const [best] = ranked;
  const name = best?.match.helping.name.toLowerCase() ?? '';
  const parts = partsOfFood(description, name, best?.answered ?? []);
  const matches = parts.some((part) => changesFood(part, name)) ? found.map(doubted) : found;
  const text = [head, ...parts].map((phrase) => phrase.text).join(', ');
  const others = details.filter((phrase) => !parts.includes(phrase));

  return [
    { item: { text, matches }, order: fromSource ? undefined : head.text },
    ...(await readRun(reader, others)),
  ];
}

/** An item for each food that these phrases name. */
export async function readDescribedItems(
  reader: Reader,
  phrases: readonly FoodPhrase[],
): Promise<MealItem[]> {
  const lone = await sideBySide(runsOf(phrases), (run) => readRun(reader, run));
  return fromTheirShops(reader, lone.flat());
}

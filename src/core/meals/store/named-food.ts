// The matches for one food's name and amount, by the same search as Add Food's list.
import { suitedFirst } from '../../amounts/likeliest-food';
import { splitAmount } from '../../amounts/typed-amount';
import { isEstimate } from '../../foods/food';
import { leastBy } from '../../numbers/least-by';
import { interpret, type Phrase } from '../../search/meanings/query';
import { asksForBrand } from '../../search/ranking/fit-brand';
import { fitOfFood } from '../../search/ranking/fit-food';
import {
  addsToFood,
  answersAll,
  beforeName,
  changesFood,
  hasUntypedWords,
  isKindOf,
  isMuchLike,
  mayBeFlavour,
} from '../certainty';
import { isFilledDish, isSubstitute } from '../japanese/dish-names';
import { doubted, matchOf } from '../match';
import type { Match } from '../meal';
import type { Reader } from './reader';
import { resultsOf, type Found } from './searches';

export interface Finding {
  matches: Match[];
  /** How the first answers the words: as its whole name, as the end of it, in full, or only nearly. */
  answers: 'name' | 'kind' | 'all' | 'nearly' | 'hardly';
  /** Its brand, if the words named that. */
  namedBrand: string | null;
  /** It is some brand's item or a stand-in, and nothing says that the user meant that. */
  isUnasked?: boolean;
  /** Its name has words that were not typed, apart from those that only qualify it. */
  saysMore?: boolean;
  /** Where it answers only nearly, the folded letters that its name lacks. */
  leftOver?: string;
  /** The user's habits picked it. */
  isHabit?: boolean;
}

export const isAnswered = ({ answers }: Pick<Finding, 'answers'>) =>
  answers !== 'nearly' && answers !== 'hardly';

/** No other reading of the words need be tried. */
export const isSettled = (finding: Finding) => isAnswered(finding) && !finding.isUnasked;

/** うちの味噌汁 is the user's 味噌汁 even before it is first eaten, but 鮭の炊き込みご飯 is not their ご飯. */
const OWNERS_PREFIX = /(?:^|[の ]|製|作り|マイ)$/;

/** How strongly the user's habits say that the words mean this food. */
function habitFor(
  { eaten }: Reader,
  { food, text }: Found,
  words: string,
  meanings: readonly Phrase[],
) {
  const isOwn = food.source === 'custom';
  const isTheirs =
    isOwn && food.name.endsWith(words) && OWNERS_PREFIX.test(food.name.slice(0, -words.length));
  const times = (eaten.get(food.id) ?? 0) + (isTheirs ? 0.5 : 0);
  if (times === 0) return 0;

  // A listed 卵かけごはん is a dish of its own, however often it is eaten.
  const fit = fitOfFood(meanings, text);
  const isVariety = (isOwn || food.brand !== null) && meanings.some((each) => isKindOf(text, each));
  return fit && (fit.spells !== 'part' || isVariety) ? times : 0;
}

function answerOf(
  { food, text }: Found,
  words: string,
  meanings: readonly Phrase[],
): Finding['answers'] {
  if (food.standsInFor !== undefined && addsToFood(words, food.name)) return 'hardly';
  if (food.standsInFor === undefined && !answersAll(text, meanings)) {
    if (isSubstitute(words)) return 'hardly';

    const isIngredient = !isEstimate(food) && (mayBeFlavour(words) || isFilledDish(words));
    return isMuchLike(text, meanings, isEstimate(food)) &&
      !changesFood(words, food.name) &&
      !isIngredient
      ? 'nearly'
      : 'hardly';
  }
  if (fitOfFood(meanings, text)?.spells !== 'part') return 'name';

  const [last = ''] = meanings[0]?.words.slice(-1) ?? [];
  return isKindOf(text, { letters: last }) ? 'kind' : 'all';
}

const brandNamedIn = (meanings: readonly Phrase[], { food, text: { brand } }: Found) =>
  brand !== '' && meanings.some((each) => asksForBrand(each, brand)) ? food.brand : null;

/** Some brand's item, of which the words name neither the brand nor the line. */
const isStray = (meanings: readonly Phrase[], each: Found) =>
  each.food.brand !== null &&
  !brandNamedIn(meanings, each) &&
  !fitOfFood(meanings, each.text)?.namesLine;

/** The first that answers the words. Further down, a stray item does not count. */
function likeliestOf(found: readonly Found[], words: string, meanings: readonly Phrase[]) {
  const answerTo = (each: Found) => ({ answers: answerOf(each, words, meanings) });
  const isWholeName = ({ text }: Found) => fitOfFood(meanings, text)?.spells === 'name';

  // Search also tries "coffee with milk" without its "with", which is another drink's name.
  const [first] = found;
  const isReworded = first && (fitOfFood(meanings, first.text)?.phrase.cost ?? 0) > 0;
  const isAsTyped = ({ food, text }: Found) =>
    food.brand === null && fitOfFood(meanings.slice(0, 1), text)?.spells === 'name';

  // The survey's "Nutrition bar (Snickers Marathon Protein Bar)" is another product than a Snickers bar.
  const isOtherProduct =
    first?.food.origin?.publisher === 'fndds' && /\([A-Z][a-z]/.test(first.food.name);

  const likeliest =
    (isReworded ? found.find(isAsTyped) : undefined) ??
    (isOtherProduct ? found.find((each) => answerTo(each).answers === 'name') : undefined) ??
    found.find(
      (each, at) => (at === 0 || !isStray(meanings, each)) && answerTo(each).answers !== 'hardly',
    );

  // 三角チョコパイ is no variety of チョコパイ, but an item that lacks only its flavour.
  const lacksFlavour = first?.food.brand && first.food.name.startsWith(`${words} `);
  if (lacksFlavour && likeliest && !isAnswered(answerTo(likeliest))) return first;

  if (!likeliest || !isStray(meanings, likeliest) || isWholeName(likeliest)) return likeliest;

  // "M&M's, Vanilla Yogurt" has the name only before its comma.
  const plain = found.find((each) => each.food.brand === null && isAnswered(answerTo(each)));
  return plain ?? found.find(isWholeName) ?? likeliest;
}

/** @param amount Where the query is only the words, reworded. */
export async function findNamed(
  reader: Reader,
  query: string,
  amount = splitAmount(query).amount,
): Promise<Finding> {
  const { words } = splitAmount(query);
  const results = await resultsOf(reader.pantry, query);
  const ranked = results.map(({ food }) => food);
  const foods = suitedFirst(ranked, { words, amount }, reader.isRecipe ? 'raw' : null);
  const found = foods.flatMap((food) => results.find((each) => each.food === food) ?? []);
  const meanings = interpret(query);

  const likeliest = likeliestOf(found, words, meanings);
  const first = leastBy(
    [...(likeliest ? [likeliest] : []), ...found],
    (each) => -habitFor(reader, each, words, meanings),
  );
  if (!first) return { matches: [], answers: 'hardly', namedBrand: null };

  const { food, text } = first;
  const namedBrand = brandNamedIn(meanings, first);
  const answers = answerOf(first, words, meanings);

  const proposed = matchOf(food, amount, reader);
  const others = foods.filter((each) => each !== food).map((each) => matchOf(each, amount, reader));

  return {
    matches: [answers === 'hardly' ? doubted(proposed) : proposed, ...others],
    answers,
    namedBrand,
    isUnasked:
      (isStray(meanings, first) || food.standsInFor !== undefined) && !reader.eaten.has(food.id),
    saysMore: answers !== 'name' && hasUntypedWords(text, meanings),
    leftOver:
      answers === 'nearly' ? meanings.map((each) => beforeName(text, each)).find(Boolean) : '',
    isHabit: habitFor(reader, first, words, meanings) > 0,
  };
}

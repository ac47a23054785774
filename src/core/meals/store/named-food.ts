// The matches for one food's name and amount, by the same search as Add Food's list.
import { suitedFirst } from '../../amounts/likeliest-food';
import { splitAmount } from '../../amounts/typed-amount';
import { leastBy } from '../../numbers/least-by';
import { interpret, type Phrase } from '../../search/meanings/query';
import { fitOfFood } from '../../search/ranking/fit-food';
import { TIER } from '../../search/ranking/rank';
import { isKindOf } from '../certainty';
import type { Finding } from '../finding';
import {
  answerOf,
  brandNamedIn,
  claimsMore,
  isShopAlone,
  isStray,
  leftOverBy,
  likeliestOf,
  type Found,
} from '../likeliest-result';
import { doubted, matchOf } from '../match';
import type { Reader } from './reader';
import { resultsOf } from './searches';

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
  const isHabit = habitFor(reader, first, words, meanings) > 0;
  const isInDoubt = answers === 'hardly' || (!isHabit && claimsMore(first, words, meanings));

  const proposed = matchOf(food, amount, reader);
  const others = foods.filter((each) => each !== food).map((each) => matchOf(each, amount, reader));

  return {
    matches: [isInDoubt ? doubted(proposed) : proposed, ...others],
    answers,
    namedBrand,
    isShopAlone: isShopAlone(meanings, first),
    isUnasked:
      (isStray(meanings, first) || food.standsInFor !== undefined) && !reader.eaten.has(food.id),
    isPacket: text.tier === TIER.product,
    leftOver: answers === 'nearly' ? leftOverBy(first, meanings) : '',
    isHabit,
  };
}

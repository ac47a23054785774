// Which of search's results the words most likely mean, and how well it answers them.
import { isEstimate, type Food } from '../foods/food';
import { leastBy } from '../numbers/least-by';
import type { Phrase } from '../search/meanings/query';
import { asksForBrand, withoutBrand } from '../search/ranking/fit-brand';
import { fitOfFood } from '../search/ranking/fit-food';
import { TIER, type Candidate } from '../search/ranking/rank';
import { namesIn } from '../search/words/search-text';
import {
  answersAll,
  beforeName,
  changesFood,
  changesStandIn,
  isKindOf,
  isMuchLike,
  mayBeFlavour,
} from './certainty';
import { isAnswered, type Finding } from './finding';
import { isFilledDish, isSubstitute } from './japanese/dish-names';
import { isMixFor } from './packets';
import { hasUntypedClaim } from './untyped-claims';

/** A result of search, and the text by which it was ranked. */
export interface Found {
  food: Food;
  text: Candidate<unknown>;
}

export function answerOf(
  { food, text }: Found,
  words: string,
  meanings: readonly Phrase[],
): Finding['answers'] {
  if (food.standsInFor !== undefined && changesStandIn(words, food)) return 'hardly';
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

export const brandNamedIn = (meanings: readonly Phrase[], { food, text: { brand } }: Found) =>
  brand !== '' && meanings.some((each) => asksForBrand(each, brand)) ? food.brand : null;

export function isShopAlone(meanings: readonly Phrase[], { text }: Found): boolean {
  const fit = text.brand === '' || text.tier === TIER.product ? null : fitOfFood(meanings, text);
  return (
    fit?.spells === 'part' &&
    !fit.namesLine &&
    withoutBrand(fit.phrase.text, namesIn(text.brand)) === ''
  );
}

/** Some brand's item, of which the words name neither the brand nor the line. */
export const isStray = (meanings: readonly Phrase[], each: Found) =>
  each.food.brand !== null &&
  !brandNamedIn(meanings, each) &&
  !fitOfFood(meanings, each.text)?.namesLine;

/** The first that answers the words. Further down, a stray item does not count. */
function firstAnswer(found: readonly Found[], words: string, meanings: readonly Phrase[]) {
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

  if (!likeliest || !(isStray(meanings, likeliest) || isMixFor(words, likeliest.food)))
    return likeliest;

  const plain = found.find((each) => each.food.brand === null && isAnswered(answerTo(each)));
  if (isWholeName(likeliest))
    return plain && answerTo(plain).answers === 'name' ? plain : likeliest;

  // "M&M's, Vanilla Yogurt" has the name only before its comma.
  return plain ?? found.find(isWholeName) ?? likeliest;
}

/** A plain food's or a line's name alone means its usual one, as ヨーグルト means the 無糖. */
export function claimsMore({ food, text }: Found, words: string, meanings: readonly Phrase[]) {
  if (food.standsInFor !== undefined || !hasUntypedClaim(food, words)) return false;

  const fit = fitOfFood(meanings, text);
  return !fit || fit.spells === 'part' || (food.brand !== null && !fit.namesLine);
}

export const leftOverBy = ({ text }: Found, meanings: readonly Phrase[]) =>
  meanings.map((each) => beforeName(text, each)).find(Boolean);

/** The first answer, unless another of its brand claims less or has more of the words. */
export function likeliestOf(found: readonly Found[], words: string, meanings: readonly Phrase[]) {
  const first = firstAnswer(found, words, meanings);
  if (!first) return undefined;

  const answerTo = (each: Found) => answerOf(each, words, meanings);
  const siblings = found.filter(
    (each) => each.food.brand === first.food.brand && !claimsMore(each, words, meanings),
  );
  if (!siblings.includes(first))
    return siblings.find(({ text }) => fitOfFood(meanings, text)) ?? first;
  if (!leftOverBy(first, meanings) || answerTo(first) !== 'nearly') return first;

  // とり五目ごはん is a 五目ごはん before it is a ごはん.
  return leastBy(
    siblings.filter((each) => answerTo(each) === 'nearly'),
    (each) => leftOverBy(each, meanings)?.length ?? Infinity,
  );
}

import { MARKET_OF, type Market } from '../foods/market';
import type { Language } from '../text/language';
import type { Lookup } from './full-text';
import { asGuessed, guessOf, omissionGuesses, translations, type Guess } from './guesses/guesses';
import { coreFood } from './guesses/omissions';
import { byUnslippedParts, corrections } from './guesses/slips';
import { byEnds, byMeanings } from './lookups';
import { interpret, type Phrase } from './meanings/query';
import { asksForBrand } from './ranking/fit-brand';
import { withNamedProductAhead } from './ranking/named-product';
import {
  findHits,
  itemsOf,
  rank,
  rankWithPlainFood,
  TIER,
  type Candidate,
  type Hit,
} from './ranking/rank';
import { standInName, withoutFalseStandIns } from './ranking/stand-ins';
import { sieve } from './short-list';
import { PLACES, TRY_ABOVE_COST } from './weights';

const MAX_RESULTS = 50;

/** Guesses multiply with a query's length, and a sentence is no mistyped name. */
const isWorthGuessing = ({ words, letters }: Phrase) => words.length <= 5 && letters.length <= 32;

/** A brand's item that hardly fits, or whose brand was not asked for. */
const isStrayItem = ({ food: { brand }, phrase, cost }: Hit<unknown>) =>
  brand !== '' && (cost > TRY_ABOVE_COST.mending || !asksForBrand(phrase, brand));

/** A chain's おにぎり鮭 must not end the search before it has found the plain 鮭おにぎり. */
const mayHidePlainFood = (hit: Hit<unknown>) => hit.food.tier === TIER.menu && isStrayItem(hit);

interface SearchScope<Item> {
  language: Language;
  home?: Market;
  /** The foods that any of the lookups asks for, each once, in the catalogue's order. */
  lookUp: (lookups: readonly Lookup[]) => Promise<Candidate<Item>[]>;
  /** Foods to weigh whatever the lookups find: the user's own, and those that they eat. */
  familiar?: readonly Candidate<Item>[];
  timesEaten?: (item: Item) => number | undefined;
}

interface Answers<Item> {
  items: Item[];
  /** Those that only stand in for a product which the catalogue lacks, each with its name. */
  standIns: ReadonlyMap<Item, string>;
}

/** The best answers to a query, from whatever store holds the index. */
export async function searchWithStandIns<Item>(
  query: string,
  { language, home = MARKET_OF[language], lookUp, familiar = [], timesEaten }: SearchScope<Item>,
): Promise<Answers<Item>> {
  const person = { home, timesEaten };
  const meanings = interpret(query);
  const [typed, ...others] = meanings;
  if (!typed) return { items: [], standIns: new Map() };

  const find = async (lookups: readonly Lookup[]) => (lookups.length > 0 ? lookUp(lookups) : []);

  // 1. The query as typed, and its other meanings.
  const likeliest = await find(byMeanings(typed, others, home));
  const hits = findHits(likeliest, meanings, person);
  const needs = (step: keyof typeof TRY_ABOVE_COST) =>
    hits.every(
      (hit) =>
        hit.standsInFor !== undefined ||
        hit.cost > TRY_ABOVE_COST[step] ||
        (step === 'dividing' && mayHidePlainFood(hit)),
    );

  /** Asks the store once for all the guesses, and says whether they found anything. */
  const tryGuesses = async (...guesses: Guess[]) => {
    const phrases = guesses.flatMap((guess) => guess.phrases);
    if (phrases.length === 0) return false;

    const indexed = await find(guesses.flatMap((guess) => guess.lookups));
    const found = findHits([...sieve(familiar, phrases), ...indexed], phrases, person);
    hits.push(...asGuessed(found, typed));
    return found.length > 0;
  };

  // 2. Foods that have a typed compound only in pieces.
  if (hits.length < MAX_RESULTS && needs('dividing')) {
    hits.push(...findHits(await find(byEnds(typed, others)), meanings, person));
  }

  // 3. The user's own foods, put first so that they win ties.
  hits.unshift(...findHits(sieve(familiar, meanings), meanings, person));

  // 4. English put into Japanese, or cut down to the food alone.
  const isReworded = await tryGuesses(
    guessOf(hits.length < MAX_RESULTS ? translations(typed) : []),
    guessOf(needs('filling') ? coreFood(typed.words) : []),
  );
  const lacksPlainFood = hits.length > 0 && needs('filling') && hits.every(isStrayItem);
  // Only leaving a word out finds the line of a flavour that the catalogue lacks.
  const hasStandIn = hits.some((hit) => hit.standsInFor !== undefined);
  const isThin =
    lacksPlainFood ||
    (needs('filling') && (hasStandIn || itemsOf(hits).length < PLACES.fewestChoices));

  // 5. Slips mended, and parts of the query left out.
  if (!isReworded && (isThin || needs('mending')) && isWorthGuessing(typed)) {
    const alike = needs('mending') ? await find(byUnslippedParts(typed.words)) : [];

    await tryGuesses(
      guessOf(corrections(typed.words, [...familiar, ...alike, ...likeliest])),
      ...(isThin || needs('omitting') ? omissionGuesses(typed) : []),
    );
  }

  const kept = withoutFalseStandIns(hits, typed);
  const ranked = lacksPlainFood ? rankWithPlainFood(kept) : rank(kept);
  return {
    items: withNamedProductAhead(ranked, kept, timesEaten).slice(0, MAX_RESULTS),
    standIns: new Map(
      kept.flatMap(({ food, standsInFor }) =>
        standsInFor ? [[food.item, standInName(query, standsInFor)] as const] : [],
      ),
    ),
  };
}

export const search = async <Item>(query: string, scope: SearchScope<Item>) =>
  (await searchWithStandIns(query, scope)).items;

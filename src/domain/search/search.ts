import type { Language } from '../language';
import type { Lookup } from './full-text';
import { byEnds, byGuesses, byMeanings, byName } from './lookups';
import { MARKET_OF, type Market } from './market';
import { shortenings, withFewerWords, withoutAccompaniment } from './omissions';
import { interpret, type Phrase } from './query';
import { findHits, rank, type Candidate, type Hit } from './rank';
import { sieve } from './sieve';
import { byUnslippedParts, corrections } from './slips';
import { translations } from './translations';

const MAX_RESULTS = 50;

/** Each looser way to search is tried only while the best hit costs more than this. */
const TRY_ABOVE_COST = { dividing: 6, mending: 24, shortening: 33 };

/** Guesses multiply with a query's length, and a sentence is no mistyped name. */
const isWorthGuessing = ({ words, letters }: Phrase) => words.length <= 5 && letters.length <= 32;

interface Shelf<Item> {
  language: Language;
  home?: Market;
  /** The foods that any of the lookups asks for, each once, in the catalogue's order. */
  lookUp: (lookups: readonly Lookup[]) => Promise<Candidate<Item>[]>;
  /** Foods to weigh whatever the lookups find: the user's own, and those that they eat. */
  familiar?: readonly Candidate<Item>[];
  timesEaten?: (item: Item) => number | undefined;
}

/** The best answers to a query, from whatever store holds the index. */
export async function search<Item>(
  query: string,
  { language, home = MARKET_OF[language], lookUp, familiar = [], timesEaten }: Shelf<Item>,
): Promise<Item[]> {
  const person = { home, timesEaten };
  const meanings = interpret(query);
  const [typed, ...others] = meanings;
  if (!typed) return [];

  const find = async (lookups: readonly Lookup[]) => (lookups.length > 0 ? lookUp(lookups) : []);
  const likeliest = await find(byMeanings(typed, others, home));
  const hits = findHits(likeliest, meanings, person);
  const needs = (step: keyof typeof TRY_ABOVE_COST) =>
    hits.every((hit) => hit.cost > TRY_ABOVE_COST[step]);

  /** Says whether the phrases found anything. */
  async function guess(phrases: readonly Phrase[], lookups = byGuesses(phrases)) {
    if (phrases.length === 0) return false;

    const indexed = await find(lookups);
    const found = findHits([...sieve(familiar, phrases), ...indexed], phrases, person);
    hits.push(...found.map((hit): Hit<Item> => ({ ...hit, spells: 'part' })));
    return found.length > 0;
  }

  if (needs('dividing'))
    hits.push(...findHits(await find(byEnds(typed, others)), meanings, person));
  hits.unshift(...findHits(sieve(familiar, meanings), meanings, person));

  const isTranslated = hits.length < MAX_RESULTS && (await guess(translations(typed)));

  if (!isTranslated && needs('mending') && isWorthGuessing(typed)) {
    const alike = await find(byUnslippedParts(typed.words));
    const mended = corrections(typed.words, [...familiar, ...alike, ...likeliest]);
    const mayOmit = needs('shortening');
    const fewer = [...withoutAccompaniment(typed.words), ...(mayOmit ? withFewerWords(typed) : [])];
    // What was typed may mention a product that only a shortening looks up.
    const wholeNames = mayOmit ? [typed, ...shortenings(typed.words)] : [];

    await guess(
      [...mended, ...fewer, ...wholeNames],
      [...byGuesses(mended), ...byGuesses(fewer), ...byName(wholeNames)],
    );
  }
  return rank(hits).slice(0, MAX_RESULTS);
}

// How well a food fits what a sentence says of it. Search needs every word, but a sentence has words
// that no name has, and the tables have words that nobody says.
import type { Market } from '../../foods/market';
import { leastBy } from '../../numbers/least-by';
import { sum } from '../../numbers/numbers';
import { TIER, type Candidate } from '../../search/ranking/rank';
import { foldText, foldWords, isCompound } from '../../search/words/fold';
import { namesIn } from '../../search/words/search-text';
import { nounOf, type Description } from './details';
import type { FoodPhrase } from './phrases';
import { isClaim, isKind, isManner, isMixedDish, isTelling, isUnsaid } from './word-kinds';

const COST = {
  /** For a word of the head that the food lacks. */
  missing: { noun: 9, telling: 6, word: 5, manner: 2 },
  /** For a word of the name that the sentence lacks. */
  untyped: { head: 4, telling: 4, kind: 0.4, qualifier: 1.3, unsaid: 0.2 },
  wholeName: -0.6,
  detail: -2.2,
  weakWord: -0.7,
  /** Enchilada sauce is no enchilada with sauce, and cheese with wine is no wine. */
  otherFood: 4,
  /** An import's other spellings are made by rule, where the own list's were chosen. */
  tableSpelling: 0.8,
  unaskedBrand: 7,
  /** The own list has Japan's portions, and the survey those of the US. */
  otherMarket: { plain: 1.1, table: 4, branded: 6 },
  marginal: 3,
};

function missingCost(word: string, noun: string): number {
  const { missing } = COST;
  if (word === noun) return missing.noun;
  if (isTelling(word)) return missing.telling;
  if (word === 'or' || word === 'and') return 0;
  return isManner(word) ? missing.manner : missing.word;
}

function untypedCosts(name: readonly string[], typed: ReadonlySet<string>): number[] {
  const { untyped } = COST;
  const comma = name.indexOf(',');
  // "Cheese, Cheddar" is filed under its kind, but "Potato salad, homemade" is no mere salad.
  const isFiledUnder = comma >= 0 && !isMixedDish(name[comma - 1] ?? '');
  const isTypedAt = (at: number) => typed.has(name[at] ?? '');

  return name.map((word, at) => {
    if (at === comma || typed.has(word) || name.indexOf(word) < at) return 0;

    // The turkey of "Chicken or turkey salad".
    const isAlternative =
      (name[at - 1] === 'or' && isTypedAt(at - 2)) || (name[at + 1] === 'or' && isTypedAt(at + 2));
    // The skin of "Chicken, skin eaten" goes unsaid, but not that of "Potato skins".
    if (isUnsaid(word) && comma < 0 && at === name.length - 1) return untyped.head;
    if (isAlternative || isUnsaid(word)) return untyped.unsaid;
    if (isTelling(word)) return untyped.telling;
    if ((comma >= 0 && at > comma) || isManner(word)) return untyped.qualifier;
    return isFiledUnder && isKind(word) ? untyped.kind : untyped.head;
  });
}

/** A hot dog sandwich has both words of "turkey sandwich", and one that makes it another food. */
export function namesMore(name: string, text: string): boolean {
  const head = foldWords(name.replace(/[,(].*/, ''));
  return untypedCosts([...head, ','], new Set(foldWords(text))).includes(COST.untyped.head);
}

function sourceCost({ tier, market, brand }: Candidate<unknown>, home: Market): number {
  const { plain, table, branded } = COST.otherMarket;
  const isAbroad = tier !== TIER.custom && (market ?? 'jp') !== home;
  const abroad = brand ? branded : market ? table : plain;
  return (isAbroad ? abroad : 0) + (tier === TIER.marginal ? COST.marginal : 0);
}

export interface DescriptionFit {
  cost: number;
  /** The head's words that the food lacks, apart from those for how it was made. */
  missing: string[];
  /** Its name has a word that makes it another food, as the burger of "veggie burger" does. */
  saysMore: boolean;
  /** The details that its name answers, and so are no foods of their own. */
  answered: FoodPhrase[];
}

/** Gives the fit of each food to one description. */
export function fitterOf({ head, details }: Description, home: Market) {
  const noun = nounOf(head);
  const headWords = [...head.words, ...head.weakWords];
  const told = foldText(head.text);
  const allWords = new Set([...headWords, ...details.flatMap(({ words }) => words)]);

  function fitOfName(
    name: readonly string[],
    others: readonly string[],
    isOfTable: boolean,
  ): DescriptionFit {
    const has = (word: string) => name.includes(word) || others.includes(word);

    // "Rice and soup" is no rice soup, but "rice and beans" is one dish, which a table may name "with".
    const isJoining = (word: string) => word === 'and' || word === 'with';
    const after = name.slice(name.indexOf(noun));
    const untilJoint = after.slice(0, after.findIndex(isJoining));
    const goesOn =
      (isOfTable ? after.some(isJoining) : after.includes('and')) &&
      !details[0]?.words.includes(after[1] ?? '') &&
      untilJoint.every((word) => word === ',' || allWords.has(word) || isUnsaid(word));
    const allowed =
      details[0]?.link === 'and' && !details[0].words.every(isManner) && !goesOn ? [] : details;
    const answered = allowed.filter((detail) => detail.link === 'about' || has(nounOf(detail)));
    const described = answered
      .flatMap(({ words }) => words)
      .filter((word) => !headWords.includes(word));
    const nameHead = name.slice(0, name.includes(',') ? name.indexOf(',') : undefined);

    // A crisp apple is no apple crisp.
    const isInPlace = (word: string, at = nameHead.indexOf(word)) =>
      at < 0 ||
      [at - 1, at].some(
        (from) =>
          from >= 0 &&
          from + 1 < nameHead.length &&
          told.includes(nameHead.slice(from, from + 2).join(' ')),
      );
    const weakWords = [head, ...answered]
      .flatMap((phrase) => phrase.weakWords)
      .filter((word) => isInPlace(word));

    // Either word of "chicken or turkey" will do.
    const hasOther = (at: number, step: number) =>
      head.words[at + step] === 'or' && has(head.words[at + 2 * step] ?? '');
    const missing = head.words.filter(
      (word, at) => !has(word) && !hasOther(at, 1) && !hasOther(at, -1),
    );
    const untyped = untypedCosts(
      name,
      new Set([...head.words, ...described, ...weakWords, ...answered.map(({ link }) => link)]),
    );
    const joint = name.findIndex((word) => isJoining(word) || word === 'on' || word === 'in');
    const isOtherFood =
      joint < 0
        ? described.includes(nameHead.at(-1) ?? '')
        : name[joint] === 'with' && !name.slice(0, joint).some((word) => headWords.includes(word));

    const cost =
      sum(missing.map((word) => missingCost(word, noun))) +
      (sum(untyped) || COST.wholeName) +
      (isOtherFood ? COST.otherFood : 0) +
      COST.detail * new Set(described.filter(has)).size +
      sum(weakWords.filter(has).map((word) => (told.endsWith(word) ? COST.detail : COST.weakWord)));
    return {
      cost,
      answered,
      saysMore: untyped.includes(COST.untyped.head),
      missing: missing.filter(
        (word) =>
          missingCost(word, noun) > COST.missing.manner ||
          isClaim(word) ||
          head.text.includes(`${word}%`),
      ),
    };
  }

  return function fitOf(food: Candidate<unknown>): DescriptionFit | undefined {
    const wordsOf = (list = '') =>
      namesIn(list)
        .filter((name) => !isCompound(name))
        .map((name) => name.split(' '));
    const brand = wordsOf(food.brand).find((name) => name.every((word) => allWords.has(word)));
    const fitsOf = (list?: string) =>
      wordsOf(list).map((name) => fitOfName(name, brand ?? [], food.market !== null));
    const bySpelling = fitsOf(food.spellings).map((each) => ({
      ...each,
      cost: each.cost + (food.market ? COST.tableSpelling : 0),
    }));

    const fit = leastBy(
      [...fitsOf(food.names), ...fitsOf(food.products), ...bySpelling],
      ({ cost }) => cost,
    );
    const brandCost = food.brand && !brand ? COST.unaskedBrand : 0;
    return fit && { ...fit, cost: fit.cost + brandCost + sourceCost(food, home) };
  };
}

import { readLabel } from '../../amounts/portion-label';
import { splitAmount, type TypedAmount } from '../../amounts/typed-amount';
import { lookUpCandidates } from '../../catalogue/store/candidates';
import { kcalIn } from '../../entries/bare-kcal';
import type { Market } from '../../foods/market';
import { findById } from '../../offers/pantry-store';
import { ownCandidate } from '../../search/own-foods';
import { foldWords } from '../../search/words/fold';
import { isKindOf } from '../certainty';
import { fitterOf, lookupsFor, nounOf, type Description } from '../english/description';
import { isMeasured, isSentence, type FoodPhrase } from '../english/phrases';
import { isBase, isFilledDish, isFilling, isManner } from '../english/word-kinds';
import { doubted, matchOf, MAX_MATCHES } from '../match';
import type { Match, MealItem } from '../meal';
import { findNamed, isAnswered } from './named-food';
import { readNames } from './names';
import { outrightItems } from './outright';
import type { Reader } from './reader';

const COST = {
  /** A food that knows the measure which was named is likelier the one that was meant. */
  unknownMeasure: 4,
  foreignPortion: 0.7,
  unknownSize: 1.5,
  familiar: -8,
};

function measureCost(
  { food, doubt, helping }: Match,
  amount: TypedAmount | null,
  home: Market,
): number {
  const size = amount?.sizes[0]?.size;
  const lacksSize = size && !readLabel(helping.portion.label).sizes.includes(size);
  const isWeighed = amount?.counts.some(({ unit }) => unit === 'gram');
  const isForeign =
    home === 'us' && !isWeighed && ['mext', 'recipe'].includes(food?.origin?.publisher ?? '');

  return (
    (doubt && doubt !== 'wild' ? COST.unknownMeasure : 0) +
    (lacksSize ? COST.unknownSize : 0) +
    (isForeign ? COST.foreignPortion : 0)
  );
}

/** "2 large eggs" is one food's name and amount, and so is "fish and chips". */
export async function isOneEnglishName(reader: Reader, text: string): Promise<boolean> {
  if (!isSentence(text)) return text.trim() !== '';

  const name = foldWords(splitAmount(text).words).join('');
  return !/[,;\n]/.test(text) && (await readNames(reader, [name])).get(name) === 'plain';
}

async function rankDescribed(reader: Reader, description: Description, amount: TypedAmount | null) {
  const { pantry, eaten } = reader;
  const { catalogue } = pantry;
  const fitOf = fitterOf(description, pantry.home);
  const noun = nounOf(description.head);

  const own = [...pantry.own.custom, ...pantry.own.dishes]
    .map((each) => ({ ...ownCandidate(each), item: each.food.id }))
    .filter(({ names }) => names.includes(noun));
  const listed = catalogue ? await lookUpCandidates(catalogue, lookupsFor(description)) : [];

  const fits = [...own, ...listed]
    .flatMap((candidate) => {
      const fit = fitOf(candidate);
      if (!fit || fit.missing.length >= description.head.words.length) return [];

      const isFamiliar =
        (eaten.has(candidate.item) || own.includes(candidate)) &&
        isKindOf(candidate, { letters: noun });
      return [
        {
          ...fit,
          id: candidate.item,
          cost: fit.cost + (isFamiliar && fit.missing.length === 0 ? COST.familiar : 0),
        },
      ];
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

/** The phrases after a food's own that may say more about it. */
function detailsAfter(following: readonly FoodPhrase[]): FoodPhrase[] {
  const isAnother = (phrase: FoodPhrase) =>
    phrase.words.length > 0 &&
    !phrase.words.every(isManner) &&
    (phrase.link === 'new' ||
      isMeasured(phrase) ||
      (phrase.link === 'and' && phrase.amount !== null));

  const end = following.findIndex((phrase) => isAnother(phrase) || kcalIn(phrase.text) !== null);
  return following.slice(0, end < 0 ? undefined : end);
}

/** "A taco, weighing 148 g" has its amount in a phrase of its own. */
function amountOf({ head, details }: Description): TypedAmount | null {
  const later = details.find(({ words, amount }) => words.length === 0 && amount)?.amount;
  if (!later || !head.amount) return head.amount ?? later ?? null;

  const isExact = later.counts.some(({ unit }) => unit === 'gram' || unit === 'ml');
  return isExact || !isMeasured(head) ? { ...head.amount, counts: later.counts } : head.amount;
}

/** An item for each food that these phrases name. */
export async function readDescribedItems(
  reader: Reader,
  phrases: readonly FoodPhrase[],
): Promise<MealItem[]> {
  const [head, ...following] = phrases;
  if (!head) return [];

  const outright = outrightItems(reader, head.text) ?? (head.words.length === 0 ? [] : null);
  if (outright) return [...outright, ...(await readDescribedItems(reader, following))];

  const details = detailsAfter(following);
  const ranked = await rankDescribed(reader, { head, details }, amountOf({ head, details }));
  const [best] = ranked;
  let matches = ranked.map(({ match, missing, saysMore }) =>
    missing.length > 0 || saysMore ? doubted(match) : match,
  );

  // Search knows romaji, products and slips.
  if (!best || best.missing.length > 0 || best.saysMore) {
    const named = await findNamed(reader, head.text);
    // Words with no amount that merely follow a food may be a remark, which no guess would help.
    const mayBeRemark = head.link === 'with' && !isMeasured(head);
    if (isAnswered(named) || !best) matches = named.matches;
    if (!isAnswered(named) && mayBeRemark) matches = [];
  }

  const isFilled = head.words.some(isFilledDish);
  const name = best?.match.helping.name.toLowerCase() ?? '';

  const [first] = details;
  const listsFillings =
    first &&
    first.link !== 'and' &&
    (isFilled || (first.link === 'about' && isFilling(nounOf(first))));

  function isPartOfIt(detail: FoodPhrase) {
    const noun = nounOf(detail);
    // The bagel of "butter on a bagel" is eaten too.
    if (detail.link === 'about') return isFilled || !isBase(noun) || name.includes(noun);

    return (
      detail.words.every(isManner) ||
      (listsFillings && isFilling(noun)) ||
      best?.answered.includes(detail)
    );
  }

  const parts = details.filter(isPartOfIt);
  const text = [head, ...parts].map((phrase) => phrase.text).join(', ');
  const rest = following.filter((phrase) => !parts.includes(phrase));
  return [{ text, matches }, ...(await readDescribedItems(reader, rest))];
}

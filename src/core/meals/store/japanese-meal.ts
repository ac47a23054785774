import { PARTY } from '../../amounts/spelling/own-share';
import { splitAmount } from '../../amounts/typed-amount';
import { isEstimate } from '../../foods/food';
import { foodKindOf } from '../../foods/kinds/food-kind';
import { divide, type Span } from '../division';
import { isAnswered, isSettled } from '../finding';
import {
  garnishes,
  isFamily,
  isIngredient,
  makesDishName,
  standsAlone,
} from '../japanese/dish-names';
import { runTogetherSpansOf, spansOf } from '../japanese/spans';
import { withKinds } from './later-kinds';
import { findNamed } from './named-food';
import { dividePlainly, readSpans } from './names';
import type { Reader } from './reader';
import { sideBySide } from './side-by-side';

/** More words than this in a row are a list, not a food and what describes it. */
const MAX_WORDS_OF_FOOD = 3;

const withGarnishes = (run: readonly string[]) =>
  run.reduceRight<string[]>((later, text) => {
    const [next = '', ...rest] = later;
    return garnishes(text, next) ? [text + next, ...rest] : [text, ...later];
  }, []);

/** おにぎり 鮭 is two names, but one food has them both. */
async function isOneFood(reader: Reader, run: readonly string[], gap: string): Promise<boolean> {
  if (run.length === 1 || run.length > MAX_WORDS_OF_FOOD) return false;

  const [first = '', ...later] = run.map((text) => splitAmount(text).words);
  if (gap !== '' && !isFamily(first) && [first, ...later].every(standsAlone)) return false;

  const found = await findNamed(reader, run.join(gap));
  const { brand, name = '' } = found.matches[0]?.food ?? {};
  // ヤクルト 牛乳 is no ice cream, although one has both words.
  const isLost = (word: string) =>
    standsAlone(word) &&
    !isIngredient(word) &&
    !name.includes(word) &&
    foodKindOf(word) !== foodKindOf(name);
  const isProduct = brand !== null || found.isUnasked;
  if (!isAnswered(found) || (isProduct && later.some(isLost))) return false;

  // Three names are more often a list than a product, unless its maker or its line comes first.
  const isOfLine = brand !== null && found.namedBrand === null;
  const mayBeList = isOfLine && run.length > 2 && !name.startsWith(`${first} `);
  if (found.answers === 'name' || (isSettled(found) && !mayBeList)) return true;

  // Some product has nearly any two names. グミ ぶどう is one with its flavour, but ラーメン 餃子 is not.
  const [flavour = '', third] = later;
  const food = third ? null : (await findNamed(reader, flavour)).matches[0]?.food;
  return food ? !isEstimate(food) : false;
}

/** The foods of some names that only `gap` parts. */
async function foodsOfRun(reader: Reader, run: readonly Span[], gap: string): Promise<string[]> {
  const texts = run.map(({ text }) => text);
  if (await isOneFood(reader, texts, gap)) return [texts.join(gap)];

  const [first, second] = run;
  if (!first || !second) return texts;

  // Some item is named 吉野家 or きつね, but here they are a shop and a flavour: どん兵衛 きつね おにぎり.
  const pair = [first.text, second.text];
  const mayBePair = first.named !== 'plain' || second.named !== 'plain';
  const isPair =
    (mayBePair && (await isOneFood(reader, pair, gap))) ||
    (await findNamed(reader, first.text)).isShopAlone;
  return isPair ? [pair.join(gap), ...withGarnishes(texts.slice(2))] : withGarnishes(texts);
}

async function rejoined(reader: Reader, spans: readonly Span[], gap: string): Promise<string[]> {
  const runs: Span[][] = [];
  spans.forEach((span, at) => {
    if (span.isLoose && !spans[at - 1]?.hasAmount) runs.at(-1)?.push(span);
    else runs.push([span]);
  });

  const texts = [];
  for (const run of runs) texts.push(...(await foodsOfRun(reader, run, gap)));
  return texts;
}

/** The amount of 酒、みりん 各大さじ1 is that of each food before it that has none. */
function withSharedAmounts(texts: readonly string[]): string[] {
  let shared = '';

  return [...texts]
    .reverse()
    .map((text) => {
      if (shared && !splitAmount(text).amount) return `${text} ${shared}`;

      shared = /各.*\d.*|[\d一二三半].*ずつ/.exec(text)?.[0] ?? '';
      return text;
    })
    .reverse();
}

const SAID_OF_PARTY = new RegExp(`${PARTY}(?=[で ]|$)`);

/** In ピザとサラダを2人で分けた, the pizza was likely shared as well. */
function withParty(texts: readonly string[], clause: string): string[] {
  const party = SAID_OF_PARTY.exec(clause)?.[0];
  return texts.map((text) => (party && !SAID_OF_PARTY.test(text) ? `${text} ${party}` : text));
}

async function foodsOfClause(reader: Reader, clause: string, division: readonly Span[]) {
  const [first, second] = division;
  if (!first) return [clause];

  const mayRunTogether = !second && !first.named && !reader.isRecipe;
  const names = mayRunTogether ? await dividePlainly(reader, runTogetherSpansOf(first)) : [];
  const [head, tail, third] = names;
  if (head && tail && (third || !makesDishName(head.text, tail.text)))
    return rejoined(reader, names, '');

  return withParty(await rejoined(reader, await withKinds(reader, division), ' '), clause);
}

/** The words of each food in these clauses. */
export async function divideClauses(reader: Reader, clauses: Iterable<string>): Promise<string[]> {
  const { read, names } = await readSpans(reader, clauses, spansOf);
  const texts = await sideBySide(read, ({ text, spans }) =>
    foodsOfClause(reader, text, divide(spans, names)),
  );
  return withSharedAmounts(texts.flat());
}

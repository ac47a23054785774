import { splitAmount } from '../../amounts/typed-amount';
import { PARTY } from '../../amounts/words/own-share';
import { isEstimate } from '../../foods/food';
import { divide, type Span } from '../division';
import { garnishes } from '../japanese/dish-names';
import { runTogetherSpansOf, spansOf } from '../japanese/spans';
import { withKinds } from './later-kinds';
import { findNamed, isAnswered, isSettled } from './named-food';
import { dividePlainly, readSpans } from './names';
import type { Reader } from './reader';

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

  const found = await findNamed(reader, run.join(gap));
  const isOfLine = found.matches[0]?.food?.brand !== null && found.namedBrand === null;
  if (found.answers === 'name' || (isSettled(found) && !(isOfLine && run.length > 2))) return true;
  if (!isAnswered(found)) return false;

  // Some product has nearly any two names. グミ ぶどう is one with its flavour, but ラーメン 餃子 is not.
  const [, flavour = '', third] = run;
  const food = third ? null : (await findNamed(reader, flavour)).matches[0]?.food;
  return food ? !isEstimate(food) : false;
}

async function rejoined(reader: Reader, spans: readonly Span[], gap: string): Promise<string[]> {
  const runs: string[][] = [];
  spans.forEach(({ text, isLoose }, at) => {
    if (isLoose && !spans[at - 1]?.hasAmount) runs.at(-1)?.push(text);
    else runs.push([text]);
  });

  const texts = [];
  for (const run of runs) {
    const isOne = await isOneFood(reader, run, gap);
    texts.push(...(isOne ? [run.join(gap)] : withGarnishes(run)));
  }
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

/** The words of each food in these clauses. */
export async function divideClauses(reader: Reader, clauses: Iterable<string>): Promise<string[]> {
  const { read, names } = await readSpans(reader, clauses, spansOf);

  const texts = [];
  for (const { text: clause, spans } of read) {
    const division = divide(spans, names);
    const [only] = division.length === 1 ? division : [];
    const run = only && !names.has(only.name) && !reader.isRecipe ? runTogetherSpansOf(only) : [];
    const runDivision = await dividePlainly(reader, run);

    if (runDivision.length > 0) texts.push(...(await rejoined(reader, runDivision, '')));
    else if (division.length > 0)
      texts.push(
        ...withParty(await rejoined(reader, await withKinds(reader, division), ' '), clause),
      );
    else texts.push(clause);
  }
  return withSharedAmounts(texts);
}

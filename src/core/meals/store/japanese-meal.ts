import { splitAmount } from '../../amounts/typed-amount';
import { PARTY } from '../../amounts/words/own-share';
import { garnishes } from '../japanese/dish-names';
import { divide, runTogetherSpansOf, spansOf, type Span } from '../japanese/division';
import { findNamed, isAnswered } from './named-food';
import { readNames } from './names';
import type { Reader } from './reader';

/** More words than this in a row are a list, not a food and what describes it. */
const MAX_WORDS_OF_FOOD = 3;

const withGarnishes = (run: readonly string[]) =>
  run.reduceRight<string[]>((later, text) => {
    const [next = '', ...rest] = later;
    return garnishes(text, next) ? [text + next, ...rest] : [text, ...later];
  }, []);

/** おにぎり 鮭 is two names, but one food has them both. */
async function rejoined(reader: Reader, spans: readonly Span[], gap: string): Promise<string[]> {
  const runs: string[][] = [];
  spans.forEach(({ text, isLoose }, at) => {
    if (isLoose && !spans[at - 1]?.hasAmount) runs.at(-1)?.push(text);
    else runs.push([text]);
  });

  const texts = [];
  for (const run of runs) {
    const mayBeOne = run.length > 1 && run.length <= MAX_WORDS_OF_FOOD;
    const isOne = mayBeOne && isAnswered(await findNamed(reader, run.join(gap)));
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
export async function divideClauses(reader: Reader, clauses: readonly string[]): Promise<string[]> {
  const namesOf = (spans: readonly Span[]) =>
    readNames(
      reader,
      spans.map(({ name }) => name),
    );
  const spans = clauses.map(spansOf);
  const names = await namesOf(spans.flat());

  const texts = [];
  for (const [at, clause] of clauses.entries()) {
    const division = divide(spans[at] ?? [], names);
    const [only] = division.length === 1 ? division : [];
    const run = only && !names.has(only.name) && !reader.isRecipe ? runTogetherSpansOf(only) : [];
    const plainNames = [...(await namesOf(run))].filter(([, named]) => named === 'plain');
    const runDivision = divide(run, new Map(plainNames));

    if (runDivision.length > 0) texts.push(...(await rejoined(reader, runDivision, '')));
    else if (division.length > 0)
      texts.push(...withParty(await rejoined(reader, division, ' '), clause));
    else texts.push(clause);
  }
  return withSharedAmounts(texts);
}

import { lazy } from '../../text/lazy';
import type { Phrase } from '../meanings/query';
import { LINE_COST } from '../weights';
import { foldWords, hasKanji, isTelling } from '../words/fold';
import { piecesOf } from '../words/pieces';
import vocabulary from '../words/vocabulary.json';
import { withoutBrand } from './fit-brand';
import { fitOfName, partialFit, type Fit } from './fit-name';
import { isKeyword, type Wordlists } from './fit-words';

const LARGE_NUMBER = /^ \d{2,}$/;

/** Folded. Nobody eats five slices of bread, so 5枚 is how the loaf is cut. */
const SIZE = /(?:みに|びっぐ|大盛り?| (?:mini|big|[sl] さいず|\d+ 枚切り?|(?:[5-9]|\d\d) 枚))$/;

const kinds = lazy(() => new Set(foldWords(vocabulary.kindsOfProduct)));

const lineFit = (spells: Fit['spells'], cost: number): Fit => ({ spells, cost, namesLine: true });

/** A line's name may be typed in parts, as コカ・コーラ is. */
function withoutLine({ text, letters }: Phrase, lines: readonly string[]): string | null {
  if (lines.includes(letters)) return '';
  return withoutBrand(text, lines) ?? (text === letters ? null : withoutBrand(letters, lines));
}

/** Its beginning, or all but a kanji before it, as 芳醇 is of 超芳醇. */
const isPartOfLine = (text: string, line: string) =>
  line.startsWith(text) || (line.slice(1) === text && hasKanji(line.charAt(0)));

/** The line counts as typed in whichever form a name has it, so 午後ティー stands for 午後の紅茶. */
function costOfVariety(pieces: readonly string[], lines: readonly string[], name: string): number {
  const [first = ''] = pieces;
  const line = lines.find((each) => name.includes(each) && !each.includes(first))?.split(' ') ?? [];
  const isLineLast = name.startsWith(first);
  const { cost } = fitOfName(isLineLast ? [...pieces, ...line] : [...line, ...pieces], name);

  return Math.max(cost, LINE_COST.exactVariety);
}

/**
 * How well a phrase fits a product by way of its line.
 * @param lines The line's names, and any that the product has of its own, longest first.
 */
export function fitOfLine(phrase: Phrase, lines: readonly string[], food: Wordlists): Fit | null {
  const rest = withoutLine(phrase, lines);
  if (rest === null) {
    const isHinted = phrase.isTelling && lines.some((line) => isPartOfLine(phrase.text, line));
    return isHinted ? partialFit(LINE_COST.begun) : null;
  }

  // Neither the maker nor the kind of food, which is a keyword, tells one of a line from another.
  const words = (withoutBrand(rest, food.brandNames) ?? rest)
    .split(' ')
    .filter((word) => word !== '' && !lines.includes(word) && !isKeyword(word, food.keywords));
  if (words.length === 0)
    return lineFit('head', LINE_COST.alone + phrase.letters.length * LINE_COST.letter);

  const ending = ` ${words.join(' ')}`;
  if (LARGE_NUMBER.test(ending) && food.names.some((name) => name.endsWith(ending)))
    return lineFit('head', LINE_COST.sizedVariety);

  const pieces = piecesOf(words, food.allWords);
  if (!pieces) return kinds().has(words.join('')) ? lineFit('part', LINE_COST.withKind) : null;
  if (SIZE.test(ending)) return lineFit('head', LINE_COST.sizedVariety);

  // カップヌードル シーフード is the シーフードヌードル, although other names have less beyond it.
  const variety = words.join(' ');
  if (
    isTelling(variety) &&
    lines.some((name) => name.startsWith(variety) && !phrase.text.includes(name))
  )
    return lineFit('head', LINE_COST.withVariety + LINE_COST.exactVariety);

  const names = [...food.names, ...food.spellings];
  const cost = Math.min(...names.map((name) => costOfVariety(pieces, lines, name)));
  return lineFit(cost === LINE_COST.exactVariety ? 'head' : 'part', LINE_COST.withVariety + cost);
}

import type { Phrase } from '../meanings/query';
import { LINE_COST } from '../weights';
import { piecesOf } from '../words/pieces';
import { withoutBrand } from './fit-brand';
import { fitOfName, partialFit, type Fit } from './fit-name';
import type { Wordlists } from './fit-words';

const LARGE_NUMBER = /^ \d{2,}$/;

/** The line counts as typed in whichever form a name has it, so 午後ティー stands for 午後の紅茶. */
function costOfVariety(pieces: readonly string[], lines: readonly string[], name: string): number {
  const line = lines.find((each) => name.includes(each));
  const { cost } = fitOfName(line ? [...line.split(' '), ...pieces] : pieces, name);
  return Math.max(cost, LINE_COST.exactVariety);
}

/**
 * How well a phrase fits a product by way of its line.
 * @param lines The line's names, longest first.
 */
export function fitOfLine(phrase: Phrase, lines: readonly string[], food: Wordlists): Fit | null {
  const rest = lines.includes(phrase.letters) ? '' : withoutBrand(phrase.text, lines);
  if (rest === null) {
    const isBegun = phrase.isTelling && lines.some((line) => line.startsWith(phrase.text));
    return isBegun ? partialFit(LINE_COST.begun) : null;
  }

  // Neither the maker nor the kind of food, which is a keyword, tells one of a line from another.
  const words = (withoutBrand(rest, food.brandNames) ?? rest)
    .split(' ')
    .filter((word) => word !== '' && !` ${food.keywords} `.includes(` ${word} `));
  if (words.length === 0)
    return { spells: 'head', cost: LINE_COST.alone + phrase.letters.length * LINE_COST.letter };

  const ending = ` ${words.join(' ')}`;
  if (LARGE_NUMBER.test(ending) && food.names.some((name) => name.endsWith(ending)))
    return { spells: 'head', cost: LINE_COST.numberedVariety };

  const pieces = piecesOf(words, food.allWords);
  if (!pieces) return null;

  const cost = Math.min(...food.names.map((name) => costOfVariety(pieces, lines, name)));
  return {
    spells: cost === LINE_COST.exactVariety ? 'head' : 'part',
    cost: LINE_COST.withVariety + cost,
  };
}

import type { Phrase } from '../meanings/query';
import { LINE_COST } from '../weights';
import { namesIn, type SearchText } from '../words/search-text';
import { fitOfPhrase } from './fit-brand';
import { fitOfLine } from './fit-line';
import type { Fit } from './fit-name';
import { fitOfProduct } from './fit-product';
import { better, plus, wordlistsOf, type Wordlists } from './fit-words';

/** 鮭 is read さけ and so is 酒, so a brief reading counts only where a name is written in it. */
const isSure = ({ cost, isTelling }: Phrase) => cost === 0 || isTelling;
const mayMean = (phrase: Phrase, { names }: Wordlists) =>
  isSure(phrase) || names[0]?.includes(phrase.letters);

export interface PhraseFit extends Fit {
  phrase: Phrase;
}

/**
 * How well a food answers the phrase that suits it best, or `null` if it answers none.
 * @param lineCost Is added where it answers by its line.
 */
export function fitOfFood(
  phrases: readonly Phrase[],
  text: SearchText,
  lineCost = 0,
): PhraseFit | null {
  const food = wordlistsOf(text);
  const products = namesIn(text.products);
  const lines = namesIn(text.lines);

  let best: PhraseFit | null = null;
  for (const phrase of phrases) {
    if (!mayMean(phrase, food)) continue;

    let fit = fitOfPhrase(phrase, food);
    if (lines.length > 0 && isSure(phrase))
      fit = better(
        fit,
        plus(fitOfLine(phrase, lines, food), lineCost + phrase.cost * LINE_COST.perPhraseCost),
      );
    for (const product of products) fit = better(fit, fitOfProduct(phrase, product));
    if (!fit) continue;

    const { spells, standsInFor, namesLine } = fit;
    best = better(best, { spells, standsInFor, namesLine, cost: fit.cost + phrase.cost, phrase });
  }
  return best;
}

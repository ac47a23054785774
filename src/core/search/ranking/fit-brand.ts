import type { Phrase } from '../meanings/query';
import { BRAND_COST } from '../weights';
import { isCompound } from '../words/fold';
import { namesIn, type SearchText } from '../words/search-text';
import { partialFit, type Fit } from './fit-name';
import {
  better,
  fitAsWrittenOrHeard,
  fitOfNames,
  fitOfWords,
  isKeyword,
  plus,
  type Wordlists,
} from './fit-words';

/** A text without the brand's name that starts or ends one of its words, if there is one. */
export function withoutBrand(text: string, brandNames: readonly string[]): string | null {
  for (const name of brandNames) {
    if (!text.includes(name)) continue;

    const spaced = ` ${text} `;
    const places = isCompound(name) ? [` ${name}`, `${name} `] : [` ${name} `];
    const place = places.find((each) => spaced.includes(each));
    if (place) return spaced.replace(place, ' ').trim();
  }
  return null;
}

/** Whether a phrase has a name of the brand, or may be one that is half typed. */
export function asksForBrand({ text }: Phrase, brand: SearchText['brand']): boolean {
  const names = namesIn(brand);
  return names.some((name) => name.startsWith(text)) || withoutBrand(text, names) !== null;
}

/** How well a phrase fits a food's names, with or without its brand. */
export function fitOfPhrase(phrase: Phrase, food: Wordlists): Fit | null {
  const { names, spellings, brandNames } = food;
  const fit = fitAsWrittenOrHeard(phrase, food);
  if (brandNames.length === 0) return fit;

  const rest = withoutBrand(phrase.text, brandNames);
  if (rest === '') return better(fit, partialFit(BRAND_COST.alone));

  const isBegun = phrase.isTelling && brandNames.some((name) => name.startsWith(phrase.text));
  if (isBegun) return plus(better(fit, partialFit(BRAND_COST.begun)), BRAND_COST.unasked);
  if (rest === null) return plus(fit, BRAND_COST.unasked);

  const words = rest.split(/ +/);
  const named = fitOfNames(words, names);
  if (named && named.spells !== 'part') return plus(named, BRAND_COST.withName);

  // スタバ ラテ names スターバックス ラテ.
  const bareNames = names.flatMap((name) => withoutBrand(name, brandNames) ?? []);
  const best = better(fit, fitOfWords(words, { ...food, spellings: spellings.concat(bareNames) }));
  return isKeyword(rest, food.keywords) ? better(best, partialFit(BRAND_COST.withKeyword)) : best;
}

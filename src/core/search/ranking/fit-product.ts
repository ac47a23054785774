import type { Phrase } from '../meanings/query';
import { isCompound } from '../words/fold';
import { bestOf, type Fit } from './fit';

/** Never an exact name, so the product itself leads wherever the catalogue has it. */
const NAMED: Fit = { cost: 7, spells: 'part' };
const BEGUN: Fit = { cost: 20, spells: 'part' };
/** With a flavour or a maker, as in じゃがりこ サラダ. */
const MENTIONED: Fit = { cost: 24, spells: 'part' };

/** A shorter name is inside other words by chance, as ピノ is in ピノノワール. */
const MIN_LENGTH_INSIDE = 4;

function isMentioned(product: string, { text }: Phrase): boolean {
  const mayBeInside = isCompound(product) && product.length >= MIN_LENGTH_INSIDE;
  return ` ${text} `.includes(mayBeInside ? product : ` ${product} `);
}

/** How well a phrase fits a food that stands in for these products. */
export const fitOfProducts = (phrase: Phrase, products: readonly string[]) =>
  bestOf(products, (product) => {
    const letters = product.replaceAll(' ', '');
    if (letters === phrase.letters) return NAMED;
    if (letters.startsWith(phrase.letters)) return phrase.isTelling ? BEGUN : null;
    return isMentioned(product, phrase) || isMentioned(letters, phrase) ? MENTIONED : null;
  });

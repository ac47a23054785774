import type { Phrase } from '../meanings/query';
import { PRODUCT_COST } from '../weights';
import { isCompound } from '../words/fold';
import { partialFit, type Fit } from './fit-name';

/** A shorter product name is inside other words by chance, as ピノ is in ピノノワール. */
const MIN_LENGTH_INSIDE = 4;

export const mayBeInside = (product: string) =>
  isCompound(product) && product.length >= MIN_LENGTH_INSIDE;

const isMentioned = (product: string, { text }: Phrase) =>
  ` ${text} `.includes(mayBeInside(product) ? product : ` ${product} `);

/** How well a phrase fits a plain food that stands in for this product. */
export function fitOfProduct(phrase: Phrase, product: string): Fit | null {
  const letters = product.replaceAll(' ', '');
  if (letters === phrase.letters)
    return { ...partialFit(PRODUCT_COST.named), standsInFor: product };
  if (letters.startsWith(phrase.letters)) {
    return phrase.isTelling ? partialFit(PRODUCT_COST.begun) : null;
  }
  const isInPhrase = isMentioned(product, phrase) || isMentioned(letters, phrase);
  return isInPhrase ? { ...partialFit(PRODUCT_COST.mentioned), standsInFor: product } : null;
}

import type { MealItem } from '../meal';
import { findNoted } from './noted-food';
import { outrightItems } from './outright';
import type { Reader } from './reader';
import { fromTheirShops, type LoneItem } from './shops';
import { sideBySide } from './side-by-side';

async function readAlone(reader: Reader, text: string): Promise<LoneItem[]> {
  const outright = outrightItems(reader, text);
  if (outright) return outright.map((item) => ({ item }));

  const { matches, namedBrand } = await findNoted(reader, text);
  return [{ item: { text, matches }, order: reader.isRecipe ? undefined : text, namedBrand }];
}

/** An item for each of these texts, or several for a saved meal. */
export async function readNamedItems(
  reader: Reader,
  texts: readonly string[],
): Promise<MealItem[]> {
  const lone = await sideBySide(texts, (text) => readAlone(reader, text));
  return fromTheirShops(reader, lone.flat());
}

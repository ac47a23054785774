// A food is from the shop that was named before it, if that sells it.
import { splitAmount } from '../../amounts/typed-amount';
import { isSettled } from '../finding';
import type { MealItem } from '../meal';
import { findNamed } from './named-food';
import { findNoted } from './noted-food';
import type { Reader } from './reader';
import { sideBySide } from './side-by-side';

/** An item as its own words have it. */
export interface LoneItem {
  item: MealItem;
  /** What to ask a shop for, unless the words have settled where it is from. */
  order?: string;
  namedBrand?: string | null;
}

/** A shop that was named, or whose item was. */
interface Shop {
  brand: string;
  isNamed: boolean;
}

function shopOf({ item, namedBrand }: LoneItem): Shop | null {
  if (namedBrand) return { brand: namedBrand, isNamed: true };

  const { food, doubt } = item.matches[0] ?? {};
  const isListed = food?.origin?.publisher === 'brand' && !doubt;
  return isListed && food.brand ? { brand: food.brand, isNamed: false } : null;
}

/** After マックのバーガー, ナゲット is that chain's too. After ビッグマック, only what has a size is: ポテトM. */
async function findAt(reader: Reader, text: string, { brand, isNamed }: Shop) {
  const { words, amount } = splitAmount(text);
  const hasSize = (amount?.sizes.length ?? 0) > 0;
  if (!isNamed && !hasSize) return null;

  const query = `${brand.replace(/ ?[(（].*/, '')} ${hasSize ? words : text}`;
  const found = await (hasSize ? findNamed(reader, query, amount) : findNoted(reader, query));
  const isSized = hasSize && found.answers === 'kind' && !found.matches[0]?.doubt;
  if (!(found.answers === 'name' || isSized) || !isSettled(found) || !found.namedBrand) return null;

  // A chain has the same item on its menu in each country.
  const name = found.matches[0]?.helping.name.toLowerCase();
  const match = found.matches.find(
    ({ helping }) => helping.brand === brand && helping.name.toLowerCase() === name,
  );
  return match ? [match, ...found.matches.filter((other) => other !== match)] : null;
}

export function fromTheirShops(reader: Reader, lone: readonly LoneItem[]): Promise<MealItem[]> {
  let shop: Shop | null = null;

  const orders = lone.map((each) => {
    const earlierShop = shop;
    if (each.namedBrand || !shop) shop = shopOf(each);
    return { ...each, earlierShop };
  });

  return sideBySide(orders, async ({ item, order, earlierShop }) => {
    const matches = order && earlierShop && (await findAt(reader, order, earlierShop));
    return matches ? { ...item, matches } : item;
  });
}

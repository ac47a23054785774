import { createHash } from 'node:crypto';
import { memoize } from 'es-toolkit';
import type { CatalogueFood } from '../catalogue-food';
import { nameKey } from '../names/name-key';
import { brandNamed } from './brand-named';

const HASH_LENGTH = 11;

const hashOf = memoize((key: string) =>
  createHash('sha256').update(key).digest('base64url').slice(0, HASH_LENGTH),
);

/**
 * A menu has no key but its names, which are hashed to keep the id short.
 * @param name Without the size: 牛丼 for 牛丼 並盛.
 */
export function brandFoodId(brand: string, market: CatalogueFood['market'], name: string): string {
  const brandName = brandNamed(brand).name[market === 'jp' ? 'ja' : 'en'] ?? brand;
  const key = [market, nameKey(brandName), nameKey(name)].join(':');

  return `menu:${hashOf(key)}`;
}

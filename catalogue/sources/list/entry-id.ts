import { brandFoodId } from '../../brands/brand-food-id';
import { fnddsId } from '../fndds/food-code';
import { mextId } from '../mext/food-number';
import type { Entry } from './entry';

/** A food that cites a row has that row's id, which is how the build knows them for one. */
export function idOf(entry: Entry): string {
  if ('mext' in entry) return mextId(entry.mext);
  if ('fndds' in entry) return fnddsId(entry.fndds);
  if ('brand' in entry) return brandFoodId(entry.brand, 'jp', entry.menuName ?? entry.ja);
  return `dish:${entry.key}`;
}

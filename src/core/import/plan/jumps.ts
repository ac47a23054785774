import { remembering } from '../cells/words';
import type { Addition, NewEntry } from './plan';

/** More than water explains overnight, and more than a diet adds to that with each day. */
export const WEIGHT_JUMP_KG = { atOnce: 3, perDay: 0.15 };
const DATE_JUMP_DAYS = 90;
const MS_PER_DAY = 86_400_000;

/** Those that are far from both of the two before them. The first two look ahead instead. */
const jumpsIn = <Item>(items: readonly Item[], isFar: (a: Item, b: Item) => boolean) =>
  items.filter((item, index) => {
    const start = Math.max(0, index - 2);
    const others = items.slice(start, start + 3).filter((other) => other !== item);
    return others.length > 0 && others.every((other) => isFar(item, other));
  });

/** Sorts by date, and marks the dates and weights that are far from their neighbours. */
export function markJumps(additions: Addition[], logged: readonly NewEntry<'body'>[]) {
  const dayOf = remembering((date) => Date.parse(date) / MS_PER_DAY);
  const byDate = (a: Addition, b: Addition) => dayOf(a.entry.date) - dayOf(b.entry.date);
  additions.sort(byDate);

  const weighIns = logged
    .map((entry): Addition<'body'> => ({ subject: 'body', line: 0, entry }))
    .concat(additions.filter((each) => each.subject === 'body'))
    .sort(byDate);
  const isFarInWeight = (a: Addition<'body'>, b: Addition<'body'>) =>
    Math.abs(a.entry.weightKg - b.entry.weightKg) >
    WEIGHT_JUMP_KG.atOnce + WEIGHT_JUMP_KG.perDay * Math.abs(byDate(a, b));
  const isFarInDays = (a: Addition, b: Addition) => Math.abs(byDate(a, b)) > DATE_JUMP_DAYS;

  for (const addition of jumpsIn(weighIns, isFarInWeight)) addition.doubt ??= 'weightJump';
  for (const addition of jumpsIn(additions, isFarInDays)) addition.doubt ??= 'dateJump';
}

// What a share is of: half a cabbage is half its head and not half a leaf, but half the gyoza is half
// their plate.
import { gramsOf, type Serving } from '../foods/serving';
import { counted, sizedPortion, times, type Wish } from './portion-choice';
import { measureOf } from './portion-label';
import { PIECES } from './unit-meanings';
import { isDrink } from './volumes';
import type { Unit } from './words/counts';

/** What there is a share of, where the usual portion is only a leaf, a slice or a spoonful of it. */
const WHOLES: readonly Unit[] = [
  'ball',
  'item',
  'stick',
  'block',
  'bunch',
  'head',
  'cluster',
  'sheet',
];

/** "Half a cookie" is of one, however many a portion has, and "half a pie" is of no slice. */
const OF_ONE =
  /(?:half|third|quarter|fourth|\/\d+)s? (?:of )?an? |whole|entire|ホール|丸ごと|まるごと/;

/** Up to the first, a share is of the cake, since nobody cuts a slice so. From the second, it is of a slice. */
const CAKE_SHARE = { ofWhole: 1 / 6, ofSlice: 1 / 3 };

/** `null` where it may as well be of a slice as of the whole. */
export function shareOf(wish: Wish, share: number): Serving | null {
  const { food, wording } = wish;
  const of = (unit: Unit) => counted(wish, { quantity: share, unit });
  const isOfOne = OF_ONE.test(wording);

  const ofCake = of('whole');
  if (ofCake && (isOfOne || share <= CAKE_SHARE.ofWhole)) return ofCake;
  if (ofCake && share < CAKE_SHARE.ofSlice) return null;

  const portion = sizedPortion(wish) ?? food.portions[0];
  const ofPortion = times(portion, share);
  const [count] = measureOf(portion).counts;
  if (count && count.quantity < 1) return of(count.unit) ?? ofPortion;
  if (isDrink(food) || (count?.quantity === 1 && count.unit === 'stick')) return ofPortion;

  const wholes: readonly Unit[] = wording.includes('缶') ? ['can', ...WHOLES] : WHOLES;
  const ofWhole = wholes
    .filter((unit) => unit !== count?.unit)
    .map(of)
    .find((each) => each && (gramsOf(each) ?? 0) > (gramsOf(ofPortion) ?? Infinity));
  const ofPiece = isOfOne && count && PIECES.includes(count.unit) ? of(count.unit) : null;
  return ofWhole ?? ofPiece ?? ofPortion;
}

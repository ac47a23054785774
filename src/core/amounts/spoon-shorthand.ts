// Cooks write 大1 and 小2 for spoons, in the very words that ask for one large onion.
import type { Food, Portion } from '../foods/food';
import { sizedPortion } from './portion-choice';
import { measureOf } from './portion-label';
import type { TypedAmount } from './typed-amount';
import { isDrink } from './volumes';
import type { Unit } from './words/counts';

const SPOONS: Partial<Record<string, Unit>> = { 大: 'tablespoon', 小: 'teaspoon' };
const SPOON_UNITS: readonly Unit[] = ['tablespoon', 'teaspoon'];

/** Of 大1, 大1/2 and 大1杯. */
const NUMBERS_OF_SPOONS: readonly Unit[] = ['any', 'share', 'helping'];

/** What grows larger or smaller. */
const SIZED_PIECES: readonly Unit[] = ['item', 'ball', 'stick'];

/** Drinks that are also cooked with. Nobody orders the first kind by these words and a size. */
const ONLY_IN_KITCHEN = /^(?:酒|水|お?湯|だし汁?) /;
const ALSO_IN_KITCHEN = /ワイン|牛乳|豆乳|紹興酒|清酒/;

const isIn = (portions: readonly Portion[], units: readonly Unit[]) =>
  portions.some((portion) => measureOf(portion).counts.some(({ unit }) => units.includes(unit)));

/** The amount with its spoons written out, and whether it may as well mean the other thing. */
export function withSpoons(food: Food, amount: TypedAmount) {
  const { portions } = food;
  const { wording } = amount;
  const [sized, ...sizes] = amount.sizes;
  const unit = sized && SPOONS[sized.text];
  const spoons =
    unit &&
    amount.counts.find(
      (count) =>
        NUMBERS_OF_SPOONS.includes(count.unit) &&
        !count.text.endsWith('つ') &&
        wording.replaceAll(' ', '').includes(sized.text + count.text),
    );
  if (!spoons || isIn([portions[0]], SIZED_PIECES)) return { amount, isAmbiguous: false };

  const counts = amount.counts.map((count) =>
    count === spoons ? { text: count.text, quantity: count.quantity, unit } : count,
  );
  const inSpoons = { ...amount, counts, sizes };
  if (ONLY_IN_KITCHEN.test(wording)) return { amount: inSpoons, isAmbiguous: false };

  if (!isIn(portions, SPOON_UNITS)) {
    // ワイン 大2 is two spoons in a kitchen, and two large glasses in a bar.
    const isAmbiguous = isDrink(food) && !sizedPortion({ food, size: sized.size, wording });
    return {
      amount: isAmbiguous && ALSO_IN_KITCHEN.test(wording) ? inSpoons : amount,
      isAmbiguous,
    };
  }

  return {
    amount: inSpoons,
    isAmbiguous: isIn(portions, SIZED_PIECES) && !isIn([portions[0]], SPOON_UNITS),
  };
}

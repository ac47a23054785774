// An amount may stand between a food's words: ラーメン 1杯 味噌, スタバ トール ラテ.
import { isInName } from '../../amounts/named-numbers';
import { measureOf } from '../../amounts/portion-label';
import { splitAmount } from '../../amounts/typed-amount';
import { isDrink } from '../../amounts/volumes';
import { isEstimate } from '../../foods/food';
import type { Span } from '../division';
import { isAnswered, isSettled, type Finding } from '../finding';
import { isFamily, mayTellKind, standsAlone } from '../japanese/dish-names';
import { findNamed } from './named-food';
import type { Reader } from './reader';

/** The shop's latte comes in トール, but its egg comes in no 並. */
function isSoldSo({ answers, namedBrand, matches: [match] }: Finding, earlier: string): boolean {
  const { amount } = splitAmount(earlier);
  if (answers === 'all' || !namedBrand || !match || !amount) return false;

  const { sizes, counts } = measureOf(match.helping.portion);
  return (
    amount.sizes.every(({ size }) => sizes.includes(size)) &&
    amount.counts.every(({ unit }) => counts.some((count) => count.unit === unit))
  );
}

async function tellsKind(reader: Reader, earlier: Span, later: string): Promise<boolean> {
  const isKindWord = mayTellKind(later);
  const mayBeShop = earlier.named !== 'plain';
  if (!isKindWord && !mayBeShop && !isFamily(splitAmount(earlier.text).words)) return false;

  const whole = await findNamed(reader, `${earlier.text} ${later}`);
  const [match] = whole.matches;
  if (!isAnswered(whole) || match?.doubt !== null) return false;
  if (isKindWord) return isSettled(whole) || whole.answers === 'name';
  if (!isSettled(whole)) return false;
  if (mayBeShop) return isSoldSo(whole, earlier.text);

  // A dish or a drink is one more food, although there is a パスタサラダ and an アイスコーヒー.
  const alone = (await findNamed(reader, later)).matches[0]?.food;
  return !alone || alone.id === match.food?.id || !(isEstimate(alone) || isDrink(alone));
}

/** The number of 北海道100 カマンベール is no amount, since one product's name runs on through it. */
async function continuesName(reader: Reader, earlier: string, later: string): Promise<boolean> {
  const { words } = splitAmount(later);
  if (!/[^ -~]\d{2,}$/.test(earlier) || standsAlone(words)) return false;

  const food = (await findNamed(reader, `${earlier} ${later}`)).matches[0]?.food;
  return food ? isInName(food, earlier.replace(/.* /, '')) && isInName(food, words) : false;
}

async function belongsTo(reader: Reader, earlier: Span, later: Span): Promise<boolean> {
  if (!earlier.hasAmount || !later.isLoose) return false;
  if (await continuesName(reader, earlier.text, later.text)) return true;

  return !later.hasAmount && tellsKind(reader, earlier, later.text);
}

export async function withKinds(reader: Reader, spans: readonly Span[]): Promise<Span[]> {
  const joined: Span[] = [];

  for (const span of spans) {
    const earlier = joined.at(-1);
    if (earlier && (await belongsTo(reader, earlier, span)))
      joined.splice(-1, 1, { ...earlier, text: `${earlier.text} ${span.text}` });
    else joined.push(span);
  }
  return joined;
}

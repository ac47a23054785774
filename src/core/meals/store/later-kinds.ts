// An amount may stand between a food and its kind: ラーメン 1杯 味噌, ピザ 2切れ マルゲリータ.
import { splitAmount } from '../../amounts/typed-amount';
import { isDrink } from '../../amounts/volumes';
import { isEstimate } from '../../foods/food';
import type { Span } from '../division';
import { isFamily, mayTellKind } from '../japanese/dish-names';
import { findNamed, isSettled } from './named-food';
import type { Reader } from './reader';

async function tellsKind(reader: Reader, earlier: string, later: string): Promise<boolean> {
  const { words } = splitAmount(earlier);
  if (!mayTellKind(later) && !isFamily(words)) return false;

  const whole = await findNamed(reader, `${earlier} ${later}`);
  const [match] = whole.matches;
  if (!isSettled(whole) || match?.doubt !== null) return false;
  if (mayTellKind(later)) return true;

  // A dish or a drink is one more food, although there is a パスタサラダ and an アイスコーヒー.
  const alone = (await findNamed(reader, later)).matches[0]?.food;
  return !alone || alone.id === match.food?.id || !(isEstimate(alone) || isDrink(alone));
}

export async function withKinds(reader: Reader, spans: readonly Span[]): Promise<Span[]> {
  const joined: Span[] = [];

  for (const span of spans) {
    const earlier = joined.at(-1);
    const mayJoin = earlier?.hasAmount && span.isLoose && !span.hasAmount;
    if (mayJoin && (await tellsKind(reader, earlier.text, span.text)))
      joined.splice(-1, 1, { ...earlier, text: `${earlier.text} ${span.text}` });
    else joined.push(span);
  }
  return joined;
}

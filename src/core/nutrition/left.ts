import { roundTo } from '../numbers/numbers';
import { NUTRIENTS } from '../nutrients/nutrients';
import { isMostlyKnown, type Balance } from './balance';
import { isLimited } from './choices';

/** `room` is left under a limit, and `toGo` is lacking from enough. */
export type Left = { kind: 'room' | 'toGo' | 'over'; amount: number } | { kind: 'reached' };

/** `null` without a target, or where too much is unknown to say. */
export function leftOf(balance: Balance): Left | null {
  const { key, target, verdict, knownPercent } = balance;
  if (!target) return null;

  const { min, max } = target;
  const eaten = balance.amount ?? 0;
  const wayTo = (end: number) => roundTo(Math.abs(end - eaten), NUTRIENTS[key].decimals);
  const isReached = min !== null && eaten >= min;
  const isCountedDown = max !== null && (isLimited(key) || min === null);

  if (max !== null && verdict === 'over') return { kind: 'over', amount: wayTo(max) };
  if (isReached && !isCountedDown) return { kind: 'reached' };
  if (knownPercent < 100 && !isMostlyKnown(balance)) return null;

  return isCountedDown
    ? { kind: 'room', amount: wayTo(max) }
    : { kind: 'toGo', amount: wayTo(min ?? 0) };
}

import { Gesture, type PanGestureHandlerEventPayload } from 'react-native-gesture-handler';
import type { Direction } from './pager';

/** How far a finger moves before it counts as a swipe or a scroll, in points. */
const SLOP = 14;
/** How far a swipe must carry, counting where its speed would take it in `COAST_SECONDS`. */
const TURN_DISTANCE = 60;
const COAST_SECONDS = 0.1;

/** Leaves vertical drags to scroll views. Babel cannot tell that its callbacks are worklets. */
export const sidewaysPan = () =>
  Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-2 * SLOP, 2 * SLOP]);

/** Which way a finished swipe turns the page, if it does. */
export function turnOf({
  translationX,
  velocityX,
}: PanGestureHandlerEventPayload): Direction | null {
  'worklet';
  const carry = translationX + velocityX * COAST_SECONDS;
  if (Math.abs(carry) <= TURN_DISTANCE) return null;

  return carry < 0 ? 1 : -1;
}

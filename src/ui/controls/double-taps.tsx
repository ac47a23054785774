import type { ReactNode } from 'react';
import { Keyboard, View, type FocusEvent, type GestureResponderEvent } from 'react-native';

/** From one tap's lifting to the next one's landing, as Android counts it. */
const DOUBLE_TAP_MS = 300;
/** About half a control, so that its neighbour is another spot. */
const SAME_SPOT_PT = 24;

interface Touch {
  pageX: number;
  pageY: number;
  /** Stamped by the system, so it is right however late JavaScript hears of the touch. */
  timeStamp: number;
  target: object;
}

const repeatableControls = new WeakSet();
let landing: Touch | null = null;
let lastTap: Touch | null = null;
/** The view that came under the finger between the two halves of a double tap. */
let strayTarget: object | null = null;

const isSameSpot = (a: Touch, b: Touch) =>
  Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY) <= SAME_SPOT_PT;

const isSecondHalf = (first: Touch, next: Touch) =>
  next.timeStamp - first.timeStamp < DOUBLE_TAP_MS &&
  isSameSpot(first, next) &&
  !(repeatableControls.has(first.target) && repeatableControls.has(next.target));

/** A `ref` for a control that is meant to be tapped many times in a row. */
export function markRepeatable(control: object | null) {
  if (control) repeatableControls.add(control);
}

/** Returns whether the touch is the second half of a double tap. */
export function noteLanding(touch: Touch): boolean {
  const first = lastTap && isSecondHalf(lastTap, touch) ? lastTap : null;
  landing = touch;
  strayTarget = first && first.target !== touch.target ? touch.target : null;

  return first !== null;
}

/** A drag is no tap, so one flick can follow another at once. */
export function noteLifting(touch: Touch) {
  lastTap = landing && isSameSpot(landing, touch) ? touch : null;
}

function touchOf({ nativeEvent, timeStamp, target }: GestureResponderEvent): Touch {
  const { pageX, pageY } = nativeEvent.changedTouches[0] ?? nativeEvent;
  return { pageX, pageY, timeStamp, target };
}

/** The system focuses a text field whichever view has claimed the touch. */
function undoStrayFocus({ target, timeStamp }: FocusEvent) {
  const touchedAtMs = Math.max(landing?.timeStamp ?? 0, lastTap?.timeStamp ?? 0);
  if (target === strayTarget && timeStamp - touchedAtMs < DOUBLE_TAP_MS) Keyboard.dismiss();
}

/**
 * Claims the second half of a double tap before any control is asked. Touches follow React's tree, so
 * this also holds in the lock's own window. Keyboards and screen readers make no touches.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  return (
    <View
      onStartShouldSetResponderCapture={(event) => noteLanding(touchOf(event))}
      onTouchEndCapture={(event) => noteLifting(touchOf(event))}
      onFocus={undoStrayFocus}
      style={{ flex: 1 }}
    >
      {children}
    </View>
  );
}

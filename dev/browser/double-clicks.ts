import { noteLanding, noteLifting } from '../../src/ui/controls/double-taps';

const EARLY = { capture: true };

const touchOf = ({ pageX, pageY, timeStamp, target }: PointerEvent) => ({
  pageX,
  pageY,
  timeStamp,
  target: target ?? document,
});

/**
 * A browser clicks a control even when another view has claimed the touch, so the app's rule for double
 * taps is applied to clicks too, of a finger or a mouse.
 */
export function dropSecondClicks() {
  let isSecondHalf = false;

  document.addEventListener(
    'pointerdown',
    (event) => (isSecondHalf = noteLanding(touchOf(event))),
    EARLY,
  );
  document.addEventListener('pointerup', (event) => noteLifting(touchOf(event)), EARLY);

  // The focus stays where it is, and in its own field a double click still selects a word.
  document.addEventListener('mousedown', (event) => {
    if (isSecondHalf && event.target !== document.activeElement) event.preventDefault();
  });

  document.addEventListener(
    'click',
    (event) => {
      // A click made with a key has no count.
      if (!isSecondHalf || event.detail === 0) return;

      event.stopPropagation();
      event.preventDefault();
    },
    EARLY,
  );
}

const DRAG_DISTANCE = 14;
const CONTROL = '[role=button], [role=radio], [role=tab]';

/** A finger that drags does not tap, but a mouse still clicks, so a swipe would also open a day. */
export function treatMouseAsFinger() {
  let downX = 0;

  addEventListener('pointerdown', (event) => (downX = event.clientX), { capture: true });
  addEventListener(
    'click',
    (event) => {
      const wasDragged =
        event.pointerType === 'mouse' && Math.abs(event.clientX - downX) > DRAG_DISTANCE;
      if (wasDragged) event.stopPropagation();
    },
    { capture: true },
  );

  // On a phone a tap on a control leaves the focus, and with it the keyboard, where it is.
  addEventListener('mousedown', (event) => {
    if (event.target instanceof Element && event.target.closest(CONTROL)) event.preventDefault();
  });
}

const isInFront = (element: HTMLElement) =>
  element.checkVisibility() && !element.closest('[aria-hidden="true"]');

const findInFront = (parent: ParentNode, selector: string) =>
  [...parent.querySelectorAll<HTMLElement>(selector)].filter(isInFront);

function moveFocusWithin(overlay: HTMLElement, isBackwards: boolean) {
  const stops = findInFront(overlay, 'input, textarea, [tabindex="0"]');
  if (isBackwards) stops.reverse();

  const focused = stops.findIndex((stop) => stop === document.activeElement);
  stops[(focused + 1) % stops.length]?.focus();
}

/** A desktop's keys for sheets and dialogs: Tab stays within one, and Escape taps its backdrop. */
export function handleOverlayKeys() {
  function onKey(event: KeyboardEvent) {
    if (event.isComposing || (event.key !== 'Tab' && event.key !== 'Escape')) return;

    const overlay = findInFront(document, '[aria-modal="true"]').at(-1);
    // The lock is a modal outside the app's root, and handles its own keys.
    if (!overlay?.closest('#root')) return;

    event.preventDefault();
    const backdrop = overlay.previousElementSibling;
    if (event.key === 'Tab') moveFocusWithin(overlay, event.shiftKey);
    else if (backdrop instanceof HTMLElement) backdrop.click();
  }

  // A text field stops its keys from bubbling.
  addEventListener('keydown', onKey, { capture: true });
}

import { useEffect } from 'react';

/** `null` while the diary is in view. */
let heldBack: Set<() => void> | null = null;

/**
 * Runs `act` now or, if the lock covers the diary, after unlocking. An announcement or a keyboard would
 * otherwise get past the lock. Returns a function that cancels it.
 */
export function whenUncovered(act: () => void) {
  if (heldBack) heldBack.add(act);
  else act();

  return () => void heldBack?.delete(act);
}

function holdBack() {
  const acts = new Set<() => void>();
  heldBack = acts;

  return () => {
    heldBack = null;
    for (const act of acts) act();
  };
}

export function useHoldBackWhile(isCovered: boolean) {
  useEffect(() => (isCovered ? holdBack() : undefined), [isCovered]);
}

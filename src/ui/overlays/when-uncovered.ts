import { useEffect } from 'react';

/** `null` while the diary is in view. */
let heldBack: Set<() => void> | null = null;

/**
 * For what speaks or takes the focus, which no cover can stop. It happens now, or when the diary is
 * next in view. Returns a way to call it off.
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

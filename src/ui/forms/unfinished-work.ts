// What a restart would lose: a form, something typed, an Undo on offer, a task under way.
import { useEffect, useSyncExternalStore } from 'react';

const unfinished = new Set<symbol>();
const listeners = new Set<() => void>();

export function setUnfinished(work: symbol, isUnfinished: boolean) {
  if (isUnfinished) unfinished.add(work);
  else unfinished.delete(work);

  for (const listener of listeners) listener();
}

function begin() {
  const work = Symbol();
  setUnfinished(work, true);
  return () => setUnfinished(work, false);
}

/** Puts off a restart while the calling component is mounted and has something to lose. */
export function useUnfinishedWork(isUnfinished = true) {
  useEffect(() => (isUnfinished ? begin() : undefined), [isUnfinished]);
}

/** Puts off a restart until the work ends, even if its screen closes first. */
export const runAsUnfinished = <Result>(work: () => Promise<Result>) => work().finally(begin());

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Whether a restart that is due would now lose nothing. */
export const useMayRestart = (isDue: boolean) =>
  useSyncExternalStore(subscribe, () => isDue && unfinished.size === 0);

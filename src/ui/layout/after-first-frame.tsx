import { useDeferredValue, type ReactNode } from 'react';

/** For what starts out of view, so that the rest of its screen is drawn sooner. */
export function AfterFirstFrame({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}

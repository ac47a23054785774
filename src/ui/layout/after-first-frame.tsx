import { useDeferredValue, type ReactNode } from 'react';

/** For what is not seen at once, so that the rest of its screen is drawn sooner. */
export function AfterFirstFrame({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}

import { useDeferredValue, type ReactNode } from 'react';

/** `true` in a component's first render, which React follows with another when it has time. */
export const useIsFirstFrame = () => useDeferredValue(false, true);

/** For what is not seen at once, so that the rest of its screen is drawn sooner. */
export function AfterFirstFrame({ children }: { children: ReactNode }) {
  return !useIsFirstFrame() && children;
}

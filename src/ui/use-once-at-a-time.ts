import { useRef } from 'react';

/** Runs work unless work with the same key is still under way, as it is within a double tap. */
export function useOnceAtATime() {
  const keysUnderWay = useRef(new Set<string>());

  return async (key: string, work: () => Promise<void>) => {
    if (keysUnderWay.current.has(key)) return;

    keysUnderWay.current.add(key);
    await work().finally(() => keysUnderWay.current.delete(key));
  };
}

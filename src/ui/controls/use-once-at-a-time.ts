import { useRef } from 'react';
import { runAsUnfinished } from '../forms/unfinished-work';

/** Runs work unless work with the same key is still under way, so a slow save cannot be started twice. */
export function useOnceAtATime() {
  const keysUnderWay = useRef(new Set<string>());

  return async <Result>(key: string, work: () => Promise<Result>) => {
    if (keysUnderWay.current.has(key)) return undefined;

    keysUnderWay.current.add(key);
    return runAsUnfinished(work).finally(() => keysUnderWay.current.delete(key));
  };
}

// React Native has these, and its types do not.
declare function requestIdleCallback(callback: () => void): unknown;
declare function cancelIdleCallback(request: unknown): void;

/**
 * For work that only saves time later, since Safari cannot tell when it is idle and does none.
 * Returns the way to call it off.
 */
export function whenIdle(work: () => unknown) {
  if (!('requestIdleCallback' in globalThis)) return;

  const request = requestIdleCallback(() => void work());
  return () => cancelIdleCallback(request);
}

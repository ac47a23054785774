import { startTransition, Suspense, use, useEffect, useState, type ReactNode } from 'react';

// React Native has these, and its types do not.
declare function requestIdleCallback(callback: () => void): unknown;
declare function cancelIdleCallback(request: unknown): void;

/** Counts up to `last`, by one each time that the app is idle. Safari cannot tell, and stays at 0. */
export function useIdleSteps(last: number) {
  const [step, setStep] = useState(0);

  useEffect(() => {
    if (step >= last || !('requestIdleCallback' in globalThis)) return;

    const request = requestIdleCallback(() => startTransition(() => setStep(step + 1)));
    return () => cancelIdleCallback(request);
  }, [last, step]);

  return step;
}

const NEVER = new Promise<null>(() => undefined);
const Curtain = () => use(NEVER);

/** Renders its children once the app is idle, which loads their code, and never mounts them. */
export function Rehearsal({ children, onDone }: { children: ReactNode; onDone: () => void }) {
  const step = useIdleSteps(2);

  useEffect(() => {
    if (step === 2) onDone();
  }, [step, onDone]);
  if (step !== 1) return null;

  return (
    <Suspense fallback={null}>
      {children}
      <Curtain />
    </Suspense>
  );
}

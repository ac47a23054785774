import { createContext, use } from 'react';

/** A context with no sensible default, and the hook that reads it. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);

  function useValue(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`${name} is not provided here`);
    return value;
  }

  return [Context, useValue] as const;
}

import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

/** The value, in which whatever equals the last render's is the same object, and so is not drawn again. */
export function useUnchangedParts<Value>(value: Value): Value {
  const [last, setLast] = useState(value);
  const shared = replaceEqualDeep(last, value);
  if (shared !== last) setLast(shared);

  return shared;
}

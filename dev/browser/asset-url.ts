import { memoize } from 'es-toolkit/function/memoize';
import { Asset } from 'expo-asset';

/** Each address is kept, since every row of a list asks for its picture's. */
export const urlOf = memoize(
  (asset: number) => new URL(Asset.fromModule(asset).uri, location.href).href,
);

import { Asset } from 'expo-asset';

const urls = new Map<number, string>();

/** Every row of a list asks for its picture's. */
export function urlOf(asset: number) {
  const url = urls.get(asset) ?? new URL(Asset.fromModule(asset).uri, location.href).href;
  urls.set(asset, url);
  return url;
}

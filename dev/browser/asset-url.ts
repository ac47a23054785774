import { Asset } from 'expo-asset';

export const urlOf = (asset: number) => new URL(Asset.fromModule(asset).uri, location.href).href;

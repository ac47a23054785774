import type { Eater } from '../core/nutrition/targets';
import { useDieter, useSetup } from './setup';

export function useEater(): Eater {
  const { profile, goals } = useDieter();
  return { profile, goals, choices: useSetup().settings.nutrition };
}

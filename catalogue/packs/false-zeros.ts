// The public enters a zero for a figure that it does not know.
import { omit } from 'es-toolkit';
import type { Nutrients } from '../../src/core/nutrients/nutrients';
import { isEnergyExplained } from '../../src/core/nutrients/plausibility';
import { isMakersOwn, type Pack } from './pack';

const UNSALTED = /無塩(?!せき)|塩(分)?(不使用|無添加|ゼロ|0)|unsalted|no salt/i;

/** In 100 g. Plain grains have less fat, and the vegetables that pass for a dish less protein. */
const UNSEASONED = { maxFatG: 4, maxProteinG: 6 };

function hasSalt({ kind, name }: Pack, { fatG = 0, proteinG = 0 }: Nutrients): boolean {
  if (UNSALTED.test(name)) return false;
  if (kind.isSalted) return kind.category !== 'dishes' || proteinG > UNSEASONED.maxProteinG;
  return ['riceDishes', 'noodles'].includes(kind.category) && fatG > UNSEASONED.maxFatG;
}

/** Makes unknown each zero that cannot be true: a 牛丼's salt, or what its energy must come from. */
export function withoutFalseZeros(pack: Pack): Pack {
  const { per100, kind } = pack;
  if (isMakersOwn(pack) || !per100) return pack;

  const mayBeAlcoholic = ['alcohol', 'seasonings', 'other'].includes(kind.category);
  const unsure = [
    ...(per100.saltG === 0 && hasSalt(pack, per100) ? (['saltG'] as const) : []),
    ...(isEnergyExplained(per100, mayBeAlcoholic) ? [] : (['proteinG', 'fatG', 'carbG'] as const)),
  ];
  const falseZeros = unsure.filter((key) => per100[key] === 0);
  return falseZeros.length > 0 ? { ...pack, per100: omit(per100, falseZeros) } : pack;
}

/** Whether 100 g has far less energy than such a food does, or none although it must have some. */
export function lacksEnergy({ kind, per100 }: Pack): boolean {
  const [least] = kind.kcalPer100g ?? [kind.isSalted || kind.category === 'alcohol' ? 1 : 0];
  return per100 !== null && per100.kcal < least / 2;
}

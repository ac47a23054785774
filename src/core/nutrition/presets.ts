import type { NutrientKey } from '../nutrients/nutrients';
import {
  isSameTarget,
  withOwnTarget,
  withShown,
  type NutritionChoices,
  type OwnTarget,
} from './choices';

const percent = (min: number, max: number): OwnTarget => ({ basis: 'percent', min, max });
const grams = (min: number | null, max: number | null): OwnTarget => ({
  basis: 'amount',
  min,
  max,
});

export const PRESET_NAMES = ['balanced', 'highProtein', 'lessNetCarb', 'lessSalt'] as const;
export type PresetName = (typeof PRESET_NAMES)[number];

const PRESETS: Record<PresetName, NutritionChoices['own']> = {
  balanced: {},
  highProtein: { proteinG: percent(20, 30), carbG: percent(40, 60) },
  lessNetCarb: {
    proteinG: percent(20, 30),
    fatG: percent(30, 55),
    carbG: grams(null, null),
    netCarbG: grams(70, 130),
  },
  lessSalt: { saltG: grams(null, 6) },
};

/** A preset leaves any other target that was set by hand alone. */
const SET_BY_PRESETS: readonly NutrientKey[] = ['proteinG', 'fatG', 'carbG', 'netCarbG', 'saltG'];

/** `undefined` once one of its targets has been changed by hand. */
export const presetOf = ({ own }: NutritionChoices) =>
  PRESET_NAMES.find((name) =>
    SET_BY_PRESETS.every((key) => isSameTarget(own[key], PRESETS[name][key])),
  );

const swapShown = (choices: NutritionChoices, from: NutrientKey, to: NutrientKey) =>
  choices.shown.includes(from) ? withShown(withShown(choices, from, false), to, true) : choices;

/** The day shows 糖質 in place of carbohydrate while that is the one with a limit. */
export function withPreset(choices: NutritionChoices, name: PresetName): NutritionChoices {
  const next = SET_BY_PRESETS.reduce<NutritionChoices>(
    (soFar, key) => withOwnTarget(soFar, key, PRESETS[name][key] ?? null),
    choices,
  );

  if (name === 'lessNetCarb') return swapShown(next, 'carbG', 'netCarbG');
  return presetOf(choices) === 'lessNetCarb' ? swapShown(next, 'netCarbG', 'carbG') : next;
}

import type { NumberRange } from '../numbers/numbers';
import type { Language } from '../text/language';
import { lazy } from '../text/lazy';
import { BUILT_IN_ACTIVITIES, type ActivityCategory } from './built-in-activities';

export const ACTIVITY_NAME_MAX_LENGTH = 40;
export const MET: NumberRange = { min: 1, max: 25, decimals: 1 };

export interface CustomActivity {
  id: number;
  name: string;
  met: number;
}

/** The user's changes to the exercise list. */
export interface ActivityChoices {
  custom: readonly CustomActivity[];
  hiddenIds: readonly string[];
}

/** An activity as the app shows it, already in the user's language. */
export interface Activity {
  id: string;
  name: string;
  met: number;
  category: ActivityCategory | 'custom';
  /** Other words that find it. */
  keywords: readonly string[];
  isHidden: boolean;
  /** The record to edit, if the user made this activity. */
  custom: CustomActivity | null;
}

const builtInActivities = (language: Language) =>
  BUILT_IN_ACTIVITIES.map(({ code, name, met, category, keywords }): Activity => ({
    id: `compendium:${code}`,
    name: name[language],
    met,
    category,
    keywords: [...keywords, ...Object.values(name)],
    isHidden: false,
    custom: null,
  }));

/** The same objects at every visit, so that the search folds their words only once. */
const BUILT_IN = {
  en: lazy(() => builtInActivities('en')),
  ja: lazy(() => builtInActivities('ja')),
};

export function listActivities({ custom, hiddenIds }: ActivityChoices, language: Language) {
  const own = custom.map((activity): Activity => ({
    ...activity,
    id: `custom:${activity.id}`,
    category: 'custom',
    keywords: [],
    isHidden: false,
    custom: activity,
  }));

  const builtIn = BUILT_IN[language]().map((activity) =>
    hiddenIds.includes(activity.id) ? { ...activity, isHidden: true } : activity,
  );

  return [...own, ...builtIn];
}

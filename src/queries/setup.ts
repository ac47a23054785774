import type { Dieter } from '../core/goals/dieter';
import { readDieter, saveProfileAndGoal } from '../core/goals/dieter-store';
import type { ColorGroup } from '../core/groups/color-group';
import {
  deleteColorGroup,
  readColorGroups,
  saveColorGroup,
} from '../core/groups/color-group-store';
import type { Period } from '../core/periods/period';
import { deletePeriod, readPeriods, savePeriod } from '../core/periods/period-store';
import { readIsPremium } from '../core/purchases/store/purchases';
import type { Settings } from '../core/settings/settings';
import { readSettings, saveSettings } from '../core/settings/settings-store';
import { useDiaryQuery, useWrite } from './live/diary';
import { createRequiredContext } from './live/required-context';

/** The few rows that nearly every screen needs. They are read before any screen is drawn. */
export interface Setup {
  settings: Settings;
  dieter: Dieter | null;
  periods: readonly Period[];
  groups: readonly ColorGroup[];
  isPremium: boolean;
}

export const useSetupQuery = () =>
  useDiaryQuery(['setup'], async (diary): Promise<Setup> => {
    const [settings, dieter, periods, groups, isPremium] = await Promise.all([
      readSettings(diary),
      readDieter(diary),
      readPeriods(diary),
      readColorGroups(diary),
      readIsPremium(diary),
    ]);
    return { settings, dieter, periods, groups, isPremium };
  });

export const [SetupContext, useSetup] = createRequiredContext<Setup>('The setup');

/** For the screens that come after onboarding. */
export function useDieter(): Dieter {
  const { dieter } = useSetup();
  if (!dieter) throw new Error('Onboarding is not done yet');
  return dieter;
}

export const useSaveSettings = () => useWrite(saveSettings);
export const useSaveProfileAndGoal = () => useWrite(saveProfileAndGoal);
export const useSavePeriod = () => useWrite(savePeriod);
export const useDeletePeriod = () => useWrite(deletePeriod);
export const useSaveColorGroup = () => useWrite(saveColorGroup);
export const useDeleteColorGroup = () => useWrite(deleteColorGroup);

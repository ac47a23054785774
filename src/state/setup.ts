import { deleteColorGroup, readColorGroups, saveColorGroup } from '../db/diary/color-groups';
import { deletePeriod, readPeriods, savePeriod } from '../db/diary/periods';
import { readDieter, saveProfileAndGoal } from '../db/diary/profile';
import { readIsPremium } from '../db/diary/purchases';
import { readSettings, saveSettings } from '../db/diary/settings';
import type { ColorGroup } from '../domain/color-group';
import type { Dieter } from '../domain/dieter';
import type { Period } from '../domain/period';
import type { Settings } from '../domain/settings';
import { useDiaryQuery, useWrite } from './diary';
import { createRequiredContext } from './required-context';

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

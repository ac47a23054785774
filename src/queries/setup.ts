import type { Statements } from '../core/db/database';
import type { Dieter } from '../core/goals/dieter';
import {
  DIETER_TABLES,
  readDieter,
  saveGoal,
  saveProfileAndGoal,
} from '../core/goals/dieter-store';
import type { GraphView } from '../core/graphs/view';
import {
  deleteColorGroup,
  readColorGroups,
  saveColorGroup,
} from '../core/groups/color-group-store';
import { readMeasures } from '../core/measures/measure-store';
import { inDayOrder } from '../core/periods/period';
import { deletePeriod, readPeriods, savePeriod } from '../core/periods/period-store';
import { readIsPremium } from '../core/purchases/store/purchases';
import { readSettings, saveSettings } from '../core/settings/settings-store';
import { diaryTimeOf } from '../core/time/diary-time';
import { useServices } from './device/services-context';
import { useRead, useWrite } from './live/diary';
import { createRequiredContext } from './live/required-context';

/** Two settings that often change are kept out of the setup, or they would redraw every screen. */
async function readSetup(diary: Statements, now: Date) {
  const { graphView, lastOpenedOn, ...settings } = await readSettings(diary);
  const readOn = diaryTimeOf(now, settings.dayEndMin).date;
  const [dieter, byClock, groups, measures, isPremium] = await Promise.all([
    readDieter(diary, readOn),
    readPeriods(diary),
    readColorGroups(diary),
    readMeasures(diary),
    readIsPremium(diary),
  ]);
  const periods = inDayOrder(byClock, settings.dayEndMin);

  return {
    setup: { readOn, settings, dieter, periods, groups, measures, isPremium },
    graphView,
    lastOpenedOn,
  };
}

/** The few rows that nearly every screen needs. They are read before any screen is drawn. */
export type Setup = Awaited<ReturnType<typeof readSetup>>['setup'];

/** The date is left out of the key, so that a new day never finds the screens without a setup. */
function useSetupRead() {
  const { clock } = useServices();

  return {
    key: ['setup'],
    tables: ['settings', ...DIETER_TABLES, 'periods', 'colorGroups', 'measures', 'purchases'],
    read: (diary: Statements) => readSetup(diary, clock.now()),
  } as const;
}

export const useSetupQuery = () => useRead(useSetupRead(), { select: ({ setup }) => setup });

export function useSavedGraphView(): GraphView {
  const { data } = useRead(useSetupRead(), { select: ({ graphView }) => graphView });
  if (!data) throw new Error('The setup has not been read yet');
  return data;
}

export const useLastOpenedOn = () =>
  useRead(useSetupRead(), { select: ({ lastOpenedOn }) => lastOpenedOn }).data ?? null;

export const [SetupContext, useSetup] = createRequiredContext<Setup>('The setup');

/** For the screens that come after onboarding. */
export function useDieter(): Dieter {
  const { dieter } = useSetup();
  if (!dieter) throw new Error('Onboarding is not done yet');
  return dieter;
}

export const useSaveSettings = () => useWrite(saveSettings);
export const useSaveProfileAndGoal = () => useWrite(saveProfileAndGoal);
export const useSaveGoal = () => useWrite(saveGoal);
export const useSavePeriod = () => useWrite(savePeriod);
export const useDeletePeriod = () => useWrite(deletePeriod);
export const useSaveColorGroup = () => useWrite(saveColorGroup);
export const useDeleteColorGroup = () => useWrite(deleteColorGroup);

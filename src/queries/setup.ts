import type { Statements } from '../core/db/database';
import type { Dieter } from '../core/goals/dieter';
import { DIETER_TABLES, readDieter, saveProfileAndGoal } from '../core/goals/dieter-store';
import type { GraphView } from '../core/graphs/view';
import {
  deleteColorGroup,
  readColorGroups,
  saveColorGroup,
} from '../core/groups/color-group-store';
import { inDayOrder } from '../core/periods/period';
import { deletePeriod, readPeriods, savePeriod } from '../core/periods/period-store';
import { readIsPremium } from '../core/purchases/store/purchases';
import { readSettings, saveSettings } from '../core/settings/settings-store';
import { useRead, useWrite } from './live/diary';
import { createRequiredContext } from './live/required-context';

/** The graph view is kept out of the setup, or each choice of a graph would redraw every screen. */
async function readSetup(diary: Statements) {
  const [{ graphView, ...settings }, dieter, byClock, groups, isPremium] = await Promise.all([
    readSettings(diary),
    readDieter(diary),
    readPeriods(diary),
    readColorGroups(diary),
    readIsPremium(diary),
  ]);
  const periods = inDayOrder(byClock, settings.dayEndMin);

  return { setup: { settings, dieter, periods, groups, isPremium }, graphView };
}

/** The few rows that nearly every screen needs. They are read before any screen is drawn. */
export type Setup = Awaited<ReturnType<typeof readSetup>>['setup'];

const SETUP_READ = {
  key: ['setup'],
  tables: ['settings', ...DIETER_TABLES, 'periods', 'colorGroups', 'purchases'],
  read: readSetup,
} as const;

export const useSetupQuery = () => useRead(SETUP_READ, { select: ({ setup }) => setup });

export function useSavedGraphView(): GraphView {
  const { data } = useRead(SETUP_READ, { select: ({ graphView }) => graphView });
  if (!data) throw new Error('The setup has not been read yet');
  return data;
}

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

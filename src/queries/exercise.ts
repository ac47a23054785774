import { WEIGHT_TABLES } from '../core/body/weight-store';
import { listActivities } from '../core/exercise/activity';
import {
  deleteCustomActivity,
  readActivityChoices,
  saveCustomActivity,
  setActivityHidden,
} from '../core/exercise/activity-store';
import {
  deleteExerciseEntry,
  readExerciseWeightKg,
  readRecentExerciseEntries,
  saveExerciseEntry,
} from '../core/exercise/exercise-store';
import type { DateKey } from '../core/time/dates';
import { useLanguage } from '../i18n/language-context';
import { useRead, useWrite } from './live/diary';

export function useActivities() {
  const language = useLanguage();

  return useRead({
    key: ['activities', language],
    tables: ['customActivities', 'hiddenActivities', 'exerciseEntries'],
    read: async (diary) => {
      const [choices, recentEntries] = await Promise.all([
        readActivityChoices(diary),
        readRecentExerciseEntries(diary),
      ]);
      return { activities: listActivities(choices, language), recentEntries };
    },
  });
}

export const useExerciseWeightKg = (date: DateKey, entryId?: number) =>
  useRead({
    key: ['exerciseWeight', date, entryId],
    tables: ['exerciseEntries', ...WEIGHT_TABLES],
    read: (diary) => readExerciseWeightKg(diary, date, entryId),
  });

export const useSaveExerciseEntry = () => useWrite(saveExerciseEntry);
export const useDeleteExerciseEntry = () => useWrite(deleteExerciseEntry);
export const useSaveCustomActivity = () => useWrite(saveCustomActivity);
export const useDeleteCustomActivity = () => useWrite(deleteCustomActivity);
export const useSetActivityHidden = () => useWrite(setActivityHidden);

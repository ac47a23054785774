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
import type { Language } from '../core/text/language';
import type { DateKey } from '../core/time/dates';
import { useLanguage } from '../i18n/language-context';
import { useRead, useReadAhead, useWrite, type Read } from './live/diary';

const activitiesRead = (language: Language) =>
  ({
    key: ['activities', language],
    tables: ['customActivities', 'hiddenActivities', 'exerciseEntries'],
    read: async (diary) => {
      const [choices, recentEntries] = await Promise.all([
        readActivityChoices(diary),
        readRecentExerciseEntries(diary),
      ]);
      return { activities: listActivities(choices, language), recentEntries };
    },
  }) satisfies Read<unknown>;

export const useActivities = () => useRead(activitiesRead(useLanguage()));

export function usePrepareActivities() {
  const language = useLanguage();
  const readAhead = useReadAhead();

  return () => void readAhead(activitiesRead(language));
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

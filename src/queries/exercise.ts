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
import { useDiaryQuery, useUndoableDelete, useWrite } from './live/diary';
import { useEntryRefresh } from './live/entry-refresh';

export function useActivities() {
  const language = useLanguage();

  return useDiaryQuery(['activities', language], async (diary) => {
    const [choices, recentEntries] = await Promise.all([
      readActivityChoices(diary),
      readRecentExerciseEntries(diary),
    ]);
    return { activities: listActivities(choices, language), recentEntries };
  });
}

export const useExerciseWeightKg = (date: DateKey, entryId?: number) =>
  useDiaryQuery(['exerciseWeight', date, entryId], (diary) =>
    readExerciseWeightKg(diary, date, entryId),
  );

export const useSaveExerciseEntry = () => useWrite(saveExerciseEntry, useEntryRefresh('exercises'));
export const useDeleteExerciseEntry = () =>
  useUndoableDelete(deleteExerciseEntry, useEntryRefresh('exercises'));
export const useSaveCustomActivity = () => useWrite(saveCustomActivity);
export const useDeleteCustomActivity = () => useUndoableDelete(deleteCustomActivity);
export const useSetActivityHidden = () => useWrite(setActivityHidden);

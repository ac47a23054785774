import { z } from 'zod';
import { EXERCISE_MINUTES, type ExerciseDraft } from '../../core/exercise/exercise';
import type { DateKey } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { useSaveExerciseEntry } from '../../queries/exercise';
import { numberText, requiredNumber } from '../../ui/forms/schemas';
import { useForm } from '../../ui/forms/use-form';

/** The one form behind both logging exercise and editing its entry. */
export function useExerciseForm(entry: ExerciseDraft, onSaved: (date: DateKey) => void) {
  const t = useMessages();
  const save = useSaveExerciseEntry();

  const form = useForm({
    // Until a day is picked it is the entry's, which for a new one follows the clock.
    initialValues: { date: undefined as DateKey | undefined, minutes: numberText(entry.minutes) },
    schema: z.object({
      date: z.string().default(entry.date),
      minutes: requiredNumber(EXERCISE_MINUTES, t),
    }),
    async onSave(changes) {
      await save({ ...entry, ...changes });
      onSaved(changes.date);
    },
  });

  return { ...form, date: form.values.date ?? entry.date };
}

export type ExerciseForm = ReturnType<typeof useExerciseForm>;

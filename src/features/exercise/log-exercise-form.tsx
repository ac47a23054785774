import type { ExerciseDraft } from '../../core/exercise/exercise';
import { useMessages } from '../../i18n/language-context';
import { useLeaveForDay } from '../../parts/days/use-leave-for-day';
import { SubmitButton } from '../../ui/forms/submit-button';
import { SheetBody } from '../../ui/overlays/sheet';
import { MinutesFields } from './minutes-fields';
import { useExerciseForm } from './use-exercise-form';

export function LogExerciseForm({ entry }: { entry: ExerciseDraft }) {
  const t = useMessages();
  const leaveFor = useLeaveForDay();
  const form = useExerciseForm(entry, (date) => leaveFor(date, t.exercise.logged(entry.name)));

  return (
    <SheetBody footer={<SubmitButton form={form} label={t.common.log} />}>
      <MinutesFields form={form} entry={entry} />
    </SheetBody>
  );
}

import type { ScreenProps } from '../../app/routes';
import { DIARY_RANGE } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { useToday } from '../../queries/device/clock';
import { useDeleteExerciseEntry } from '../../queries/exercise';
import { FormScreen } from '../../ui/forms/form-screen';
import { DateField } from '../../ui/forms/picker-fields';
import { useLeave } from '../../ui/forms/use-leave';
import { Card } from '../../ui/layout/card';
import { TitleBlock } from '../../ui/layout/title-block';
import { MinutesFields } from './minutes-fields';
import { useExerciseForm } from './use-exercise-form';

export function EditExerciseScreen({ route }: ScreenProps<'EditExercise'>) {
  const { entry } = route.params;
  const t = useMessages();
  const today = useToday();
  const leave = useLeave();
  const deleteEntry = useDeleteExerciseEntry();
  const form = useExerciseForm(entry, (date) => leave.savedOn(date, entry.date));

  const remove = async () => leave.deleted(entry.name, await deleteEntry(entry.id));

  return (
    <FormScreen title={t.exercise.edit} form={form} deletion={{ run: remove }}>
      <Card>
        <TitleBlock title={entry.name} />
        <MinutesFields form={form} entry={entry} />
      </Card>
      <Card>
        <DateField
          label={t.dates.date}
          range={DIARY_RANGE}
          near={today}
          {...form.field('date')}
          value={form.date}
        />
      </Card>
    </FormScreen>
  );
}

import { DIARY_RANGE } from '../../domain/dates';
import { useMessages } from '../../i18n/language-context';
import type { ScreenProps } from '../../routes';
import { useDeleteExerciseEntry } from '../../state/exercise';
import { Card } from '../../ui/card';
import { FormScreen } from '../../ui/form/form-screen';
import { DateField } from '../../ui/form/picker-fields';
import { useLeave } from '../../ui/form/use-leave';
import { TitleBlock } from '../../ui/title-block';
import { MinutesFields } from './minutes-fields';
import { useExerciseForm } from './use-exercise-form';

export function EditExerciseScreen({ route }: ScreenProps<'EditExercise'>) {
  const { entry } = route.params;
  const t = useMessages();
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
        <DateField label={t.dates.date} range={DIARY_RANGE} {...form.field('date')} />
      </Card>
    </FormScreen>
  );
}

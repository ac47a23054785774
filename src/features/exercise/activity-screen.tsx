import { z } from 'zod';
import type { ScreenProps } from '../../app/routes';
import { ACTIVITY_NAME_MAX_LENGTH, MET } from '../../core/exercise/activity';
import { useMessages } from '../../i18n/language-context';
import { useDeleteCustomActivity, useSaveCustomActivity } from '../../queries/exercise';
import { FormScreen } from '../../ui/forms/form-screen';
import { numberText, requiredNumber, requiredText } from '../../ui/forms/schemas';
import { NumberField, TextField } from '../../ui/forms/text-field';
import { useForm } from '../../ui/forms/use-form';
import { useLeave } from '../../ui/forms/use-leave';
import { Card } from '../../ui/layout/card';

export function ActivityScreen({ route }: ScreenProps<'Activity'>) {
  const { activity, name = '' } = route.params;
  const t = useMessages();
  const leave = useLeave();
  const saveActivity = useSaveCustomActivity();
  const deleteActivity = useDeleteCustomActivity();

  const form = useForm({
    initialValues: { name: activity?.name ?? name, met: numberText(activity?.met) },
    schema: z.object({
      name: requiredText(ACTIVITY_NAME_MAX_LENGTH, t),
      met: requiredNumber(MET, t),
    }),
    async onSave(draft) {
      await saveActivity({ ...draft, id: activity?.id });
      leave.saved();
    },
  });

  return (
    <FormScreen
      title={activity ? t.exercise.editActivity : t.exercise.newActivity}
      form={form}
      deletion={
        activity && {
          run: async () => leave.deleted(activity.name, await deleteActivity(activity.id)),
        }
      }
    >
      <Card>
        <TextField label={t.common.name} autoFocus={!activity} {...form.field('name')} />
        <NumberField
          label={t.exercise.intensity}
          unit={t.exercise.metUnit}
          hint={t.exercise.intensityHint}
          {...form.field('met')}
        />
      </Card>
    </FormScreen>
  );
}

import { z } from 'zod';
import { ACTIVITY_NAME_MAX_LENGTH, MET } from '../../domain/activity';
import { useMessages } from '../../i18n/language-context';
import type { ScreenProps } from '../../routes';
import { useDeleteCustomActivity, useSaveCustomActivity } from '../../state/exercise';
import { Card } from '../../ui/card';
import { FormScreen } from '../../ui/form/form-screen';
import { numberText, requiredNumber, requiredText } from '../../ui/form/schemas';
import { NumberField, TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { useLeave } from '../../ui/form/use-leave';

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

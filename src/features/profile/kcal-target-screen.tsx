import { z } from 'zod';
import { withFormulaTarget, withOwnTarget } from '../../core/goals/course';
import { goalOn, TARGET_SOURCES } from '../../core/goals/goal';
import { ownTargetRange } from '../../core/goals/target';
import { formatNumber } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useToday } from '../../queries/device/clock';
import { useDieter, useSaveGoal } from '../../queries/setup';
import { ChipGroup } from '../../ui/controls/chip-group';
import { FormScreen } from '../../ui/forms/form-screen';
import { numberText, requiredNumber } from '../../ui/forms/schemas';
import { NumberField } from '../../ui/forms/text-field';
import { useForm } from '../../ui/forms/use-form';
import { useLeave } from '../../ui/forms/use-leave';
import { Card } from '../../ui/layout/card';
import { Subtext } from '../../ui/text/text';
import { TargetPreview } from './target-preview';

export function KcalTargetScreen() {
  const t = useMessages();
  const today = useToday();
  const leave = useLeave();
  const { profile, goals } = useDieter();
  const saveGoal = useSaveGoal();

  const current = goalOn(today, goals);
  const range = ownTargetRange(profile.sex);
  const form = useForm({
    initialValues: { source: current.targetSource, kcal: numberText(current.dailyTargetKcal) },
    schema: z
      .discriminatedUnion('source', [
        z.object({ source: z.literal('formula') }),
        z.object({ source: z.literal('user'), kcal: requiredNumber(range, t) }),
      ])
      .transform((chosen) =>
        chosen.source === 'user'
          ? withOwnTarget(current, chosen.kcal, profile, today)
          : withFormulaTarget(current, profile, today),
      ),
    onSave: (goal) => saveGoal(goal).then(() => leave.saved()),
  });
  const plan = form.output && { profile, goal: form.output };

  return (
    <FormScreen
      title={t.goal.byHand.title}
      form={form}
      summary={<TargetPreview plan={plan} currentKcal={current.dailyTargetKcal} />}
    >
      <Card>
        <ChipGroup
          label={t.goal.byHand.title}
          options={TARGET_SOURCES.map((value) => ({ value, label: t.goal.byHand.sources[value] }))}
          {...form.field('source')}
        />
        {form.values.source === 'user' && (
          <NumberField
            label={t.goal.byHand.kcal}
            unit="kcal"
            hint={t.goal.byHand.floor(formatNumber(range.min))}
            {...form.field('kcal')}
          />
        )}
        <Subtext>{t.goal.byHand.notes[form.values.source]}</Subtext>
      </Card>
    </FormScreen>
  );
}

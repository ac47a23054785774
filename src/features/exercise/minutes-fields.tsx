import { burnedKcal, EXERCISE_MINUTES, type ExerciseDraft } from '../../core/exercise/exercise';
import { formatTenths, joinDetails } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useUnitText } from '../../i18n/units-context';
import { Kcal } from '../../parts/foods/kcal';
import { useExerciseWeightKg } from '../../queries/exercise';
import { ChipGroup } from '../../ui/controls/chip-group';
import { numberText } from '../../ui/forms/schemas';
import { StepperField } from '../../ui/forms/stepper-field';
import { Caption } from '../../ui/text/text';
import type { ExerciseForm } from './use-exercise-form';

const QUICK_MINUTES = [10, 20, 30, 60];

/** How long the exercise lasted, with the kcal that it comes to. */
export function MinutesFields({ form, entry }: { form: ExerciseForm; entry: ExerciseDraft }) {
  const t = useMessages();
  const text = useUnitText();
  const { data: weightUsedKg } = useExerciseWeightKg(form.date, entry.id);

  const minutes = form.output?.minutes;
  const kcal =
    minutes && weightUsedKg ? burnedKcal({ met: entry.met, minutes, weightUsedKg }) : null;

  return (
    <>
      <StepperField
        label={t.exercise.duration}
        unit={t.exercise.minutesUnit}
        range={EXERCISE_MINUTES}
        step={5}
        result={<Kcal variant="figure" value={kcal} />}
        {...form.field('minutes')}
      />
      <ChipGroup
        label={t.exercise.duration}
        options={QUICK_MINUTES.map((each) => ({
          value: numberText(each),
          label: t.exercise.minutes(each),
        }))}
        {...form.field('minutes')}
      />
      <Caption>
        {joinDetails(
          t.exercise.met(formatTenths(entry.met)),
          weightUsedKg !== undefined && t.exercise.atWeight(text.weight(weightUsedKg)),
        )}
      </Caption>
    </>
  );
}

import { z } from 'zod';
import type { ScreenProps } from '../../app/routes';
import {
  goalOf,
  isBuiltIn,
  MEASURE_NAME_MAX_LENGTH,
  MEASURE_UNIT_MAX_LENGTH,
  UNNAMED_MEASURE,
} from '../../core/measures/measure';
import { useMessages } from '../../i18n/language-context';
import { measureName } from '../../i18n/measure-text';
import { useUnits } from '../../i18n/units-context';
import { useAddOwnMeasure, useDeleteOwnMeasure, useSaveMeasure } from '../../queries/measures';
import { useSaveSettings, useSetup } from '../../queries/setup';
import { FormScreen } from '../../ui/forms/form-screen';
import { optionalText, uniqueName } from '../../ui/forms/schemas';
import { TextField } from '../../ui/forms/text-field';
import { useForm } from '../../ui/forms/use-form';
import { useLeave } from '../../ui/forms/use-leave';
import { Card } from '../../ui/layout/card';
import { SectionTitle } from '../../ui/lists/section-title';
import { ReadingFields } from './reading-fields';
import { readingInput } from './reading-input';

/** A measure's goal and, for one of the user's own, its name and unit. */
export function MeasureScreen({ route, navigation }: ScreenProps<'Measure'>) {
  const saved = route.params.measure;
  const measure = saved ?? UNNAMED_MEASURE;
  const isOwn = !isBuiltIn(measure.id);
  const t = useMessages();
  const leave = useLeave();
  // The screen behind is the measure's graph, which goes with it.
  const leaveItsPages = useLeave(() => navigation.popToTop());
  const { measures, settings } = useSetup();
  const saveSettings = useSaveSettings();
  const saveMeasure = useSaveMeasure();
  const addMeasure = useAddOwnMeasure();
  const deleteMeasure = useDeleteOwnMeasure();

  const name = measureName(measure, t);
  const others = measures.filter(({ id }) => isOwn && id !== measure.id);
  const input = readingInput(measure, goalOf(measure), useUnits(), t);

  const names = z.object({
    name: uniqueName(
      MEASURE_NAME_MAX_LENGTH,
      others.map((each) => measureName(each, t)),
      t,
    ),
    unit: optionalText(MEASURE_UNIT_MAX_LENGTH, t),
  });

  const form = useForm({
    initialValues: { name, unit: measure.unit, ...input.texts },
    schema: names.and(input.optional),
    async onSave({ value: goal, secondValue: secondGoal, ...own }) {
      if (saved) await saveMeasure({ ...(isOwn && own), id: saved.id, goal, secondGoal });
      else await addMeasure({ ...own, goal });
      leave.saved();
    },
  });

  const deletion = {
    question: { title: t.measures.deleteTitle(name), body: t.measures.deleteBody },
    async run() {
      // The next measure that is made may be given the same id.
      if (settings.calendarMeasureId === measure.id)
        await saveSettings({ calendarMeasureId: null });
      await deleteMeasure(measure.id);
      leaveItsPages.deleted(name);
    },
  };

  return (
    <FormScreen
      title={saved ? name : t.measures.newMeasure}
      form={form}
      deletion={saved && isOwn ? deletion : undefined}
    >
      {isOwn && (
        <Card>
          <TextField
            label={t.common.name}
            hint={t.measures.nameHint}
            autoFocus={!saved}
            {...form.field('name')}
          />
          <TextField
            label={t.common.optional(t.measures.unit)}
            hint={t.measures.unitHint}
            autoCapitalize="none"
            {...form.field('unit')}
          />
        </Card>
      )}
      {input.second && <SectionTitle>{t.common.optional(t.measures.goal)}</SectionTitle>}
      <Card>
        <ReadingFields
          label={t.common.optional(t.measures.goal)}
          input={input}
          field={form.field}
        />
      </Card>
    </FormScreen>
  );
}

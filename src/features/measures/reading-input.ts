import { z } from 'zod';
import type { Measure, Reading } from '../../core/measures/measure';
import type { Units } from '../../core/units/units';
import { measureUnit } from '../../i18n/measure-text';
import type { Messages } from '../../i18n/translations';
import { figureInput } from '../../parts/body/figure-input';

/** How a measure is typed: as a day's figure, or as a goal, which can be left blank. */
export function readingInput(
  measure: Measure,
  known: Reading | null | undefined,
  units: Units,
  t: Messages,
) {
  const unit = measureUnit(measure, t, units);
  const first = figureInput(unit, measure.range);
  const second = measure.secondRange && figureInput(unit, measure.secondRange);

  const optional = z
    .object({
      value: first.optional(t, known?.value),
      secondValue: (second ?? first).optional(t, known?.secondValue),
    })
    .superRefine(({ value, secondValue }, context) => {
      const fault = (field: keyof Reading, message: string) =>
        context.addIssue({ code: 'custom', path: [field], message });

      if (!second || (value ?? secondValue) === null) return;
      if (value === null) fault('value', t.forms.required);
      else if (secondValue === null) fault('secondValue', t.forms.required);
      else if (secondValue >= value) fault('secondValue', t.measures.notLower);
    });

  return {
    first,
    second,
    texts: {
      value: first.textOf(known?.value),
      secondValue: second?.textOf(known?.secondValue) ?? '',
    },
    optional,
    schema: optional.pipe(
      z.object({ value: z.number(t.forms.required), secondValue: z.number().nullable() }),
    ),
  };
}

export type ReadingInput = ReturnType<typeof readingInput>;

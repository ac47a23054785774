import { z } from 'zod';
import { SWATCHES } from '../../core/appearance/swatches';
import type { Draft } from '../../core/db/draft';
import {
  overlaps,
  PERIOD_NAME_MAX_LENGTH,
  startsInside,
  type Period,
} from '../../core/periods/period';
import { periodName } from '../../i18n/names';
import type { Messages } from '../../i18n/translations';
import { refuse, uniqueName } from '../../ui/forms/schemas';

export function periodSchema(period: Period | undefined, others: readonly Period[], t: Messages) {
  const takenNames = [...others, null].map((other) => periodName(other, t));
  const meal = period?.meal ?? null;

  return z
    .object({
      name: uniqueName(PERIOD_NAME_MAX_LENGTH, takenNames, t),
      startMin: z.number(),
      endMin: z.number(),
      alertMin: z.number().nullable(),
      color: z.enum(SWATCHES),
    })
    .superRefine((range, context) => {
      if (range.startMin === range.endMin) return refuse(context, 'endMin', t.periods.noLength);

      const other = others.find((each) => overlaps(each, range));
      if (!other) return;

      const field = startsInside(range, other) ? 'startMin' : 'endMin';
      refuse(context, field, t.periods.overlaps(periodName(other, t)));
    })
    .transform(({ name, ...rest }): Draft<Period> => {
      // A default name that was left alone is not stored, so it goes on following the language.
      const isDefaultName = meal !== null && name === t.periods.meals[meal];
      return { ...rest, id: period?.id, meal, name: isDefaultName ? null : name };
    });
}

import { z } from 'zod';
import type { NutrientKey } from '../../../core/nutrients/nutrients';
import type { Basis, OwnTarget } from '../../../core/nutrition/choices';
import { isOverLimit, ownTargetRange } from '../../../core/nutrition/targets';
import type { Messages } from '../../../i18n/translations';
import { numberText, optionalNumber, refuse } from '../../../ui/forms/schemas';

export const targetValues = ({ basis, min, max }: OwnTarget) => ({
  basis,
  min: numberText(min),
  max: numberText(max),
});

export function targetSchema(key: NutrientKey, t: Messages) {
  function setIn(basis: Basis) {
    const end = optionalNumber(ownTargetRange(key, basis), t);
    return z.object({ basis: z.literal(basis), min: end, max: end });
  }

  return z
    .discriminatedUnion('basis', [setIn('amount'), setIn('percent'), setIn('perKg')])
    .transform((target, context): OwnTarget =>
      isOverLimit(key, target.min ?? 0, target)
        ? refuse(context, 'max', t.nutrientTargets.belowMin)
        : target,
    );
}

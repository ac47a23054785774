import { z } from 'zod';
import { roundTo, type NumberRange } from '../../core/numbers/numbers';
import { countCharacters, foldWidthAndCase } from '../../core/text/characters';
import { parseNumber } from '../../core/text/number-text';
import { formatNumber } from '../../i18n/format';
import type { Messages } from '../../i18n/translations';

/** The text with which a number field starts. */
export const numberText = (value: number | null | undefined) => value?.toString() ?? '';

export function numberIn(
  { min, max, decimals }: NumberRange,
  t: Messages,
  limitText = (limit: number) => formatNumber(limit, decimals),
) {
  const outOfRange = t.forms.outOfRange(limitText(min), limitText(max));
  const tooPrecise = decimals === 0 ? t.forms.notWhole : t.forms.tooPrecise(decimals);

  return z
    .number(t.forms.notANumber)
    .min(min, outOfRange)
    .max(max, outOfRange)
    .refine((value) => roundTo(value, decimals) === value, tooPrecise);
}

/** Typed text as a number in that range. */
export const requiredNumber = (range: NumberRange, t: Messages) =>
  z.string().trim().min(1, t.forms.required).transform(parseNumber).pipe(numberIn(range, t));

/** The same, but a blank is `null`. */
export const optionalNumber = (range: NumberRange, t: Messages) =>
  z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : (parseNumber(text) ?? NaN)))
    .pipe(numberIn(range, t).nullable());

export const optionalText = (maxLength: number, t: Messages) =>
  z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= maxLength, t.forms.tooLong(maxLength));

export const requiredText = (maxLength: number, t: Messages) =>
  optionalText(maxLength, t).min(1, t.forms.required);

/** A name that can be told from those already taken. */
export const uniqueName = (maxLength: number, taken: readonly string[], t: Messages) =>
  requiredText(maxLength, t).refine(
    (name) => !taken.map(foldWidthAndCase).includes(foldWidthAndCase(name)),
    t.forms.nameTaken,
  );

/** Refuses a well-formed value that breaks a rule. Unlike a half-typed one, it shows at once. */
export function refuse(context: z.RefinementCtx, field: string, message: string) {
  context.addIssue({ code: 'custom', path: [field], message, params: { isRefusal: true } });
  return z.NEVER;
}

export const isRefusal = (issue: z.core.$ZodIssue) =>
  issue.code === 'custom' && issue.params?.isRefusal === true;

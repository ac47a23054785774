import { z } from 'zod';
import { WEIGHT_KG } from '../../core/body/body';
import { HEIGHT_CM } from '../../core/goals/profile';
import { roundTo, type NumberRange } from '../../core/numbers/numbers';
import { foldWidthAndCase } from '../../core/text/characters';
import { parseNumber } from '../../core/text/number-text';
import {
  countOff,
  heightUnit,
  shownRange,
  toShown,
  toStored,
  weightUnit,
  type ShownUnit,
  type Units,
} from '../../core/units/units';
import type { Messages } from '../../i18n/translations';
import { joinParts, partsOf } from '../../i18n/unit-text';
import { numberIn, numberText } from '../../ui/forms/schemas';

/** Stones and pounds are typed in two boxes, which a form holds as one text. */
const BOX_MARK = '|';

export const boxesOf = (text: string) => text.split(BOX_MARK);

export const joinBoxes = (whole: string, rest: string) =>
  whole === '' && rest === '' ? '' : whole + BOX_MARK + rest;

const IN_KANA = new Map(Object.entries({ kg: 'キロ', cm: 'センチ' }));

/** A box takes its own unit after the number, but no other: `60 kg` is not 60 lb. */
function readBox(text: string, symbol: string) {
  const folded = foldWidthAndCase(text).trim();
  const unit = foldWidthAndCase(symbol);
  const written =
    [IN_KANA.get(unit) ?? `${unit}s`, unit].find((each) => folded.endsWith(each)) ?? '';
  const bare = folded.slice(0, folded.length - written.length).trim();

  return /[\d.,。、]$/.test(bare) ? (parseNumber(bare) ?? NaN) : NaN;
}

function readFigure(text: string, { symbol, larger }: ShownUnit, t: Messages): number | string {
  if (!larger) return readBox(text, symbol);

  const [whole = 0, rest = 0] = boxesOf(text).map((box, index) =>
    box.trim() === '' ? 0 : readBox(box, index === 0 ? larger.symbol : symbol),
  );
  // 5.6 ft may mean 5 ft 6 in, and 9 st 63 lb has lost its point.
  if (whole % 1 > 0) return t.body.wholeIn(larger.symbol);
  if (whole > 0 && (rest < 0 || rest >= larger.holds)) return t.body.under(larger.holds, symbol);

  return roundTo(whole * larger.holds + rest, 6);
}

/** How a figure that the diary holds in kg or cm is typed in the user's unit. */
export function figureInput(
  unit: ShownUnit,
  storedRange: NumberRange,
  format: (shown: number) => string = numberText,
) {
  const range = shownRange(storedRange, unit);

  function textOf(stored: number | null | undefined) {
    if (stored === null || stored === undefined) return '';

    const shown = toShown(stored, unit, range.decimals);
    if (!unit.larger) return format(shown);

    const { whole, rest } = countOff(shown, unit.larger.holds);
    return joinBoxes(String(whole), format(rest));
  }

  /** @param known What the field started with. Left alone, it is not rounded to another unit. */
  function optional(t: Messages, known?: number | null) {
    const limitText = unit.larger && ((limit: number) => joinParts(partsOf(limit, unit)));
    const inRange = numberIn(range, t, limitText);

    return z.string().transform((text, context) => {
      if (text === textOf(known)) return known ?? null;
      if (text.trim() === '') return null;

      const figure = readFigure(text, unit, t);
      const message =
        typeof figure === 'string' ? figure : inRange.safeParse(figure).error?.issues[0]?.message;
      if (message === undefined) return toStored(Number(figure), unit);

      context.addIssue({ code: 'custom', message });
      return null;
    });
  }

  const schema = (t: Messages, known?: number | null) =>
    optional(t, known).pipe(z.number(t.forms.required));

  return { unit, range, format, textOf, optional, schema };
}

export type FigureInput = ReturnType<typeof figureInput>;

export const weightInput = (units: Units, format?: FigureInput['format']) =>
  figureInput(weightUnit(units), WEIGHT_KG, format);

export const heightInput = (units: Units) => figureInput(heightUnit(units), HEIGHT_CM);

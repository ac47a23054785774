import { parseFigure } from './figure-text';
import { MINUTES } from './units';

const MAX_LENGTH = 300;
const AFTER_KCAL = /(?<=(?:cal|ｃａｌ|カロリー)[)）]?)[\s,、・+/]+/i;
const NAME_AND_KCAL =
  /^(.*?)[\s(（:：]*([\d０-９][\d０-９,.]*)\s*(?:kcal|ｋｃａｌ|cal|キロカロリー)[)）]?$/is;

export interface MealItem {
  name: string;
  kcal: number | null;
}

/** The foods of a cell such as `トースト 300kcal、卵(80kcal)`. */
export function parseMeal(cell: string): MealItem[] {
  if (cell.length > MAX_LENGTH) return [{ name: cell, kcal: null }];

  return cell
    .split(AFTER_KCAL)
    .filter(Boolean)
    .map((item) => {
      const [, name = item, kcal = ''] = NAME_AND_KCAL.exec(item) ?? [];
      return { name, kcal: parseFigure(kcal, '.,')?.value ?? null };
    });
}

const NAME_AND_LENGTH =
  /^([^\p{Nd}]+?)[\s(（:：]*(\p{Nd}[\p{Nd}. ]*(?:時間(?:\p{Nd}+分)?|分間?|min[a-z]*|h(?:ou)?rs?))[)）]?$/iu;

/** The parts of a cell such as `ヨガ 20分 60kcal`. `null` unless it is one activity with its length. */
export function parseExercise(cell: string) {
  const [item, ...others] = parseMeal(cell);
  const [, name, length = ''] = NAME_AND_LENGTH.exec(item?.name ?? '') ?? [];
  const figure = parseFigure(length);
  if (!item || !name || !figure?.unit || others.length > 0) return null;

  return { name, minutes: figure.value * Number(MINUTES[figure.unit]), kcal: item.kcal };
}

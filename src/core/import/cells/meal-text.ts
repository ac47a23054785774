import { parseFigure } from './figure-text';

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

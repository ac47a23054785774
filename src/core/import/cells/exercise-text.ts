import { parseFigure } from './figure-text';
import { parseMeal } from './meal-text';
import { MINUTES } from './units';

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

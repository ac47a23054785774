import { summarizeDay, type DayLog } from '../days/day';
import { totalNutrient } from '../entries/nutrient-total';
import { roundTo } from '../numbers/numbers';
import { NUTRIENT_KEYS, NUTRIENTS } from '../nutrients/nutrients';
import type { Cell, CsvContext } from './csv';

/** A day without food is a gap, and not 0 kcal. */
export function totalCells(log: DayLog, { goals, words }: CsvContext): Cell[] {
  const day = summarizeDay(log, goals);
  const ifLogged = (kcal: number) => (day.status === 'unlogged' ? null : kcal);
  const totals = NUTRIENT_KEYS.map((key) => ({ key, ...totalNutrient(log.foods, key) }));
  const partial = totals.filter(({ isPartial }) => isPartial);

  return [
    day.date,
    ifLogged(day.intakeKcal),
    day.exerciseKcal,
    ifLogged(day.netKcal),
    day.targetKcal,
    day.weightKg && roundTo(day.weightKg, 1),
    log.isIncomplete ? words.yes : null,
    partial
      .map(({ key, knownPercent }) => `${words.nutrientName(key)} ${knownPercent}%`)
      .join(', '),
    ...totals.map(({ key, amount }) => amount && roundTo(amount, NUTRIENTS[key].decimals)),
  ];
}

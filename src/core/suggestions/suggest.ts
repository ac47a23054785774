import { intakeKcalOf, type Helping } from '../entries/food-entry';
import { totalNutrient } from '../entries/nutrient-total';
import { sum } from '../numbers/numbers';
import { BASIC_NUTRIENTS } from '../nutrients/nutrients';
import { flatMapPaced, stretch, type OnProgress } from '../tasks/progress';
import { RICE } from './everyday-foods';
import { fitsIn, type Gap, type Room } from './room';
import { isVegetableDish } from './vegetable-dish';

/** A food, or a few that are eaten together. */
export type Plate = readonly Helping[];

export interface Suggestions {
  plates: readonly Plate[];
  /** The largest gap that these plates help with. Each of them does. */
  gap: Gap | null;
}

const MAX_PLATES = 5;

/** Less than this is a drink of tea or a dash of sauce. */
export const MIN_PLATE_KCAL = 20;

/** One meal takes about this much of the day, however much is left. */
const MEAL_SHARE = 0.4;

/** A plate helps with a gap if it gives this much of the meal's part of it. */
const MIN_FILL = 0.1;

/** How a dish of vegetables ranks when their weight is unknown. */
const UNWEIGHED_FILL = 0.4;

const AMPLE_PROTEIN_SHARE = 0.2;

/** Beside 1 for filling the largest gap. */
const WEIGHTS = { otherGap: 0.3, size: 0.6, protein: 0.4, vegetables: 0.2, unknownFigure: 0.2 };

const mealKcalOf = (room: Room) => Math.min(room.kcal, room.dayKcal * MEAL_SHARE);

/** From 0 to 1. Breakfast need not close the whole day's gap. */
function fillOf(plate: Plate, { key, amount: lacking }: Gap, room: Room) {
  const mealsPart = (lacking * mealKcalOf(room)) / room.kcal;
  const { amount, knownPercent } = totalNutrient(plate, key);
  const isUnweighed = key === 'vegetablesG' && knownPercent < 100 && plate.some(isVegetableDish);

  return isUnweighed ? UNWEIGHED_FILL : Math.min(1, (amount ?? 0) / mealsPart);
}

/** What a plate is worth, apart from the gaps that it fills. */
function meritOf(plate: Plate, room: Room): number {
  const misfit = Math.abs(intakeKcalOf(plate) / mealKcalOf(room) - 1);
  const unknown = BASIC_NUTRIENTS.filter((key) => totalNutrient(plate, key).knownPercent < 100);

  // Where no gap decides, these keep a meal ahead of a pastry of the same size.
  const proteinKcal = 4 * (totalNutrient(plate, 'proteinG').amount ?? 0);
  const protein = Math.min(1, proteinKcal / intakeKcalOf(plate) / AMPLE_PROTEIN_SHARE);
  const merits = protein * WEIGHTS.protein + (plate.some(isVegetableDish) ? WEIGHTS.vegetables : 0);

  return merits - misfit * WEIGHTS.size - unknown.length * WEIGHTS.unknownFigure;
}

/** The first few that share no food but rice. */
function varied(ranked: readonly Plate[]): Plate[] {
  const plates: Plate[] = [];
  const used = new Set<string>();

  for (const plate of ranked) {
    const telling = plate.length > 1 ? plate.filter(({ foodId }) => foodId !== RICE) : plate;
    if (telling.some(({ name }) => used.has(name))) continue;

    for (const { name } of telling) used.add(name);
    if (plates.push(plate) === MAX_PLATES) break;
  }
  return plates;
}

/** A large shop has thousands of candidates. */
export async function suggest(
  candidates: readonly Plate[],
  room: Room,
  onProgress: OnProgress,
): Promise<Suggestions> {
  const fitting = await flatMapPaced(candidates, stretch(onProgress, 0, 0.5), (plate) => {
    if (intakeKcalOf(plate) < MIN_PLATE_KCAL || !fitsIn(room, plate)) return [];

    return { plate, fills: room.gaps.map((gap) => fillOf(plate, gap, room)) };
  });

  const helpersWith = (gap: number) => fitting.filter(({ fills }) => (fills[gap] ?? 0) >= MIN_FILL);
  const chosen = room.gaps.findIndex((_, gap) => helpersWith(gap).length > 0);

  const scored = await flatMapPaced(
    chosen < 0 ? fitting : helpersWith(chosen),
    stretch(onProgress, 0.5, 1),
    ({ plate, fills }, index) => {
      const weighted = fills.map((fill, gap) => fill * (gap === chosen ? 1 : WEIGHTS.otherGap));
      return { plate, index, score: sum(weighted) + meritOf(plate, room) };
    },
  );
  const ranked = scored.sort((a, b) => b.score - a.score || a.index - b.index);

  return {
    plates: varied(ranked.map(({ plate }) => plate)),
    gap: room.gaps[chosen] ?? null,
  };
}

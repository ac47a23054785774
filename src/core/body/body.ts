import type { NumberRange } from '../numbers/numbers';
import { addDays, DIARY_RANGE, type DateKey, type DateRange } from '../time/dates';
import { atTime } from '../time/time-of-day';

export const WEIGHT_KG: NumberRange = { min: 20, max: 300, decimals: 1 };
export const BODY_FAT_PCT: NumberRange = { min: 3, max: 70, decimals: 1 };

export const SLOTS = ['morning', 'evening'] as const;
export type Slot = (typeof SLOTS)[number];

/** The small hours are still the evening of someone who has not gone to bed. */
export const slotAt = (timeMin: number, dayEndMin = 0): Slot =>
  timeMin >= Math.max(atTime(3, 0), dayEndMin) && timeMin < atTime(15, 0) ? 'morning' : 'evening';

/** A weigh-in. A day has at most one in each slot, and its first stands for the day. */
export interface BodyEntry {
  id: number;
  date: DateKey;
  slot: Slot;
  weightKg: number;
  bodyFatPct: number | null;
}

/** Meals can be planned ahead, but a weight dated ahead would pass for the current one. */
export const weighInRange = (today: DateKey): DateRange => ({ from: DIARY_RANGE.from, to: today });

/** A mistyped first digit changes a weight by more than this share. A real change seldom does. */
const UNLIKELY_CHANGE = 0.15;

/** One known weight may itself be mistyped, so a figure that is near any of them passes. */
export const looksMistyped = (weightKg: number, known: readonly { weightKg: number }[]) =>
  known.every((each) => Math.abs(weightKg - each.weightKg) > each.weightKg * UNLIKELY_CHANGE);

interface WeighIns {
  body: BodyEntry | null;
  laterBody: BodyEntry | null;
}

/** From the evening before to this morning, where both were weighed. */
export function overnightKg({ body }: WeighIns, before: WeighIns | undefined) {
  const last = before?.laterBody ?? before?.body;
  if (body?.slot !== 'morning' || last?.slot !== 'evening') return null;

  return addDays(last.date, 1) === body.date ? body.weightKg - last.weightKg : null;
}

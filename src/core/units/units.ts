import { z } from 'zod';
import { roundTo, roundUp, type NumberRange } from '../numbers/numbers';

export const WEIGHT_UNITS = ['kg', 'lb', 'st'] as const;
export const LENGTH_UNITS = ['cm', 'ft'] as const;

const schema = z.object({ weight: z.enum(WEIGHT_UNITS), length: z.enum(LENGTH_UNITS) });

/** How weights and lengths are typed and shown. The diary holds them in kg and cm. */
export type Units = z.infer<typeof schema>;

export const METRIC: Units = { weight: 'kg', length: 'cm' };

export const unitsSchema = schema.catch(METRIC);

export const KG_PER_POUND = 0.45359237;
export const POUNDS_PER_STONE = 14;
export const CM_PER_INCH = 2.54;

/** A unit in which a stored figure is shown. */
export interface ShownUnit {
  symbol: string;
  /** As a multiple of the stored unit. */
  size: number;
  /** Counted off first, as in 9 st 6 lb. */
  larger?: { symbol: string; holds: number };
}

export const asStored = (symbol: string): ShownUnit => ({ symbol, size: 1 });

const POUNDS: ShownUnit = { symbol: 'lb', size: KG_PER_POUND };
const INCHES: ShownUnit = { symbol: 'in', size: CM_PER_INCH };
const STONES: ShownUnit = { ...POUNDS, larger: { symbol: 'st', holds: POUNDS_PER_STONE } };
const FEET: ShownUnit = { ...INCHES, larger: { symbol: 'ft', holds: 12 } };

/** For a change of weight, or a part of it, which nobody gives in stones. */
export const massUnit = ({ weight }: Units) => (weight === 'kg' ? asStored('kg') : POUNDS);
export const weightUnit = (units: Units) => (units.weight === 'st' ? STONES : massUnit(units));
export const girthUnit = ({ length }: Units) => (length === 'cm' ? asStored('cm') : INCHES);
export const heightUnit = ({ length }: Units) => (length === 'cm' ? asStored('cm') : FEET);

/** Fine enough for a tenth of a pound or an inch to read back as it was typed. */
const STORED_DECIMALS = 3;

export const toStored = (shown: number, { size }: ShownUnit) =>
  roundTo(shown * size, STORED_DECIMALS);

export const toShown = (stored: number, { size }: ShownUnit, decimals = 1) =>
  roundTo(stored / size, decimals);

/** The least that can be typed without going under that stored figure. */
export const leastShown = (stored: number, { size }: ShownUnit, decimals = 1) =>
  roundUp((stored / size) * 10 ** decimals) / 10 ** decimals;

/** Rounded inwards, so that whatever it allows can be stored. */
export const shownRange = ({ min, max, decimals }: NumberRange, unit: ShownUnit): NumberRange => ({
  min: leastShown(min, unit, decimals),
  max: -leastShown(-max, unit, decimals),
  decimals,
});

/** 132.3 lb is 9 stones and 6.3 lb. Takes a rounded figure, so that the rest is never a full 14. */
export function countOff(shown: number, holds: number) {
  const whole = Math.floor(shown / holds);
  return { whole, rest: roundTo(shown - whole * holds, STORED_DECIMALS) };
}

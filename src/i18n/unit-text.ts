import {
  countOff,
  heightUnit,
  leastShown,
  massUnit,
  toShown,
  weightUnit,
  type ShownUnit,
  type Units,
} from '../core/units/units';
import { formatChange, formatNumber, formatTenths } from './format';

/** A figure and its unit, for where they are drawn in different sizes. */
export interface FigureParts {
  value: string;
  unit: string;
}

type Symbols = Pick<ShownUnit, 'symbol' | 'larger'>;

/** `60.0` and `kg`, or `9 st 6.3` and `lb`. */
export function partsOf(shown: number, unit: Symbols, format = formatTenths): FigureParts {
  if (!unit.larger) return { value: format(shown), unit: unit.symbol };

  const { whole, rest } = countOff(shown, unit.larger.holds);
  return { value: `${whole} ${unit.larger.symbol} ${format(rest)}`, unit: unit.symbol };
}

/** `9:6.3`, as a scale shows stones, for where `9 st 6.3 lb` has no room. */
export function shortFigure(shown: number, { larger }: Symbols) {
  if (!larger) return formatTenths(shown);

  const { whole, rest } = countOff(shown, larger.holds);
  return `${whole}:${formatTenths(rest)}`;
}

export const joinParts = ({ value, unit }: FigureParts) => `${value} ${unit}`.trim();

/** Writes the diary's kg and cm in the chosen units. */
export function unitText(units: Units) {
  const [weight, mass, height] = [weightUnit(units), massUnit(units), heightUnit(units)];

  const weightParts = (kg: number) => partsOf(toShown(kg, weight), weight);
  const changeParts = (kg: number) => partsOf(toShown(kg, mass), mass, formatChange);

  return {
    weightParts,
    weight: (kg: number) => joinParts(weightParts(kg)),
    /** A lower limit, which is rounded up. */
    leastWeight: (kg: number) => joinParts(partsOf(leastShown(kg, weight), weight)),
    shortWeight: (kg: number) =>
      shortFigure(toShown(kg, weight), weight) + (weight.larger ? '' : weight.symbol),
    /** With its sign. */
    changeParts,
    change: (kg: number) => joinParts(changeParts(kg)),

    /** A pace or a gap between two weights. */
    difference(kg: number, decimals = 1) {
      const shown = toShown(Math.abs(kg), mass, decimals);
      return `${decimals === 1 ? formatTenths(shown) : formatNumber(shown, decimals)} ${mass.symbol}`;
    },

    height: (cm: number) =>
      joinParts(partsOf(toShown(cm, height), height, (value) => formatNumber(value, 1))),
  };
}

export type UnitText = ReturnType<typeof unitText>;

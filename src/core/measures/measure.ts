import type { Slot } from '../body/body';
import type { NumberRange } from '../numbers/numbers';
import type { DateKey } from '../time/dates';
import { asStored, girthUnit, massUnit, type ShownUnit, type Units } from '../units/units';

export interface Descriptor {
  /** The unit in which it is stored. */
  unit: string;
  /** For a figure that follows the choice of units. */
  shownIn?: (units: Units) => ShownUnit;
  range: NumberRange;
  /** For a reading of two figures, of which this is the lower. */
  secondRange?: NumberRange;
  /** Taken in the morning and in the evening. Any other has one figure a day. */
  isTwiceDaily?: boolean;
  /** A day's total, which is drawn in bars and averaged. Any other is a level, drawn as a line. */
  isTotal?: boolean;
  /** What one tap adds to the total. */
  tapAmount?: number;
}

/** The diary stores these keys, so one that has been released must stay. */
const DESCRIPTORS = {
  waist: { unit: 'cm', shownIn: girthUnit, range: { min: 40, max: 200, decimals: 1 } },
  hips: { unit: 'cm', shownIn: girthUnit, range: { min: 50, max: 200, decimals: 1 } },
  muscleMass: { unit: 'kg', shownIn: massUnit, range: { min: 10, max: 120, decimals: 2 } },
  visceralFat: { unit: '', range: { min: 0.5, max: 59, decimals: 1 } },
  bloodPressure: {
    unit: 'mmHg',
    range: { min: 60, max: 260, decimals: 0 },
    secondRange: { min: 30, max: 160, decimals: 0 },
    isTwiceDaily: true,
  },
  water: { unit: 'ml', range: { min: 1, max: 10_000, decimals: 0 }, isTotal: true, tapAmount: 200 },
  steps: { unit: 'steps', range: { min: 0, max: 100_000, decimals: 0 }, isTotal: true },
} satisfies Record<string, Descriptor>;

export type BuiltInMeasureId = keyof typeof DESCRIPTORS;
export type MeasureId = BuiltInMeasureId | `own:${number}`;

export const BUILT_IN_MEASURES: Record<BuiltInMeasureId, Descriptor> = DESCRIPTORS;
export const BUILT_IN_MEASURE_IDS = Object.keys(DESCRIPTORS) as BuiltInMeasureId[];

export const isBuiltIn = (id: MeasureId): id is BuiltInMeasureId => id in DESCRIPTORS;

export const OWN_MEASURE_RANGE: NumberRange = { min: 0, max: 999_999, decimals: 2 };
export const MEASURE_NAME_MAX_LENGTH = 20;
export const MEASURE_UNIT_MAX_LENGTH = 8;

export interface Measure extends Descriptor {
  id: MeasureId;
  /** `null` for a built-in one, whose name follows the language. */
  name: string | null;
  isOn: boolean;
  goal: number | null;
  secondGoal: number | null;
}

/** What one of the user's own starts from. */
export const UNNAMED_MEASURE: Measure = {
  id: 'own:0',
  name: '',
  unit: '',
  range: OWN_MEASURE_RANGE,
  isOn: true,
  goal: null,
  secondGoal: null,
};

export interface Reading {
  value: number;
  secondValue: number | null;
}

export interface MeasureEntry extends Reading {
  id: number;
  date: DateKey;
  measureId: MeasureId;
  slot: Slot | 'allDay';
}

export const slotFor = ({ isTwiceDaily }: Descriptor, slot: Slot): MeasureEntry['slot'] =>
  isTwiceDaily ? slot : 'allDay';

export const shownUnitOf = ({ unit, shownIn }: Descriptor, units: Units) =>
  shownIn?.(units) ?? asStored(unit);

export const entriesOf = (id: MeasureId, entries: readonly MeasureEntry[]) =>
  entries.filter(({ measureId }) => measureId === id);

export const goalOf = ({ goal, secondGoal }: Measure): Reading | null =>
  goal === null ? null : { value: goal, secondValue: secondGoal };

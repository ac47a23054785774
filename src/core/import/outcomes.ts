import type { DateKey } from '../time/dates';
import type { DateOrder } from './cells/day-text';

export const MAX_FILE_MB = 25;
export const MAX_ROWS = 200_000;

/** Why a whole file cannot be read. */
export type Refusal =
  | { cause: 'workbook' | 'zip' | 'pdf' | 'backup' }
  | { cause: 'unknownEncoding' | 'empty' | 'noHeader' | 'tooLarge' }
  | { cause: 'openQuote' | 'notText'; line: number };

export type SkipReason =
  | 'noDate'
  | 'badDate'
  | 'outsideCalendar'
  | 'futureWeight'
  | 'extraCells'
  | 'summary'
  | 'deleted'
  | 'nothing'
  | 'notANumber'
  | 'unclearMark'
  | 'unclearFat'
  | 'outOfRange'
  | 'detailLeftOut'
  | 'noKcal'
  | 'noWeight'
  | 'noMinutes'
  | 'noEffort'
  | 'tooLong'
  | 'laterWeighIn'
  | 'known'
  | 'differs';

/** A row, or a part of one, that is not imported. */
export interface Skip {
  line: number;
  reason: SkipReason;
  /** The cell at fault, or else enough of the row to know it by. */
  text: string;
}

const EXCERPT_LENGTH = 80;

export const skipOf = (line: number, reason: SkipReason, text: string): Skip => ({
  line,
  reason,
  text: text.slice(0, EXCERPT_LENGTH),
});

/** `g` says that a column called Weight holds the weight of the food. */
export const WEIGHT_UNITS = ['kg', 'lb', 'st', 'g'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export interface Answers {
  unit?: WeightUnit;
  order?: DateOrder;
  year?: number;
}

/** What a file leaves open. `example` is a cell that shows the doubt. */
export type Question = { example: string } & (
  | { about: 'unit'; choices: WeightUnit[] }
  | { about: 'order'; choices: { order: DateOrder; date: DateKey; hasYear: boolean }[] }
  | { about: 'year' }
);

import { z } from 'zod';
import { DATE_ORDERS } from '../cells/day-text';
import { unitNamed } from '../cells/figure-text';
import { MEANINGS } from './meanings';

const columnSchema = z.object({
  heading: z.string(),
  /** `null` for a column that is not read. */
  meaning: z.enum(MEANINGS).nullable(),
  /** For the cells that name none of their own. */
  unit: z.string().transform(unitNamed).optional(),
  /** Where a row holds a whole day, the meal or time of day that this column is about. */
  meal: z.string().optional(),
});

/** What the diary remembers of a corrected reading, for the next file with the same headings. */
export const habitSchema = z.object({
  /** `header` holds the lines by which a table is known: none, one or two. */
  tables: z.array(z.object({ header: z.array(z.string()), columns: z.array(columnSchema) })),
  order: z.enum(DATE_ORDERS),
  decimalMark: z.enum(['.', ',']),
  /** Whose rows and columns to take, where the file has several people's. */
  person: z.string().optional(),
});

export type Column = z.infer<typeof columnSchema>;
export type Habit = z.infer<typeof habitSchema>;

/** How a file is read. The entries follow from the sheets and this alone. */
export interface Reading extends Habit {
  /** The positions of the sheets that are read. */
  sheets: number[];
  isAcross: boolean;
  /** The year of the first date, where that has none. Without it, a title has to give one. */
  year?: number;
  /** Whether a date with no year that follows a long break is later than the one before. */
  isLaterAfterBreak?: boolean;
}

/** What a reading is remembered by. Empty for a file with no headings. */
export const headingsKey = (...tables: { header: string[] }[]) =>
  tables.flatMap(({ header }) => header.map((line) => line.replaceAll('\0', '\t'))).join('\n');

/** `g` says that a column called Weight holds the weight of the food. */
export const WEIGHT_UNITS = ['kg', 'lb', 'st', 'g'] as const;

/** What the user has settled. */
export interface Answers extends Partial<Reading> {
  /** That of the weights that name none. */
  unit?: (typeof WEIGHT_UNITS)[number];
  /** What the first column of figures that nothing explains holds. */
  leftover?: Column['meaning'];
}

/** What a file leaves open. `example` is a cell that shows the doubt. */
export interface Question {
  about: Exclude<keyof Answers, 'tables' | 'isAcross'>;
  example: string;
  /** The likeliest comes first. `value` is what the example then means. */
  choices: { value: string; answer: Answers }[];
}

export type Ask = <About extends Question['about']>(
  about: About,
  example: string,
  options: readonly Required<Answers>[About][],
  valueOf?: (option: Required<Answers>[About]) => string,
) => void;

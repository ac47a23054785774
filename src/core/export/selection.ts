import { isEmptyNote, type MemoNote } from '../memos/memo';
import { ALL_DATES, type DateKey, type DateRange } from '../time/dates';

/** What the user chose to hand to someone else. */
export interface Selection {
  range: DateRange;
  /** Menstrual periods leave the phone only when asked for. */
  withCycles: boolean;
}

/** A memo's period stamp tells as much as a marked day, and so does a memo with nothing else. */
export const withoutPeriodStamps = (notes: readonly MemoNote[]): MemoNote[] =>
  notes
    .map(({ date, text, icons }) => ({
      date,
      text,
      icons: icons.filter((icon) => icon !== 'period'),
    }))
    .filter((note) => !isEmptyNote(note));

/** Without its extension. */
export const fileNameOf = (contents: string, { from, to }: DateRange, today: DateKey) =>
  `calorie-diary-${contents}-${from === ALL_DATES.from ? `all-${today}` : `${from}-to-${to}`}`;

import { NO_YEAR } from '../core/import/cells/day-text';
import type { Unit } from '../core/import/cells/figure-text';
import type { Destination } from '../core/import/plan/plan';
import type { Meaning } from '../core/import/reading/meanings';
import type { Column, Question } from '../core/import/reading/reading';
import { MAX_COLUMNS, MAX_FILE_MB, MAX_ROWS, type Refusal } from '../core/import/sheet/sheet';
import { MEMO_ICONS } from '../core/memos/memo';
import { NUTRIENT_KEYS } from '../core/nutrients/nutrients';
import { yearOf } from '../core/time/dates';
import { formatNumber, joinDetails } from './format';
import { translations, type Messages } from './translations';

export const importWords = (t: Messages): Destination['words'] => ({
  onePortion: t.food.oneServing,
  icons: new Map(
    Object.values(translations).flatMap(({ memo }) =>
      MEMO_ICONS.map((icon) => [memo.iconNames[icon].toLowerCase(), icon]),
    ),
  ),
});

export function describeRefusal(refusal: Refusal, { import: { refusals } }: Messages): string {
  if ('line' in refusal) return refusals[refusal.cause](formatNumber(refusal.line));
  if (refusal.cause === 'tooLarge') return refusals.tooLarge(MAX_FILE_MB, formatNumber(MAX_ROWS));
  if (refusal.cause === 'tooWide') return refusals.tooWide(formatNumber(MAX_COLUMNS));
  return refusals[refusal.cause];
}

const wordFor = (key: string, words: Partial<Record<string, string>>) => words[key] ?? key;

export function choiceText({ about }: Question, value: string, t: Messages): string {
  if (about === 'unit') return wordFor(value, t.import.weightUnits);
  if (about === 'year' || about === 'isLaterAfterBreak') return t.dates.year(Number(value));
  if (about === 'leftover') return value ? meaningName(value as Meaning, t) : t.import.leaveColumns;
  if (about !== 'order') return value || t.import.allSheets;

  return yearOf(value) === NO_YEAR ? t.dates.monthAndDay(value) : t.dates.dayWithYear(value);
}

export const unitName = (unit: Unit, t: Messages) => wordFor(unit, t.import.unitNames);

export function meaningName(meaning: Meaning | null, t: Messages) {
  if (!meaning) return t.import.unread;

  const key = NUTRIENT_KEYS.find((each) => meaning === each || meaning === `${each}Each`);
  return key
    ? joinDetails(t.nutrients[key].full, meaning !== key && t.import.meanings.portion)
    : wordFor(meaning, { ...t.import.meanings, ...t.measures.names });
}

/** What a column is taken to hold, such as `Weight · kg · Evening`. */
export const columnText = ({ meaning, unit, meal }: Column, t: Messages) =>
  joinDetails(
    meaningName(meaning, t),
    meaning && unit && unitName(unit, t),
    meaning && meal && wordFor(meal, t.import.meals),
  );

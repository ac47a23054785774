import type { DateKey } from '../time/dates';
import type { Photo } from './photo';

export const MEMO_MAX_LENGTH = 2000;
export const MAX_MEMO_ICONS = 5;

/** The diary stores these names, so one that has been released must stay. */
export const MEMO_ICONS = [
  'happy',
  'calm',
  'sad',
  'irritated',
  'tired',
  'sick',
  'medicine',
  'period',
  'bowel',
  'sleep',
  'drinks',
  'eatingOut',
  'party',
  'sweets',
  'cooking',
  'workout',
  'travel',
  'work',
  'heart',
  'star',
] as const;
export type MemoIconName = (typeof MEMO_ICONS)[number];

/** A memo apart from its photos. */
export interface MemoNote {
  date: DateKey;
  text: string;
  /** In the order in which they were chosen. */
  icons: readonly MemoIconName[];
}

export interface Memo extends MemoNote {
  photos: readonly Photo[];
}

export const emptyMemo = (date: DateKey): Memo => ({ date, text: '', icons: [], photos: [] });

export const isEmptyNote = ({ text, icons }: MemoNote) => text.trim() === '' && icons.length === 0;

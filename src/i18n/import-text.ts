import { MAX_FILE_MB, MAX_ROWS, type Refusal } from '../core/import/outcomes';
import type { ImportWords } from '../core/import/plan/diary-state';
import { MEMO_ICONS } from '../core/memos/memo';
import { formatNumber } from './format';
import { translations, type Messages } from './translations';

export const importWords = (t: Messages): ImportWords => ({
  onePortion: t.food.oneServing,
  icons: new Map(
    Object.values(translations).flatMap(({ memo }) =>
      MEMO_ICONS.map((icon) => [memo.iconNames[icon].toLowerCase(), icon]),
    ),
  ),
});

export function describeRefusal(refusal: Refusal, { transfer: { refusals } }: Messages): string {
  if ('line' in refusal) return refusals[refusal.cause](formatNumber(refusal.line));
  if (refusal.cause === 'tooLarge') return refusals.tooLarge(MAX_FILE_MB, formatNumber(MAX_ROWS));
  return refusals[refusal.cause];
}

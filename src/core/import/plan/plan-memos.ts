import { MAX_MEMO_ICONS, MEMO_MAX_LENGTH } from '../../memos/memo';
import { groupBy } from '../../numbers/group-by';
import { plain } from '../cells/words';
import type { Findings } from '../rows/read-rows';
import { isLonger } from '../rows/row';
import type { Addition, Planning } from './plan';

/** A day has one memo. The remarks on its rows are added to it, and never take its place. */
export function planMemos(found: Findings['memos'], { entries, words, skip }: Planning) {
  const logged = new Map(entries.memos.map((note) => [note.date, note]));

  return [...groupBy(found, (row) => row.date)].flatMap(([date, rows]): Addition[] => {
    const replaces = logged.get(date);
    const icons = new Set(replaces?.icons);
    let text = replaces?.text ?? '';

    for (const row of rows) {
      const joined = [text, row.text].filter(Boolean).join('\n');
      const isNew =
        !replaces?.text.includes(row.text) && !`\n${text}\n`.includes(`\n${row.text}\n`);
      if (isNew && isLonger(joined, MEMO_MAX_LENGTH)) skip(row, 'tooLong', row.text);
      else if (isNew) text = joined;

      for (const name of row.icons.split(/[,、]/).map(plain).filter(Boolean)) {
        const icon = words.icons.get(name);
        if (icon && (icons.has(icon) || icons.size < MAX_MEMO_ICONS)) icons.add(icon);
        else skip(row, 'detailLeftOut', name);
      }
    }

    const line = rows.at(-1)?.line ?? 0;
    const isSame = text === (replaces?.text ?? '') && icons.size === (replaces?.icons.length ?? 0);
    if (isSame) return replaces ? skip({ line, date }, 'known', text) : [];

    const entry = { date, text, icons: [...icons] };
    return [{ subject: 'memos', line, entry, replaces, doubt: replaces && 'joinsMemo' }];
  });
}

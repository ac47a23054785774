import {
  isEmptyNote,
  MAX_MEMO_ICONS,
  MEMO_MAX_LENGTH,
  type MemoIconName,
  type MemoNote,
} from '../../memos/memo';
import { groupBy } from '../../numbers/group-by';
import { countCharacters } from '../../text/characters';
import { plain } from '../cells/words';
import type { FoundMemo } from '../rows/read-rows';
import type { DiaryState, ImportWords, OnSkip } from './diary-state';

const fitsMemo = (text: string) =>
  text.length <= MEMO_MAX_LENGTH || countCharacters(text) <= MEMO_MAX_LENGTH;

/** A day has one memo, so the remarks on its rows are put together. */
function joinRows(rows: readonly FoundMemo[], words: ImportWords, onSkip: OnSkip) {
  const texts = new Set<string>();
  const icons = new Set<MemoIconName>();

  for (const row of rows) {
    if (row.text && !texts.has(row.text)) {
      if (fitsMemo([...texts, row.text].join('\n'))) texts.add(row.text);
      else onSkip(row, 'tooLong', row.text);
    }

    for (const name of row.icons.split(/[,、]/).map(plain).filter(Boolean)) {
      const icon = words.icons.get(name);
      if (icon && icons.size < MAX_MEMO_ICONS) icons.add(icon);
      else onSkip(row, 'detailLeftOut', name);
    }
  }
  return { text: [...texts].join('\n'), icons: [...icons] };
}

export function planMemos(
  found: readonly FoundMemo[],
  diary: DiaryState,
  words: ImportWords,
  onSkip: OnSkip,
) {
  const logged = new Map(diary.memos.map((note) => [note.date, note]));
  const added: MemoNote[] = [];
  const differing: MemoNote[] = [];

  for (const [date, rows] of groupBy(found, (row) => row.date)) {
    const { text, icons } = joinRows(rows, words, onSkip);
    const old = logged.get(date);
    if (isEmptyNote({ date, text, icons })) continue;

    if (!old) {
      added.push({ date, text, icons });
      continue;
    }

    const isKnown = old.text.includes(text) && icons.every((icon) => old.icons.includes(icon));
    for (const row of rows) onSkip(row, isKnown ? 'known' : 'differs', row.text || row.icons);
    if (!isKnown) {
      differing.push({ date, text: text || old.text, icons: icons.length > 0 ? icons : old.icons });
    }
  }
  return { added, differing };
}

import { MAX_MEMO_ICONS, MEMO_MAX_LENGTH } from '../../memos/memo';
import { isBlank, plain } from '../cells/words';
import type { Importer } from '../plan/plan';
import { isLonger, textOf, type Row } from '../rows/row';

const DURING =
  /^([○◯〇●◎★✓✔レpxy1]|yes|true|during|heavy|medium|light|あり|有|生理中?|期間中|\d日目)$/;
const MARKS = { first: /first|start|始|初日/, last: /last|end|終/, during: DURING };

export const cycles: Importer<'cycles'> = {
  read(row) {
    const text = row.cells.cycle && plain(row.cells.cycle.text);
    if (!text || isBlank(text) || /^(0|no?|false|無|いいえ)$/.test(text)) return null;

    const mark = (['first', 'last', 'during'] as const).find((each) => MARKS[each].test(text));
    return mark ? { row, entry: { date: row.date, mark } } : row.skip('detailLeftOut', text);
  },

  plan: (found, [replaces]) => found.slice(-1).map((last) => ({ ...last, replaces })),
};

export const memos: Importer<'memos', { row: Row; remark: string }> = {
  /** Some apps write a dash for no remark. In the diary's own export, it is what the user wrote. */
  read(row) {
    const { memo, icons } = row.cells;
    const remark = memo && (icons ?? !isBlank(memo.text)) ? memo.text : '';
    return remark || icons?.text ? { row, remark } : null;
  },

  /** A day has one memo. The remarks on its rows are added to it, and never take its place. */
  plan(found, [replaces], { words }) {
    const icons = new Set(replaces?.icons);
    let text = replaces?.text ?? '';

    for (const { row, remark } of found) {
      const joined = [text, remark].filter(Boolean).join('\n');
      const isNew = !replaces?.text.includes(remark) && !`\n${text}\n`.includes(`\n${remark}\n`);
      if (isNew && isLonger(joined, MEMO_MAX_LENGTH)) row.skip('tooLong', remark);
      else if (isNew) text = joined;

      for (const name of textOf(row.cells.icons).split(/[,、]/).map(plain).filter(Boolean)) {
        const icon = words.icons.get(name);
        if (icon && (icons.has(icon) || icons.size < MAX_MEMO_ICONS)) icons.add(icon);
        else row.skip('detailLeftOut', name);
      }
    }

    const row = found.at(-1)?.row;
    if (!row || (!text && icons.size === 0)) return [];
    return [{ row, entry: { date: row.date, text, icons: [...icons] }, replaces }];
  },
};

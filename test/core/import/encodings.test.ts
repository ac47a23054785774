import { Buffer } from 'buffer';
import { openFile } from '../../../src/core/import/sheet/open-file';
import { cellsOf } from '../../../src/core/import/sheet/sheet';
import { pickedFile, unwatched } from '../backup/diaries';
import { decodeText, eucJp, preview, shiftJis } from './files';

const windows1252 = (text) => Buffer.from(text.replace('’', '\x92').replace('–', '\x96'), 'latin1');
const utf16 = (text) => Buffer.from(`\uFEFF${text}`, 'utf16le');
const UNICODE = [
  (text) => Buffer.from(text),
  (text) => Buffer.from(`\uFEFF${text}`),
  utf16,
  (text) => utf16(text).swap16(),
];

const PROSE = '2027-01-04,Tea with the rest of the team at the end of the meeting,2\n';

/** The name alone, far down a long file, and among prose. */
const filesWith = (name) =>
  [0, 3, 3000].map((rows) => `Date,Food,kcal\n${PROSE.repeat(rows)}2027-01-05,${name},300\n`);

function expectReadBack(texts, encoders) {
  for (const text of texts) {
    for (const encode of [...UNICODE, ...encoders]) expect(decodeText(encode(text))).toBe(text);
  }
}

test.each(['Éclair', 'Jalapeño', 'Crème brûlée', 'Wendy’s', 'Pâté', '½ bagel', '–'])(
  '%s is spelt rightly in Unicode, and in Windows-1252 once that is chosen',
  (name) => {
    expectReadBack(filesWith(name), []);
    for (const text of filesWith(name)) {
      expect(decodeText(windows1252(text), 'UNICODE')).toBe(text);
    }
  },
);

test.each(['ごはん', '納豆', '親子丼', '餃子', 'ｶﾚｰ', 'サラダ①', '牛乳200ml', 'BLTサンド'])(
  '%s is spelt rightly in Unicode and Shift_JIS',
  (name) => expectReadBack(filesWith(name), [shiftJis]),
);

test.each(['日付,体重', '年月日,朝,夜', '日付,メニュー,カロリー'])(
  'the headings %s are enough to tell Shift_JIS from EUC-JP',
  (header) => expectReadBack([`${header}\n${'2027/1/7,58.6\n'.repeat(300)}`], [shiftJis, eucJp]),
);

test.each([
  ['Shift_JIS', shiftJis, '親子丼'],
  ['Windows-1252', windows1252, 'Pâté'],
])('%s is recognised after half a megabyte of plain ASCII', async (_, encode, name) => {
  const text = `date,food,kcal\n${PROSE.repeat(8000)}2027-01-05,${name},650\n`;
  const sheets = await openFile(pickedFile(encode(text)), unwatched);

  expect(cellsOf(sheets[0].lines.at(-1))).toEqual(['2027-01-05', name, '650']);
});

test('Western text that cannot be Japanese needs no choice', () =>
  expectReadBack(filesWith('Wendy’s café au lait – crème'), [windows1252]));

test.each([
  ['Shift_JIS', shiftJis],
  ['UTF-16', utf16],
])('a long file in %s is the same wherever in a row its pieces end', async (_, encode) => {
  const row = '1/7,"丼\r\n""大"""\r\n';

  for (let shift = 0; shift < 20; shift += 1) {
    const text = `日付,メモ${' '.repeat(shift)}\r\n${row.repeat(900)}`;
    const sheets = await openFile(pickedFile(encode(text)), unwatched);
    const lines = sheets[0].lines.slice(1);

    expect([...new Set(lines.map((line) => cellsOf(line).join()))]).toEqual(['1/7,丼\n"大"']);
    expect([lines.length, lines.at(-1).line]).toEqual([900, 1800]);
  }
});

test.each([
  ['the sign for an unreadable letter', Buffer.from('親\uFFFD丼')],
  ['another encoding', shiftJis('親子丼')],
])('a name with %s is taken, and doubted', async (_, name) => {
  const start = Buffer.from('\uFEFF日付,食品名,カロリー\n2026/9/5,パン,200\n2026/9/5,');
  const { taken } = await preview(Buffer.concat([start, name, Buffer.from(',650\n')]));

  expect(taken.map(({ entry, doubt }) => [entry.portion.kcal, doubt])).toEqual([
    [200, undefined],
    [650, 'garbled'],
  ]);
});

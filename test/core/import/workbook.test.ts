import { strToU8, zipSync } from 'fflate';
import { digest, preview } from './files';

const STYLES = { date: 1, percent: 2, time: 3, month: 4 };
const serialOf = (date) => Date.parse(date) / 86_400_000 + 25_569;

/** A cell is a text, a number, or `{ style: number }`. */
function cellXml(cell, column, row) {
  const at = `r="${'ABCDEF'[column]}${row + 1}"`;
  if (typeof cell === 'string') return `<c ${at} t="inlineStr"><is><t>${cell}</t></is></c>`;

  const [[style, value]] = typeof cell === 'number' ? [['', cell]] : Object.entries(cell);
  return `<c ${at} s="${STYLES[style] ?? 0}"><v>${value}</v></c>`;
}

function workbookOf(sheets) {
  const each = (xml) => Object.keys(sheets).map(xml).join('');
  const relation = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const rowXml = (cells, row) =>
    `<row r="${row + 1}">${cells.map((cell, column) => cellXml(cell, column, row)).join('')}</row>`;

  const parts = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${relation}"><sheets>${each((name, id) => `<sheet name="${name}" r:id="s${id}"/>`)}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${each((_, id) => `<Relationship Id="s${id}" Type="${relation}/worksheet" Target="s${id}.xml"/>`)}</Relationships>`,
    ],
    [
      'xl/styles.xml',
      `<styleSheet><cellXfs>${[0, 14, 10, 20, 17].map((id) => `<xf numFmtId="${id}"/>`).join('')}</cellXfs></styleSheet>`,
    ],
    ...Object.values(sheets).map((rows, id) => [
      `xl/s${id}.xml`,
      `<worksheet><sheetData>${rows.map(rowXml).join('')}</sheetData></worksheet>`,
    ]),
  ];
  return zipSync(Object.fromEntries(parts.map(([name, xml]) => [name, strToU8(xml)])), {
    level: 1,
  });
}

const read = async (sheets, answers?) =>
  digest(await preview(workbookOf(sheets), { name: '記録.xlsx', ...answers }));
const on = (date) => ({ date: serialOf(date) });
const weighed = (kg) => [
  ['日付', '体重'],
  [on('2026-12-05'), kg],
];

test('dates, times, percentages and the results of formulas are read as they are shown', async () => {
  const rows = [
    ['日付', '時刻', '体重', '体脂肪率'],
    [on('2026-12-05'), { time: 0.875 }, 57.300000000000004, { percent: 0.261 }],
    [on('2026-12-06T06:30Z'), '-', 57],
  ];
  expect(await read({ 表紙: [['ダイエット帳']], 記録: rows })).toEqual([
    '2026-12-05 57.3 kg 26.1% evening',
    '2026-12-06 57 kg',
  ]);
});

test('sheets of different months or subjects are read together', async () => {
  const days = (kg) => [
    ['日', '体重'],
    [5, kg],
  ];
  const food = [
    ['日付', '食品名', 'kcal'],
    [on('2026-12-05'), 'そば', 350],
  ];

  expect(await read({ '2026年9月': days(58), '11月': days(57), 食事: food })).toEqual([
    '2026-09-05 58 kg',
    '2026-11-05 57 kg',
    '2026-12-05 そば 350',
  ]);
});

test('a month that is kept as a date heads its days', async () => {
  const block = (month, kg) => [[{ month: serialOf(month) }], ['日', '体重'], [20, kg]];

  expect(await read({ Sheet1: [...block('2026-09-01', 58), ...block('2026-11-01', 57)] })).toEqual([
    '2026-09-20 58 kg',
    '2026-11-20 57 kg',
  ]);
});

test('sheets that are alike are asked about', async () => {
  const sheets = { 夫: weighed(74), 妻: weighed(57) };

  expect(await read(sheets)).toMatchObject({ about: 'sheets', choices: ['夫', '妻', ''] });
  expect(await read(sheets, { sheets: [1] })).toEqual(['2026-12-05 57 kg']);
});

test('a sheet of over 512 KB, for which the library would start a worker, is read', async () => {
  const rows = Array.from({ length: 4000 }, (_, row) => [on('2026-12-05'), `Dish ${row}`, 1]);
  expect(await read({ Log: [['Date', 'Food', 'kcal'], ...rows] })).toHaveLength(4000);
});

test.each([
  ['cutOff', () => workbookOf({ a: weighed(57) }).subarray(0, 600)],
  ['otherWorkbook', () => zipSync({ 'content.xml': strToU8('<document/>') })],
  ['empty', () => workbookOf({ a: [] })],
])('a workbook is refused as %s', async (cause, bytes) => {
  expect(await preview(bytes(), { name: 'log.xlsx' })).toEqual({ cause });
});

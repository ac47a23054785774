/** @jest-environment ./test/catalogue/environment.js */
import Encoding from 'encoding-japanese';
import { brandFoodId } from '../../catalogue/brands/brand-food-id';
import { parseMonth } from '../../catalogue/sources/menus/month';
import { lacking } from '../support/lacking';
import { imported, importMenus, scratchFile, xlsxFile } from './fixtures';
import { brandSheet, menuRow, SHEET_HEADER } from './source-files';

const importFile = (file) => imported(importMenus, [file]);
const importText = (content) => importFile(scratchFile('hoshi.csv', content));
const importRows = (...rows) => importFile(brandSheet(...rows));
const labelsOf = (food) => food.portions.map(({ label }) => label.ja ?? label.en);

describe('a sheet', () => {
  const clean = `${SHEET_HEADER}\nほし屋,chain,JP,流星丼,並盛,1200,30.5,40,180,,2026-07,\n`;
  const shiftJis = (text) => Buffer.from(Encoding.convert(text, { to: 'SJIS', type: 'array' }));

  test('gives each food its brand, its date and an id that never changes', async () => {
    expect((await importText(clean)).foods).toMatchObject([
      {
        id: 'menu:yfimL-zOw3G',
        name: { ja: '流星丼' },
        market: 'jp',
        brand: { kind: 'chain', name: { ja: 'ほし屋' } },
        origin: { publisher: 'brand', asOf: '2026-07' },
        portions: [
          lacking('saltG', {
            label: { ja: '並盛', en: 'Regular' },
            grams: null,
            kcal: 1200,
            proteinG: 30.5,
          }),
        ],
      },
    ]);
  });

  test.each([
    ['in Shift_JIS with CRLF', shiftJis(clean.replaceAll('\n', '\r\n'))],
    ['with a byte order mark', `\ufeff${clean}`],
    ['as Unicode text', Buffer.from(`\ufeff${clean.replaceAll(',', '\t')}`, 'utf16le')],
    ['with semicolons and decimal commas', clean.replaceAll(',', ';').replace('.', ',')],
    [
      'with a title above decimal commas',
      `ほし屋, 2026, 夏\n${clean.replaceAll(',', ';').replace('30.5;40;180', '30,5;40,0;180,0')}`,
    ],
    ['with full-width digits', clean.replace('30.5', '３０．５')],
    ['with grouped thousands', clean.replace('1200', '"1,200"')],
    ['with a title and blank rows', `栄養成分表\n\n${clean.replaceAll('\n', '\n,,,\n')}`],
    ['with other letter case', clean.replace('kcal', 'Kcal').replace('JP', 'jp')],
  ])('reads the same %s', async (_, content) => {
    expect(await importText(content)).toEqual(await importText(clean));
  });

  test('may be in half-width kana', async () => {
    const { foods } = await importText(shiftJis(clean.replace(/\P{ASCII}+/gu, 'ｶﾚｰﾊﾟﾝ')));

    expect(foods).toMatchObject([{ name: { ja: 'カレーパン' } }]);
  });

  test('reads the same as a workbook', async () => {
    const date = { value: new Date('2026-07-01'), type: Date, format: 'mmm-yy' };
    const row = ['ほし屋', 'chain', 'JP', '流星丼', '並盛', 1200, 30.5, 40, 180, null, date];

    expect(await importFile(await xlsxFile([SHEET_HEADER.split(','), row]))).toEqual(
      await importText(clean),
    );
  });

  test('is read from every sheet of a workbook, and a faulty one is named', async () => {
    const sheet = (name, text) => ({
      sheet: name,
      data: text.split('\n').map((line) => line.split(',')),
    });
    const withSecond = async (text) =>
      importFile(await xlsxFile([sheet('丼', clean), sheet('麺', text)]));

    expect((await withSecond(clean.replace('流星丼', '流星麺'))).foods).toHaveLength(2);
    expect((await withSecond('')).foods).toHaveLength(1);
    await expect(withSecond('メモ')).rejects.toThrow('table.xlsx[麺]:1: no column is headed');
  });

  test.each(['Éclair', 'Jalapeño Bites', 'Moon\x92s Pie', 'Comet® Shake', 'Crème Brûlée'])(
    'in Windows-1252 is refused rather than garbled: %s',
    async (name) => {
      const text = `${SHEET_HEADER}\nMoon,chain,US,${name},,100,,,,,,`;

      await expect(importText(Buffer.from(text, 'latin1'))).rejects.toThrow('UTF-8');
    },
  );

  test.each([
    ['1200', 'たくさん', 'hoshi.csv:2: kcal is "たくさん"; expected a number'],
    ['1200', '1.200', 'hoshi.csv:2: kcal is "1.200"'],
    ['1200', '1,200', 'hoshi.csv:2: has 13 cells under 12 headings'],
    [',40,180,,2026-07,', '', 'hoshi.csv:2: has 7 cells under 12 headings'],
    ['流星丼', '', 'hoshi.csv:2: name is ""'],
    ['流星丼', '"流星丼', 'hoshi.csv:2: a quotation mark is not closed'],
    ['JP', 'FR', 'hoshi.csv:2: market is "FR"; expected jp or us'],
    ['2026-07', '7/1/2026', 'hoshi.csv:2: as_of is "7/1/2026"; expected a month'],
    ['kcal', 'energy', 'hoshi.csv:1: no column is headed kcal'],
  ])('stops the build when %s becomes "%s"', async (good, bad, message) => {
    await expect(importText(clean.replace(good, bad))).rejects.toThrow(message);
  });
});

test.each(['Jul-26', '2026/7/1', '2026/7/1 0:00', '2026年7月', '令和8年7月1日', '46204'])(
  '%s is July 2026',
  (text) => expect(parseMonth(text)).toBe('2026-07'),
);

describe('sizes', () => {
  test.each([
    [
      ['ミニ', '並盛', '中盛'],
      ['並盛', 'ミニ', '中盛'],
    ],
    [
      ['S', 'M', 'L'],
      ['M', 'S', 'L'],
    ],
    [
      ['Short', 'Tall', 'Grande'],
      ['トール', 'ショート', 'グランデ'],
    ],
    [
      ['麺少なめ', ''],
      ['1品', '麺少なめ'],
    ],
    [
      ['キッズ', '3個', '5個'],
      ['3個', 'キッズ', '5個'],
    ],
  ])('%j are one food, the usual one first', async (sizes, labels) => {
    const { foods } = await importRows(
      ...sizes.map((size, index) => menuRow('流星丼', size, 100 + index)),
    );

    expect(foods.map(labelsOf)).toEqual([labels]);
  });

  test.each([
    ['月ソーダ(ジャンボ)', '', '月ソーダ', 'ジャンボ', null],
    ['月バーガー', '150g', '月バーガー', '1品', 150],
    ['月だれ', '10gあたり', '月だれ', '10 g', 10],
    ['月カレー', 'ライス普通(300g)', '月カレー', 'ライス普通（300g）', null],
    ['Comet Shake Mini', '200 g', 'Comet Shake', 'ミニ', 200],
    ['Medium Comet Fries', '111 g', 'Comet Fries', 'ミディアム', 111],
    ['Comet Pizza (Thin, Large)', '1 slice', 'Comet Pizza (Thin)', 'Large (1 slice)', null],
    ['Comet Latte (Whole)', 'Tall (354 mL)', 'Comet Latte (Whole)', 'Tall (354 ml)', null],
  ])('%s in "%s" is %s, %s', async (listedName, size, name, label, grams) => {
    const [food] = (await importRows(menuRow(listedName, size))).foods;

    expect([food.name.ja ?? food.name.en, ...labelsOf(food), food.portions[0].grams]).toEqual([
      name,
      label,
      grams,
    ]);
  });

  test('are not invented for a store', async () => {
    const { foods } = await importRows(menuRow('月まん').replace('chain', 'store'));

    expect(foods.map(labelsOf)).toEqual([['1食分']]);
  });
});

test('a food is listed once for its newest figures, and again only where they differ', async () => {
  const { foods, dropped } = await importRows(
    menuRow('流星丼', '', 90).replace('2026-07', '2025-01'),
    menuRow('流星丼', '', 100),
    menuRow('【朝食】流星丼', '', 100),
    menuRow('【関東】流星丼', '', 120),
  );

  expect(foods.map(({ name, portions }) => [name.ja, portions[0].kcal])).toEqual([
    ['流星丼', 100],
    ['流星丼（関東）', 120],
  ]);
  expect(dropped).toEqual({ 'listed twice': 2 });
});

test('implausible rows are counted, and alcohol is not one of them', async () => {
  const { foods, dropped } = await importRows(
    menuRow('月の酒', '', 200, '0,0,5,0'),
    menuRow('月の肉', '', 50, '30,40,10,1'),
    menuRow('月の山', '', 50_000),
    menuRow('月の穴', '', -5),
    menuRow('月の影', '', ''),
  );

  expect(foods.map(({ name }) => name.ja)).toEqual(['月の酒']);
  expect(dropped).toEqual({
    'energy at odds with the nutrients': 1,
    'too much for a serving': 1,
    'a figure below zero': 1,
    'no energy': 1,
  });
});

test('an id follows the market, but not how the names are written', () => {
  const id = brandFoodId('マクドナルド', 'jp', '月バーガー®(辛口)');

  expect(brandFoodId('McDonald’s', 'jp', '月ﾊﾞｰｶﾞｰ （辛口）')).toBe(id);
  expect(brandFoodId('マクドナルド', 'us', '月バーガー®(辛口)')).not.toBe(id);
});

/** @jest-environment ./test/catalogue/environment.js */
import { aliasesOf } from '../../catalogue/sources/mext/other-names';
import { tidyName } from '../../catalogue/sources/mext/tidy-name';
import { lacking } from '../support/lacking';
import { built, cited, listFile, scratchFile, workbookFile } from './fixtures';

describe('an imported table', () => {
  let catalogue;
  beforeAll(async () => {
    const workbook = await workbookFile([
      {
        number: '90001',
        name: '＜魚類＞　（ほしうお類）　ほしうお　焼き',
        remarks: '別名： ながれぼし',
      },
      { number: 9002, name: '＜魚類＞　ほしうお　生', protein: '(1.2)', fat: 'Tr', salt: '-' },
      {
        number: '90003',
        name: 'つきいも　塊茎　生',
        remarks: '別名：げっこう（月光）\r\n廃棄部位： 皮',
      },
      { number: '90004', name: 'つきいも　塊茎　夏採り　生' },
      { number: '90005', name: '和風料理　煮物類　宇宙牛丼' },
      { number: '90006', name: 'ホシウオノヒモノ' },
    ]);
    catalogue = await built([listFile({ fish: cited('ほしうおのひもの', '90001') })], workbook);
  });

  test('has estimates, traces and unknowns per 100 g, under a Japanese name', async () => {
    const [food] = await catalogue.search('ほしうお 生', { language: 'en' });

    expect(food).toMatchObject({
      id: 'mext:09002',
      name: 'ほしうお（生）',
      portions: [
        lacking('saltG', { label: '100 g', grams: 100, kcal: 100, proteinG: 1.2, fatG: 0 }),
      ],
    });
  });

  test('repeats none of the own list', async () => {
    const names = await catalogue.namesFor('ほしうお');

    expect(names.sort()).toEqual(['ほしうおのひもの', 'ほしうお（生）']);
  });

  test.each([
    ['an alias', '月光', ['つきいも（生）']],
    ['the alias of a cited row', 'ながれぼし', ['ほしうおのひもの']],
    ['a reading from both tokenizer and lexicon', 'うちゅうぎゅうどん', ['宇宙牛丼']],
    ['no other remark', '廃棄部位', []],
  ])('is found by %s', async (_, query, names) => {
    expect(await catalogue.namesFor(query)).toEqual(names);
  });

  test('is counted, with what was left out', () => {
    expect(catalogue.dropped).toEqual({
      'MEXT: a laboratory variant': 1,
      'MEXT: already in an earlier source': 2,
    });
    expect(catalogue.summary).toEqual({
      foods: 4,
      japaneseFoods: 4,
      ownFoods: 1,
      brands: 0,
      japaneseBrands: 0,
      japaneseBarcodes: 0,
      japaneseNamesakes: 0,
      bytes: catalogue.database.length,
    });
  });
});

describe('the build stops at', () => {
  const row = { number: '90001', name: 'つきいも' };

  test.each([
    [{ ...row, number: '90002', fat: '?' }, 'table.xlsx:14: FAT- is "?"'],
    [{ ...row, number: '90002', kcal: '-' }, 'table.xlsx:14: ENERC_KCAL is "-"'],
    [{ ...row, number: null }, 'table.xlsx:14: 食品番号 is ""'],
    [row, 'table.xlsx:14: 90001 occurs twice'],
  ])('the row %j', async (second, message) => {
    await expect(built([], await workbookFile([row, second]))).rejects.toThrow(message);
  });

  test.each([
    [cited('a', '90001', { fatG: 20 }), 'foods.yaml:1: yam: fatG is 20, but 2 in MEXT 90001'],
    [cited('a', '90009'), 'foods.yaml:1: yam: the MEXT table has no food 90009'],
  ])('a wrong citation', async (yam, message) => {
    await expect(built([listFile({ yam })], await workbookFile([row]))).rejects.toThrow(message);
  });

  test('a file that is not the table', async () => {
    for (const file of [scratchFile('table.xlsx', '<html>'), await workbookFile([row], 'Sheet1')]) {
      await expect(built([], file)).rejects.toThrow('table.xlsx: cannot read the sheet 表全体');
    }
  });
});

test.each([
  ['<魚類> (ほしうお類) 缶詰 水煮', 'ほしうお（缶詰・水煮）'],
  ['こむぎ [パン類] つきパン', 'つきパン'],
  ['<畜肉類> ぶた [大型種肉] しっぽ 生', '豚しっぽ（大型種・生）'],
  ['<和生菓子類> つきもち 蒸しつきもち', '蒸しつきもち'],
])('%s is shown as %s', (path, name) => {
  expect(tidyName(path).full).toBe(name);
});

test('notes are not taken for aliases', () => {
  expect(aliasesOf('切り身\n別名: ほし(標準和名)、 つき等\n試料: そら')).toEqual(['ほし', 'つき']);
});

/** @jest-environment ./test/catalogue/environment.js */
import { withinRoom } from '../../catalogue/build/room';
import { built, listFile } from './fixtures';
import { brandSheet, dumpFile, fnddsWorkbooks, menuRow, usdaZip } from './source-files';

describe('a catalogue of every source', () => {
  let catalogue;
  beforeAll(async () => {
    const listed = {
      ja: 'つきカレー',
      en: 'Moon curry',
      brand: 'ほし屋',
      menuName: '特製ムーンカレー',
      source: 'https://example.com',
      asOf: '2026-01',
      portions: [
        {
          ja: '並盛',
          en: 'Regular',
          usual: true,
          figures: { kcal: 600, proteinG: null, fatG: null, carbG: null, saltG: null },
        },
      ],
    };
    const sheet = brandSheet(
      menuRow('特製ムーンカレー', '並盛', 610),
      menuRow('特製ムーンカレー', '大盛', 800),
      menuRow('宇宙牛丼'),
    );

    catalogue = await built([listFile({ listed })], null, {
      brandSheets: [sheet],
      openFoodFactsDumps: [dumpFile({})],
      fnddsWorkbooks: await fnddsWorkbooks({ 'Moon pie': {} }),
      usdaBrandedZip: usdaZip({}),
    });
  });

  test('counts its foods and brands by market', () => {
    expect(catalogue.summary).toMatchObject({
      foods: 5,
      japaneseFoods: 3,
      ownFoods: 1,
      brands: 3,
      japaneseBrands: 2,
    });
    expect(catalogue.dropped).toEqual({ 'Brand sheets: already in an earlier source': 1 });
  });

  test("lets a listed food win, with the sheet's name and further sizes", async () => {
    expect(await catalogue.search('特製ムーンカレー')).toMatchObject([
      { name: 'つきカレー', portions: [{ kcal: 600 }, { label: '大盛', kcal: 800 }] },
    ]);
  });

  test('finds an imported food by its reading', async () => {
    expect(await catalogue.namesFor('うちゅうぎゅうどん')).toEqual(['宇宙牛丼']);
  });
});

test.each([
  [3500, ['jp', 'us', 'jp']],
  [0, ['jp', 'jp']],
])('%d bytes have room for %j', (roomBytes, markets) => {
  const foods = ['jp', 'us', 'us', 'jp'].map((market, position) => ({
    market,
    position,
    rows: [['foods', { name_en: 'a'.repeat(1000) }]],
  }));

  expect(withinRoom(foods, roomBytes).map(({ market }) => market)).toEqual(markets);
});

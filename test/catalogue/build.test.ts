/** @jest-environment ./test/catalogue/environment.js */
import sql from 'sql-template-tag';
import { withinRoom } from '../../catalogue/build/room';
import { built, listFile } from './fixtures';
import {
  brandSheet,
  dumpFile,
  fnddsWorkbooks,
  janCode,
  labelTable,
  menuRow,
  usdaZip,
} from './source-files';

describe('a catalogue of every source', () => {
  let catalogue;
  let openCatalogue;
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
      'Comet Grill,chain,US,Comet Burger,,500,,,,,2026-07,',
    );

    const inputs = {
      brandSheets: [sheet],
      labelTables: [
        labelTable(
          ...['星', '空'].map((name, at) => ({
            name: `${name}せんべい`,
            barcode: janCode(4900000, at + 2),
          })),
        ),
      ],
      openFoodFactsDumps: [dumpFile({})],
      fnddsWorkbooks: await fnddsWorkbooks({ 'Moon pie': {} }),
      usdaBrandedZip: usdaZip({}),
    };
    catalogue = await built([listFile({ listed })], null, inputs);
    openCatalogue = await built([listFile({ listed })], null, { ...inputs, isOpenOnly: true });
  });

  test('counts its foods by market, and the Japanese brands with three foods or more', () => {
    expect(catalogue.summary).toMatchObject({
      foods: 8,
      japaneseFoods: 5,
      ownFoods: 1,
      brands: 4,
      japaneseBrands: 1,
      japaneseBarcodes: 3,
    });
    expect(catalogue.dropped).toEqual({ 'Menus: already in an earlier source': 1 });
  });

  test("keeps a listed food's name, with the newer sheet's figures and further sizes", async () => {
    expect(await catalogue.search('特製ムーンカレー')).toMatchObject([
      {
        name: 'つきカレー',
        origin: { asOf: '2026-07' },
        portions: [{ kcal: 610 }, { label: '大盛', kcal: 800 }],
      },
    ]);
  });

  test('can be built from the openly licensed sources alone', async () => {
    const foods = await openCatalogue.db.all(sql`
      SELECT coalesce(name_ja, name_en) AS name, uses_odbl FROM foods ORDER BY standing`);

    expect(foods).toEqual([
      { name: '月せんべい', uses_odbl: 1 },
      { name: 'Moon pie', uses_odbl: 0 },
      { name: 'Comet Burger', uses_odbl: 0 },
      { name: 'Moon Bar', uses_odbl: 0 },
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

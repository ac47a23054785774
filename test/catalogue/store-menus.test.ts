/** @jest-environment ./test/catalogue/environment.js */
import { listChains, readMenu } from '../../src/core/catalogue/store/chains';
import { built, cited, listFile } from './fixtures';
import { publicRow } from './packs/import-packs';
import { brandSheet, dumpFile, janCode } from './source-files';

const LABELS = {
  '手巻おにぎり 月見': '1個',
  月のメロンパン: '1個',
  月見プリン: '1個',
  月見おむすびセット: '1食分',
  月のドーナツ3個: '1食分',
  月のミニクロワッサン: '1食分',
  月の食パン: '1食分',
  月のクッキー: '1食分',
};
const PUBLIC_NAMES = ['Moon Rice', '星の釜飯'];

let menu;

beforeAll(async () => {
  const rows = Object.keys(LABELS).map((name) => `ローソン,store,JP,${name},,200,,,,,2026-06,`);
  const products = PUBLIC_NAMES.map((name, item) =>
    publicRow(janCode(4900000, item), 'ローソン', name, 150, {
      serving_quantity: item === 0 ? 200 : '',
    }),
  );
  const { db } = await built([listFile({ rice: cited('ごはん / Rice', '01088') })], null, {
    brandSheets: [brandSheet(...rows)],
    openFoodFactsDumps: [dumpFile(...products)],
  });
  const [store] = await listChains(db, 'ja');
  menu = (await readMenu(db, store, 'ja')).map(({ food }) => food);
});

test.each(Object.entries(LABELS))("a store's %s without a size is %s", (name, label) => {
  expect(menu.find((food) => food.name === name).portions).toMatchObject([{ label, kcal: 200 }]);
});

test("the public's rows without a Japanese name come last", () => {
  expect(menu.slice(-2).map(({ name }) => name)).toEqual(['星の釜飯', 'Moon Rice']);
});

/** @jest-environment ./test/catalogue/environment.js */
import { KNOWN_BRANDS, knownBrandsNamed } from '../../../catalogue/brands/known-brands';
import { PRODUCT_LINES } from '../../../catalogue/brands/product-lines';
import { janCode } from '../source-files';
import { importPacks, publicRow } from './import-packs';

/** The brand of each row, given as its company's number, its brand's text and its name. */
async function brandsOf(...rows) {
  const products = rows.map(([company, brand, name], at) =>
    publicRow(janCode(company, at), brand, name ?? `月の菓子 No.${at}`),
  );
  const { foods } = await importPacks([], products);

  return products.map(({ code }) => {
    const { brand } = foods.find(({ barcodes }) => barcodes.includes(code));
    return brand && (brand.name.ja ?? brand.name.en);
  });
}

test.each([
  ['Calbee', 'カルビー'],
  ['カルビー株式会社 Calbee', 'カルビー'],
  ['山﨑製パン', 'ヤマザキ'],
  ['山崎', 'ヤマザキ'],
  ['TOPVALU', 'トップバリュ'],
  ['販売者:コカ・コーラカスタマーマーケティング(株)', 'コカ・コーラ'],
  ['サミット月見台店', 'サミット'],
  ['Pocky', 'グリコ'],
  ['やまざき', 'やまざき'],
  ['社会福祉法人月見会', '月見会'],
  ['Japan', null],
])('%s is the brand %s', async (text, brand) => {
  expect(await brandsOf([4900001, text])).toEqual([brand]);
});

test("the spellings under one company's number are one brand, by its Japanese name", async () => {
  const texts = ['Tsukimi', 'Tsukimi', 'Tsukimi', '月見食品', '月見食品工業', ''];

  expect(await brandsOf(...texts.map((text) => [4900001, text]))).toEqual(
    texts.map(() => '月見食品'),
  );
});

test('the number tells sister companies apart', async () => {
  const rows = [
    [4900001, '森永乳業'],
    [4900001, 'Morinaga'],
    [4900002, '森永製菓'],
    [4900002, '森永'],
  ];

  expect(await brandsOf(...rows)).toEqual(['森永乳業', '森永乳業', '森永製菓', '森永製菓']);
});

test("a shop keeps the goods that are made for it, but not a maker's line that it sold", async () => {
  const brands = await brandsOf(
    [4900001, 'カルビー'],
    [4900001, 'カルビー'],
    [4900001, 'ローソン', '月のポテト'],
    [4900001, 'ローソン', 'じゃがりこ 月見味'],
  );

  expect(brands.slice(2)).toEqual(['ローソン', 'カルビー']);
});

test("a shop keeps its goods that have the plain name of their maker's line", async () => {
  const maker = [4900001, 'カルビー'];
  const brands = await brandsOf(maker, maker, [4900001, 'ローソン', '月のポテトチップス']);

  expect(brands.at(-1)).toBe('ローソン');
});

test("a name that starts with its company's brand is not the parent company's", async () => {
  const own = [4900001, 'アマノフーズ'];
  const brands = await brandsOf(own, own, [4900001, 'アサヒ', 'アマノフーズ 月のおみそ汁']);

  expect(brands.at(-1)).toBe('アマノフーズ');
});

test('a line that stood beside the brand joins the name', async () => {
  const row = publicRow('4900000000016', 'ニュータッチ凄麺', '月見ちゃんぽん');

  expect((await importPacks([], [row])).foods).toMatchObject([
    { name: { ja: '凄麺 月見ちゃんぽん' }, brand: { name: { ja: 'ヤマダイ' } } },
  ]);
});

test('a line that stood for the brand joins the name, in Japanese too', async () => {
  const { foods } = await importPacks([], [publicRow('4900000000016', 'Pocky', 'Kiwi')]);

  expect(foods[0].name).toEqual({ ja: 'ポッキー キウイ', en: 'Pocky Kiwi' });
});

test("a company that is called like a line is not the line's maker", async () => {
  const brands = await brandsOf([4900001, '森永乳業'], [4900001, 'マミー'], [4900002, 'マミー']);

  expect(brands).toEqual(['森永乳業', '森永乳業', 'マミー']);
});

test('over 300 brands are known, and each is found by its own names', () => {
  const strays = KNOWN_BRANDS.filter((brand) =>
    Object.values(brand.name).some((name) => knownBrandsNamed(name)[0] !== brand),
  );

  expect(KNOWN_BRANDS.length).toBeGreaterThan(300);
  expect(strays).toEqual([]);
});

test("no chain shares a nickname, since its foods' ids rest on its name", () => {
  const nicknames = KNOWN_BRANDS.flatMap(({ kind, spellings }) =>
    kind === 'chain' ? spellings : [],
  );

  expect(nicknames.filter((name) => knownBrandsNamed(name).length > 1)).toEqual([]);
});

test('every line is of a known maker', () => {
  expect(PRODUCT_LINES.filter(({ maker }) => !KNOWN_BRANDS.includes(maker))).toEqual([]);
});

/** @jest-environment ./test/catalogue/environment.js */
import { lacking } from '../support/lacking';
import { built, cited, dish, listFile, scratchFile } from './fixtures';

describe('recipes', () => {
  const pantry = {
    grain: cited('grain', '90001', { kcal: 200, proteinG: 10 }),
    herb: cited('herb', '90002', { saltG: null }),
    'vegetable-oil': cited('oil', '90003', { kcal: 900, proteinG: 0, fatG: 100 }),
  };

  async function cooked(recipe, others = {}) {
    const { search } = await built([
      listFile({ ...pantry, meal: dish('meal', recipe), ...others }),
    ]);
    return (await search('meal'))[0];
  }

  test('count the absorbed oil and are marked as estimates', async () => {
    expect(
      await cooked({ ingredientsG: { grain: 100 }, absorbedOilG: 10, cookedG: 80 }),
    ).toMatchObject({
      id: 'dish:meal',
      origin: { publisher: 'recipe', asOf: null },
      portions: [{ grams: 80, kcal: 290, proteinG: 10, fatG: 12 }],
    });
  });

  test('take another dish by its cooked weight', async () => {
    const gruel = dish('gruel', { ingredientsG: { grain: 100 }, waterG: 400, cookedG: 400 });
    const meal = await cooked({ ingredientsG: { gruel: 100 }, cookedG: 100 }, { gruel });

    expect(meal.portions[0].kcal).toBe(50);
  });

  test('leave unknown what is unknown of an ingredient', async () => {
    const meal = await cooked({ ingredientsG: { grain: 90, herb: 10 }, cookedG: 100 });

    expect(meal.portions[0]).toEqual(lacking('saltG', { carbG: 3 }));
  });

  test.each([
    [{ ingredientsG: { gravel: 100 }, cookedG: 100 }, 'the list has no ingredient gravel'],
    [{ ingredientsG: { meal: 100 }, cookedG: 100 }, 'an ingredient of itself'],
    [{ ingredientsG: { grain: 100 }, cookedG: 150 }, 'cannot cook to 150 g'],
    [{ ingredientsG: { grain: 100 }, cookedG: 10 }, 'cannot cook to 10 g'],
  ])('refuse %j', async (recipe, cause) => {
    await expect(cooked(recipe)).rejects.toThrow(cause);
  });
});

test('a food that cites FNDDS has the id of that row', async () => {
  const { mext, ...fields } = cited('powder', '90000001');
  const { search } = await built([listFile({ powder: { ...fields, fndds: mext } })]);

  expect(await search('powder')).toMatchObject([
    { id: 'fndds:90000001', origin: { publisher: 'fndds' } },
  ]);
});

describe("a chain's item", () => {
  const figures = (kcal) => ({ kcal, proteinG: 20, fatG: null, carbG: null, saltG: 2 });
  const item = {
    brand: '吉野家',
    ja: 'つきどん',
    en: 'Moon bowl',
    menuName: 'まんまる つきどん',
    source: 'https://example.com/menu',
    asOf: '2026-07',
    portions: [
      { ja: '大盛', en: 'Large', figures: figures(700) },
      { ja: '並盛', en: 'Regular', usual: true, figures: figures(500) },
    ],
  };

  function builtWithSheet(rows) {
    const lines = [
      'brand,category,market,name,size,kcal,protein_g,fat_g,carb_g,salt_g,as_of,source_url',
      ...rows.map(
        ([size, kcal, asOf]) => `吉野家,chain,JP,まんまる つきどん,${size},${kcal},20,,,2,${asOf},`,
      ),
    ];
    const brandSheets = [scratchFile('menu.csv', lines.join('\n'))];
    return built([listFile({ item })], null, { brandSheets });
  }

  test('has its own figures, with no weight made up', async () => {
    const { search } = await built([listFile({ item })]);

    expect((await search('つきどん'))[0]).toMatchObject({
      brand: '吉野家',
      origin: { publisher: 'brand', asOf: '2026-07' },
      portions: [lacking('fatG', { label: '並盛', grams: null, kcal: 500 }), { kcal: 700 }],
    });
  });

  test("is one food with its sheet's rows", async () => {
    const { namesFor } = await builtWithSheet([
      ['並盛', 500, '2026-07'],
      ['大盛', 700, '2026-07'],
    ]);

    expect(await namesFor('つきどん')).toEqual(['つきどん']);
  });

  test('is refused if the sheet that it cites has other figures', async () => {
    const build = builtWithSheet([
      ['並盛', 500, '2026-07'],
      ['大盛', 770, '2026-07'],
    ]);

    await expect(build).rejects.toThrow(/foods\.yaml:1: item: .*figures of 大盛/);
  });

  test('is not held to a sheet of another month', async () => {
    const { summary } = await builtWithSheet([['並盛', 520, '2026-09']]);

    expect(summary.foods).toBe(1);
  });

  test("may share its name with another chain's, but not with its own chain's", async () => {
    const beside = (other) => built([listFile({ item, other: { ...item, ...other } })]);

    expect((await beside({ brand: '松屋' })).summary.foods).toBe(2);
    await expect(beside({ menuName: 'べつどん' })).rejects.toThrow('つきどん at 吉野家 is taken');
  });

  test('cannot be an ingredient', async () => {
    const meal = dish('meal', { ingredientsG: { item: 100 }, cookedG: 100 });

    await expect(built([listFile({ item, meal })])).rejects.toThrow('not an ingredient');
  });

  test.each([
    [{ source: 'the menu' }, 'item.source: expected the address'],
    [{ asOf: '7/2026' }, 'item.asOf: expected a month such as 2026-07'],
  ])('is refused with %j', async (fault, message) => {
    await expect(built([listFile({ item: { ...item, ...fault } })])).rejects.toThrow(message);
  });
});

describe('a list file', () => {
  const source = `moon-bean:
  ja: つきまめ
  en: Moon bean
  mext: '09001'
  per100g: { kcal: 100, proteinG: 1, fatG: 2, carbG: 3, saltG: null }
  portions:
    - { ja: 1粒, en: 1 bean, grams: 2 }
    - { ja: 1皿, en: 1 plate, grams: 50, usual: true }
`;
  const builtFrom = (content) => built([scratchFile('foods.yaml', content)]);

  test('puts the usual portion first, also as Windows saves it', async () => {
    const { search } = await builtFrom(`\ufeff${source.replaceAll('\n', '\r\n')}`);

    expect((await search('つき'))[0].portions).toMatchObject([
      lacking('saltG', { label: '1皿', grams: 50, kcal: 50, proteinG: 0.5 }),
      { label: '1粒' },
    ]);
  });

  test.each([
    ['つきまめ', '月豆', /foods\.yaml:2: moon-bean\.ja: .*needs a `reading`/],
    ['  en: Moon', '\ten: Moon', /foods\.yaml:3: /],
    ["'09001'", '09001', /foods\.yaml:4: moon-bean\.mext: expected five digits in quotes/],
    ['kcal: 100', 'kcal: many', /foods\.yaml:5: moon-bean\.per100g\.kcal: .*expected number/],
    ['fatG: 2', 'fatG: 2,5', /foods\.yaml:5: moon-bean\.per100g: /],
    [', usual: true', '', /foods\.yaml:7: moon-bean\.portions: mark exactly one/],
    ['grams: 50', 'grams: 0', /foods\.yaml:8: moon-bean\.portions\.1\.grams: /],
    ['  mext', '  next', /foods\.yaml:1: moon-bean: expected one of mext, fndds, recipe, brand/],
    ['  mext', '  stapel: true\n  mext', /foods\.yaml:1: moon-bean: .*"stapel"/],
  ])('names the line and the cause when %j becomes %j', async (right, wrong, message) => {
    await expect(builtFrom(source.replace(right, wrong))).rejects.toThrow(message);
  });

  test('is refused in another encoding', async () => {
    await expect(builtFrom(Buffer.from([0x82, 0xb2]))).rejects.toThrow('is not UTF-8');
  });

  test('cannot repeat a food of another file', async () => {
    const files = [listFile({ one: cited('a', '90001') }), listFile({ two: cited('b', '90001') })];

    await expect(built(files)).rejects.toThrow(/id mext:90001 is taken by .*foods\.yaml:1/);
  });
});

/** @jest-environment ./test/catalogue/environment.js */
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

    expect(meal.portions[0]).toMatchObject({ carbG: 3, saltG: null });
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
      { label: '1皿', grams: 50, kcal: 50, proteinG: 0.5, saltG: null },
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
    ['  mext', '  stapel: true\n  mext', /foods\.yaml:1: moon-bean: .*"stapel"/],
  ])('names the line and the cause when %j becomes %j', async (right, wrong, message) => {
    await expect(builtFrom(source.replace(right, wrong))).rejects.toThrow(message);
  });

  test('is refused in another encoding', async () => {
    await expect(builtFrom(Buffer.from([0x82, 0xb2]))).rejects.toThrow('is not UTF-8');
  });

  test('cannot repeat a food of another file', async () => {
    const files = [listFile({ one: cited('a', '90001') }), listFile({ two: cited('b', '90001') })];

    await expect(built(files)).rejects.toThrow(/food number 90001 is taken by .*foods\.yaml:1/);
  });
});

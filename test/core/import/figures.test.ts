import { preview, read } from './files';

test.each([
  ['follows its column', '2.375', '270.4', '3', '2026-09-05 Dish 2'],
  ['follows another column’s comma', '2.375', '270', '3,5', '2026-09-05 Dish 2375'],
  ['is thousands, as in Japan', '2,375', '270', '3', '2026-09-05 Dish 2375'],
  ['is a rough figure', '1700くらい', '270', '3', '2026-09-05 Dish 1700'],
])('a figure of kcal %s: %s', async (_, kcal, otherKcal, protein, expected) => {
  expect(
    await read([
      'Date;Food;kcal;Protein',
      `2026-09-05;Dish;${kcal};`,
      `2026-09-05;Bun;${otherKcal};${protein}`,
    ]),
  ).toEqual(expect.arrayContaining([expected, '2026-09-05 Bun 270']));
});

test.each([
  ['with nothing to go by', '2.375;;', ','],
  ['where only another column has a point', '2.375;3.5;', ','],
  ['where only another column has a comma', '2,375;3,5;', '.'],
  ['that writes decimals both ways', '2.375;0,3;0.1', ','],
])('a file %s is asked about', async (_, cells, decimalMark) => {
  const lines = ['Date;Food;kcal;Protein;Fat', `2026-09-05;Dish;${cells}`];

  expect(await preview(lines.join('\n'))).toMatchObject({ about: 'decimalMark' });
  expect(await read(lines, { decimalMark })).toEqual(['2026-09-05 Dish 2375']);
});

test.each([
  ['kg,Fat,Protein,Muscle', '60,27,17,41', { bodyFatPct: 27 }],
  ['kg,Fat,Calories,Protein', '60,27,1650,90', { bodyFatPct: 27 }],
  ['kg,Calories,Protein,Fat', '60,1650,90,27%', { bodyFatPct: 27 }],
  ['kg,Fat (kg)', '60,15', { bodyFatPct: 25 }],
  ['kg,Calories,Protein,Fat', '60,1650,90,27', { fatG: 27 }],
  ['kg,Fat,Protein,Calories', '60,27 g,90,1650', { fatG: 27 }],
  ['体重,カロリー,脂質', '60,1650,27', { fatG: 27 }],
  ['kg,Body fat,Fat,Protein,Calories', '60,25,27,90,1650', { bodyFatPct: 25, fatG: 27 }],
  ['kg,Fat,Protein,Calories', '60,27,90,1650', { bodyFatPct: 27 }],
  ['kg,Calories,Fat', '60,1650,27', { fatG: 27 }],
  ['kg,Calories,Protein %,Fat %,Carbs %', '60,1650,20,25,55', {}],
])('the fat under %s in %s gives %j', async (headings, cells, expected) => {
  const { body, food, skipped } = await preview(`Date,${headings}\n2026-09-05,${cells}`);

  expect({
    bodyFatPct: body[0].bodyFatPct,
    fatG: food[0]?.portion.fatG ?? null,
    reasons: skipped.map(({ reason }) => reason),
  }).toEqual({ bodyFatPct: null, fatG: null, reasons: [], ...expected });
});

test.each(['µg', 'μg', '㎍', 'mcg', 'ug'])('a column in %s is not read as grams', async (unit) => {
  const { food } = await preview(`Date,Food,Calories,Sodium (${unit})\n2026-09-05,Soup,40,500000`);

  expect(food[0].portion.saltG).toBe(1.27);
});

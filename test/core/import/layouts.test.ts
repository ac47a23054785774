import { preview, read } from './files';

test.each([
  [
    'times of day above what was measured',
    ['日付,曜日,夜,,朝,', ',,体重,体脂肪率,体重,体脂肪率', '2026/10/3,土,59,26.8,58.4,27.9'],
    ['2026-10-03 58.4 kg 27.9%', '2026-10-03 59 kg 26.8% evening'],
  ],
  [
    'times of day beneath it',
    ['日付,体重,,体脂肪率,', ',夜,朝,夜,朝', '2026/10/3,59,58.4,26.8,27.9'],
    ['2026-10-03 58.4 kg 27.9%', '2026-10-03 59 kg 26.8% evening'],
  ],
  [
    'a goal and a result',
    ['日付,体重,', ',目標,実績', '2026/10/3,50,58.4'],
    ['2026-10-03 58.4 kg'],
  ],
  [
    'units',
    ['Date,Weight,Energy', '-,(lb),kJ', '2026-10-03,130,7000'],
    ['2026-10-03 59 kg', '2026-10-03 Energy kJ 1673'],
  ],
  [
    'meals',
    ['日付,朝食,,昼食,', ',メニュー,kcal,メニュー,kcal', '2026/10/3,パン,200,そば,350'],
    ['2026-10-03 パン 200', '2026-10-03 そば 350'],
  ],
  [
    'units, and no word for the dates',
    [',体重,体脂肪率', ',kg,%', '2026/10/3,58.4,27.9'],
    ['2026-10-03 58.4 kg 27.9%'],
  ],
])('a header of two rows, with %s', async (_, lines, expected) => {
  expect(await read(lines)).toEqual(expected);
});

test.each(['項目,単位', 'Measure,Unit', 'Date,Unit', ',Unit', ','])(
  'dates that run across after “%s” give each row its unit',
  async (corner) => {
    const lines = [
      `${corner},2026-10-03,2026-10-04`,
      'Weight,lb,130,131',
      'BMI,kg/m2,22,22',
      'Body fat,%,27.9,28',
    ];
    expect(await read(lines)).toEqual(['2026-10-03 59 kg 27.9%', '2026-10-04 59.4 kg 28%']);
  },
);

test('kcal under a heading that only groups columns come in once they are named', async () => {
  const header = ['日付,食事,,運動,,', ',内容,カロリー,内容,時間,カロリー'];

  expect(
    await read([...header, '2026/10/3,パン,200,水泳,30,180'], { meanings: { 2: 'kcal' } }),
  ).toEqual(['2026-10-03 パン 200', '2026-10-03 水泳 30 min 180']);
});

describe('a line that holds only a date', () => {
  const [BREAD, SOBA, STEW] = ['朝食,パン,200', '夜食,そば,350', '夕食,なべ,600'];
  const MEALS = ['2026/10/3,,', BREAD, SOBA, '2026/10/4,,', STEW];
  const FOODS = ['2026/10/3', 'パン,200', 'そば,350', '2026/10/4', 'なべ,600'];
  const HEADER = '食事,メニュー,カロリー';

  test.each([
    ['among the meals', [HEADER, ...MEALS]],
    ['with the meals in its column', ['日付,メニュー,カロリー', ...MEALS]],
    ['among the foods', ['Food,Calories', ...FOODS]],
    ['with the foods in its column', ['Date,Calories', ...FOODS]],
    ['above each header', ['2026/10/3 (土)', HEADER, BREAD, SOBA, '2026/10/4 (日)', HEADER, STEW]],
  ])('%s dates the foods beneath it', async (_, lines) => {
    expect(await read(lines)).toEqual([
      '2026-10-03 パン 200',
      '2026-10-03 そば 350',
      '2026-10-04 なべ 600',
    ]);
  });

  test.each(['2026/9/31', '10/1 外食'])(
    'and reads “%s” does not leave its foods to the day before',
    async (date) => {
      expect(await read([HEADER, '2026/9/30', BREAD, date, STEW])).toEqual([
        '2026-09-30 パン 200',
        'line 4 nothing',
        'line 5 noDate',
      ]);
    },
  );

  test('has the order of its day and month asked about', async () => {
    expect(await read(['Food,kcal', '3/10/2026', 'Bun,90'])).toMatchObject({ about: 'order' });
  });
});

test('FatSecret’s outline gives its foods, and not the sums above them', async () => {
  const file = `Date,Cals ( kcal),Prot( g)
"Saturday, October 3, 2026",200,1.8
 Breakfast,105,1.3
  Banana,105,1.3
   1 medium
 Snacks/Other,95,0.5
  Apples,95,0.5
Total,200,1.8`;

  expect((await preview(file)).food).toMatchObject([
    { name: 'Banana', periodId: 1, portion: { kcal: 105, proteinG: 1.3 } },
    { name: 'Apples', periodId: 3, portion: { kcal: 95 } },
  ]);
});

test('an outline’s day or meal keeps its kcal if nothing beneath it has any', async () => {
  expect(
    await read(['日付,カロリー', '2026/10/3,1500', '朝食,', 'パン,', '2026/10/4,', '昼食,600']),
  ).toEqual(['2026-10-03 カロリー 1500', '2026-10-04 昼食 600', 'line 4 noKcal']);
});

test('foods with no header are known by their cells', async () => {
  const { food } = await preview('2026/10/3,土曜日,朝食,トースト,160kcal');
  expect(food).toMatchObject([{ name: 'トースト', periodId: 1, portion: { kcal: 160 } }]);
});

test('body fat after each of two weights belongs to that weight', async () => {
  expect(
    await read(['日付,朝の体重,体脂肪率,夜の体重,体脂肪率', '2026/10/3,58.4,27.9,59,26.8']),
  ).toEqual(['2026-10-03 58.4 kg 27.9%', '2026-10-03 59 kg 26.8% evening']);
});

test('two people’s tables side by side keep their own dates', async () => {
  const lines = ['夫,,,妻,', '日付,体重,,日付,体重', '2026/10/3,74,,2026/10/5,57'];
  expect(await read(lines, { person: '妻' })).toEqual(['2026-10-05 57 kg']);
});

test('a length inside an exercise’s name is not read', async () => {
  expect(await read(['日付,運動', '2026/10/3,ウォーキング30分'])).toEqual(['line 2 noMinutes']);
});

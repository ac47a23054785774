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
])('a header of two rows, with %s', async (_, lines, expected) => {
  expect(await read(lines)).toEqual(expected);
});

test.each([
  [
    'a header of two rows that groups its columns',
    ['日付,食事,,運動,,', ',内容,カロリー,内容,時間,カロリー', '2026/10/3,パン,200,水泳,30,180'],
    { 2: 'kcal' },
    ['2026-10-03 パン 200', '2026-10-03 水泳 30 min 180'],
  ],
  [
    'a list of workouts',
    ['Date,Type,Duration (min),Calories', '2026-10-03,Run,30,300'],
    { 1: 'exercise' },
    ['2026-10-03 Run 30 min 300'],
  ],
  [
    'foods with no header',
    ['2026/10/3,朝食,トースト,160'],
    { 1: 'meal', 2: 'name', 3: 'kcal' },
    ['2026-10-03 トースト 160'],
  ],
  [
    'an outline in which a day or a meal has the only kcal',
    ['日付,カロリー', '2026/10/3,1500', '朝食,', 'パン,', '2026/10/4,', '昼食,600'],
    { 0: 'outline' },
    ['2026-10-03 カロリー 1500', '2026-10-04 昼食 600', 'line 4 noKcal'],
  ],
])('%s comes in once its columns are named', async (_, lines, meanings, expected) => {
  expect(await read(lines, { meanings })).toEqual(expected);
});

test('FatSecret’s outline gives each day’s total, or once it is named its foods, but never both', async () => {
  const file = `Date,Cals ( kcal),Prot( g)
"Saturday, October 3, 2026",200,1.8
 Breakfast,105,1.3
  Banana,105,1.3
   1 medium
 Snacks/Other,95,0.5
  Apples,95,0.5
Total,200,1.8`;

  expect((await preview(file)).food).toMatchObject([{ portion: { kcal: 200, proteinG: 1.8 } }]);
  expect((await preview(file, { meanings: { 0: 'outline' } })).food).toMatchObject([
    { name: 'Banana', periodId: 1, portion: { kcal: 105, proteinG: 1.3 } },
    { name: 'Apples', periodId: 3, portion: { kcal: 95 } },
  ]);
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

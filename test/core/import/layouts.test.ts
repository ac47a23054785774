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
    ['2026-10-03 59 kg', '2026-10-03 Energy 1673'],
  ],
  [
    'meals',
    ['日付,朝食,,昼食,', ',メニュー,kcal,メニュー,kcal', '2026/10/3,パン,200,そば,350'],
    ['2026-10-03 パン 200', '2026-10-03 そば 350'],
  ],
  [
    'groups of columns',
    ['日付,食事,,運動,,', ',内容,カロリー,内容,時間,カロリー', '2026/10/3,パン,200,水泳,30,180'],
    ['2026-10-03 パン 200', '2026-10-03 水泳 30 min 180'],
  ],
])('a header of two rows, with %s', async (_, lines, expected) => {
  expect(await read(lines)).toEqual(expected);
});

test('FatSecret’s outline gives its foods, and not the sums above them', async () => {
  const { food, skipped } = await preview(`Date,Cals ( kcal),Prot( g)
"Saturday, October 3, 2026",200,1.8
 Breakfast,105,1.3
  Banana,105,1.3
   1 medium
 Snacks/Other,95,0.5
  Apples,95,0.5
Total,200,1.8`);

  expect(food).toMatchObject([
    { name: 'Banana', periodId: 1, portion: { label: '1 medium', kcal: 105, proteinG: 1.3 } },
    { name: 'Apples', periodId: 3, portion: { kcal: 95 } },
  ]);
  expect(skipped).toMatchObject([{ line: 8, reason: 'summary' }]);
});

test('an outline’s day keeps its kcal if nothing beneath it has any', async () => {
  expect(
    await read(['日付,カロリー', '2026/10/3,1500', '朝食,', 'パン,', '2026/10/4,', '昼食,600']),
  ).toEqual(['2026-10-03 カロリー 1500', '2026-10-04 昼食 600', 'line 4 noKcal']);
});

test.each([
  ['ウォーキング30分', '2026-10-03 ウォーキング 30 min 120'],
  ['ヨガ　１時間２０分　２００kcal', '2026-10-03 ヨガ 80 min 200'],
  ['Rowing (45 min) 300 kcal', '2026-10-03 Rowing 45 min 300'],
  ['ヨガ20分、水泳30分', 'line 2 noMinutes'],
])('exercise written as “%s”', async (cell, expected) => {
  expect(await read(['日付,運動', `2026/10/3,${cell}`])).toEqual([expected]);
});

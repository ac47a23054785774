import { lacking } from '../../support/lacking';
import { preview, read } from './files';

test.each([
  [
    'Omron in Japanese, newest first',
    [
      '"測定日","タイムゾーン","体重(kg)","体脂肪(%)","体脂肪量(kg)","基礎代謝(kcal)"',
      '"2026/09/05 22:10","Asia/Tokyo","63.80","30.1","","1300"',
      '"2026/09/05 06:20","Asia/Tokyo","63.15","31.0","","1290"',
    ],
    ['2026-09-05 63.2 kg 31%', '2026-09-05 63.8 kg 30.1% evening'],
  ],
  [
    'Omron in English',
    [
      '"Measurement Date","Timezone","Weight(lbs)","Body Fat(%)","Visceral Fat","Resting Metabolism(kcal)","Subcutaneous fat(%)"',
      '"2026/09/05 06:20","America/Denver","140.0","24.5","5.0","1400","19.0"',
    ],
    ['2026-09-05 63.5 kg 24.5%', '2026-09-05 visceralFat 5'],
  ],
  [
    'Withings, whose fat is a share of the unrounded weight',
    ['Date,"Weight (kg)","Fat mass (kg)"', '"2026-09-05 07:00:00",50.04,15.03'],
    ['2026-09-05 50 kg 30%'],
  ],
  [
    'Withings in pounds',
    [
      'Date,"Weight (lb)","Fat mass (lb)","Bone mass (lb)",Comments',
      '"2026-09-05 07:00:00",200,50,7,New scale',
    ],
    ['2026-09-05 90.7 kg 25%', '2026-09-05 “New scale”'],
  ],
  [
    'openScale 2, whose calories are no meal',
    [
      '"bone","calories","comment","dateTime","fat","lbm","weight"',
      '0.0,1650.0,"","25.09.2026 07:00",0.0,0.0,71.3',
      '3.0,0.0,"","26.09.2026 07:00",19.26,0.0,71.0',
    ],
    ['2026-09-25 71.3 kg', '2026-09-26 71 kg 19.3%'],
  ],
  [
    'openScale’s columns in another order',
    ['fat,dateTime,weight,lbm,calories', '19.26,2026-09-26 07:00,71.0,0.0,1650.0'],
    ['2026-09-26 71 kg 19.3%'],
  ],
  [
    'openScale 3',
    [
      'DATE,TIME,BMI,BODY_FAT,WEIGHT',
      '2026-09-05,07:00:41.120,22,18,70.2',
      '2026-09-05,07:00:02,22,19,70.4',
    ],
    ['2026-09-05 70.4 kg 19%', 'line 2 laterWeighIn'],
  ],
  [
    'Libra 5',
    [
      '#Version:5',
      '#Units: lbs',
      '',
      '#date;weight;weight trend;body fat;body fat trend;comment',
      '2026-09-05 09:49:00;138.4;139;22;23;Late; tired',
    ],
    ['2026-09-05 62.8 kg 22%', '2026-09-05 “Late, tired”'],
  ],
  [
    'Cronometer’s biometrics',
    [
      'Day,Time,Group,Metric,Unit,Amount',
      '2026-09-05,7:06 AM,,Body Fat (Withings),%,21',
      '2026-09-05,7:05 AM,,Weight (Withings),lbs,165',
      '2026-09-05,7:10 AM,,Blood Pressure,mmHg,118/76',
      '2026-09-06,,,Body Fat,%,22',
      '2026-09-07,,,Weight,kg,74',
    ],
    [
      '2026-09-05 74.8 kg 21%',
      '2026-09-07 74 kg',
      '2026-09-05 bloodPressure 118/76',
      'line 5 noWeight',
    ],
  ],
  [
    'a metric of body fat that is no percentage',
    ['Day,Metric,Unit,Amount', '2026-09-05,Weight,kg,74', '2026-09-05,Body Fat,kg,15'],
    ['2026-09-05 74 kg', 'line 3 notANumber'],
  ],
  [
    'Cronometer’s daily summary',
    [
      'Date,Group,Energy (kJ),Completed',
      '2026-09-05,Lunch,2092,true',
      '2026-09-05,Total,2092,true',
    ],
    ['2026-09-05 Lunch 500', 'line 3 summary'],
  ],
  [
    'Cronometer’s exercises',
    [
      'Day,Group,Exercise,Minutes,Calories Burned',
      '2026-09-05,,Rowing,24.6,-181.2',
      '2026-09-05,,Balance,0.0,-300',
    ],
    ['2026-09-05 Rowing 25 min 181', 'line 3 noMinutes'],
  ],
  [
    'MyFitnessPal’s exercise, whose pounds are a barbell’s',
    [
      'Date,Exercise,Type,Exercise Calories,Exercise Minutes,Sets,Pounds,Steps',
      '2026-09-05,Squats,Strength,90,15,3,135,',
    ],
    ['2026-09-05 Squats 15 min 90'],
  ],
  [
    'Garmin’s activities',
    [
      'Activity Type,Date,Favorite,Title,Distance,Calories,Time,Avg HR,Elapsed Time',
      'Running,2026-09-05 07:00:00,false,Tokyo Running,5.01,320,00:30:12.5,150,00:36:00',
    ],
    ['2026-09-05 Running 30 min 320'],
  ],
  [
    'Garmin’s activities in Japanese',
    [
      'アクティビティタイプ,日付,タイトル,距離,カロリー,タイム',
      'ラン,2026-09-05 07:00:00,皇居 ラン,5.01,320,00:30:12',
    ],
    ['2026-09-05 ラン 30 min 320'],
  ],
  [
    'Strava, whose times are seconds and whose weights are no weigh-ins',
    [
      'Activity ID,Activity Date,Activity Name,Activity Type,Elapsed Time,Distance,Athlete Weight,Bike Weight,Elapsed Time,Calories,Type',
      '1,"Sep 5, 2026, 7:00:00 AM",To the shop,Walk,540,0.8,60,,540.0,30,',
      '2,"Sep 6, 2026, 7:00:00 AM",Morning Ride,Ride,1800,12.1,60,9.5,1800.0,320,',
    ],
    ['2026-09-05 Walk 9 min 30', '2026-09-06 Ride 30 min 320'],
  ],
  [
    'Lose It’s log',
    [
      'Date,Name,Icon,Type,Quantity,Units,Calories,Deleted,Fat (g)',
      '09/25/2026,"Pie, whole",Pie,Dinner,1,Each,"1,310",false,n/a',
      '09/25/2026,Pear,Pear,Snacks,1,Each,80,true,0',
      '09/05/2026,Skipping,Rope,Exercise,20,Minutes,-150,false,n/a',
    ],
    ['2026-09-25 Pie, whole 1310', '2026-09-05 Skipping 20 min 150', 'line 3 deleted'],
  ],
  [
    'Omron’s dash for no remark',
    ['Date,Time,Weight (lbs),Body Fat (%),Notes', 'Oct 3 2026,06:41 am,159.6,--,-'],
    ['2026-10-03 72.4 kg'],
  ],
  [
    'Wyze’s dashes for what was not measured',
    ['Date and Time,Weight,Body Fat,Muscle Mass', '2026.10.03 06:55 AM,171.0lb,- -,- -'],
    ['2026-10-03 77.6 kg'],
  ],
  [
    'Apple Health’s names for its measurements',
    ['type,startDate,unit,value', 'HKQuantityTypeIdentifierBodyMass,2026-10-03 07:00:00,kg,60.4'],
    ['2026-10-03 60.4 kg'],
  ],
  [
    'Tanita Health Planet',
    [
      '測定日時,機種名,体重 (kg),体脂肪率 (%),筋肉量 (kg),基礎代謝量 (kcal)',
      '2026/10/03 06:41:00,RD-907,58.40,27.80,39.70,"1,214"',
      '2026/10/04 06:50:00,手入力,58.30,-,-,-',
    ],
    ['2026-10-03 58.4 kg 27.8%', '2026-10-04 58.3 kg', '2026-10-03 muscleMass 39.7'],
  ],
  [
    'Fitbit’s sections',
    [
      'Body',
      'Date,Weight,BMI,Fat',
      '2026-10-03,61.2,23.9,27.5',
      'Foods',
      'Date,Calories In',
      '2026-10-03,"1,105"',
    ],
    ['2026-10-03 61.2 kg 27.5%', '2026-10-03 Calories In 1105', 'line 4 nothing'],
  ],
  [
    'Lose It’s daily summary',
    ['Date,Food cals,Exercise cals,Budget cals', '09/25/2026,1750,200,1900'],
    ['2026-09-25 Food cals 1750'],
  ],
  [
    'Lose It’s weights',
    ['Date,Weight,Last Updated,Deleted', '09/25/2026,82.5,2026-09-27T07:00:00+0100,false'],
    ['2026-09-25 82.5 kg'],
  ],
])('%s', async (_, lines, expected) => {
  expect(await read(lines, { unit: 'kg' })).toEqual(expected);
});

test('figures are for all that was eaten, sodium becomes salt, and a blank stays unknown', async () => {
  const { food } = await preview(`Date,Name,Quantity,Units,Calories,Fat (g),Protein (g),Sodium (mg)
2026-09-05,Barley,50.0,Grams,175,n/a,0,1000
2026-09-05,Egg,2.00,Each,150,10,12,`);

  expect(food).toMatchObject([
    {
      unit: 'gram',
      quantity: 50,
      portion: lacking('fatG', { grams: 50, kcal: 175, proteinG: 0, saltG: 2.54 }),
    },
    { unit: 'portion', quantity: 1, portion: lacking('saltG', { label: '2 Each', kcal: 150 }) },
  ]);
});

test.each([
  ['Lunch', '12:40', 2, 760],
  ['Lunch', '8:00 PM', 2, 1200],
  ['晩ごはん', '', 4, 1020],
  ['Uncategorized', '午前7時半', 1, 450],
  ['', '朝', 1, 420],
  ['', '12:15 AM', null, 15],
  ['', '25:00', null, 60],
  ['', '0.75', 4, 1080],
  ['', '', null, 720],
])('the meal “%s” at “%s” is in period %s at minute %s', async (meal, time, periodId, timeMin) => {
  const { food } = await preview(`Date,Meal,Time,Food,kcal\n2026-09-05,${meal},${time},Stew,300`);
  expect(food).toMatchObject([{ periodId, timeMin }]);
});

test('a UTC instant takes the device’s date, and a local time keeps its own', async () => {
  const [early, late] = [new Date(2026, 8, 5, 0, 10), new Date(2026, 8, 7, 23, 50)];

  expect(
    await read([
      'date;weight (kg)',
      `${early.toISOString()};60`,
      `${late.getTime()};61`,
      '2026-09-09T23:50:00;62',
    ]),
  ).toEqual(['2026-09-05 60 kg', '2026-09-07 61 kg evening', '2026-09-09 62 kg evening']);
});

describe('a time zone', () => {
  const entryAt = async (time, heading = 'Date') =>
    (await preview(`${heading},Food,kcal\n${time},Stew,300`)).food;

  test.each([
    ['2026-09-05T12:30:00-10:00'],
    ['2026-09-06 04:00 +0530'],
    ['2026-09-06 7:30 AM GMT+9'],
    ['2026-09-05 22:30', 'Date (UTC)'],
  ])('makes “%s” an instant', async (...cell) => {
    expect(await entryAt(...cell)).toEqual(await entryAt('2026-09-05T22:30:00Z'));
  });

  test('other than UTC in a heading leaves the times as written', async () => {
    expect(await entryAt('2026-09-05 22:30', 'Date (UTC+9)')).toMatchObject([
      { date: '2026-09-05', timeMin: 1350 },
    ]);
  });
});

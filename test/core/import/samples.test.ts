import { preview, read } from './files';
import { SAMPLES } from './samples';

test.each(SAMPLES)('%s', async (_, { lines, expected, answers }) => {
  setTimeZone('Asia/Tokyo');
  expect(await read(lines, answers)).toEqual(expected);
});

test.each([
  [
    ['Time,Family Members,WEIGHT (kg)', '2026-12-05 07:00,Al,74', '2026-12-05 07:05,Bo,57'],
    ['Al', 'Bo'],
  ],
  [
    ['Date,Name,Weight (lb)', '2026-12-05,Al,160', '2026-12-06,Bo,158'],
    ['Al', 'Bo'],
  ],
  [
    ['日付,ユーザーNo.,体重', '2026/12/5,1,74', '2026/12/6,2,57'],
    ['1', '2'],
  ],
  [
    ['時間,家族のメンバー,体重 (kg)', '2026-12-05 07:00,ゆき,55', '2026-12-05 07:05,はな,53'],
    ['ゆき', 'はな'],
  ],
  [
    ['日付,登録番号,体重', '2026/12/5,1,62', '2026/12/5,2,58'],
    ['1', '2'],
  ],
  [
    ['日付,体重（太郎）,体重（花子）', '2026/12/5,74,57'],
    ['太郎', '花子'],
  ],
  [
    ['Date,Al’s weight (kg),Bo’s weight (kg)', '2026-12-05,74,57'],
    ['Al', 'Bo'],
  ],
  [
    ['Date,Al (kg),Bo (kg)', '2026-12-05,74,57'],
    ['Al', 'Bo'],
  ],
  [
    ['日付,パパ,ママ,メモ', '2026/12/5,74,57,晴れ'],
    ['パパ', 'ママ'],
  ],
  [
    ['日付,体重,体重', '2026/12/5,74,57'],
    ['体重 #2', '体重 #3'],
  ],
  [
    ['Date,User,kg', '2026-12-05,,57', '2026-12-05,Al,74'],
    ['–', 'Al'],
  ],
  [
    ['夫,,,妻,', '日付,体重,,日付,体重', '2026/12/5,74,,2026/12/5,57'],
    ['夫', '妻'],
  ],
  [
    ['日付,体重,妻の体重', '2026/12/5,74,57'],
    ['体重 #2', '妻'],
  ],
])('whose rows to take is asked of %j', async (lines, choices) => {
  expect(await read(lines, { unit: 'kg' })).toMatchObject({ about: 'person', choices });
});

test.each([
  '2019年の体重に戻す',
  '2019年11月の体重に戻したい',
  '2027年3月までに55kg',
  '目指せ2028年フルマラソン',
  'Back to my 2019 weight',
  'Fit by March 2027',
  '2026年度',
])('the title “%s” gives no year', async (title) => {
  const asked = await read([title, '日付,体重', '11月2日,60']);

  expect(asked).toMatchObject({ about: 'year', example: '11月2日' });
  expect(asked.choices[0]).toBe('2026');
});

test('a step back of months is asked about, and a row out of order is not', async () => {
  const weighedOn = (...dates) => ['日付,体重', ...dates.map((date) => `${date},60`)];
  const afterBreak = weighedOn('4/1', '4/2', '4/3', '1/5');

  expect(await read(afterBreak, { year: 2026 })).toEqual({
    about: 'isLaterAfterBreak',
    example: '1/5',
    choices: ['2027', '2026'],
  });
  expect(await read(afterBreak, { year: 2026, isLaterAfterBreak: false })).toContain(
    '2026-01-05 60 kg',
  );
  expect(await read(weighedOn('12/29', '12/30', '1/1', '12/31', '1/2'), { year: 2026 })).toEqual(
    ['2026-12-29', '2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02'].map(
      (date) => `${date} 60 kg`,
    ),
  );
});

test('with the newest date first, a year turns back, and a long break is asked about', async () => {
  const lines = ['日付,体重', ...['1/2', '1/1', '12/20', '5/31'].map((date) => `${date},60`)];

  expect(await read(lines, { year: 2027 })).toMatchObject({ choices: ['2027', '2026'] });
  expect(await read(lines, { year: 2027, isLaterAfterBreak: false })).toEqual(
    ['2026-05-31', '2026-12-20', '2027-01-01', '2027-01-02'].map((date) => `${date} 60 kg`),
  );
});

test('a weight that is guessed from the cells alone leads to a question about its unit', async () => {
  expect(await read(['日付,脈拍', '2026/12/5,66'])).toMatchObject({ about: 'unit' });
});

test.each([
  ['2026/12/5,1850', 'kcal', '2026-12-05 kcal 1850'],
  ['2026/12/5,トースト,160', 'kcal', '2026-12-05 トースト 160'],
  ['2026/12/5,Apple,95', 'kcal', '2026-12-05 Apple 95'],
  ['1,2026/12/5,8012', 'steps', '2026-12-05 steps 8012'],
  ['2026/12/5,57.3,26.1', 'bodyFat', '2026-12-05 57.3 kg 26.1%'],
  ['2026/12/5,Sat,77,38.5', null, '2026-12-05 77 kg'],
])('with no header, the last column of %s is asked about', async (line, leftover, expected) => {
  const example = line.split(',').at(-1);

  expect(await read([line], { unit: 'kg' })).toMatchObject({ about: 'leftover', example });
  expect(await read([line], { unit: 'kg', leftover })).toEqual([expected]);
});

test.each([
  [
    ['Datum,Gewicht (kg),Fettmasse (kg)', '2026-12-05,60,15'],
    ['fatMass', 'weight', ''],
  ],
  [
    ['Date,Food,Brennwert', '2026-12-05,Apple,95'],
    ['kcal', ''],
  ],
])('the last column of %j is offered as %j', async (lines, choices) => {
  expect(await read(lines)).toMatchObject({ about: 'leftover', choices });
});

test.each([
  'User Number',
  'Profile Name',
  'Member ID',
  'ユーザ名',
  '使用者',
  '登録No.',
  '測定した人',
  'Benutzer',
])('“%s” tells apart two people of much the same weight', async (heading) => {
  const lines = [`Date,${heading},kg`, '2026-12-05,1,56', '2026-12-06,2,55'];
  expect(await read(lines)).toMatchObject({ about: 'person', choices: ['1', '2'] });
});

test('a remembered person who is not in the file is asked for again', async () => {
  const lines = ['Date,User,kg', '2026-12-05,Al,74'];
  expect(await read(lines, { person: 'Bo' })).toMatchObject({ about: 'person', choices: ['Al'] });
});

test('jumps in weight and date, and a short last line, are taken but doubted', async () => {
  const rows = [
    '2016/12/1,57,',
    '2026/12/2,57,',
    '2026/12/3,57,',
    '2026/12/4,75,',
    '2026/12/5,57,',
    '2026/12/6,57',
  ];
  const { taken } = await preview(`日付,体重,メモ\n${rows.join('\n')}\n`);

  expect(taken.filter(({ doubt }) => doubt).map(({ line, doubt }) => `${line} ${doubt}`)).toEqual([
    '2 dateJump',
    '3 dateJump',
    '5 weightJump',
    '7 shortLine',
  ]);
});

test('a timestamp before the day’s end is the evening before, and a diary’s date stays', async () => {
  const late = { dayEndMin: 240 };

  expect(await read(['日時,体重', '2026/12/6 01:30,58', '2026/12/8 00:00:00,57'], late)).toEqual([
    '2026-12-05 58 kg evening',
    '2026-12-08 57 kg',
  ]);
  expect(
    await read(
      ['Date,Time,Meal,Food,kcal', '2026-12-06,1:30,,Ramen,500', '2026-12-06,1:30,Dinner,Soup,90'],
      late,
    ),
  ).toEqual(['2026-12-05 Ramen 500', '2026-12-06 Soup 90']);
});

test('the unit is still asked for after another column has been corrected', async () => {
  const lines = ['Date,Weight,x', '2026-12-05,130,26'];
  const columns = ['date', 'weight', 'bodyFat'].map((meaning) => ({ heading: '', meaning }));
  const tables = [{ header: ['Date\0Weight\0x'], columns }];

  expect(await read(lines, { tables })).toMatchObject({ about: 'unit' });
  expect(await read(lines, { tables, unit: 'lb' })).toEqual(['2026-12-05 59 kg 26%']);
});

test('an exported measure of the user’s own stays so, though it has a built-in one’s name', async () => {
  const lines = [
    'Date,Measure,Value,Diastolic,Unit,Morning or evening',
    '2026-12-05,Water,6,,cups,',
  ];
  expect(await read(lines)).toEqual(['2026-12-05 own:1 6']);
});

describe('two people under no known heading', () => {
  const weighed = (...rows) => [
    'Date,kg,Slot',
    ...rows.map((row, day) => `2026-12-0${day + 1},${row}`),
  ];

  test('are told apart by the column that changes whenever the weight leaps', async () => {
    expect(await read(weighed('78,P1', '54,P2', '54.2,P2', '78.4,P1', '54.1,P2'))).toMatchObject({
      about: 'person',
      choices: ['P1', 'P2'],
    });
  });

  test.each(['Platz', 'Name'])(
    'are told apart by “%s” beside a foreign weight',
    async (heading) => {
      const [, ...rows] = weighed('78.1,A', '54.2,B', '78.4,A', '54.1,B');
      expect(await read([`Datum,Gewicht (kg),${heading}`, ...rows])).toMatchObject({
        about: 'person',
        choices: ['A', 'B'],
      });
    },
  );

  test('are not seen in a slip', async () => {
    expect(await read(weighed('54,21.1', '45,17.6', '54,21.1'))).toHaveLength(3);
  });

  test('have their jumps doubted where no column tells them apart', async () => {
    const { taken } = await preview(weighed('78,', '54,', '78.2,', '54.4,', '78.1,').join('\n'));
    expect(taken.filter(({ doubt }) => doubt).map(({ entry }) => entry.weightKg)).toEqual([
      54, 54.4,
    ]);
  });
});

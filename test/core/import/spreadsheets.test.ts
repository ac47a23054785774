import { Buffer } from 'buffer';
import { digest, preview, read, shiftJis } from './files';

const WEIGHTS = '日付,体重\n2027/1/7,58.6\n';

test.each([
  ['Shift_JIS', shiftJis(WEIGHTS)],
  ['UTF-16 with tabs', Buffer.from(`\uFEFF${WEIGHTS.replaceAll(',', '\t')}`, 'utf16le')],
  ['old Mac line ends', shiftJis('日付,体重\r2027/1/7,"58.6"\r')],
  ['sep= and decimal commas', 'sep=;\r\nDATE;Weight [KG]\r\n2027-01-07;58,600\r\n'],
  [
    'titles and empty columns',
    'わたしの記録, その1\n,,,\n,日　付,,体重（ｋｇ）\n,,,\n,2027/1/7,,５８．６',
  ],
  ['a goal beside the weight', '日付,体重(目標),目標体重,体重(実測)\n2027/1/7,50,50,58.6'],
  ['columns of year, month and day', '年,月,日,曜日,体重\n2027,1,7,木,58.6'],
  ['a wordy heading', '日付(曜日),今日の体重\n2027/1/7,5.86E+01'],
  ['a heading that gives the form', 'Date (YYYY/MM/DD),kg\n2027/01/07,58.6'],
  ['a weekday called Day', 'Day,Date,weight_kg\nThu,2027-01-07,58.6'],
  ['a form’s answers', 'タイムスタンプ,体重\n2027/01/07 7:05:12,58.6'],
  ['a unit in the title', 'My weight in pounds\nDate,Weight\n2027-01-07,129.2'],
  ['a title that names the weight', '2027年 体重\n日,1月,2月\n7,58.6,'],
  ['an item and its value', '日付,項目,値\n2027/1/7,体重,58.6'],
  ['a type and its value', 'Date,Type,Value,Unit\n2027-01-07,Scale weight,129.2,lb'],
  ['a unit column', 'Date,Weight,Unit\n2027-01-07,129.2,lbs'],
  ['stones and pounds', 'Date,Weight\n2027-01-07,9 st 3.2 lb'],
  ['stones beside pounds', 'Date,Stones,Pounds\n2027-01-07,9,3.2'],
  ['kilograms beside pounds', 'Date,Weight (kg),Weight (lb)\n2027-01-07,58.6,129'],
])('%s read as a clean file does', async (_, content) => {
  expect(digest(await preview(content))).toEqual(['2027-01-07 58.6 kg']);
});

test.each([
  '2027年1月7日(木)',
  '２０２７年１月７日 木曜日',
  '2027年1月7日 午前9時5分',
  '2027/1/7 木',
  '2027/1/7木',
  '2027.01.07',
  'R9.1.7',
  '令和9年1月7日',
  '27/1/7',
  '20270107',
  '202701070730',
  '7-Jan-27',
  '7th January 2027',
  '7th of January 2027',
  '2027・1・7',
  'Thu, Jan 7, 2027 at 7:05 am',
  '46394',
  '46394.3125',
])('“%s” is 7 January 2027', async (date) => {
  expect(await read(['日付,体重', `"${date}",60`])).toEqual(['2027-01-07 60 kg']);
});

test.each([
  [
    'a date on the first row of a day, with totals',
    [
      '日付,区分,メニュー,カロリー',
      '2026/9/5,朝,パン,200',
      ',,パン,200',
      ',,合計,400',
      '〃,昼,そば,約350kcal',
      ',,,750',
      '平均,,,750',
    ],
    [
      '2026-09-05 パン 200',
      '2026-09-05 パン 200',
      '2026-09-05 そば 350',
      'line 4 summary',
      'line 6 noDate',
      'line 7 summary',
    ],
  ],
  [
    'a column of kcal for each meal',
    ['日付,体重,朝,昼,夜,合計カロリー', '2026/9/5,60,300,-,700,1000', '2026/9/6,,,,,0'],
    [
      '2026-09-05 60 kg',
      '2026-09-05 朝 300',
      '2026-09-05 夜 700',
      'line 3 nothing',
      'line 2 total',
    ],
  ],
  [
    'a day with only its total, beside the meals',
    ['日付,体重,朝食,夕食,合計', '2026/9/5,,300,700,1000', '2026/9/6,60,,,1800'],
    [
      '2026-09-06 60 kg',
      '2026-09-05 朝食 300',
      '2026-09-05 夕食 700',
      '2026-09-06 合計 1800',
      'line 2 total',
    ],
  ],
  [
    'a name and kcal for each meal',
    ['Date,Breakfast,kcal,Lunch,kcal', '2026-09-05,Toast,210,Soup,'],
    ['2026-09-05 Toast 210', 'line 2 noKcal'],
  ],
  [
    'a row of sums beneath the meals',
    ['日付,朝食,昼食', '2026/9/5,300,600', ',300,600'],
    ['2026-09-05 朝食 300', '2026-09-05 昼食 600', 'line 3 noDate'],
  ],
  ['kcal inside a name are not read', ['日付,朝食', '2026/9/5,パン 200kcal'], ['line 2 noKcal']],
  [
    'meals in words and one total',
    ['日付,朝食,夕食,カロリー', '2026/9/5,パン,なべ,900'],
    ['2026-09-05 カロリー 900', 'line 2 noKcal', 'line 2 noKcal'],
  ],
  [
    'weight, kcal and remarks in one sheet',
    [
      'Date;Weight;Fat %;Calories;Notes',
      '25.09.2026;61,5 kg;0,28;1.850;"Ran;\nslept"',
      '26.09.2026;61;280;;',
    ],
    [
      '2026-09-25 61.5 kg 28%',
      '2026-09-26 61 kg',
      '2026-09-25 Calories 1850',
      '2026-09-25 “Ran;\nslept”',
      'line 4 outOfRange',
    ],
  ],
  [
    'the time of day after the date',
    ['日付,体重', '2026/9/5(夜),61', '2026/9/5 朝,60'],
    ['2026-09-05 60 kg', '2026-09-05 61 kg evening'],
  ],
  [
    'kcal to three decimals',
    ['Date,Food,kcal', '2026-09-05,Coffee,2.375', '2026-09-05,Oats,152.25'],
    ['2026-09-05 Coffee 2', '2026-09-05 Oats 152'],
  ],
  [
    'a slip into the millions beside a figure in thousands',
    ['Date,Food,kcal', '2026-09-05,Pie,"1,240"', '2026-09-05,Bun,"1,000,000"'],
    ['2026-09-05 Pie 1240', 'line 3 outOfRange'],
  ],
  [
    'kcal for one piece, where the row’s total proves it',
    ['Date,Food,Qty,Calories,Total', '2026-09-05,Egg,2,80,160', '2026-09-05,Bun,2,180,340'],
    ['2026-09-05 Egg 160', '2026-09-05 Bun 180'],
  ],
  [
    'a tracker’s calories',
    ['Date,kg,Distance (km),Calories', '2026-09-05,60,5,320'],
    ['2026-09-05 60 kg'],
  ],
  [
    'the weight of the food',
    ['Date,Food,Weight (g),Calories', '2026-09-05,Rice,150,234'],
    ['2026-09-05 Rice 234'],
  ],
  [
    'a table for each month',
    ['2026年9月の体重', '日,体重', '5,60', '2026年10月', '日,曜日,体重', '5日,月,59'],
    ['2026-09-05 60 kg', '2026-10-05 59 kg'],
  ],
  [
    'days that start again under no title',
    ['2026年12月', '日,体重', '31,60', '1,61'],
    ['2026-12-31 60 kg', 'line 4 badDate'],
  ],
  [
    'a month’s title with a remark and a goal',
    ['2026年9月', '日,体重', '27,60', '11月 (旅行あり),目標58', '1,61'],
    ['2026-09-27 60 kg', '2026-11-01 61 kg', 'line 4 badDate'],
  ],
  ...['十一月', '202611', '2026年11月1日〜30日'].map((title) => [
    `days do not run on past the title ${title}`,
    ['2026年9月', '日,体重', '27,60', `${title},`, '1,61', '2026年12月,', '6,59'],
    ['2026-09-27 60 kg', '2026-12-06 59 kg', 'line 4 nothing', 'line 5 badDate'],
  ]),
  [
    'a January that opens in December',
    ['2026年1月', '日付,体重', '12/29,60', '1/1,61'],
    ['2025-12-29 60 kg', '2026-01-01 61 kg'],
  ],
  [
    'kJ in a column of units',
    ['Date,Food,Energy,Unit', '2026-09-05,Pie,1046,kJ', '2026-09-05,Bun,90,kcal'],
    ['2026-09-05 Pie 250', '2026-09-05 Bun 90'],
  ],
  [
    'a meal’s kcal without its foods',
    ['Date,Breakfast,kcal,Lunch,kcal', '2026-09-05,,210,Soup,300'],
    ['2026-09-05 Breakfast 210', '2026-09-05 Soup 300'],
  ],
  [
    'a workout is no food',
    ['Date,Type,Name,Duration (min),Calories', '2026-09-05,Run,Park loop,30,300'],
    ['2026-09-05 Run 30 min 300'],
  ],
  [
    'a workout’s time of day is not its length',
    ['Date,Title,Time,Duration,Calories', '2026-09-05,Yoga,7:00,0:30:00,110'],
    ['2026-09-05 Yoga 30 min 110'],
  ],
  [
    'a type before its minutes',
    ['日付,種類,時間(分),カロリー', '2026/9/5,水泳,30,200'],
    ['2026-09-05 水泳 30 min 200'],
  ],
  ['a bare % after the weight', ['Date,kg,%', '2026-09-05,60,27'], ['2026-09-05 60 kg 27%']],
  [
    'a workout beneath its date is no food',
    ['Exercise,Calories', '2026-09-05,', 'Swim,200'],
    ['line 2 noDate', 'line 3 noDate'],
  ],
  [
    'minutes or kcal with no exercise are listed',
    ['日付,体重,運動,運動時間,消費カロリー', '2026/9/5,60,,30,', '2026/9/6,60,,,120'],
    ['2026-09-05 60 kg', '2026-09-06 60 kg', 'line 2 noActivity', 'line 3 noActivity'],
  ],
  [
    'a figure that only repeats is listed, and not added',
    ['Date,Steps', '2026-09-05,8000', '2026-09-05,8000', '2026-09-05,500'],
    ['2026-09-05 steps 8500', 'line 3 laterWeighIn'],
  ],
  [
    'a day’s second measurement is listed, and a later weigh-in only once',
    ['Date,kg,Waist', '2026-09-05 7:00,60,80', '2026-09-05 21:00,61,81', '2026-09-05 22:00,61,82'],
    [
      '2026-09-05 60 kg',
      '2026-09-05 61 kg evening',
      '2026-09-05 waist 80',
      'line 3 laterWeighIn',
      'line 4 laterWeighIn',
    ],
  ],
  ['mistyped pounds beside stones', ['Date,st,lb', '2026-09-05,9,1o'], ['line 2 notANumber']],
  [
    'a table of steps under the weights',
    ['Date,kg', '2026-09-05,60', 'Date,Steps', '2026-09-06,250'],
    ['2026-09-05 60 kg', '2026-09-06 steps 250'],
  ],
  [
    'rows with no name beside a food may be its total',
    ['Date,Food,kcal', '2026-09-05,Bun,90', '2026-09-05,,300', '2026-09-05,,390'],
    ['2026-09-05 Bun 90', 'line 3 total', 'line 4 total'],
  ],
  [
    'tables side by side',
    ['日付,体重,,日付,体重', '2026/9/5,60,,2026/10/5,59'],
    ['2026-09-05 60 kg', '2026-10-05 59 kg'],
  ],
  [
    'exercise that the diary knows',
    ['日付,運動,時間', '2026/9/5,Walking to work or school,0:30', '2026/9/5,なぞの体操,10分'],
    ['2026-09-05 Walking to work or school 30 min 126', 'line 3 noEffort'],
  ],
  [
    'mistakes',
    [
      '日付,体重',
      '2026/2/30,60',
      '1999/1/1,60',
      '2027/1/8,60',
      '2026/9/5,603',
      '2026/9/6,6o',
      '2026/9/7,60,5',
      ',61',
    ],
    [
      'line 2 badDate',
      'line 3 outsideCalendar',
      'line 4 futureWeight',
      'line 5 outOfRange',
      'line 6 notANumber',
      'line 7 extraCells',
      'line 8 noDate',
    ],
  ],
])('%s', async (_, lines, expected) => {
  expect(await read(lines)).toEqual(expected);
});

test.each(['Lunch Total', 'Total for the day', 'Remaining', '合計カロリー', '昼 小計', '【目標】'])(
  '“%s” is no food',
  async (label) => {
    expect(await read(['Date,Food,kcal', `2026-09-05,${label},90`])).toEqual(['line 2 summary']);
  },
);

test.each(['Total yoghurt', 'Dim sum', '夕食の残り'])('“%s” is a food', async (name) => {
  expect(await read(['Date,Food,kcal', `2026-09-05,${name},90`])).toEqual([
    `2026-09-05 ${name} 90`,
  ]);
});

test.each(['Kilocalories', 'Est. calories', 'kcal eaten', 'カロリー合計', '推定カロリー'])(
  '“%s” heads the kcal',
  async (heading) => {
    expect(await read([`Date,Food,${heading}`, '2026-09-05,Bun,90'])).toEqual([
      '2026-09-05 Bun 90',
    ]);
  },
);

test('a barbell is no weigh-in', async () => {
  const { body = [] } = await preview('日付,メニュー,kg,回数,セット\n2026/9/5,ベンチプレス,60,8,3');
  expect(body).toEqual([]);
});

test('one figure in thousands is seen anywhere in a long file', async () => {
  const rows = Array.from(
    { length: 400 },
    (_, at) => `2026-09-05;Dish;${at === 301 ? '1.240' : 200}`,
  );
  expect(await read(['Date;Food;kcal', ...rows])).toMatchObject({
    about: 'decimalMark',
    example: '1.240',
  });
});

describe('questions', () => {
  const weighedOn = (...dates) => ['Date,kg', ...dates.map((date) => `${date},60`)].join('\n');
  const datesOf = async (...args) => (await preview(...args)).body.map(({ date }) => date);

  test('a missing unit is asked about, unless one cell gives it and no other contradicts', async () => {
    const lines = ['Date,Weight', '2026-09-05,132'];

    expect(await preview(lines.join('\n'))).toEqual({
      about: 'unit',
      example: '132',
      choices: ['kg', 'lb', 'st'],
    });
    expect(await read(lines, { unit: 'lb' })).toEqual(['2026-09-05 59.9 kg']);

    lines.push('2026-09-06,131 lb');
    expect(await read(lines)).toEqual(['2026-09-05 59.9 kg', '2026-09-06 59.4 kg']);

    lines.push('2026-09-07,59 kg');
    expect(await preview(lines.join('\n'))).toMatchObject({ about: 'unit' });
  });

  test.each(['Goal: lose 5 kg', 'St Mary’s club'])(
    'the title “%s” gives no unit',
    async (title) => {
      expect(await preview(`${title}\nDate,Weight\n2026-09-05,132`)).toMatchObject({
        about: 'unit',
      });
    },
  );

  test('day and month are asked about, unless a date proves their order', async () => {
    expect(await preview(weighedOn('6/7/26'))).toMatchObject({
      choices: ['2026-06-07', '2026-07-06'],
    });
    expect(await datesOf(weighedOn('6/7/26'), { order: 'dmy' })).toEqual(['2026-07-06']);
    expect(await datesOf(weighedOn('6/7/2026', '6/13/2026'))).toEqual(['2026-06-07', '2026-06-13']);
    expect(await datesOf(weighedOn('02.11.26', '13.11.26'))).toEqual(['2026-11-02', '2026-11-13']);
    expect(await datesOf(weighedOn('6/6/2026'))).toEqual(['2026-06-06']);
    expect(await preview(weighedOn('6/7/2026', '6/13/2026', '14/6/2026'))).toMatchObject({
      about: 'order',
    });
  });

  test('a missing year is asked about, and turns with the months', async () => {
    expect(await preview(weighedOn('12/31', '1/1'))).toMatchObject({
      about: 'year',
      example: '12/31',
    });
    expect(await datesOf(weighedOn('12/31', '1/1'), { year: 2025 })).toEqual([
      '2025-12-31',
      '2026-01-01',
    ]);
    expect(await datesOf(weighedOn('1月1日', '12月31日'), { year: 2026 })).toEqual([
      '2025-12-31',
      '2026-01-01',
    ]);
    expect(await datesOf(`Weight 2024\n${weighedOn('Feb 29')}`)).toEqual(['2024-02-29']);
    expect(await preview(`Printed 2027-01-05\n${weighedOn('Feb 2')}`)).toMatchObject({
      about: 'year',
    });
  });
});

test.each([
  ['weights.xlsx', 'PK\x03\x04', { cause: 'cutOff' }],
  ['weights.xls', Buffer.from('d0cf11e0a1b1', 'hex'), { cause: 'otherWorkbook' }],
  ['export.zip', 'PK\x03\x04', { cause: 'zip' }],
  ['report.pdf', '%PDF-1.7', { cause: 'pdf' }],
  ['diary.tar', `${' '.repeat(257)}ustar\0`, { cause: 'backup' }],
  ['codes.csv', `${WEIGHTS}\x1b[0m`, { cause: 'notText', line: 3 }],
  ['zero.csv', `${WEIGHTS}\0`, { cause: 'notText', line: 3 }],
  ['zero-sjis.csv', shiftJis(`${WEIGHTS}\0`), { cause: 'notText', line: 3 }],
  ['half-a-letter.csv', Buffer.from('日付').subarray(0, 5), { cause: 'cutOff' }],
  ['nothing.csv', '', { cause: 'empty' }],
  ['header.csv', '日付,体重\n', { cause: 'empty' }],
  ['letter.txt', 'Dear diary', { cause: 'noTable' }],
  [
    'quote.csv',
    'Date,Food,kcal\n2026-09-05,"Pie,300\n2026-09-06,Tea,2',
    { cause: 'openQuote', line: 2 },
  ],
  ['heavy.csv', Buffer.alloc(25_000_001), { cause: 'tooLarge' }],
  ['long.csv', WEIGHTS + '1\n'.repeat(60_000), { cause: 'tooLarge' }],
  ['wide.csv', `日付,体重${',x'.repeat(999)}\n2027/1/7,58.6\n`, { cause: 'tooWide' }],
])('%s is refused with its cause', async (name, content, refusal) => {
  expect(await preview(content, { name })).toEqual(refusal);
});

test.each([
  ['empty rows do not count towards the limit', WEIGHTS + ',\n'.repeat(60_500)],
  ['the 400th column is read', `日付${','.repeat(399)}体重\n2027/1/7${','.repeat(399)}58.6`],
])('%s', async (_, content) => {
  expect(digest(await preview(content))).toEqual(['2027-01-07 58.6 kg']);
});

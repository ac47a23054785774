// Model-written files in the layouts of apps' exports and people's own sheets. Each has its lines,
// what it must give, and any answers that it needs.
const DECEMBER = ['2026-12-05 57.3 kg 26.1%', '2026-12-06 57 kg'];
const PLAIN_DECEMBER = ['2026-12-05 57.3 kg', '2026-12-06 57 kg'];
const TWICE = ['2026-12-05 57.3 kg 26.1%', '2026-12-05 58 kg 25.4% evening'];
const MONTHS = ['2026-08-03 58 kg', '2026-08-24 57.8 kg', '2026-10-05 57 kg'];

const monthBlocks = (first, second, header = '日,体重', indent = '') => [
  [
    first,
    indent + header,
    `${indent}3,58`,
    `${indent}24,57.8`,
    second,
    indent + header,
    `${indent}5,57`,
  ],
  MONTHS,
];

export const SAMPLES = Object.entries({
  'Garmin, whose times stand under their date': [
    [
      'Time,Weight,Change,BMI,Body Fat,Skeletal Muscle Mass,Bone Mass,Body Water,',
      '" Dec 6, 2026",',
      '6:40 AM,125.7 lbs,0.6 lbs,--,--,--,--,--,',
      '" Dec 5, 2026",',
      '10:05 PM,127.9 lbs,1.6 lbs,22.7,25.4 %,48.0 lbs,5.1 lbs,54.0 %,',
      '6:30 AM,126.3 lbs,--,22.4,26.1 %,47.5 lbs,5.1 lbs,53.1 %,',
    ],
    [...TWICE, '2026-12-06 57 kg'],
  ],
  'Garmin in Japanese': [
    [
      '時間,体重,変化,BMI,体脂肪,骨格筋量,骨量,体内水分,',
      '" 12月 6, 2026",',
      '午前6:40,57.0 kg,0.3 kg,--,--,--,--,--,',
      '" 2026年12月5日",',
      '06:30,57.3 kg,--,22.4,26.1 %,21.5 kg,2.3 kg,53.1 %,',
    ],
    DECEMBER,
  ],
  'Google Fit, whose calories were burned': [
    [
      'Date,Move Minutes count,Calories (kcal),Heart Points,Max weight (kg),Min weight (kg),Average weight (kg),Step count,Walking duration (ms)',
      '2026-12-05,40,1702.5,9,58,57,57.29999923706055,5120,2400000',
      '2026-12-06,12,1580.1,,,,,,',
    ],
    ['2026-12-05 57.3 kg', '2026-12-05 steps 5120', 'line 3 nothing'],
  ],
  'Google Fit in Japanese': [
    [
      '日付,通常の運動（分）のカウント,カロリー（kcal）,距離（m）,平均速度（m/秒）,歩数,平均体重（kg）,最高体重（kg）,最低体重（kg）',
      '2026-12-05,40,1702.5,3100.2,0.8,5120,57.3,58,57',
    ],
    ['2026-12-05 57.3 kg', '2026-12-05 steps 5120'],
  ],
  'Samsung Health, whose times are UTC': [
    [
      'com.samsung.health.weight,6312001,4',
      'create_time,com.samsung.health.weight.start_time,height,weight,time_offset,total_body_water,body_fat,datauuid',
      '2026-12-30 01:00:00.000,2026-12-04 21:30:00.000,160.0,57.3,UTC+0900,30.4,26.1,a1,',
      '2026-12-30 01:00:00.000,2026-12-06 15:10:00.000,160.0,57.0,UTC-0800,,,a2,',
    ],
    DECEMBER,
    { unit: 'kg' },
  ],
  'Zepp Life': [
    [
      'time,weight,height,bmi,fatRate,bodyWaterRate,boneMass',
      '2026-12-05 07:30:00+0900,57.3,160.0,22.4,26.1,52.7,2.3',
      '2026-12-06 07:30:00+0900,57.0,160.0,22.3,null,null,null',
    ],
    DECEMBER,
    { unit: 'kg' },
  ],
  Renpho: [
    [
      'Time of Measurement,Weight(kg),BMI,Body Fat(%),Fat-free Body Weight(kg),Protein(%),BMR(kcal),Remarks',
      '"12/05/2026, 06:30:11",57.30,22.4,26.1,42.3,17.2,1284,--',
      '"12/16/2026, 06:30:11",57.00,22.3,--,--,--,--,--',
    ],
    ['2026-12-05 57.3 kg 26.1%', '2026-12-16 57 kg'],
  ],
  'a food log with thousands in quotation marks': [
    [
      'Date,Name,Type,Quantity,Units,Calories,Deleted,Fat (g)',
      '12/15/2026,"Stew, large",Dinner,1,Each,"1,180",0,48',
      '12/16/2026,唐揚げ定食,Lunch,1,Each,935,0,41.5',
    ],
    ['2026-12-15 Stew, large 1180', '2026-12-16 唐揚げ定食 935'],
  ],
  'a family’s scale': [
    [
      '測定日時,ユーザー,体重(kg),体脂肪率(%)',
      '2026/12/05 06:10,けん,74.2,21',
      '2026/12/05 06:30,けんこ,57.3,26.1',
      '2026/12/06 06:30,けんこ,57.0,0',
    ],
    [...DECEMBER, 'line 2 someoneElse'],
    { person: 'けんこ' },
  ],
  'a couple’s columns': [
    [
      '日付,夫の体重,妻の体重,夫の体脂肪率,妻の体脂肪率',
      '2026/12/5,74.2,57.3,21,26.1',
      '2026/12/6,74,57,21,',
    ],
    DECEMBER,
    { person: '妻' },
  ],
  'a couple’s names above the headings': [
    [
      ',パパ,,ママ,',
      '日付,体重,体脂肪率,体重,体脂肪率',
      '2026/12/5,74.2,21,57.3,26.1',
      '2026/12/6,74,21,57,',
    ],
    DECEMBER,
    { person: 'ママ' },
  ],
  'morning and evening, with measures and a period': [
    [
      '日付,体重(夜),体重(朝),夜の体脂肪率,朝の体脂肪率,朝血圧,歩数,生理,ウエスト',
      '2026/12/5,58,57.3,25.4,26.1,118/76,"8,012",●,70.5',
    ],
    [
      ...TWICE,
      '2026-12-05 bloodPressure 118/76',
      '2026-12-05 waist 70.5',
      '2026-12-05 steps 8012',
      '2026-12-05 period during',
    ],
  ],
  'morning and evening in English': [
    [
      'Date,PM weight (kg),PM body fat,Weight AM (kg),Body fat AM,Period',
      '2026-12-05,58,25.4,57.3,26.1,start',
    ],
    [...TWICE, '2026-12-05 period first'],
  ],
  'morning and evening alone': [
    ['日付,起床時,就寝前', '2026/12/5,57.3,58', '2026/12/6,,57.5'],
    ['2026-12-05 57.3 kg', '2026-12-05 58 kg evening', '2026-12-06 57.5 kg evening'],
  ],
  'blood pressure in two columns': [
    ['測定日時,最高血圧(mmHg),最低血圧(mmHg),脈拍(bpm)', '2026/12/05 22:00,124,81,66'],
    ['2026-12-05 bloodPressure 124/81 evening'],
  ],
  'no header': [['2026-12-05;06:30;57,3', '2026-12-06;06:40;57,0'], PLAIN_DECEMBER, { unit: 'kg' }],
  'no header, under a title, with units in the cells': [
    ['わたしの記録', '2026年12月5日,土,57.3kg,26.1%', '2026年12月6日,日,57.0kg,'],
    [...DECEMBER, 'line 1 nothing'],
  ],
  'German headings': [
    ['Datum;Gewicht (kg);Körperfett (%)', '05.12.2026;57,3;26,1', '06.12.2026;57;'],
    DECEMBER,
    { order: 'dmy' },
  ],
  'dates that run across': [
    ['Date,2026-12-05,2026-12-06', 'Weight (kg),57.3,57.0', 'Body fat,26.1,'],
    DECEMBER,
  ],
  'dates across, from an empty corner': [
    ['2026年 体重記録', ',12/5,12/6', '曜日,土,日', '体重,57.3,57.0', '体脂肪率,26.1,'],
    DECEMBER,
  ],
  'dates across, beside 項目': [
    ['項目,2026/12/5,2026/12/6', '体重,57.3,57.0', '体脂肪率,26.1,'],
    DECEMBER,
  ],
  'days across, in a block for each month': [
    ['2026年8月', '日,3,24', '体重,58,57.8', '2026年10月', '日,5,', '体重,57,'],
    MONTHS,
  ],
  'months with a gap': monthBlocks('2026年8月,', '2026年10月,'),
  'months beside the table': monthBlocks('【令和8年8月】', '10月', '日,体重', ','),
  'months in English': monthBlocks('August 2026,,', 'October 2026,,', 'Day,Weight (kg)', ','),
  'months in figures': monthBlocks('2026/08', '2026/10'),
  'months as Excel respells them': monthBlocks('Aug-26,,', 'Oct-26,,', '日,体重', ','),
  'months with a goal beside them': monthBlocks('2026年8月,目標 57kg', '2026年10月 がんばる！,'),
  'months under one header': [
    ['日,体重', '2026年8月,', '3,58', '24,57.8', '2026年10月,', '5,57'],
    MONTHS,
  ],
  'a month on its first row': [
    [',日,体重', '2026年8月,3,58', ',24,57.8', '2026年10月,5,57'],
    MONTHS,
  ],
  'a month as the days’ heading': [
    ['2026年8月,体重', '3日,58', '24日,57.8', '2026年10月,体重', '5日,57'],
    MONTHS,
  ],
  'dates across, with no headings': [
    ['2026/12/5,2026/12/6', '57.3,57'],
    PLAIN_DECEMBER,
    { unit: 'kg' },
  ],
  'months side by side': [
    ['2026年8月,,,2026年10月,', '日,体重,,日,体重', '3,58,,5,57', '24,57.8,,,'],
    MONTHS,
  ],
  'a column for each month': [
    ['2026年', '日,8月,10月', '3,58,', '5,,57', '24,57.8,'],
    MONTHS,
    { unit: 'kg' },
  ],
  'a new year after a break': [
    ['Date,kg', 'Apr 2,58', 'Apr 3,57.8', 'Jan 5,57'],
    ['2026-04-02 58 kg', '2026-04-03 57.8 kg', '2027-01-05 57 kg'],
    { year: 2026, isLaterAfterBreak: true },
  ],
}).map(([name, [lines, expected, answers = {}]]) => [name, { lines, expected, answers }]);

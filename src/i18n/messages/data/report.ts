import { defineMessages } from '../../define-messages';

export const report = defineMessages({
  en: {
    title: 'Report',
    hint: 'A PDF for a doctor or dietitian',
    tip: 'I’ll put your records on paper, ready to hand over!',
    contents:
      'On A4: averages against your targets, your weight and other measures, daily totals and each day’s meals.',
    language: 'Language of the report',
    languages: { ja: 'Japanese', en: 'English' },
    withMemos: 'Include memos',
    make: 'Make the PDF',
    task: { doing: 'Making the report…', failed: 'The report could not be made' },

    heading: 'Food and weight record',
    name: 'Name',
    age: (years: number) => `${years} years`,
    averages: 'Averages against targets',
    energy: 'Energy eaten',
    eaten: 'Eaten',
    burned: 'Burned by exercise',
    onTarget: (days: number, counted: number) => `On target ${days} of ${counted} days`,
    basis: (counted: number, days: number) =>
      `Averages cover the ${counted} of ${days} days that are over and fully logged. The energy target is for what was eaten less exercise. ` +
      'Nutrient targets follow the Dietary Reference Intakes for Japanese (2025), with 350 g of vegetables and 20 g of alcohol, unless set by hand. ' +
      '+ means that some foods have no figure, so the true amount may be higher.',
    noAverages: 'No day of this range is over and fully logged, so there are no averages.',
    marks:
      '* Not over or not fully logged, so not in the averages. + Some foods have no figure. – Unknown.',
    legend: {
      first: '● The day’s first weigh-in',
      evening: '○ Evening',
      trend: 'Line: estimated trend',
      period: 'Shaded: period days',
    },
    body: 'Body records',
    meals: 'Each day’s meals',
    tooLongForMeals: 'A report of more than a year has daily totals, but no meals or memos.',
    closing: (date: string) =>
      `Made on ${date} with Calorie Calendar Diary, from self-reported entries. Energy and nutrients are estimates from food tables and labels.`,
  },
  ja: {
    title: 'レポート',
    hint: '医師や管理栄養士に渡せるPDF',
    tip: 'そのまま渡せるように、記録をまとめるよ！',
    contents: 'A4判で、目標と比べた平均、体重などの測定値、日ごとの合計、毎日の食事を載せます。',
    language: 'レポートの言語',
    languages: { ja: '日本語', en: '英語' },
    withMemos: 'メモを含める',
    make: 'PDFを作る',
    task: { doing: 'レポートを作っています…', failed: 'レポートを作れませんでした' },

    heading: '食事と体重の記録',
    name: '氏名',
    age: (years) => `${years}歳`,
    averages: '1日の平均と目標',
    energy: '摂取エネルギー',
    eaten: '摂取',
    burned: '運動による消費',
    onTarget: (days, counted) => `${counted}日中${days}日達成`,
    basis: (counted, days) =>
      `平均は、${days}日間のうち記録がそろった${counted}日分（作成日を除く）です。エネルギーの目標は、摂取から運動分を引いた値に対するものです。` +
      '栄養素の目標は、本人が設定したものを除き「日本人の食事摂取基準（2025年版）」によります（野菜は350 g、アルコールは20 g）。' +
      '「+」は数値のない食品を含み、実際はそれ以上の可能性があります。',
    noAverages: 'この期間には記録がそろった日がないため、平均はありません。',
    marks: '「*」記録の途中や記録もれのため平均に含めない日、「+」数値のない食品を含む、「–」不明',
    legend: {
      first: '● その日最初の測定',
      evening: '○ 夜',
      trend: '線：トレンド（推定）',
      period: '網かけ：生理日',
    },
    body: 'からだの記録',
    meals: '毎日の食事',
    tooLongForMeals:
      '1年を超えるレポートには、毎日の食事とメモは載らず、日ごとの合計までになります。',
    closing: (date) =>
      `${date}作成。本人の記録にもとづくもので、エネルギーと栄養素は食品成分表や栄養成分表示からの推定値です。`,
  },
});

import { defineMessages } from '../../define-messages';
import { formatNumber } from '../../format';

export const transfer = defineMessages({
  en: {
    subjects: {
      totals: 'Daily totals',
      food: 'Food',
      exercise: 'Exercise',
      body: 'Weight and body fat',
      measures: 'Other measures',
      cycles: 'Period days',
      memos: 'Memos',
    },
    entries: (count: number) => `${formatNumber(count)} ${count === 1 ? 'entry' : 'entries'}`,
    days: (count: number) => `${formatNumber(count)} ${count === 1 ? 'day' : 'days'}`,

    export: 'Export as CSV',
    exportHint: 'For Excel and other spreadsheets',
    exportTip: 'Pick what you need, and I’ll make a table of it!',
    exportNote: 'Photos and settings are not included. To move to a new phone, use a backup.',
    range: 'Dates',
    ranges: {
      all: 'All',
      year: 'Past year',
      quarter: 'Past 3 months',
      month: 'Past month',
      fortnight: 'Past 2 weeks',
      week: 'Past week',
      chosen: 'Choose dates',
    },
    withCycles: 'Include period days',
    withCyclesHint: 'And the period icons in memos',
    noEntries: 'No entries in this range',
    exported: 'CSV file made',
    task: { doing: 'Making the file…', failed: 'The file could not be made' },

    csv: {
      headings: {
        totals:
          'Date,Calories eaten (kcal),Calories burned (kcal),Net (kcal),Target (kcal),Weight (kg),Incomplete day,Known only in part (share of kcal)',
        food: 'Date,Time,Period,Colour group,Food,Brand,Calories (kcal),Protein (g),Fat (g),Carbohydrate (g),Salt (g),Amount,Unit,Portion,Portion weight (g),Calories per portion (kcal),Protein per portion (g),Fat per portion (g),Carbohydrate per portion (g),Salt per portion (g),Period range',
        exercise: 'Date,Exercise,Minutes,Calories burned (kcal),MET,Weight used (kg)',
        body: 'Date,Weight (kg),Body fat (%),Morning or evening',
        measures: 'Date,Measure,Value,Diastolic,Unit,Morning or evening',
        cycles: 'Date,Menstruation',
        memos: 'Date,Memo,Memo icons',
      },
      eaten: (name: string, unit: string) => `${name} (${unit})`,
      perPortion: (name: string, unit: string) => `${name} per portion (${unit})`,
      units: { portion: 'portion', gram: 'g' },
      slots: { morning: 'Morning', evening: 'Evening', allDay: '' },
      marks: { first: 'First day', during: 'During', last: 'Last day' },
      yes: 'Yes',
    },
  },
  ja: {
    subjects: {
      totals: '日ごとの合計',
      food: '食事',
      exercise: '運動',
      body: '体重・体脂肪率',
      measures: 'そのほかの測定',
      cycles: '生理日',
      memos: 'メモ',
    },
    entries: (count) => `${formatNumber(count)}件`,
    days: (count) => `${formatNumber(count)}日分`,

    export: 'CSVに書き出す',
    exportHint: 'Excelなどで開けます',
    exportTip: 'どの記録を表にする？',
    exportNote: '写真と設定は含まれません。機種変更にはバックアップをお使いください。',
    range: '期間',
    ranges: {
      all: 'すべて',
      year: '過去1年',
      quarter: '過去3か月',
      month: '過去1か月',
      fortnight: '過去2週間',
      week: '過去1週間',
      chosen: '期間を指定',
    },
    withCycles: '生理日を含める',
    withCyclesHint: 'メモの生理アイコンも含まれます',
    noEntries: 'この期間の記録はありません',
    exported: 'CSVファイルを作りました',
    task: { doing: 'ファイルを作っています…', failed: 'ファイルを作れませんでした' },

    csv: {
      headings: {
        totals:
          '日付,摂取カロリー(kcal),消費カロリー(kcal),差し引き(kcal),目標(kcal),体重(kg),記録もれのある日,一部だけ判明(カロリーに占める割合)',
        food: '日付,時刻,時間帯,カラーグループ,食品名,ブランド,カロリー(kcal),たんぱく質(g),脂質(g),炭水化物(g),食塩相当量(g),数量,単位,1食分,1食分の重さ(g),1食分のカロリー(kcal),1食分のたんぱく質(g),1食分の脂質(g),1食分の炭水化物(g),1食分の食塩相当量(g),時間帯の範囲',
        exercise: '日付,運動,運動時間(分),消費カロリー(kcal),メッツ,計算に使った体重(kg)',
        body: '日付,体重(kg),体脂肪率(%),朝・夜',
        measures: '日付,測定項目,値,最低血圧,単位,朝・夜',
        cycles: '日付,生理',
        memos: '日付,メモ,メモのアイコン',
      },
      eaten: (name, unit) => `${name}(${unit})`,
      perPortion: (name, unit) => `1食分の${name}(${unit})`,
      units: { portion: '食分', gram: 'g' },
      slots: { morning: '朝', evening: '夜', allDay: '' },
      marks: { first: '開始日', during: '期間中', last: '終了日' },
      yes: 'はい',
    },
  },
});

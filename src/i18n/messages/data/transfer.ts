import { defineMessages } from '../../define-messages';
import { formatNumber } from '../../format';
import { importCauses } from './import-causes';

const counted = (count: number, one: string, many = `${one}s`) =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

export const transfer = defineMessages({
  en: {
    ...importCauses.en,
    subjects: { food: 'Food', exercise: 'Exercise', body: 'Weight and body fat', memos: 'Memos' },
    entries: (count: number) => counted(count, 'entry', 'entries'),

    export: 'Export as CSV',
    exportHint: 'For Excel and other spreadsheets',
    exportTip: 'Pick what you need, and I’ll make a table of it!',
    exportNote: 'Photos and settings are not included. To move to a new phone, use a backup.',
    range: 'Dates',
    ranges: { all: 'All', year: 'Past year', quarter: 'Past 3 months', month: 'Past month' },
    noEntries: 'No entries in this range',
    exported: 'CSV file made',
    units: { portion: 'portion', gram: 'g' },
    headings: {
      food: 'Date,Time,Period,Colour group,Food,Brand,Calories (kcal),Protein (g),Fat (g),Carbohydrate (g),Salt (g),Amount,Unit,Portion,Portion weight (g),Calories per portion (kcal),Protein per portion (g),Fat per portion (g),Carbohydrate per portion (g),Salt per portion (g),Period range',
      exercise: 'Date,Exercise,Minutes,Calories burned (kcal),MET,Weight used (kg)',
      body: 'Date,Weight (kg),Body fat (%)',
      memos: 'Date,Memo,Memo icons',
    },
    nutrientHeadings: (name: string, unit: string) =>
      `${name} (${unit}),${name} per portion (${unit})`,

    import: 'Import from CSV',
    importHint: 'From another app, a scale or a spreadsheet',
    importTip: 'Bring your history along! You’ll see it all before anything is added.',
    sources: {
      scales: {
        title: 'Scales and weight apps',
        detail: 'OMRON connect, Withings, openScale and Libra',
      },
      diaries: {
        title: 'Food diaries',
        detail: 'Cronometer, MyFitnessPal, Lose It! and this app’s own export',
      },
      own: {
        title: 'Your own spreadsheet',
        detail: 'Name its columns, such as Date, Weight, Food and Calories, and save it as CSV',
      },
    },
    importNote:
      'Importing a file twice adds nothing, and nothing is overwritten unless you say so.',
    choose: 'Choose a CSV file',
    chooseAnother: 'Choose another file',
    refused: 'This file cannot be imported',
    questions: {
      unit: (example: string) => `I found a weight of “${example}”. What unit is that?`,
      order: (example: string) => `Day or month first: which date is “${example}”?`,
      year: (example: string) =>
        `The dates have no year. They start at “${example}”: what year was that?`,
    },
    weightUnits: { kg: 'Kilograms (kg)', lb: 'Pounds (lb)', st: 'Stones (st)', g: 'Grams of food' },
    answerAgain: 'Change my answer',
    toAdd: 'To be added',
    found: (count: number, skipped: number) =>
      `I found ${counted(count, 'entry', 'entries')} to add!` +
      (skipped > 0
        ? ` The ${formatNumber(skipped)} that I’ll skip ${skipped === 1 ? 'is' : 'are'} listed below.`
        : ''),
    nothingNew: 'There’s nothing to add from this file.',
    replace: 'Overwrite with the file',
    replaceHint: (count: number) =>
      `${counted(count, 'weigh-in or memo differs', 'weigh-ins or memos differ')} from the diary`,
    skipped: 'Skipped',
    unusedColumns: 'Columns that are not imported',
    rows: (count: number) => counted(count, 'row'),
    line: (line: string) => `Line ${line}`,
    importEntries: (count: number) => `Import ${counted(count, 'entry', 'entries')}`,
    imported: (count: number) => `Imported ${counted(count, 'entry', 'entries')}`,

    tasks: {
      export: { doing: 'Making the file…', failed: 'The file could not be made' },
      read: { doing: 'Reading the file…', failed: 'The file could not be read' },
      save: { doing: 'Importing…', failed: 'Nothing could be imported' },
    },
  },
  ja: {
    ...importCauses.ja,
    subjects: { food: '食事', exercise: '運動', body: '体重・体脂肪率', memos: 'メモ' },
    entries: (count) => `${formatNumber(count)}件`,

    export: 'CSVに書き出す',
    exportHint: 'Excelなどで開けます',
    exportTip: 'どの記録を表にする？',
    exportNote: '写真と設定は含まれません。機種変更にはバックアップをお使いください。',
    range: '期間',
    ranges: { all: 'すべて', year: '過去1年', quarter: '過去3か月', month: '過去1か月' },
    noEntries: 'この期間の記録はありません',
    exported: 'CSVファイルを作りました',
    units: { portion: '食分', gram: 'g' },
    headings: {
      food: '日付,時刻,時間帯,カラーグループ,食品名,ブランド,カロリー(kcal),たんぱく質(g),脂質(g),炭水化物(g),食塩相当量(g),数量,単位,1食分,1食分の重さ(g),1食分のカロリー(kcal),1食分のたんぱく質(g),1食分の脂質(g),1食分の炭水化物(g),1食分の食塩相当量(g),時間帯の範囲',
      exercise: '日付,運動,運動時間(分),消費カロリー(kcal),メッツ,計算に使った体重(kg)',
      body: '日付,体重(kg),体脂肪率(%)',
      memos: '日付,メモ,メモのアイコン',
    },
    nutrientHeadings: (name, unit) => `${name}(${unit}),1食分の${name}(${unit})`,

    import: 'CSVから取り込む',
    importHint: 'アプリや体重計、自作の表から',
    importTip: '記録のお引っ越しだね！\n追加前に確認できるよ。',
    sources: {
      scales: { title: '体重計・体重アプリ', detail: 'OMRON connect、Withings、openScale、Libra' },
      diaries: {
        title: '食事記録アプリ',
        detail: 'Cronometer、MyFitnessPal、Lose It!、このアプリで書き出したCSV',
      },
      own: {
        title: '自分で作った表',
        detail:
          '「日付」「体重」「食品名」「カロリー」などの見出しをつけて、CSV形式で保存してください',
      },
    },
    importNote: '同じファイルを2回取り込んでも重複しません。いまの記録も勝手には上書きしません。',
    choose: 'CSVファイルを選ぶ',
    chooseAnother: '別のファイルを選ぶ',
    refused: 'このファイルは取り込めません',
    questions: {
      unit: (example) => `「${example}」の単位はどれかな？`,
      order: (example) => `「${example}」はどの日付のことかな？`,
      year: (example) => `日付に年がないみたい。最初の「${example}」は何年かな？`,
    },
    weightUnits: {
      kg: 'キログラム（kg）',
      lb: 'ポンド（lb）',
      st: 'ストーン（st）',
      g: '食品の重さ（g）',
    },
    answerAgain: '答えを選び直す',
    toAdd: '追加される記録',
    found: (count, skipped) =>
      `${formatNumber(count)}件の記録を見つけたよ！` +
      (skipped > 0 ? `\n取り込まない${formatNumber(skipped)}件は、下に理由をまとめたよ。` : ''),
    nothingNew: 'このファイルから追加する記録はないみたい。',
    replace: 'ファイルの内容で上書き',
    replaceHint: (count) => `日記と内容が違う体重・メモが${formatNumber(count)}件あります`,
    skipped: '取り込まないもの',
    unusedColumns: '取り込まない列',
    rows: (count) => `${formatNumber(count)}行`,
    line: (line) => `${line}行目`,
    importEntries: (count) => `${formatNumber(count)}件を取り込む`,
    imported: (count) => `${formatNumber(count)}件を取り込みました`,

    tasks: {
      export: { doing: 'ファイルを作っています…', failed: 'ファイルを作れませんでした' },
      read: { doing: 'ファイルを読み込んでいます…', failed: 'ファイルを読み込めませんでした' },
      save: { doing: '取り込んでいます…', failed: '取り込めませんでした' },
    },
  },
});

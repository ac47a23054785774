import { defineMessages } from '../../define-messages';
import { formatNumber } from '../../format';
import { importCauses } from './import-causes';
import { importReading } from './import-reading';
import { transfer } from './transfer';

const { entries } = transfer.en;

export const importing = defineMessages({
  en: {
    ...importCauses.en,
    ...importReading.en,
    title: 'Import from CSV or Excel',
    heading: 'Import',
    hint: 'From another app, a scale or a spreadsheet',
    tip: 'Bring your history along! You’ll see it all before anything is added.',
    sources: {
      scales: {
        title: 'Scales and weight apps',
        detail: 'OMRON connect, Withings, Garmin, Google Fit, Samsung Health and more',
      },
      diaries: {
        title: 'Food diaries',
        detail: 'Cronometer, MyFitnessPal, Lose It! and this app’s own export',
      },
      own: {
        title: 'Your own spreadsheet',
        detail: 'As .xlsx or CSV, with any headings or none',
      },
    },
    note: 'Importing a file twice adds nothing, and an import can be undone later.',
    choose: 'Choose a file',
    chooseAnother: 'Choose another file',
    refused: 'This file cannot be imported',

    view: 'View',
    views: { result: 'Result', reading: 'How it is read' },
    found: (count: number, doubtful: number) =>
      `I found ${entries(count)} to add!` +
      (doubtful > 0 ? ` Please check the ${formatNumber(doubtful)} that I’m unsure of.` : ''),
    nothingNew: 'There’s nothing to add as things stand. See why below, or change how it is read.',
    weights: 'Weights',
    kcalByDay: 'Calories by day',
    doubtful: 'Please check',
    skipped: 'Skipped',
    toAdd: 'To be added',
    takenOf: (taken: number, count: number) =>
      `Importing ${formatNumber(taken)} of ${formatNumber(count)}`,
    showAll: (count: number) => `Show all ${formatNumber(count)}`,
    rows: (count: number) => `${formatNumber(count)} ${count === 1 ? 'row' : 'rows'}`,
    line: (line: string) => `Line ${line}`,
    importEntries: (count: number) => `Import ${entries(count)}`,
    imported: (count: number) => `Imported ${entries(count)}`,

    past: 'Earlier imports',
    undo: 'Undo the import',
    undoQuestion: (fileName: string) => ({
      title: 'Undo this import?',
      body: `What “${fileName}” added is removed, and what it overwrote comes back. Whatever you have logged or corrected since stays.`,
      confirmLabel: 'Undo the import',
    }),
    undone: 'Import undone',

    tasks: {
      read: { doing: 'Reading the file…', failed: 'The file could not be read' },
      save: { doing: 'Importing…', failed: 'Nothing could be imported' },
      undo: { doing: 'Undoing the import…', failed: 'The import could not be undone' },
    },
  },
  ja: {
    ...importCauses.ja,
    ...importReading.ja,
    title: 'CSV・Excelから取り込む',
    heading: '取り込み',
    hint: 'アプリや体重計、自作の表から',
    tip: '記録のお引っ越しだね！\n追加前に確認できるよ。',
    sources: {
      scales: {
        title: '体重計・体重アプリ',
        detail: 'OMRON connect、Withings、Garmin、Google Fit、Samsung Healthなど',
      },
      diaries: {
        title: '食事記録アプリ',
        detail: 'Cronometer、MyFitnessPal、Lose It!、このアプリで書き出したCSV',
      },
      own: {
        title: '自分で作った表',
        detail: '.xlsxまたはCSV。見出しは自由で、なくても大丈夫です',
      },
    },
    note: '同じファイルを2回取り込んでも重複しません。取り込みはあとから取り消せます。',
    choose: 'ファイルを選ぶ',
    chooseAnother: '別のファイルを選ぶ',
    refused: 'このファイルは取り込めません',

    view: '表示',
    views: { result: '取り込む内容', reading: '読み取り方' },
    found: (count, doubtful) =>
      `${formatNumber(count)}件の記録を見つけたよ！` +
      (doubtful > 0 ? `\n気になる${formatNumber(doubtful)}件を確認してね。` : ''),
    nothingNew: 'このままだと追加する記録はないみたい。下の理由か「読み取り方」を見てね。',
    weights: '体重',
    kcalByDay: '日ごとのカロリー',
    doubtful: '確認してください',
    skipped: '取り込まないもの',
    toAdd: '追加される記録',
    takenOf: (taken, count) => `${formatNumber(count)}件中${formatNumber(taken)}件を取り込みます`,
    showAll: (count) => `${formatNumber(count)}件すべて表示`,
    rows: (count) => `${formatNumber(count)}行`,
    line: (line) => `${line}行目`,
    importEntries: (count) => `${formatNumber(count)}件を取り込む`,
    imported: (count) => `${formatNumber(count)}件を取り込みました`,

    past: 'これまでの取り込み',
    undo: '取り込みを取り消す',
    undoQuestion: (fileName) => ({
      title: 'この取り込みを取り消しますか？',
      body: `「${fileName}」で追加した記録を削除し、上書きした記録を元に戻します。そのあとに記録・修正したものは残ります。`,
      confirmLabel: '取り消す',
    }),
    undone: '取り込みを取り消しました',

    tasks: {
      read: { doing: 'ファイルを読み込んでいます…', failed: 'ファイルを読み込めませんでした' },
      save: { doing: '取り込んでいます…', failed: '取り込めませんでした' },
      undo: { doing: '取り消しています…', failed: '取り消せませんでした' },
    },
  },
});

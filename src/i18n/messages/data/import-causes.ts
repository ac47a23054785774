import { defineMessages } from '../../define-messages';

export const importCauses = defineMessages({
  en: {
    refusals: {
      otherWorkbook:
        'Only .xlsx workbooks without a password can be read. Open this one in its own app, save it as .xlsx or CSV, and choose that file.',
      cutOff: 'The file is cut off. Copy or export it again.',
      zip: 'This is a zip file. Unpack it in the phone’s Files app, and choose one of the CSV files inside.',
      pdf: 'A PDF cannot be imported. Export from the other app again, this time as CSV.',
      backup: 'This looks like a backup. Go back, and open it with “Restore from a backup”.',
      empty: 'The file has no rows to import.',
      noTable: 'No table was found. The file needs a column of dates, with figures beside them.',
      tooWide: (columns: string) =>
        `A table can have up to ${columns} columns. Delete those that you don’t need.`,
      tooLarge: (megabytes: number, rows: string) =>
        `A file can hold up to ${megabytes} MB, once unpacked, and ${rows} rows. Split it, for example by year.`,
      notText: (line: string) =>
        `This is not a CSV file, or line ${line} has characters that cannot be read. Save it again as “CSV UTF-8”.`,
      openQuote: (line: string) =>
        `A quotation mark (") on line ${line} is not closed. Mend that line, and choose the file again.`,
    },
    reasons: {
      noDate: 'No date',
      badDate: 'The date cannot be read',
      outsideCalendar: 'The date is not between 2000 and 2050',
      futureWeight: 'A measurement dated in the future',
      extraCells: 'More cells than headings, perhaps from a stray comma',
      summary: 'A total, an average or a target',
      deleted: 'Deleted in the other app',
      nothing: 'Holds nothing that the diary records',
      notANumber: 'A figure cannot be read',
      outOfRange: 'A figure is too large or too small',
      detailLeftOut: 'One cell cannot be used; the rest of the row can',
      noKcal: 'Food without calories',
      noWeight: 'Body fat on a day without a weight',
      noMinutes: 'Exercise without minutes',
      noEffort: 'Exercise without calories or MET',
      tooLong: 'The text is too long',
      laterWeighIn: 'Measured again on the same morning, evening or day',
      known: 'Already in the diary',
      someoneElse: 'Someone else’s',
      cutOff: 'The last line looks cut off',
      total: 'The day would have both its foods and their total',
      differs: 'The diary has another figure for that day',
      joinsMemo: 'That day already has a memo',
      shortLine: 'The last line has fewer cells than the one before',
      weightJump: 'The weight is far from those around it',
      dateJump: 'The date is far from those around it',
    },
    takeDoubted: {
      cutOff: 'Import it anyway',
      total: 'Count both',
      differs: 'Overwrite with the file',
      joinsMemo: 'Add to the end of the memo',
    },
  },
  ja: {
    refusals: {
      otherWorkbook:
        '読み込めるブックは、パスワードのない.xlsx形式だけです。元のアプリで.xlsxかCSV形式で保存し、できたファイルを選んでください。',
      cutOff: 'ファイルが途中で切れています。もう一度コピーするか、書き出し直してください。',
      zip: 'ZIPファイルです。端末のファイルアプリで展開して、中のCSVファイルを選んでください。',
      pdf: 'PDFは取り込めません。元のアプリからCSV形式で書き出してください。',
      backup:
        'バックアップのファイルのようです。前の画面の「バックアップから復元」で開いてください。',
      empty: 'ファイルに記録の行がありません。',
      noTable: '表が見つかりません。日付の列と、数値の列があるファイルを選んでください。',
      tooWide: (columns) => `取り込めるのは${columns}列までです。不要な列を削除してください。`,
      tooLarge: (megabytes, rows) =>
        `取り込めるのは${megabytes} MB・${rows}行までです。年ごとなどにファイルを分けてください。`,
      notText: (line) =>
        `CSVファイルではないか、${line}行目に読み取れない文字があります。「CSV UTF-8」形式で保存し直してください。`,
      openQuote: (line) =>
        `${line}行目の引用符（"）が閉じられていません。その行を直してから、もう一度選んでください。`,
    },
    reasons: {
      noDate: '日付がありません',
      badDate: '日付を読み取れません',
      outsideCalendar: '2000〜2050年の範囲外の日付です',
      futureWeight: '未来の日付の測定です',
      extraCells: '見出しより列が多い行です（余分なカンマなど）',
      summary: '合計・平均・目標の行です',
      deleted: '元のアプリで削除されています',
      nothing: '取り込める項目がありません',
      notANumber: '数値を読み取れません',
      outOfRange: '数値が大きすぎるか、小さすぎます',
      detailLeftOut: '使えない項目だけを除いて取り込みます',
      noKcal: 'カロリーのない食事です',
      noWeight: '体重のない日の体脂肪率です',
      noMinutes: '時間（分）のない運動です',
      noEffort: '消費カロリーもメッツもない運動です',
      tooLong: '文字数が多すぎます',
      laterWeighIn: '同じ時間帯の2回目以降の測定です',
      known: 'すでに日記にあります',
      someoneElse: 'ほかの人の記録です',
      cutOff: '最後の行が途中で切れているようです',
      total: '食品とその合計が二重になりそうです',
      differs: '日記に別の数値があります',
      joinsMemo: 'その日にはすでにメモがあります',
      shortLine: '最後の行だけ列が少なくなっています',
      weightJump: '前後の体重と大きく違います',
      dateJump: '前後の日付から大きく離れています',
    },
    takeDoubted: {
      cutOff: 'オンでそのまま取り込み',
      total: 'オンで両方を記録',
      differs: 'オンでファイルの内容に上書き',
      joinsMemo: 'オンでメモの末尾に追記',
    },
  },
});

import { defineMessages } from '../../define-messages';

export const importCauses = defineMessages({
  en: {
    refusals: {
      workbook:
        'This is a spreadsheet app’s own file. Open it there, save or export it as CSV, and choose that file.',
      zip: 'This is a zip file. Unpack it in the phone’s Files app, and choose one of the CSV files inside.',
      pdf: 'A PDF cannot be imported. Export from the other app again, this time as CSV.',
      backup: 'This looks like a backup. Go back, and open it with “Restore from a backup”.',
      empty: 'The file has no rows to import.',
      noHeader:
        'No row of headings was found. The file needs to be a CSV whose columns are named at the top: Date, and Weight or Calories.',
      tooLarge: (megabytes: number, rows: string) =>
        `A file can hold up to ${megabytes} MB and ${rows} rows. Split it, for example by year.`,
      unknownEncoding:
        'This is not a CSV file, or its text encoding is unknown or mixed. Save it again as “CSV UTF-8”.',
      notText: (line: string) =>
        `This is not a CSV file, or line ${line} has characters that cannot be read. Save it again as “CSV UTF-8”.`,
      openQuote: (line: string) =>
        `A quotation mark (") on line ${line} is not closed. Mend that line, and choose the file again.`,
    },
    reasons: {
      noDate: 'No date',
      badDate: 'The date cannot be read',
      outsideCalendar: 'The date is not between 2000 and 2050',
      futureWeight: 'A weight dated in the future',
      extraCells: 'More cells than headings, perhaps from a stray comma',
      summary: 'A total, an average or a target',
      deleted: 'Deleted in the other app',
      nothing: 'Holds nothing that the diary records',
      notANumber: 'A figure cannot be read',
      unclearMark: 'This may be decimals or thousands. Write it in digits alone',
      unclearFat: 'This may be body fat or fat eaten. Add (%) or (g) to its heading',
      outOfRange: 'A figure is too large or too small',
      detailLeftOut: 'One cell cannot be used; the rest of the row can',
      noKcal: 'Food without calories',
      noWeight: 'Body fat on a day without a weight',
      noMinutes: 'Exercise without minutes',
      noEffort: 'Exercise without calories or MET',
      tooLong: 'The text is too long',
      laterWeighIn: 'Not the day’s first weigh-in',
      known: 'Already in the diary',
      differs: 'The diary has another weight or memo for that day',
    },
  },
  ja: {
    refusals: {
      workbook:
        '表計算アプリ専用の形式です。そのアプリで開いてCSV形式で保存し、できたファイルを選んでください。',
      zip: 'ZIPファイルです。端末のファイルアプリで展開して、中のCSVファイルを選んでください。',
      pdf: 'PDFは取り込めません。元のアプリからCSV形式で書き出してください。',
      backup:
        'バックアップのファイルのようです。前の画面の「バックアップから復元」で開いてください。',
      empty: 'ファイルに記録の行がありません。',
      noHeader:
        '見出しの行が見つかりません。先頭に「日付」と、「体重」または「カロリー」の列名があるCSVファイルを選んでください。',
      tooLarge: (megabytes, rows) =>
        `取り込めるのは${megabytes} MB・${rows}行までです。年ごとなどにファイルを分けてください。`,
      unknownEncoding:
        'CSVファイルではないか、文字コードを判別できません。「CSV UTF-8」形式で保存し直してください。',
      notText: (line) =>
        `CSVファイルではないか、${line}行目に読み取れない文字があります。「CSV UTF-8」形式で保存し直してください。`,
      openQuote: (line) =>
        `${line}行目の引用符（"）が閉じられていません。その行を直してから、もう一度選んでください。`,
    },
    reasons: {
      noDate: '日付がありません',
      badDate: '日付を読み取れません',
      outsideCalendar: '2000〜2050年の範囲外の日付です',
      futureWeight: '未来の日付の体重です',
      extraCells: '見出しより列が多い行です（余分なカンマなど）',
      summary: '合計・平均・目標の行です',
      deleted: '元のアプリで削除されています',
      nothing: '取り込める項目がありません',
      notANumber: '数値を読み取れません',
      unclearMark: '小数点か桁区切りか判断できません。数字だけで書いてください',
      unclearFat: '体脂肪率か脂質か判断できません。見出しに(%)か(g)をつけてください',
      outOfRange: '数値が大きすぎるか、小さすぎます',
      detailLeftOut: '使えない項目だけを除いて取り込みます',
      noKcal: 'カロリーのない食事です',
      noWeight: '体重のない日の体脂肪率です',
      noMinutes: '時間（分）のない運動です',
      noEffort: '消費カロリーもメッツもない運動です',
      tooLong: '文字数が多すぎます',
      laterWeighIn: 'その日の2回目以降の測定です',
      known: 'すでに日記にあります',
      differs: 'その日には別の体重やメモがあります',
    },
  },
});

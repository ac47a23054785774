import { defineMessages } from '../../define-messages';

export const backup = defineMessages({
  en: {
    title: 'Backup and Data',
    lastBackup: (date: string) => `Last backup: ${date}`,
    never: 'No backup yet',
    due: 'A good time to back up',
    tip: 'With a backup, your diary can follow you to a new phone.',
    reminder: 'Your diary is growing! Shall we back it up?',
    about:
      'Your diary lives on this phone. A backup is one file with all of it, photos and settings too. Keep it somewhere else, such as a cloud drive.',
    notLocked: 'Anyone who has the file can read it. It holds no passcode or purchase.',
    backUp: 'Back up now',
    savedQuestion: {
      title: 'Did you save the file?',
      body: 'It counts as your last backup once it is saved or sent.',
      confirmLabel: 'I saved it',
      cancelLabel: 'Not saved',
    },
    backedUp: 'Backup complete',

    restoreFromFile: 'Restore from a backup',
    restoreHint: 'See what’s in it before anything changes',
    welcomeBack: 'Welcome back',
    welcomeBackHint: 'Choose your backup file.\nIts name begins with “calorie-diary”.',
    chooseFile: 'Choose a backup file',
    undoRestore: 'Undo the restore',
    asItWas: (moment: string) => `The diary as it was on ${moment}`,
    restore: 'Restore',
    restored: 'Diary restored',

    copies: 'Safety copies',
    copiesHint: 'Made automatically on this phone',
    noCopies: 'None yet. One is made each time you leave the app.',
    reasons: {
      daily: 'Daily copy',
      update: 'Before an app update',
      import: 'Before an import',
      restore: 'Before a restore',
      undo: 'Before undoing a restore',
    },

    preview: {
      titles: { backup: 'Restore this backup?', copy: 'Go back to this diary?' },
      noEntries: 'No entries yet',
      counts: {
        foods: 'Food entries',
        exercises: 'Exercise entries',
        weighIns: 'Weigh-ins',
        measures: 'Body measures',
        cycleMarks: 'Period marks',
        memos: 'Memos',
        photos: 'Photos',
      },
      replaces: (days: number) =>
        `This replaces the whole diary and its settings. You can undo it for ${days} days.`,
    },

    erase: 'Erase all data',
    eraseQuestion: {
      title: 'Erase all data?',
      body: 'Your entries, photos, settings, safety copies, alerts and passcode will be removed from this phone. This cannot be undone. Backups saved elsewhere stay, and a purchase can still be restored.',
      confirmLabel: 'Erase',
    },

    recovery: {
      title: 'The diary’s file is damaged',
      withCopy:
        'There is a safety copy to carry on from. The damaged file will be set aside, not deleted.',
      withoutCopy:
        'There is no safety copy, but a backup file can bring your diary back. The damaged file will be set aside, not deleted.',
      useCopy: 'Use the latest safety copy',
      retry: 'Try opening it again',
      afresh: 'Start a new diary',
      afreshQuestion: {
        title: 'Start a new diary?',
        body: 'It will be empty. You can still restore a backup later.',
        confirmLabel: 'Start',
      },
    },

    tasks: {
      backUp: { doing: 'Making the backup…', failed: 'The backup could not be made' },
      check: { doing: 'Checking the file…', failed: 'This cannot be restored' },
      restore: { doing: 'Restoring…', failed: 'The diary could not be restored' },
      erase: { doing: 'Erasing…', failed: 'The data could not be erased' },
      start: { doing: 'Getting ready…', failed: 'A new diary could not be started' },
    },
  },
  ja: {
    title: 'バックアップとデータ',
    lastBackup: (date) => `前回の作成：${date}`,
    never: 'バックアップはまだありません',
    due: 'そろそろ作りませんか？',
    tip: 'バックアップがあれば、\n機種変更も安心だよ。',
    reminder: '記録がたまってきたね。念のため、バックアップしておこう！',
    about:
      '日記はこの端末に保存されています。写真や設定もまとめて1つのファイルにできるので、クラウドなど端末の外に保管しておくと安心です。',
    notLocked: 'ファイルは暗号化されません。パスコードと購入情報は含まれません。',
    backUp: 'バックアップを作る',
    savedQuestion: {
      title: 'ファイルを保存しましたか？',
      body: '保存または送信できていれば、バックアップした日として記録します。',
      confirmLabel: '保存した',
      cancelLabel: 'していない',
    },
    backedUp: 'バックアップが完了しました',

    restoreFromFile: 'バックアップから復元',
    restoreHint: '中身を確認してから復元できます',
    welcomeBack: 'おかえりなさい',
    welcomeBackHint: '名前が「calorie-diary」で始まる\nバックアップを選んでください。',
    chooseFile: 'ファイルを選ぶ',
    undoRestore: '復元を取り消す',
    asItWas: (moment) => `${moment} 時点の日記`,
    restore: '復元する',
    restored: '日記を復元しました',

    copies: '自動コピー',
    copiesHint: '万一に備えて端末内に保存',
    noCopies: 'まだありません。アプリを閉じるたびに自動で保存されます。',
    reasons: {
      daily: '毎日のコピー',
      update: 'アプリの更新前',
      import: '取り込む前',
      restore: '復元する前',
      undo: '復元を取り消す前',
    },

    preview: {
      titles: { backup: 'この内容で復元しますか？', copy: 'この日記に戻しますか？' },
      noEntries: '記録はまだありません',
      counts: {
        foods: '食事の記録',
        exercises: '運動の記録',
        weighIns: '体重の記録',
        measures: 'からだの記録',
        cycleMarks: '生理の記録',
        memos: 'メモ',
        photos: '写真',
      },
      replaces: (days) => `いまの日記と設定はすべて置き換わります。${days}日以内なら元に戻せます。`,
    },

    erase: 'すべてのデータを消去',
    eraseQuestion: {
      title: 'すべて消去しますか？',
      body: '記録、写真、設定、自動コピー、通知、パスコードをこの端末から消去します。元には戻せません。ほかの場所に保存したバックアップは残り、購入もあとから復元できます。',
      confirmLabel: '消去する',
    },

    recovery: {
      title: '日記のファイルが壊れています',
      withCopy: '自動コピーから再開できます。\n壊れたファイルも別に保管します。',
      withoutCopy:
        '自動コピーはありませんが、\nバックアップがあれば復元できます。\n壊れたファイルも別に保管します。',
      useCopy: '最新の自動コピーを使う',
      retry: 'もう一度開いてみる',
      afresh: '新しい日記をはじめる',
      afreshQuestion: {
        title: '新しい日記をはじめますか？',
        body: '記録のない状態からはじめます。バックアップはあとからでも復元できます。',
        confirmLabel: 'はじめる',
      },
    },

    tasks: {
      backUp: { doing: 'バックアップを作っています…', failed: 'バックアップを作れませんでした' },
      check: { doing: 'ファイルを確認しています…', failed: '復元できないファイルです' },
      restore: { doing: '復元しています…', failed: '復元できませんでした' },
      erase: { doing: '消去しています…', failed: '消去できませんでした' },
      start: { doing: '準備しています…', failed: '新しい日記を作れませんでした' },
    },
  },
});

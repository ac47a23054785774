import { defineMessages } from '../../define-messages';

export const failures = defineMessages({
  en: {
    notSaved: (cause: string) => `Not saved. ${cause}`,
    notLoaded: 'This could not be loaded',
    notOpened: 'The diary could not be opened',
    notShown: 'This screen could not be shown',
    diaryIsSafe: 'Everything that you have saved is safe.',
    unchanged: 'Your diary has not been changed.',
    causes: {
      storageFull: 'The phone’s storage is full. Free some space and try again.',
      storageFailed:
        'The phone’s storage is full or not responding. Free some space and try again.',
      damaged: 'The stored file is damaged.',
      newerRelease:
        'It was written by a newer version of the app and has been left untouched. Update the app to open it.',
      dateHasWeighIn: 'That day already has a weight. Open it to change the figure.',
      copyDamaged: 'This safety copy is damaged. Try another one.',
      notABackup:
        'This file is not a backup of the diary. Choose the file ending in .tar that “Back up now” made.',
      backupEmpty:
        'This file is empty. Copy or download the backup again, and wait until it has finished.',
      backupCutOff: 'The end of the file is missing. Copy or download it again.',
      backupAltered: 'The file has been changed or damaged since it was made.',
      backupNewer: 'The file was made by a newer version of the app. Update the app to restore it.',
      backupTooLarge: 'It holds more than a backup can.',
      backupUnsafePath:
        'The file points to places outside the diary’s folder, so it is not safe to open.',
    },
    unexpected: (detail: string) => `Something went wrong: ${detail}`,
  },
  ja: {
    notSaved: (cause) => `保存できませんでした。${cause}`,
    notLoaded: '読み込めませんでした',
    notOpened: '日記を開けませんでした',
    notShown: 'この画面を表示できませんでした',
    diaryIsSafe: '保存した記録はそのまま残っています。',
    unchanged: 'いまの日記はそのままです。',
    causes: {
      storageFull: '端末の空き容量が足りません。空きを作ってから、もう一度お試しください。',
      storageFailed:
        '端末の空き容量が足りないか、読み書きに失敗しました。空きを作ってから、もう一度お試しください。',
      damaged: '保存されているファイルが壊れています。',
      newerRelease:
        '新しいバージョンのアプリで保存された日記です。内容はそのまま残っています。アプリを更新してください。',
      dateHasWeighIn: 'その日の体重はすでに記録されています。その日を開いて変更してください。',
      copyDamaged: 'この自動コピーは壊れています。ほかのコピーをお試しください。',
      notABackup:
        '日記のバックアップではありません。「バックアップを作る」で保存した .tar ファイルを選んでください。',
      backupEmpty:
        'ファイルが空です。バックアップをもう一度コピーまたはダウンロードし、完了してから選んでください。',
      backupCutOff: 'ファイルが途中で切れています。もう一度コピーまたはダウンロードしてください。',
      backupAltered: 'ファイルが作成後に書き換えられたか、壊れています。',
      backupNewer:
        '新しいバージョンのアプリで作られたファイルです。アプリを更新してから復元してください。',
      backupTooLarge: 'バックアップで扱える大きさを超えています。',
      backupUnsafePath: '日記のフォルダの外を指す項目が含まれているため、安全に開けません。',
    },
    unexpected: (detail) => `問題が発生しました：${detail}`,
  },
});

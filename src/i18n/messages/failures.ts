import { defineMessages } from '../define-messages';

export const failures = defineMessages({
  en: {
    notSaved: (cause: string) => `Not saved. ${cause}`,
    notLoaded: 'This could not be loaded',
    notOpened: 'The diary could not be opened',
    causes: {
      storageFull: 'The phone’s storage is full. Free some space and try again.',
      damaged: 'The stored file is damaged.',
      newerRelease:
        'It was written by a newer version of the app and has been left untouched. Update the app to open it.',
      dateHasWeighIn: 'That day already has a weight. Open it to change the figure.',
    },
    unexpected: (detail: string) => `Something went wrong: ${detail}`,
  },
  ja: {
    notSaved: (cause) => `保存できませんでした。${cause}`,
    notLoaded: '読み込めませんでした',
    notOpened: '日記を開けませんでした',
    causes: {
      storageFull: '端末の空き容量が足りません。空きを作ってから、もう一度お試しください。',
      damaged: '保存されているファイルが壊れています。',
      newerRelease:
        '新しいバージョンのアプリで保存された日記です。内容はそのまま残っています。アプリを更新してください。',
      dateHasWeighIn: 'その日の体重はすでに記録されています。その日を開いて変更してください。',
    },
    unexpected: (detail) => `問題が発生しました：${detail}`,
  },
});

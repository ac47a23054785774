import { defineMessages } from '../../define-messages';

export const clock = defineMessages({
  en: {
    isItToday: (day: string) => `Is today really ${day}?`,
    lastOpened: (day: string) =>
      `The diary was last opened on ${day}. If the phone’s date is wrong, put it right before you save anything.`,
    itIsRight: 'The date is right',
    stray: (day: string) => `Something is logged on ${day}`,
    strayHint:
      'The phone’s date was probably wrong. You can change each entry’s date, or delete it.',
    openStray: 'Open that day',
  },
  ja: {
    isItToday: (day) => `きょうは${day}ですか？`,
    lastOpened: (day) =>
      `前回日記を開いたのは${day}です。端末の日付が違っていたら、記録する前に直してください。`,
    itIsRight: 'この日付で合っています',
    stray: (day) => `${day}の記録があります`,
    strayHint: '端末の日付がずれていたようです。記録ごとに日付を直すか、削除できます。',
    openStray: 'その日を開く',
  },
});

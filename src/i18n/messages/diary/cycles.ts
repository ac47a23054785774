import { defineMessages } from '../../define-messages';

export const cycles = defineMessages({
  en: {
    title: 'Menstrual period',
    about: 'Shaded on the calendar and the weight graph. Period stamps in memos count too.',
    caution:
      'The next period is a rough estimate from your own records. It says nothing about fertility or contraception.',
    marks: { first: 'First day', during: 'During', last: 'Last day' },
    days: { marked: 'Menstrual period', estimated: 'Menstrual period (estimate)' },
    day: (count: number) => `Day ${count}`,
    next: (date: string) => `Next around ${date} (estimate)`,
  },
  ja: {
    title: '生理',
    about: 'カレンダーと体重グラフに色をつけます。メモの「生理」スタンプも数えます。',
    caution:
      '次の生理日は、これまでの記録から出した目安です。妊娠しやすさの判断や避妊には使えません。',
    marks: { first: '開始日', during: '期間中', last: '終了日' },
    days: { marked: '生理', estimated: '生理（予測）' },
    day: (count) => `${count}日目`,
    next: (date) => `次は${date}ごろ（予測）`,
  },
});

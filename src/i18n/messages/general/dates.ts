import { format } from 'date-fns/format';
import { ja } from 'date-fns/locale/ja';
import { toLocalDate, type DateKey } from '../../../core/time/dates';
import { defineMessages } from '../../define-messages';

const english = (pattern: string) => (key: DateKey) => format(toLocalDate(key), pattern);
const japanese = (pattern: string) => (key: DateKey) =>
  format(toLocalDate(key), pattern, { locale: ja });

export const dates = defineMessages({
  en: {
    day: english('EEE, MMM d'),
    weekday: english('EEEE'),
    monthAndDay: english('MMM d'),
    dayWithYear: english('MMM d, y'),
    spokenDay: english('EEEE, MMMM d, y'),
    month: english('MMM y'),
    monthAlone: english('MMM'),
    year: (year: number) => `${year}`,
    between: (from: string, to: string) => `${from} – ${to}`,
    weekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
    today: 'Today',
    yesterday: 'Yesterday',
    anotherDay: 'Another day',
    date: 'Date',
    time: 'Time',
    choose: 'Choose',
    chooseMonth: 'Choose a month',
    previous: {
      day: 'Previous day',
      week: 'Previous week',
      month: 'Previous month',
      quarter: 'Previous 3 months',
      year: 'Previous year',
      years: 'Earlier years',
    },
    next: {
      day: 'Next day',
      week: 'Next week',
      month: 'Next month',
      quarter: 'Next 3 months',
      year: 'Next year',
      years: 'Later years',
    },
    hour: 'Hour',
    minute: 'Minute',
    minuteEarlier: 'A minute earlier',
    minuteLater: 'A minute later',
  },
  ja: {
    day: japanese('M月d日 (E)'),
    weekday: japanese('EEEE'),
    monthAndDay: japanese('M月d日'),
    dayWithYear: japanese('y年M月d日'),
    spokenDay: japanese('y年M月d日 EEEE'),
    month: japanese('y年 M月'),
    monthAlone: japanese('M月'),
    year: (year) => `${year}年`,
    between: (from, to) => `${from}〜${to}`,
    weekdays: ['日', '月', '火', '水', '木', '金', '土'],
    today: 'きょう',
    yesterday: 'きのう',
    anotherDay: 'ほかの日',
    date: '日付',
    time: '時刻',
    choose: '選択',
    chooseMonth: '月を選ぶ',
    previous: {
      day: '前の日',
      week: '前の週',
      month: '前の月',
      quarter: '前の3か月',
      year: '前の年',
      years: 'もっと前の年',
    },
    next: {
      day: '次の日',
      week: '次の週',
      month: '次の月',
      quarter: '次の3か月',
      year: '次の年',
      years: 'もっと後の年',
    },
    hour: '時',
    minute: '分',
    minuteEarlier: '1分早く',
    minuteLater: '1分遅く',
  },
});

import { defineMessages } from '../../define-messages';

export const calendar = defineMessages({
  en: {
    hint: 'Tap a day to start logging',
    greetings: {
      morning: 'Good morning!',
      daytime: 'Hello!',
      evening: 'Good evening!',
      night: 'Sleep well!',
    },
    streak: (greeting: string, days: string) => `${greeting} ${days}\u00a0days in a row!`,
    milestone: (days: string) => `Hooray, ${days} days in a row!`,
    leftToday: 'Left today',
    overToday: 'Over today by',
    average: 'Daily average',
    withinTarget: 'Within target',
    daysUnit: 'days',
    weightChange: 'Weight change',
    intakeOfTarget: (intake: string, target: string) => `${intake} of ${target} kcal`,
    statuses: {
      unlogged: 'no food logged',
      incomplete: 'incomplete',
      within: 'within target',
      over: 'over target',
    },
  },
  ja: {
    hint: '日付をタップして記録しよう',
    greetings: {
      morning: 'おはよう！',
      daytime: 'こんにちは！',
      evening: 'こんばんは！',
      night: 'おつかれさま！',
    },
    streak: (greeting, days) => `${greeting}${days}日連続だね`,
    milestone: (days) => `${days}日連続、達成！`,
    leftToday: 'きょうは あと',
    overToday: 'きょうのオーバー',
    average: '1日の平均',
    withinTarget: '目標内',
    daysUnit: '日',
    weightChange: '体重の増減',
    intakeOfTarget: (intake, target) => `${intake} kcal、目標 ${target} kcal`,
    statuses: {
      unlogged: '食事の記録なし',
      incomplete: '記録もれあり',
      within: '目標内',
      over: '目標オーバー',
    },
  },
});

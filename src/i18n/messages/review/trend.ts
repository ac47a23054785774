import { defineMessages } from '../../define-messages';

export const trend = defineMessages({
  en: {
    title: 'Your trend today',
    weight: 'Trend weight',
    expenditure: 'Daily burn',
    needsWeighIns: (count: number) =>
      `Weigh in ${count} times over two weeks or more, and your real pace will show through the daily ups and downs.`,
    needsMeals: (days: number) =>
      `With ${days} fully logged days in four weeks, you will also see what you really burn.`,
    falling: (kg: string) => `You are losing about ${kg}\u00a0kg a week.`,
    rising: (kg: string) => `You are gaining about ${kg}\u00a0kg a week.`,
    steady: 'Your weight is holding steady.',
    likely: (kg: string, date: string) => `At this pace you’ll reach ${kg}\u00a0kg around ${date}.`,
    method:
      'Estimated from your weigh-ins and meals. Trend weight evens out water swings, and logged exercise comes on top of what you burn.',
    offer: {
      higher: (kcal: string) =>
        `You burn more than your target assumes. You could eat ${kcal} kcal a day.`,
      lower: (kcal: string) =>
        `You seem to burn less than your target assumes. ${kcal} kcal a day would suit your goal better.`,
    },
    accept: (kcal: string) => `Use ${kcal} kcal from today`,
    adjusted: 'Your target is adjusted to your own records.',
    backToFormula: (kcal: string) => `Go back to the formula: ${kcal} kcal`,
    changeTitle: 'Change your daily target?',
    changeBody: (from: string, to: string) =>
      `From today it is ${to} kcal instead of ${from}. Earlier days keep the target they had.`,
    change: 'Change',
    changed: (kcal: string) => `Your target is now ${kcal} kcal`,
  },
  ja: {
    title: 'いまのトレンド',
    weight: 'トレンド体重',
    expenditure: '1日の消費',
    needsWeighIns: (count) =>
      `2週間以上にわたって${count}回体重を記録すると、毎日の増減にかくれた本当のペースが見えてくるよ。`,
    needsMeals: (days) =>
      `4週間のうち${days}日分の食事がそろうと、実際の消費カロリーもわかります。`,
    falling: (kg) => `1週間に約 ${kg}\u00a0kg ずつ\n減っているよ。`,
    rising: (kg) => `1週間に約 ${kg}\u00a0kg ずつ\n増えているよ。`,
    steady: '体重は安定しているよ。',
    likely: (kg, date) => `このペースなら、\n${date}ごろに ${kg}\u00a0kg になりそう。`,
    method:
      '体重と食事の記録からの推定です。トレンド体重は水分による増減を除いた値で、消費には記録した運動を含みません。',
    offer: {
      higher: (kcal) =>
        `見込みより多く消費しているようです。\n1日 ${kcal} kcal 食べても大丈夫です。`,
      lower: (kcal) => `見込みより消費が少ないようです。\n1日 ${kcal} kcal が目標に合いそうです。`,
    },
    accept: (kcal) => `きょうから ${kcal} kcal にする`,
    adjusted: '1日の目標は、あなたの記録に合わせて調整されています。',
    backToFormula: (kcal) => `計算式の ${kcal} kcal に戻す`,
    changeTitle: '1日の目標を変更しますか？',
    changeBody: (from, to) =>
      `きょうから ${from} kcal が ${to} kcal になります。これまでの日の目標は変わりません。`,
    change: '変更する',
    changed: (kcal) => `1日の目標を ${kcal} kcal にしました`,
  },
});

import { defineMessages } from '../../define-messages';

export const trend = defineMessages({
  en: {
    title: 'Your trend today',
    weight: 'Trend weight',
    expenditure: 'Daily burn',
    needsWeighIns: (count: number) =>
      `Keep weighing in. Your real pace shows once there are ${count} weigh-ins, and the first and the latest are two weeks apart.`,
    needsMeals: (days: number) =>
      `With ${days} fully logged days in four weeks, you will also see what you really burn.`,
    falling: (weight: string) => `You are losing about ${weight} a week.`,
    rising: (weight: string) => `You are gaining about ${weight} a week.`,
    steady: 'Your weight is holding steady.',
    likely: (weight: string, date: string) => `At this pace you’ll reach ${weight} around ${date}.`,
    near: 'You are very nearly at your goal weight.',
    cycleWater: (weight: string) =>
      `The scale is ${weight} above your trend. That looks like water around your period, so I leave it out.`,
    foodMissing:
      'Some food seems to be missing: what is logged is too little for what the scale shows. Log whole days, or mark the others as incomplete, to see what you burn.',
    offerTooFast: 'Goal too fast: on this target, your goal needs a later date to be a safe one.',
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
      `体重の記録をつづけよう。${count}回以上はかって、最初と最新の記録が2週間はなれると、本当のペースが見えてくるよ。`,
    needsMeals: (days) =>
      `4週間のうち${days}日分の食事がそろうと、実際の消費カロリーもわかります。`,
    falling: (weight) => `1週間に約 ${weight} ずつ\n減っているよ。`,
    rising: (weight) => `1週間に約 ${weight} ずつ\n増えているよ。`,
    steady: '体重は安定しているよ。',
    likely: (weight, date) => `このペースなら、\n${date}ごろに ${weight} になりそう。`,
    near: '目標体重まで、あとほんの少しだよ。',
    cycleWater: (weight) =>
      `体重がトレンドより ${weight} 多いのは、生理前後の水分みたい。トレンドには入れていないよ。`,
    foodMissing:
      '体重の動きに対して食事の記録が少なく、記録もれがあるようです。1日分をすべて記録するか「記録もれがある」をつけると、消費カロリーがわかります。',
    offerTooFast: 'この目標では、ペースが速すぎます。目標日を先に延ばすのがおすすめです。',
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

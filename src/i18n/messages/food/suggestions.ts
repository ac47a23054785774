import { defineMessages } from '../../define-messages';

export const suggestions = defineMessages({
  en: {
    title: 'What can I still eat?',
    short: 'Ideas',
    from: 'Choose from',
    sources: { everyday: 'Everyday dishes', usual: 'My usuals', chains: 'Shops' },
    fits: (kcal: string) => `You have ${kcal} left. How about one of these?`,
    fills: (kcal: string, nutrient: string, amount: string) =>
      `You have ${kcal} left, and ${amount} of ${nutrient.toLowerCase()} to go. How about one of these?`,
    nearest: (kcal: string, nutrients: readonly string[]) =>
      `You have ${kcal} left but no room for ${nutrients.join(' or ').toLowerCase()}, so nothing quite fits. If you are hungry, these add only a little.`,
    unchecked: 'Some of these lack a nutrient’s figure, so they may pass its limit.',
    log: (name: string) => `Log ${name}`,
    estimates: 'A dish’s figures are an estimate from a typical recipe.',
    full: 'The day’s kcal are used up',
    fullBody: 'If you are hungry, do eat. One day changes little.',
    searchChains: 'Search shops',
    noChain: 'No such shop',
    noChainBody: 'Try another name, or choose from the everyday dishes.',
    none: 'Nothing here fits',
    noneBody: 'Each could pass what is left of the kcal or of a nutrient. Try another list.',
    noUsuals:
      'What you ate on two days of the last four weeks shows here, if it fits what is left.',
  },
  ja: {
    title: 'あと何が食べられる？',
    short: 'おすすめ',
    from: 'えらぶ範囲',
    sources: { everyday: '定番の料理', usual: 'いつもの', chains: 'お店' },
    fits: (kcal) => `残りは${kcal}。こんなのはどう？`,
    fills: (kcal, nutrient, amount) =>
      `残りは${kcal}。${nutrient}があと${amount}だから、こんなのはどう？`,
    nearest: (kcal, nutrients) =>
      `残りは${kcal}。${nutrients.join('と')}はもう上限だから、ぴったりのものはないよ。おなかがすいたら、少し増えるだけのこれはどう？`,
    unchecked: '栄養素の数値がないものは、その上限を超えることがあります。',
    log: (name) => `${name}を記録`,
    estimates: '料理の数値は、標準的なレシピによる目安です。',
    full: 'この日の目標カロリーに届きました',
    fullBody: 'おなかがすいたら、がまんせず食べて大丈夫。1日で大きくは変わりません。',
    searchChains: 'お店をさがす',
    noChain: 'お店が見つかりません',
    noChainBody: '別の名前でさがすか、定番の料理から選んでください。',
    none: 'ちょうどいいものがありません',
    noneBody: 'どれも残りのカロリーか、栄養素の上限を超えそうです。ほかの一覧も見てみましょう。',
    noUsuals: 'この4週間に2日以上食べたもののうち、残りに収まるものがここに出ます。',
  },
});

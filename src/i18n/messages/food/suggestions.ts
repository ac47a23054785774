import { defineMessages } from '../../define-messages';

/** `fat, carbs and salt`. */
const listed = (names: readonly string[]) =>
  names
    .join(', ')
    .replace(/, (?=[^,]*$)/, ' and ')
    .toLowerCase();

export const suggestions = defineMessages({
  en: {
    title: 'What can I still eat?',
    short: 'Ideas',
    from: 'Choose from',
    sources: { everyday: 'Everyday dishes', usual: 'My usuals', chains: 'Shops' },
    fits: (kcal: string) => `You have ${kcal} left. How about one of these?`,
    fills: (kcal: string, nutrient: string, amount: string) =>
      `You have ${kcal} left, and ${amount} of ${nutrient.toLowerCase()} to go. How about one of these?`,
    without: (kcal: string, nutrients: readonly string[]) =>
      `You have ${kcal} left, and have had your ${listed(nutrients)} for the day, so these add none.`,
    unchecked: 'Some figures are not published for these, so not every limit could be checked.',
    log: (name: string) => `Log ${name}`,
    estimates: 'A dish’s figures are an estimate from a typical recipe.',
    full: 'The day’s kcal are used up',
    doEat: 'If you are hungry, do eat.\nOne day changes little.',
    searchChains: 'Search shops',
    noChain: 'No such shop',
    noChainBody: 'Try another name, or choose from the everyday dishes.',
    none: 'Nothing here fits',
    noneBody: 'Each could pass what is left of the kcal or of a nutrient. Try another list.',
    noneWithout: (kcal: string, nutrients: readonly string[]) =>
      `You have ${kcal} left, but have had your ${listed(nutrients)} for the day.`,
    noUsuals:
      'A food shows here once you have had it on two days in four weeks, if it fits what is left.',
  },
  ja: {
    title: 'あと何が食べられる？',
    short: 'おすすめ',
    from: 'えらぶ範囲',
    sources: { everyday: '定番の料理', usual: 'いつもの', chains: 'お店' },
    fits: (kcal) => `残りは${kcal}。こんなのはどう？`,
    fills: (kcal, nutrient, amount) =>
      `残りは${kcal}。\n${nutrient}があと${amount}だから、\nこんなのはどう？`,
    without: (kcal, nutrients) =>
      `残りは${kcal}。\n${nutrients.join('・')}はもう十分だから、\n増えないものを選んだよ。`,
    unchecked: '数値のわからない栄養素は、\n上限に収まるか確認できていません。',
    log: (name) => `${name}を記録`,
    estimates: '料理の数値は、標準的なレシピによる目安です。',
    full: 'この日の目標カロリーに届きました',
    doEat: 'おなかがすいたら、食べて大丈夫。\n1日で大きくは変わりません。',
    searchChains: 'お店をさがす',
    noChain: 'お店が見つかりません',
    noChainBody: '別の名前でさがすか、定番の料理から選んでください。',
    none: 'ちょうどいいものがありません',
    noneBody:
      'どれも残りのカロリーか、\n栄養素の上限を超えそうです。\nほかの一覧も見てみましょう。',
    noneWithout: (kcal, nutrients) =>
      `残りは${kcal}ですが、\n${nutrients.join('・')}は\nもう十分とれています。`,
    noUsuals: 'この4週間に2日以上食べたもので、\n残りに収まるものがここに出ます。',
  },
});

import type { NutrientKey } from '../../../core/nutrients/nutrients';
import { defineMessages } from '../../define-messages';

const forSome = (texts: Partial<Record<NutrientKey, string>>) => texts;

export const nutrition = defineMessages({
  en: {
    balance: 'Nutrient balance',
    verdicts: { short: 'Low', within: 'On target', over: 'High' },
    soFar: 'Fine so far',
    noFigures: 'No figures',
    known: (percent: number) => `Known for ${percent}% of the kcal`,
    between: (min: string, max: string) => `${min}–${max}`,
    atLeast: (amount: string) => `${amount} or more`,
    atMost: (amount: string) => `up to ${amount}`,
    under: (amount: string) => `under ${amount}`,
    target: (range: string) => `Target ${range}`,
    left: {
      room: (amount: string) => `${amount} left`,
      toGo: (amount: string) => `${amount} to go`,
      over: (amount: string) => `${amount} over`,
    },
    reached: 'Reached',
    atLimit: 'At the limit',
    afterThis: (left: string) => `After this: ${left}`,
    weekly: 'Vitamins and minerals',
    weekAverage: (range: string, days: number) =>
      `The average of ${days} logged ${days === 1 ? 'day' : 'days'}, ${range}.`,
    needsDays: (days: number) =>
      `One day says little, so these are judged when ${days} days of a week are logged.`,
    onDay: (day: string, amount: string) => `${day}: ${amount}`,
    notForChildren: 'No targets are shown under 18, since a growing body has needs of its own.',
    meanings: forSome({
      netCarbG: 'Carbohydrate less fibre.',
      vegetablesG:
        'Potatoes, mushrooms, seaweed and beans are not counted. A dish counts as in a typical recipe.',
      alcoholG: 'Pure alcohol in drinks. 500 ml of beer has about 20 g.',
    }),
    sources: 'Where it came from',
    noSources: 'No food that was logged is known to have any.',
    times: (count: number) => `${count} times`,
    otherFoods: (count: number) => `${count} more`,
    withoutFigure: (names: string) => `No figure: ${names}`,
    overTime: 'Over time',
    noChart: 'Log foods that have this figure, and it is drawn here.',
    richIn: 'Everyday foods rich in it',
    highIn: 'Everyday foods high in it',
  },
  ja: {
    balance: '栄養バランス',
    verdicts: { short: '少なめ', within: '目標内', over: '多め' },
    soFar: 'ここまで目標内',
    noFigures: 'データなし',
    known: (percent) => `カロリーの${percent}%分で計算`,
    between: (min, max) => `${min}〜${max}`,
    atLeast: (amount) => `${amount}以上`,
    atMost: (amount) => `${amount}まで`,
    under: (amount) => `${amount}未満`,
    target: (range) => `目標 ${range}`,
    left: {
      room: (amount) => `残り${amount}`,
      toGo: (amount) => `あと${amount}`,
      over: (amount) => `${amount}超え`,
    },
    reached: '達成',
    atLimit: '上限ちょうど',
    afterThis: (left) => `記録すると ${left}`,
    weekly: 'ビタミン・ミネラル',
    weekAverage: (range, days) => `${range}のうち、記録した${days}日の平均です。`,
    needsDays: (days) =>
      `日によって差が大きいため、1週間に${days}日以上の記録がそろうと判定します。`,
    onDay: (day, amount) => `${day}は ${amount}`,
    notForChildren: '成長期は必要な量が大人と違うため、18歳未満の方には目標を表示しません。',
    meanings: {
      netCarbG: '炭水化物から食物繊維を引いた量です。',
      vegetablesG: 'いも・きのこ・海藻・豆は含みません。料理は標準的なレシピで数えます。',
      alcoholG: 'お酒に含まれる純アルコールの量です。ビール500 mlで約20 gです。',
    },
    sources: 'どの食品からとったか',
    noSources: '記録した食品に、含まれているとわかるものはありません。',
    times: (count) => `${count}回`,
    otherFoods: (count) => `ほか${count}品`,
    withoutFigure: (names) => `データなし：${names}`,
    overTime: 'これまでの推移',
    noChart: 'この栄養素のデータがある食品を記録すると、グラフになります。',
    richIn: '手軽にとれる食品',
    highIn: '多く含む身近な食品',
  },
});

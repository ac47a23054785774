import type { AdvisedNutrient } from '../../../core/advice/nutrient-notes';
import type { NutrientKey } from '../../../core/nutrients/nutrients';
import { defineMessages } from '../../define-messages';
import { remarks } from './remarks';

/** What would help with each nutrient, worded to fit into a remark. */
const tips = (
  byNutrient: Record<AdvisedNutrient, string[]>,
): Partial<Record<NutrientKey, string[]>> => byNutrient;

export const advice = defineMessages({
  en: {
    remarks: remarks.en,
    atLeast: (amount: string) => `at least ${amount}`,
    tips: tips({
      vegetablesG: ['adding a small side dish', 'adding a few cherry tomatoes', 'having a salad'],
      proteinG: ['adding an egg', 'adding some tofu', 'having some fish or chicken'],
      fibreG: ['adding mushrooms', 'mixing barley into rice', 'adding natto'],
      calciumMg: ['having a yoghurt', 'having a glass of milk', 'adding komatsuna'],
      ironMg: ['adding komatsuna', 'having some lean red meat', 'adding natto'],
      saltG: [
        'leaving some of any broth',
        'going light on sauces',
        'seasoning with lemon or spice',
      ],
      alcoholG: [
        'swapping a glass for tea',
        'choosing a smaller glass',
        'trying an alcohol-free drink',
      ],
      fatG: ['choosing a grilled dish', 'choosing a steamed dish', 'choosing a leaner cut'],
      carbG: ['having a little less rice, bread or noodles'],
      netCarbG: ['having a little less rice, bread or noodles'],
    }),
    review: 'Weekly review',
    wentWell: 'What went well',
    toTry: 'One thing to try',
    weight: 'Your weight',
    pace: 'Weekly pace',
    steady: 'Steady',
    dryDays: 'Days without alcohol',
    days: (count: number): string => (count === 1 ? 'day' : 'days'),
    alcohol: { none: 'no alcohol', some: 'alcohol', unknown: 'not known' },
    unknownDays:
      'A dash is a day that is not fully logged, or has a food whose alcohol is not known.',
    averages: 'Averages leave out days that are not fully logged.',
    empty: 'Nothing logged in this week',
    emptyBody: 'Log a few days, and we can look back on them together. Today joins in tomorrow.',
  },
  ja: {
    remarks: remarks.ja,
    atLeast: (amount) => `${amount}（わかる分だけ）`,
    tips: tips({
      vegetablesG: ['小鉢をひとつ足す', 'ミニトマトを添える', 'サラダをつける'],
      proteinG: ['卵をひとつ足す', '豆腐を添える', '魚や鶏肉を選ぶ'],
      fibreG: ['きのこを足す', 'ごはんに麦をまぜる', '納豆を添える'],
      calciumMg: ['ヨーグルトを足す', '牛乳を飲む', '小松菜を使う'],
      ironMg: ['小松菜を使う', '赤身の肉を選ぶ', '納豆を添える'],
      saltG: [
        '汁ものの汁を少し残す',
        'たれやソースをひかえめにする',
        'レモンやスパイスで味つけする',
      ],
      alcoholG: ['一杯をお茶にかえる', '小さめのグラスにする', 'ノンアルをはさむ'],
      fatG: ['焼きものを選ぶ', '蒸し料理を選ぶ', '脂身の少ない肉を選ぶ'],
      carbG: ['主食を少し小盛りにする'],
      netCarbG: ['主食を少し小盛りにする'],
    }),
    review: '週のふりかえり',
    wentWell: 'よかったこと',
    toTry: 'ためしてみたいこと',
    weight: '体重の動き',
    pace: '1週間あたり',
    steady: '安定',
    dryDays: 'お酒を飲まなかった日',
    days: () => '日',
    alcohol: { none: '飲酒なし', some: '飲酒あり', unknown: '不明' },
    unknownDays: '「–」は、記録がそろっていないか、アルコール量が不明な食品がある日です。',
    averages: '平均には、記録がそろっていない日を含めません。',
    empty: 'この週の記録はありません',
    emptyBody: '何日か記録すると、いっしょにふりかえれます。きょうの分は、あしたから入ります。',
  },
});

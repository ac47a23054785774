import type { RemarkKind } from '../../../core/advice/remark';
import { defineMessages } from '../../define-messages';

/** A remark's figures as text. Those that it does not have are empty. */
export interface Words {
  count: string;
  nutrient: string;
  amount: string;
  secondAmount: string;
  food: string;
  tip: string;
}

type Wordings = readonly ((words: Words) => string)[];

const counted = (count: string, thing: string) => `${count} ${thing}${count === '1' ? '' : 's'}`;

// The character never scolds, never praises eating little, and says nothing of health or illness.
export const remarks = defineMessages<Record<RemarkKind, Wordings>>({
  en: {
    blank: [() => 'Nothing logged yet. Tap ＋ to add a meal.'],
    noMeals: [() => 'No meals here yet, so tap ＋ whenever you like.'],
    planned: [(w) => `You have ${w.count} kcal planned for this day.`],
    incomplete: [() => 'This day is marked incomplete, so I’ll leave it out of your averages.'],
    logged: [
      (w) => `Thank you for writing down ${counted(w.count, 'item')}.`,
      (w) => `That makes ${counted(w.count, 'item')} in the diary for this day.`,
    ],
    left: [
      (w) => `You still have ${w.count} kcal to enjoy today.`,
      (w) => `There is room for another ${w.count} kcal, so what sounds good?`,
    ],
    light: [
      (w) =>
        `${w.count} kcal is light for this day, so if nothing is missing, do have a little more.`,
      (w) => `I count ${w.count} kcal, and if that was all, I’d love you to eat a bit more.`,
    ],
    hearty: [
      (w) => `A hearty day at ${w.count} kcal, and everyone has those.`,
      (w) => `${w.count} kcal is past the target, but one day never decides the week.`,
    ],
    shortOfGain: [
      (w) => `You were ${w.count} kcal from your target, and snacks between meals can help.`,
      (w) => `Another ${w.count} kcal would have reached your target, so bigger helpings are fine.`,
    ],
    onTarget: [
      (w) => `You ate well at ${w.count} kcal and stayed within your target!`,
      (w) => `${w.count} kcal was just about right for this day!`,
    ],
    reached: [
      (w) => `You ate ${w.count} kcal and reached your target!`,
      (w) => `Target reached, with a good ${w.count} kcal!`,
    ],
    exercised: [
      (w) => `You moved for ${counted(w.count, 'minute')}, nicely done!`,
      (w) => `${counted(w.count, 'minute')} of exercise, good for you!`,
    ],
    varied: [
      (w) => `${w.count} different foods in one day, what a spread!`,
      (w) => `I count ${w.count} different foods, which is lovely variety!`,
    ],
    enough: [
      (w) => `With ${w.amount}, you met your target for ${w.nutrient}!`,
      (w) => `You had ${w.amount} of ${w.nutrient}, a good day’s worth!`,
    ],
    underLimit: [
      (w) => `You ate well and kept ${w.nutrient} to ${w.amount}!`,
      (w) => `With ${w.amount}, your ${w.nutrient} was nicely within its target!`,
    ],
    roomFor: [
      (w) => `With ${w.amount} of ${w.nutrient} so far, how about ${w.tip}?`,
      (w) => `That is ${w.amount} of ${w.nutrient} so far, and you could top it up by ${w.tip}.`,
    ],
    little: [
      (w) =>
        `You had ${w.amount} of ${w.nutrient}, and ${w.tip} would bring you closer to the target.`,
      (w) => `With ${w.amount} of ${w.nutrient} there was room for more, so how about ${w.tip}?`,
    ],
    much: [
      (w) =>
        `With ${w.amount}, ${w.nutrient} is on the high side, so how about ${w.tip} next time?`,
      (w) => `That comes to ${w.amount} of ${w.nutrient}, and ${w.tip} is an easy way to trim it.`,
    ],
    muchFrom: [
      (w) =>
        `Most of the ${w.amount} of ${w.nutrient} came from “${w.food}”, so that is the easiest place to trim.`,
      (w) => `With ${w.amount}, ${w.nutrient} is on the high side, mostly from “${w.food}”.`,
    ],
    saltAndDrink: [
      (w) =>
        `With ${w.amount} of salt and ${w.secondAmount} of alcohol, how about a gentler day next?`,
      (w) =>
        `Salt came to ${w.amount} and alcohol to ${w.secondAmount}, so tea and mild flavours might be nice next.`,
    ],

    loggedDays: [(w) => `You wrote in your diary on ${counted(w.count, 'day')}, thank you!`],
    onTargetDays: [
      (w) => `You ate well and met your target on ${w.count} days!`,
      (w) => `On ${w.count} days you were both well fed and on target!`,
    ],
    exercisedDays: [
      (w) => `You made time to move on ${w.count} days!`,
      (w) => `There was exercise on ${w.count} days, nicely done!`,
    ],
    weighedDays: [(w) => `You stepped on the scale on ${w.count} days, a fine habit!`],
    weekEnough: [
      (w) => `You averaged ${w.amount} of ${w.nutrient} a day, which meets your target!`,
      (w) => `With ${w.amount} a day on average, you had a good week for ${w.nutrient}!`,
    ],
    weekUnderLimit: [(w) => `You ate well and kept ${w.nutrient} to ${w.amount} a day on average!`],
    lightDays: [
      (w) => `${w.count} days were very light, so if nothing is missing, do eat a little more.`,
    ],
    logMore: [(w) => `Log ${w.count} whole days in a week, and I can tell you more.`],
    weekHearty: [
      (w) =>
        `You averaged about ${w.count} kcal a day past your target, so how about slightly smaller helpings?`,
    ],
    weekShortOfGain: [
      (w) =>
        `You averaged about ${w.count} kcal a day below your target, so how about a snack between meals?`,
    ],
    weekLittle: [
      (w) =>
        `You averaged ${w.amount} of ${w.nutrient} a day, and ${w.tip} would bring you closer to the target.`,
      (w) => `With an average of ${w.amount} of ${w.nutrient} a day, how about ${w.tip}?`,
    ],
    weekMuch: [
      (w) =>
        `You averaged ${w.amount} of ${w.nutrient} a day, and ${w.tip} is an easy way to trim it.`,
      (w) => `With an average of ${w.amount} of ${w.nutrient} a day, how about ${w.tip}?`,
    ],
    weekSaltAndDrink: [
      (w) =>
        `Salt averaged ${w.amount} a day and alcohol ${w.secondAmount}, both on the high side, so how about an evening of tea and mild flavours?`,
    ],
    carryOn: [() => 'I found nothing to suggest in what I can see, so carry on at your own pace.'],
  },
  ja: {
    blank: [() => 'まだ記録がないよ。\n＋から追加してね。'],
    noMeals: [() => '食事の記録はまだないから、\nいつでも＋から追加してね。'],
    planned: [(w) => `この日は ${w.count} kcal の予定だね。`],
    incomplete: [() => '記録もれがある日だから、\n平均には入れないでおくね。'],
    logged: [
      (w) => `${w.count}品を記録してくれて、\nありがとう。`,
      (w) => `この日は${w.count}品、記録できたね。`,
    ],
    left: [
      (w) => `きょうはあと ${w.count} kcal\n楽しめるよ。`,
      (w) => `まだ ${w.count} kcal あるけど、\nなに食べようか？`,
    ],
    light: [
      (w) => `${w.count} kcal はこの日には少なめだから、記録もれがなければもう少し食べてね。`,
      (w) => `${w.count} kcal で全部だったら、もうちょっと食べてくれるとうれしいな。`,
    ],
    hearty: [
      (w) => `${w.count} kcal、\nしっかり食べる日もあるよね。`,
      (w) => `${w.count} kcal で目標はこえたけど、\n長い目で見ていこう。`,
    ],
    shortOfGain: [
      (w) => `目標まであと ${w.count} kcal だったから、\n間食を足すのもいいかも。`,
      (w) => `あと ${w.count} kcal で目標だったから、\n大盛りにしても大丈夫だよ。`,
    ],
    onTarget: [
      (w) => `${w.count} kcal、ちゃんと食べて\n目標内だったね！`,
      (w) => `この日は ${w.count} kcal で、\nちょうどいい量だったよ！`,
    ],
    reached: [
      (w) => `${w.count} kcal 食べて、\n目標クリアだね！`,
      (w) => `しっかり ${w.count} kcal、\n目標に届いたよ！`,
    ],
    exercised: [
      (w) => `${w.count}分の運動、おつかれさま！`,
      (w) => `${w.count}分、体を動かせたね！`,
    ],
    varied: [
      (w) => `${w.count}種類も食べて、\nにぎやかな食卓だね！`,
      (w) => `数えたら${w.count}種類、\nいろいろ食べたね！`,
    ],
    enough: [
      (w) => `${w.nutrient}は ${w.amount} で、\n目標に届いたよ！`,
      (w) => `${w.nutrient}が ${w.amount}、\nしっかりとれたね！`,
    ],
    underLimit: [
      (w) => `ちゃんと食べて、${w.nutrient}は ${w.amount} におさまったね！`,
      (w) => `${w.nutrient}は ${w.amount} で、\n目標の範囲内だったよ！`,
    ],
    roomFor: [
      (w) => `${w.nutrient}はここまで ${w.amount} だから、${w.tip}のはどう？`,
      (w) => `${w.nutrient}はいま ${w.amount}、${w.tip}と目標に近づくよ。`,
    ],
    little: [
      (w) => `${w.nutrient}は ${w.amount} だったから、${w.tip}と目標に近づくよ。`,
      (w) => `${w.nutrient}は ${w.amount} で少なめだったから、次は${w.tip}のはどう？`,
    ],
    much: [
      (w) => `${w.nutrient}が ${w.amount} と多めだから、次は${w.tip}のはどう？`,
      (w) => `${w.nutrient}は ${w.amount}、${w.tip}と手軽に減らせるよ。`,
    ],
    muchFrom: [
      (w) =>
        `${w.nutrient} ${w.amount} の半分以上は「${w.food}」だから、減らすならそこが近道だよ。`,
      (w) => `${w.nutrient}は ${w.amount} と多めで、おもに「${w.food}」からだよ。`,
    ],
    saltAndDrink: [
      (w) =>
        `塩分 ${w.amount}、アルコール ${w.secondAmount} と多めだから、次はやさしいごはんの日にしない？`,
      (w) =>
        `塩分が ${w.amount}、アルコールが ${w.secondAmount} だから、次はうす味とお茶もいいかも。`,
    ],

    loggedDays: [(w) => `${w.count}日分、日記をつけてくれてありがとう！`],
    onTargetDays: [
      (w) => `ちゃんと食べて目標どおりだった日が、${w.count}日あったよ！`,
      (w) => `${w.count}日も、しっかり食べて目標どおりにできたね！`,
    ],
    exercisedDays: [
      (w) => `体を動かした日が\n${w.count}日あったよ！`,
      (w) => `${w.count}日も運動できたね！`,
    ],
    weighedDays: [(w) => `体重を${w.count}日はかれて、\nいい習慣だね！`],
    weekEnough: [
      (w) => `${w.nutrient}は1日平均 ${w.amount} で、\n目標に届いたよ！`,
      (w) => `${w.nutrient}が1日平均 ${w.amount}、\nしっかりとれたね！`,
    ],
    weekUnderLimit: [(w) => `ちゃんと食べて、${w.nutrient}は1日平均 ${w.amount} におさまったね！`],
    lightDays: [
      (w) => `食事がかなり少ない日が${w.count}日あったから、記録もれがなければもう少し食べてね。`,
    ],
    logMore: [(w) => `週に${w.count}日分の食事がそろうと、もっとくわしく伝えられるよ。`],
    weekHearty: [
      (w) => `目標より1日平均で約 ${w.count} kcal 多かったから、少しだけ小盛りにしてみる？`,
    ],
    weekShortOfGain: [
      (w) => `目標まで1日平均であと約 ${w.count} kcal だったから、間食を足してみる？`,
    ],
    weekLittle: [
      (w) => `${w.nutrient}は1日平均 ${w.amount} だったから、${w.tip}と目標に近づくよ。`,
      (w) => `${w.nutrient}が1日平均 ${w.amount} と少なめだから、${w.tip}のはどう？`,
    ],
    weekMuch: [
      (w) => `${w.nutrient}は1日平均 ${w.amount}、${w.tip}と手軽に減らせるよ。`,
      (w) => `${w.nutrient}が1日平均 ${w.amount} と多めだから、${w.tip}のはどう？`,
    ],
    weekSaltAndDrink: [
      (w) =>
        `1日平均で塩分 ${w.amount}、アルコール ${w.secondAmount} と多めだから、うす味とお茶ですごす夜をつくってみない？`,
    ],
    carryOn: [() => 'わかる範囲では気になるところはないから、自分のペースで続けよう。'],
  },
});

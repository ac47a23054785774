import { defineMessages } from '../../define-messages';

export const profile = defineMessages({
  en: {
    title: 'Profile and Goal',
    greeting: 'Hello, I’m Musubi!',
    pitch: 'Let’s keep your meals, exercise and weight on one calendar.',
    privacy: 'No account needed. Your diary is kept on this phone.',
    start: 'Get started',
    finish: 'Start my diary',
    step: (step: number, steps: number) => `Step ${step} of ${steps}`,
    steps: {
      aboutYou: {
        title: 'About you',
        prompt: 'Tell me a little, and I’ll work out your daily target.',
      },
      activity: {
        title: 'Activity level',
        prompt: 'What is your usual day like? Don’t count workouts.',
      },
      goal: {
        title: 'Your goal',
        prompt: 'Pick a pace that feels easy. You can change it any time.',
      },
    },
    sex: 'Sex',
    sexes: { female: 'Female', male: 'Male' },
    birthDate: 'Birth date',
    height: 'Height',
    weight: 'Current weight',
    weightFromLog: 'Your latest weigh-in',
    weightAtStart: 'Your goal starts from this',
    tooYoung: (age: number) => `Check the year. The diary is for ages ${age} and up.`,
    activities: {
      low: { name: 'Low', detail: 'Mostly sitting, with little walking' },
      light: { name: 'Light', detail: 'A desk job, plus commuting or housework' },
      moderate: { name: 'Moderate', detail: 'On your feet for much of the day' },
      high: { name: 'High', detail: 'Physical work on most days' },
    },
  },
  ja: {
    title: 'プロフィールと目標',
    greeting: 'はじめまして、\nむすびです！',
    pitch: '食事も運動も体重も、\nカレンダーにまとめよう。',
    privacy: '登録不要。日記はこの端末に保存します。',
    start: 'はじめる',
    finish: '日記をはじめる',
    step: (step, steps) => `ステップ ${step}/${steps}`,
    steps: {
      aboutYou: {
        title: 'あなたのこと',
        prompt: '1日の目標を計算するために、\n少しだけ教えてね。',
      },
      activity: {
        title: 'ふだんの活動量',
        prompt: 'ふだんはどんな1日？\n運動は入れずに選んでね。',
      },
      goal: {
        title: '目標を決めよう',
        prompt: '無理のないペースでいこう。\nあとから変えられるよ。',
      },
    },
    sex: '性別',
    sexes: { female: '女性', male: '男性' },
    birthDate: '生年月日',
    height: '身長',
    weight: 'いまの体重',
    weightFromLog: '最新の記録より',
    weightAtStart: '目標の開始時の体重です',
    tooYoung: (age) => `生まれた年を確認してください。${age}歳から使えます。`,
    activities: {
      low: { name: '少ない', detail: '座っていることがほとんど' },
      light: { name: 'やや少ない', detail: 'デスクワークと、通勤や家事' },
      moderate: { name: 'やや多い', detail: '立ち仕事や移動が多い' },
      high: { name: '多い', detail: 'ほぼ毎日、体を使う仕事をする' },
    },
  },
});

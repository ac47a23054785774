import { defineMessages } from '../../define-messages';

export const settings = defineMessages({
  en: {
    sections: {
      logging: 'Logging',
      look: 'Look and language',
      data: 'Privacy and data',
      about: 'About the app',
    },
    targetSummary: (kcal: string) => `${kcal} kcal a day`,
    goalSummary: (weight: string, date: string) => `${weight} by ${date}`,
    on: 'On',
    off: 'Off',
    language: 'Language',
    languages: { device: 'Same as phone', ja: '日本語', en: 'English' },
    extras: 'More themes, graphs and photos',
    purchased: 'Purchased',
    sources: 'Sources',
  },
  ja: {
    sections: {
      logging: '記録',
      look: '見た目と言語',
      data: 'プライバシーとデータ',
      about: 'このアプリについて',
    },
    targetSummary: (kcal) => `1日 ${kcal} kcal`,
    goalSummary: (weight, date) => `${date}までに ${weight}`,
    on: 'オン',
    off: 'オフ',
    language: '言語',
    languages: { device: '端末と同じ', ja: '日本語', en: 'English' },
    extras: 'テーマ・グラフ・写真をもっと',
    purchased: '購入済み',
    sources: '出典',
  },
});

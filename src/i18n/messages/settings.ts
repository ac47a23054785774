import { defineMessages } from '../define-messages';

export const settings = defineMessages({
  en: {
    targetSummary: (kcal: string) => `${kcal} kcal a day`,
    language: 'Language',
    languages: { device: 'Same as phone', ja: '日本語', en: 'English' },
    sources: 'Sources',
  },
  ja: {
    targetSummary: (kcal) => `1日 ${kcal} kcal`,
    language: '言語',
    languages: { device: '端末と同じ', ja: '日本語', en: 'English' },
    sources: '出典',
  },
});

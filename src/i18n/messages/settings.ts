import { defineMessages } from '../define-messages';

export const settings = defineMessages({
  en: {
    targetSummary: (kcal: string) => `${kcal} kcal a day`,
    language: 'Language',
    languages: { device: 'Same as phone', ja: '日本語', en: 'English' },
    sources: 'Sources',
    credits: [
      {
        subject: 'Foods',
        text: 'Figures are cited from the Standard Tables of Food Composition in Japan, published by MEXT (日本食品標準成分表(八訂)増補2023年から引用). Portion sizes, and the recipes behind dishes marked “estimate”, were written by an AI model.',
      },
      {
        subject: 'Exercise',
        text: 'MET values are from the 2024 Adult Compendium of Physical Activities (Herrmann et al. 2024).',
      },
      {
        subject: 'Daily target',
        text: 'Estimated with the Mifflin–St Jeor equation. It is a guide, not medical advice.',
      },
      { subject: 'Typeface', text: 'Zen Maru Gothic, under the SIL Open Font License 1.1.' },
    ],
  },
  ja: {
    targetSummary: (kcal) => `1日 ${kcal} kcal`,
    language: '言語',
    languages: { device: '端末と同じ', ja: '日本語', en: 'English' },
    sources: '出典',
    credits: [
      {
        subject: '食品',
        text: '日本食品標準成分表(八訂)増補2023年から引用（文部科学省）。分量と、「目安」と表示される料理のレシピはAIモデルが作成したものです。',
      },
      {
        subject: '運動',
        text: 'メッツの値は 2024 Adult Compendium of Physical Activities（Herrmann et al. 2024）によります。',
      },
      {
        subject: '1日の目標',
        text: 'Mifflin–St Jeor の式による推定値です。目安であり、医学的な助言ではありません。',
      },
      { subject: '書体', text: 'Zen Maru Gothic（SIL Open Font License 1.1）' },
    ],
  },
});

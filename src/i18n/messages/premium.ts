import { defineMessages } from '../define-messages';

export const premium = defineMessages({
  en: { title: 'Semi-premium', promptTitle: 'Part of semi-premium', seeMore: 'Learn more' },
  ja: { title: 'セミプレミアム', promptTitle: 'セミプレミアムの機能です', seeMore: 'くわしく見る' },
});

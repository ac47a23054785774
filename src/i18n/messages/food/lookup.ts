import { defineMessages } from '../../define-messages';

export const lookup = defineMessages({
  en: {
    search: 'Search online',
    searching: 'Searching online…',
    unavailable: 'Online lookup unavailable',
    found: (count: number) =>
      count === 0 ? 'Nothing more was found online' : `Found ${count} more online`,
  },
  ja: {
    search: 'オンラインでさがす',
    searching: 'オンラインで検索中…',
    unavailable: 'オンライン検索を利用できません',
    found: (count) =>
      count === 0
        ? 'オンラインでも、ほかには見つかりませんでした'
        : `オンラインで${count}件見つかりました`,
  },
});

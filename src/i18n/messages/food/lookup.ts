import { defineMessages } from '../../define-messages';

export const lookup = defineMessages({
  en: {
    search: 'Search online',
    searching: 'Searching online…',
    unavailable: 'Online lookup unavailable',
    paused: 'Online lookup unavailable: the server is busy. It will be back within ten minutes.',
    unknownBarcode: 'This barcode was not found online either',
    mark: 'found online',
    found: (count: number) =>
      count === 0 ? 'Nothing more was found online' : `Found ${count} more online`,
  },
  ja: {
    search: 'オンラインでさがす',
    searching: 'オンラインで検索中…',
    unavailable: 'オンライン検索を利用できません',
    paused: 'サーバーが混み合っています。オンライン検索は10分以内に再開します。',
    unknownBarcode: 'このバーコードはオンラインでも見つかりませんでした',
    mark: 'オンライン',
    found: (count) =>
      count === 0
        ? 'オンラインでも、ほかには見つかりませんでした'
        : `オンラインで${count}件見つかりました`,
  },
});

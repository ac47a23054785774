import { defineMessages } from '../define-messages';

export const pastSearch = defineMessages({
  en: {
    field: 'Search meals and memos',
    introTitle: 'Look back through your diary',
    introBody: 'Find a day by a food, a shop, a word in a memo or the name of an icon.',
    dates: 'Dates to search',
    spans: { all: 'All', month: '30 days', year: '1 year', chosen: 'Dates…' },
    from: 'From',
    to: 'To',
    count: (count: string) => (count === '1' ? '1 result' : `${count} results`),
    yearAndWeekday: (year: number, weekday: string) => `${weekday}, ${year}`,
    noneTitle: 'Nothing found',
    noneBody: 'Try a shorter word, or another way to write it.',
    noneInDates: 'Nothing matches in these dates.',
    searchAll: 'Search all dates',
  },
  ja: {
    field: '食事やメモをさがす',
    introTitle: 'これまでの記録をふりかえろう',
    introBody: '食べたものやお店の名前、\nメモのことばやアイコンでさがせます。',
    dates: 'さがす期間',
    spans: { all: 'すべて', month: '30日', year: '1年', chosen: '期間を指定' },
    from: '開始日',
    to: '終了日',
    count: (count) => `${count}件`,
    yearAndWeekday: (year, weekday) => `${year} (${weekday})`,
    noneTitle: '見つかりませんでした',
    noneBody: 'ことばを短くするか、別の書き方で試してみてください。',
    noneInDates: 'この期間には、あてはまる記録がありません。',
    searchAll: 'すべての期間からさがす',
  },
});

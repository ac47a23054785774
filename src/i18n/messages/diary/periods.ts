import { defineMessages } from '../../define-messages';

export const periods = defineMessages({
  en: {
    title: 'Periods',
    hint: 'I sort your food by the time you ate it. Anything between periods goes to Other.',
    empty: 'No periods',
    meals: { breakfast: 'Breakfast', lunch: 'Lunch', snack: 'Snack', dinner: 'Dinner' },
    other: 'Other',
    add: 'New period',
    edit: 'Edit period',
    start: 'Starts',
    end: 'Ends',
    wraps: 'On the next day',
    rangeHint: 'Changing the times does not move what you have already logged.',
    overlaps: (name: string) => `Overlaps with ${name}`,
    deleteBody: 'Its entries are kept and move to Other.',
    dayEnd: {
      title: 'My day ends at',
      midnight: 'Midnight',
      hint: 'Until this time, what you log counts for the evening before. What you have already logged stays where it is.',
    },
  },
  ja: {
    title: '時間帯',
    hint: '食事は時刻に合わせて振り分けるよ。どこにも入らないものは「その他」に入れるね。',
    empty: '時間帯がありません',
    meals: { breakfast: '朝食', lunch: '昼食', snack: '間食', dinner: '夕食' },
    other: 'その他',
    add: '時間帯を追加',
    edit: '時間帯を編集',
    start: '開始',
    end: '終了',
    wraps: '翌日の時刻です',
    rangeHint: '時刻を変えても、過去の記録はそのままです。',
    overlaps: (name) => `${name}と重なっています`,
    deleteBody: 'この時間帯の記録は消えずに「その他」へ移ります。',
    dayEnd: {
      title: '1日の終わりの時刻',
      midnight: '深夜0時',
      hint: 'この時刻までは、前の日の記録になります。これまでの記録はそのままです。',
    },
  },
});

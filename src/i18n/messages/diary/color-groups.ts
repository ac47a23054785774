import { defineMessages } from '../../define-messages';

export const colorGroups = defineMessages({
  en: {
    title: 'Colour Groups',
    hint: 'Make groups like “Eating out” or “Sweets”, and I’ll add up each one for the day.',
    empty: 'No groups yet',
    add: 'New group',
    edit: 'Edit group',
    deleteBody: 'Its entries are kept, with no group.',
  },
  ja: {
    title: 'カラーグループ',
    hint: '「外食」「おやつ」のように食事を色分けすると、グループごとの1日の合計がわかるよ。',
    empty: 'グループはまだありません',
    add: 'グループを追加',
    edit: 'グループを編集',
    deleteBody: 'このグループの記録は消えずに、グループなしになります。',
  },
});

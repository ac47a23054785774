import { MEAL_LIMITS } from '../../../core/meals/meal';
import { defineMessages } from '../../define-messages';
import { formatNumber } from '../../format';

export const mealCard = defineMessages({
  en: {
    title: 'Your meal',
    raw: 'raw weight',
    parts: { rice: 'Rice', noodles: 'Noodles', soup: 'Soup' },
    doubts: {
      food: 'is this the food?',
      unit: 'check the amount',
      size: 'check the size',
      part: 'its parts are not known, so check the amount',
      state: 'check raw or cooked',
      wild: 'is this amount right?',
    },
    question: (words: string, doubt: string) => `“${words}”: ${doubt}`,
    notFound: 'No food found. Reword it above.',
    agree: 'That’s right',
    swap: (name: string) => `Next match for ${name}`,
    remove: (name: string) => `Remove ${name}`,
    log: (count: number) => (count === 1 ? 'Log 1 item' : `Log ${count} items`),
    waiting: (count: number) => `${count} to check, not counted yet`,
    refusals: {
      tooLong: `That is over ${formatNumber(MEAL_LIMITS.characters)} characters. Enter it in smaller parts.`,
      tooMany: `That is over ${MEAL_LIMITS.foods} foods. Enter them in smaller parts.`,
    },
  },
  ja: {
    title: '読み取った食事',
    raw: '生の重さ',
    parts: { rice: 'ご飯の量', noodles: '麺の量', soup: '汁の量' },
    doubts: {
      food: 'この食品で合っていますか？',
      unit: '量を確認してください',
      size: 'サイズを確認してください',
      part: '内訳がないため、量を確認してください',
      state: '調理の前か後かを確認してください',
      wild: 'この量で合っていますか？',
    },
    question: (words, doubt) => `「${words}」${doubt}`,
    notFound: '見つかりません。上で言いかえてみてください。',
    agree: 'これでOK',
    swap: (name) => `${name}を次の候補にかえる`,
    remove: (name) => `${name}をはずす`,
    log: (count) => `${count}品を記録する`,
    waiting: (count) => `確認が必要な${count}件は含みません`,
    refusals: {
      tooLong: `${formatNumber(MEAL_LIMITS.characters)}文字を超えています。何回かに分けて入力してください。`,
      tooMany: `${MEAL_LIMITS.foods}品を超えています。何回かに分けて入力してください。`,
    },
  },
});

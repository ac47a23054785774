import { catchUpIndex } from '../../src/core/past/store/catch-up';
import { searchPast } from '../../src/core/past/store/search';
import { DIARY_RANGE } from '../../src/core/time/dates';
import { translations } from '../../src/i18n/translations';

export const WORDINGS = {
  edition: 'first',
  ofFoods: async () =>
    new Map([
      ['list:stew', { names: '筑前煮 | ちくぜんに', spellings: 'がめに' }],
      ['list:soup', { names: 'みそ汁 | miso soup', spellings: '豆腐とわかめの味噌汁' }],
      ['list:hiyayakko', { names: '冷奴 | chilled tofu' }],
      ['list:coffee', { names: 'こうひい', spellings: 'あめりかん' }],
    ]),
};

/** As the Search tab does it. */
export async function searchIn(
  diary,
  text,
  { wordings = WORDINGS, language = 'en', ...rest } = {},
) {
  const query = { text, range: DIARY_RANGE, limit: 50, ...rest };

  await catchUpIndex(diary, wordings, async () => undefined);
  return searchPast(diary, query, translations[language].memo.iconNames);
}

export const foundIn = async (diary, text, rest?) =>
  (await searchIn(diary, text, rest))?.groups
    .flatMap(({ newest }) => newest)
    .map((result) => result.name ?? result.text) ?? [];

// Whether a food that search found is what the words meant. Search also answers half-typed words and
// guesses, which a person can judge in a list, but which must not be logged unseen.
import type { Phrase } from '../search/meanings/query';
import { asksForBrand } from '../search/ranking/fit-brand';
import { fitOfFood } from '../search/ranking/fit-food';
import { isCompound } from '../search/words/fold';
import { canStandAlone } from '../search/words/pieces';
import { headOf, namesIn, spacedWords, type SearchText } from '../search/words/search-text';

/** Words that make it another food, and so cannot go unanswered. */
const CHANGES_FOOD =
  /低|無|減塩|微糖|加糖|ゼロ|オフ|ノン|フリー|ライト|ダイエット|なし|抜き|入り|(?<![骨殻皮板葉頭])[付つ]き|のせ|乗せ|がけ|増し|マシ|だけ|以外|\d(?![\d/.×]* ?(?:[^ -~]|[cm]m))/gi;

export const changesFood = (words: string, name: string) =>
  (words.match(CHANGES_FOOD) ?? []).some(
    (word) => !name.toLowerCase().includes(word.toLowerCase()),
  );

/** ビタミンレモン is no lemon, but a product that tastes of one. */
export const mayBeFlavour = (words: string) => /[ァ-ヶーa-z]{6}/i.test(words);

/** So few letters of the name went untyped that it hardly can be another food. */
const CLOSE_COST = 14;

/** Of a home dish's letters, how many a dish of the list must share to stand in for it. */
const LIKE_DISH_SHARE = 0.5;

const headsOf = ({ names, spellings }: SearchText) =>
  [...namesIn(names), ...namesIn(spellings)].map((name) => headOf(name).replaceAll(' ', ''));

/** Both languages name the food itself last: マックフライポテト is a ポテト, and ポテトサラダ is none. */
export const isKindOf = (food: SearchText, { letters }: Pick<Phrase, 'letters'>) =>
  headsOf(food).some((head) => head.endsWith(letters));

/** 深谷ねぎ and 祖母の肉じゃが say more than the name, but end with it. */
const endsWithName = (food: SearchText, { letters }: Phrase) =>
  headsOf(food).some((head) => canStandAlone(head) && letters.endsWith(head));

function isLikeDish(food: SearchText, { letters }: Phrase): boolean {
  const text = spacedWords(food);
  const isShared = (at: number) =>
    at >= 0 && at + 2 <= letters.length && text.includes(letters.slice(at, at + 2));
  const shared = Array.from(letters).filter((_, at) => isShared(at) || isShared(at - 1));

  return (
    headsOf(food).some((head) => head.endsWith(letters.slice(-2))) &&
    (isShared(0) || letters.includes('と')) &&
    shared.length >= letters.length * LIKE_DISH_SHARE
  );
}

/** Whether the food has every word, and is no brand's item that merely has them somewhere. */
export function answersAll(food: SearchText, meanings: readonly Phrase[]): boolean {
  const fit = fitOfFood(meanings, food);
  if (!fit) return false;
  if (fit.spells !== 'part') return true;
  if (food.brand !== '' && asksForBrand(fit.phrase, food.brand)) return true;

  // はらこ is no はらこ飯, as it would be while it was being typed.
  const { phrase } = fit;
  const { letters } = phrase;
  const isFinished =
    spacedWords(food).includes(` ${letters} `) ||
    headsOf(food).some(
      (head) => head.endsWith(letters.slice(-1)) || letters.includes(head.slice(-2)),
    );
  const isClose = isFinished && fit.cost - phrase.cost <= CLOSE_COST;
  return phrase.isTelling && (isClose || (food.brand === '' && isKindOf(food, phrase)));
}

/** Only in Japanese. English words in a row may as well be a list that lacks its commas. */
export const isMuchLike = (food: SearchText, meanings: readonly Phrase[]) =>
  meanings
    .filter(({ letters }) => isCompound(letters.slice(-1)))
    .some(
      (phrase) => endsWithName(food, phrase) || (food.brand === '' && isLikeDish(food, phrase)),
    );

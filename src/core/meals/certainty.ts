// Whether a food that search found is what the words meant. Search also answers half-typed words and
// guesses, which a person can judge in a list, but which must not be logged unseen.
import type { Food } from '../foods/food';
import { leastBy } from '../numbers/least-by';
import type { Phrase } from '../search/meanings/query';
import { asksForBrand, withoutBrand } from '../search/ranking/fit-brand';
import { fitOfFood } from '../search/ranking/fit-food';
import { TIER, type Candidate } from '../search/ranking/rank';
import { isCompound } from '../search/words/fold';
import { canStandAlone, piecesOf } from '../search/words/pieces';
import {
  headOf,
  indexedWords,
  namesIn,
  shownHeadOf,
  spacedWords,
  type SearchText,
} from '../search/words/search-text';

/** Words that put something more with it. */
const ADDS_TO_FOOD =
  /入り|(?<![骨殻皮板葉頭])[付つ]き|のせ|乗せ|がけ|増し|マシ|を|(?:[牛豆]乳|コーラ|ジュース)割/g;

/** Words that make it another food, and so cannot go unanswered. */
const CHANGES_FOOD =
  /低|無|減塩|微糖|加糖|ゼロ|オフ|ノン|フリー|ライト|ダイエット|なし|(?<![塩油血砂クく])抜き|だけ|以外|凍り|ドライ|^(?:(?:干し|乾燥)(?=りんご|みかん|あんず|いちじく|[梅桃梨杏]|バナナ|マンゴー|キウイ)|揚げ|プチ|厚切り)(?=[^、])|フライド|ダブル|トリプル|ロカボ|糖質|[ヴビ]ィ?ーガン|背脂|練乳|ベーコン|ウインナー|チーズ|マヨ|[一二三四五六半][個杯皿]|\d\/\d(?!日)|\d(?![\d/.×]* ?(?:[^ -~]|[cm]m))/gi;

/** Sizes by which each shop and maker means another amount. */
const OTHER_SIZE =
  /ジャンボ|ビッグ|(?<![ァ-ヶ])(?:キング|ギガ|デカ|チビ|キッズ)|[巨特]大|爆弾|[爆鬼激超倍]盛|でか盛|お子(?:様|さま)|(?<=^| )(?:ちび|でっ?か)|まめ(?=うどん|そば)|わんこ|ハーフ|ファミリー|パーティー?|徳用|大袋/g;

const saysBeyond = (name: string, words: string, kind: RegExp) =>
  (words.match(kind) ?? []).some((word) => !name.toLowerCase().includes(word.toLowerCase()));

export const addsToFood = (words: string, name: string) => saysBeyond(name, words, ADDS_TO_FOOD);

export const changesFood = (words: string, name: string) =>
  [ADDS_TO_FOOD, CHANGES_FOOD, OTHER_SIZE].some((kind) => saysBeyond(name, words, kind));

/** A plain food was chosen for the whole of a product's name, as for ジャンボモナカ, but not for more. */
export const changesStandIn = (words: string, { name, brand }: Food) =>
  addsToFood(words, name) ||
  saysBeyond(name, brand === null ? words.replace(/^\S+/, '') : words, OTHER_SIZE);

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

/** What words that end with the food's name have before it: the 深谷 of 深谷ねぎ. */
export function beforeName(food: SearchText, { letters }: Phrase): string | undefined {
  const names = headsOf(food).filter((head) => canStandAlone(head) && letters.endsWith(head));
  const name = leastBy(names, ({ length }) => -length);
  return name && letters.slice(0, -name.length);
}

/** How many letters of its closest name the words leave out. */
function untypedLength(food: SearchText, { words }: Phrase): number {
  const pieces = [...(piecesOf(words, spacedWords(food)) ?? words), 'の'];
  const untyped = (head: string) => pieces.reduce((rest, piece) => rest.replace(piece, ''), head);
  return Math.min(...headsOf(food).map((head) => untyped(head).length));
}

/** Search takes "no" for the start of "not", but a meal's words are finished. */
const hasLatinWords = (food: SearchText, { words }: Phrase) =>
  words.every((word) => !/^[a-z]+$/.test(word) || indexedWords(food).includes(` ${word} `));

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

/** はらこ is no はらこ飯, as it would be while it was being typed. */
const isFinished = (food: SearchText, { letters }: Phrase) =>
  spacedWords(food).includes(` ${letters} `) ||
  headsOf(food).some(
    (head) => head.endsWith(letters.slice(-1)) || letters.includes(head.slice(-2)),
  );

/** Some item has nearly any words somewhere in its name, so they must make up enough of it. */
function namesItem(food: Candidate<unknown>, phrase: Phrase, isBrandNamed: boolean): boolean {
  const { letters } = phrase;
  if (!isCompound(letters.slice(-1))) return true;

  const untyped = untypedLength(food, phrase);
  if (!isBrandNamed) return untyped <= (food.tier === TIER.menu ? 1 : letters.length);

  const item = withoutBrand(phrase.text, namesIn(food.brand)) ?? '';
  return untyped <= letters.length || isKindOf(food, { letters: item.slice(-2) });
}

/** えび寿司 is えびの握り, of which 寿司 is a keyword. */
const isNamedByKeyword = (food: SearchText, { letters }: Phrase) =>
  food.keywords
    .split(' ')
    .filter((keyword) => keyword !== '' && letters.includes(keyword))
    .some((keyword) => shownHeadOf(food).startsWith(`${letters.replace(keyword, '')}の`));

/** Whether the food has every word, and is no brand's item that merely has them somewhere. */
export function answersAll(food: Candidate<unknown>, meanings: readonly Phrase[]): boolean {
  const fit = fitOfFood(meanings, food);
  if (fit?.spells !== 'part' || fit.namesLine) return fit !== null;

  const { phrase } = fit;
  const isClose = fit.cost - phrase.cost <= CLOSE_COST && isFinished(food, phrase);
  const isPlain = food.brand === '';
  if (!isPlain && asksForBrand(phrase, food.brand)) return namesItem(food, phrase, true);
  if (!phrase.isTelling || !hasLatinWords(food, phrase)) return false;

  if (!isPlain) return isClose && namesItem(food, phrase, false);

  // The 一蘭 of 一蘭 ラーメン is only a keyword of the food.
  const named = phrase.words.filter(
    (word, at) => at > 0 || !` ${food.keywords} `.includes(` ${word} `),
  );
  const letters = named.join('') || phrase.letters;
  return (
    isClose ||
    isKindOf(food, { letters }) ||
    isNamedByKeyword(food, phrase) ||
    untypedLength(food, phrase) === 0
  );
}

/** Only in Japanese. English words in a row may as well be a list that lacks its commas. */
export const isMuchLike = (food: SearchText, meanings: readonly Phrase[], isDish: boolean) =>
  meanings
    .filter(({ letters }) => isCompound(letters.slice(-1)))
    .some(
      (phrase) => beforeName(food, phrase) !== undefined || (isDish && isLikeDish(food, phrase)),
    );

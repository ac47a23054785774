// Home cooking is named AとBのC, in more ways than any list can hold.
import { isNew, phraseOf, type Phrase } from '../meanings/query';
import { foldWords, isTelling } from '../words/fold';
import { canStandAlone } from '../words/pieces';
import { OMISSION_COST } from './omissions';

const COST = { sameDish: 30, sameIngredients: 31, sameMethod: 33, likeMethod: 37, sameStart: 39 };

const MIN_LENGTH_OF_PAIR = 4;

/** Ways to cook that give much the same dish. The first two of each end the most names. */
const METHODS = [
  '炒め ソテー いため',
  '焼き ソテー 焼 やき ステーキ グリル ムニエル',
  '揚げ フライ 揚 あげ 天ぷら カツ',
  '和え サラダ あえ おひたし マリネ',
  '煮 煮付け 煮つけ 煮込み にもの につけ',
  '蒸し ゆで むし',
  '巻き',
].map(foldWords);

const ENDING_METHOD = new RegExp(`(${METHODS.flat().join('|')})(?:物|もの)?$`);

/** The の of きのこ, たけのこ and えのき is no particle. */
const CONTENTS_AND_DISH = /^(.+)の(?!(?<=きの|たけの)こ|(?<=えの)き)(.{2,}?|[鍋汁丼])(?:物|もの)?$/;

/** Lean cuts and offal have figures of their own, and 牛乳 and 牛蒡 are no beef. */
const DISTINCT = foldWords('ささ むね 胸 ヒレ 皮 すじ 筋 レバ タン もつ ホルモン 軟骨 砂 乳 蒡');
const MEAT = new RegExp(`^[鶏豚牛](?!${DISTINCT.join('|')})`);

/** Any other cut will do, and a name need not part it from what follows: 豚ニラ炒め. */
const kindOf = (ingredient: string) => MEAT.exec(ingredient)?.[0] ?? ingredient;

/** Any と may be the one that joins two ingredients, or a part of とまと. */
const pairsIn = (text: string) =>
  Array.from(text.matchAll(/(?!^)と(?!$)/g), ({ index }) =>
    [text.slice(0, index), text.slice(index + 1)].map(kindOf),
  ).filter((pair) => pair.every(canStandAlone));

/** The nearest dish is a C with A or B, then one with both or cooked like it, then any C. */
export function nearestDishes({ letters }: Phrase): Phrase[] {
  const [ending = '', method = ''] = ENDING_METHOD.exec(letters) ?? [];
  const [, contents = letters.slice(0, -ending.length), dish = ''] =
    CONTENTS_AND_DISH.exec(letters) ?? [];
  const alike = METHODS.find((group) => group.includes(method))?.slice(0, 2) ?? [];

  const pairs = pairsIn(contents);
  const ingredients = [...pairs.flat(), kindOf(contents)].filter(canStandAlone);
  // With no particle to part them, as in なすひき肉炒め, only the first ingredient's start is sure.
  const isRunTogether = dish === '' && contents.length >= MIN_LENGTH_OF_PAIR;
  const madeInto = (word: string, cost: number) =>
    word === '' ? [] : ingredients.map((ingredient) => phraseOf([ingredient, word], cost));

  return [
    ...madeInto(dish, COST.sameDish),
    ...pairs.map((pair) => phraseOf(pair, COST.sameIngredients)),
    ...madeInto(method, COST.sameMethod),
    ...alike.flatMap((word) => madeInto(word, COST.likeMethod)),
    ...(isRunTogether ? [phraseOf([contents.slice(0, 2), method], COST.sameStart)] : []),
    ...(isTelling(dish) ? [phraseOf([dish], OMISSION_COST.any)] : []),
  ].filter(isNew);
}

import { foldWords } from '../words/fold';

/** Words that menus and people use for one another. A single food's other names are in the list. */
const GROUPS = [
  'おにぎり おむすび',
  'ごはん ご飯 ライス',
  '牛丼 ぎゅうどん 牛めし',
  'パスタ スパゲティ',
  'サンドイッチ サンドウィッチ サンド',
  'ハンバーガー バーガー',
  'フライドポテト ポテトフライ フレンチフライ フライポテト',
  'フレンチフライ ポテト',
  'ラーメン 中華そば',
  'チャーハン 焼き飯',
  '肉まん 豚まん',
  '炒め物 炒め',
  'ランチ 定食',
  '山かけ とろろ',
  'ピッツァ ピザ',
  'チキン 鶏肉 鶏',
  'ポーク 豚肉',
  'ビーフ 牛肉',
  'どんぶり 丼ぶり 丼',
  'サーモン 鮭',
  'シーチキン ツナ',
  'エッグ たまご',
  'ストロベリー いちご',
  'アップル りんご',
  'グレープ ぶどう',
  'パンプキン かぼちゃ',
  'ミルク 牛乳',
  'チョコレート チョコ ショコラ',
  'アイスクリーム アイス',
  'マヨネーズ マヨ',
  '明太子 明太',
  'ドーナッツ ドーナツ',
  'カフェラテ ラテ',
  'カフェオーレ カフェオレ',
  'シェーク シェイク',
  'アボガド アボカド',
  'ビビンパ ビビンバ',
  'ドック ドッグ',
  'フィレ ヒレ ヘレ',
  'チーズイン チーズin',
  'hamburger burger',
  'doughnut donut',
  'yoghurt yogurt',
  'omelette omelet',
  'prawn shrimp',
  'aubergine eggplant',
  'courgette zucchini',
  'barbecue bbq',
  'coke cola',
].map((group) => group.split(' ').map((word) => foldWords(word).join(' ')));

const ANY_WORD = new RegExp(GROUPS.flat().join('|'));

/** A folded text with one word at a time exchanged for another of the same meaning. */
export const withSynonyms = (text: string) =>
  (ANY_WORD.test(text) ? GROUPS : []).flatMap((group) => {
    const used = group.find((word) => text.includes(word));
    return used
      ? group.filter((word) => word !== used).map((word) => text.replace(used, word))
      : [];
  });

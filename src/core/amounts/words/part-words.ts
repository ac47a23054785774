// ご飯半分 and "no soup": words for a part of a dish.
import type { PartChoices } from '../../foods/dish-parts';
import type { DishPart } from '../../foods/food';
import { lazy } from '../../text/lazy';
import { wordTable } from './word-table';

const parts = wordTable<DishPart>({
  rice: 'ご飯|ごはん|御飯|ライス|白米|シャリ|rice',
  noodles: '麺|めん|noodles',
  soup: 'お?(?:味噌|みそ)?汁|スープ|お?つゆ|(?:miso )?soup|broth',
});

const LEFT = '(?:残|のこ)(?:す|しました|し[たて]?)';

const shares = wordTable({
  none: `なし|無し|抜き|ぬき|(?:全部|ほとんど|ほぼ)?(?:${LEFT}|(?:飲ま|食べ|飲んで|食べて)(?:ない|ず|なかった))|no|without|hold|left|leave|leaving|skip(?:ped)?|didn'?t(?: drink| eat)?`,
  half: `半分(?:${LEFT})?|はんぶん|ハーフ|1/2|少し|ちょっと|half(?: of)?`,
  small: `少な[め目]|すくなめ|控えめ|軽め|小盛り?|小|(?:少し|ちょっと)${LEFT}|less|small`,
  large: '大盛り?|おおもり|多[め目]|大|extra|large|more',
  all: '全部|完飲|完食|(?:全部)?飲み干し[たて]?|普通盛?り?|並盛?り?',
  exact: '\\d{2,3} ?(?:g|グラム)|[1-9]/(?:10|[2-9])',
});

const SET_MEAL = '定食|セット|膳|ランチ|プレート|set|teishoku';
const NOODLES = '麺|めん|メン|うどん|そば|蕎麦|ちゃんぽん|フォー|ヌードル|men|udon|soba|noodle|pho';
const DRY_NOODLES = '冷や?し中華|パスタ|スパゲ|ナポリタン|カルボナーラ|ペペロンチーノ';

/** Only after such a dish. Elsewhere the words are a food's own: 卵かけご飯半分, ハンバーグ ご飯大盛り. */
const DISHES: Record<DishPart, RegExp> = {
  rice: new RegExp(
    `${SET_MEAL}|弁当?|丼|重|カレー|ライス|めし|飯|寿司|ビビンバ|ロコモコ|bento|bowl|[^u]don|yudon|curry`,
    'i',
  ),
  noodles: new RegExp(`${NOODLES}|${DRY_NOODLES}`, 'i'),
  soup: new RegExp(`${SET_MEAL}|${NOODLES}`, 'i'),
};

/** In 牛丼とご飯大盛り, the rice is another food. */
const ENDS_LIST = /[とやに]$/;

const atEnd = lazy(() => {
  const [part, share] = [`(${parts.pattern})`, `(${shares.pattern})`];
  // カレーライス大盛り is a size of the whole dish.
  const japanese = `[ ので]?(?!(?<=カレー|ライス)ライス)${part}(?:[はをも]|まで)? ?${share}(?:で|にし[たて])?`;
  return new RegExp(`(?:${japanese}|(?: with| but| and)? ${share} (?:the )?${part})$`, 'i');
});

/** The choice that a text ends with, if it has one, and the text before it. */
export function takeOffPart(text: string): { choice: PartChoices; rest: string } | null {
  const match = atEnd().exec(text);
  if (!match) return null;

  const part = parts.nameOf(match[1] ?? match[4] ?? '');
  const share = shares.nameOf(match[2] ?? match[3] ?? '');
  const rest = text.slice(0, match.index);
  if (!part || !DISHES[part].test(rest) || ENDS_LIST.test(rest)) return null;
  if (share === 'all') return { choice: {}, rest };
  if (share !== 'exact') return { choice: { [part]: share }, rest };

  // The weight of パスタ 乾麺 80g is that of a food whose name only ends like a part.
  const isOwnWord = /^[ ので]/.test(match[0]) && match[2] !== undefined;
  const exact = match[2]?.replace(/ ?(?:g|グラム)/i, 'g');
  return isOwnWord ? { choice: { [part]: exact }, rest } : null;
}

import { rewrite, type Rewrites } from '../../names/rewrite';

/** Turns a path in the table's taxonomy into the words that a shopper would use, step by step. */
const REWRITES: Rewrites = [
  [/\s+/g, ' '],
  [/^<.*?> /, ''],
  // 缶詰 or 漬物 alone does not say of what, so here the group has to stay.
  [/^\((\S+)類\) (?=(缶詰|加工品|漬物|つくだ煮)( |$))/, '$1 '],
  [/^\(.*?\) /, ''],
  [/^\S+料理 \S+ /, ''],
  [/^うし \[加工品\] (?=味付け)/, '牛肉 '],
  // Products are filed under their raw material, as bread is under wheat.
  [/^\S+ \[\S*(類|製品|加工品|その他)\] /, ''],
  // Grains and meats go by other words in a shop than in a field.
  [/^こめ \[水稲穀粒\]/, '米'],
  [/^こめ \[水稲めし\]/, 'ごはん'],
  [/^こめ \[水稲(\S+)\]/, '$1'],
  [/^こむぎ \[小麦粉\]/, '小麦粉'],
  [/^うし \[(和牛|子牛)肉\] (\S+)/, '$1$2'],
  [/^うし \[(\S+)牛肉\] (\S+)/, '牛$2 $1'],
  [/^ぶた \[(\S+種)肉\] (\S+)/, '豚$2 $1'],
  [/^にわとり \[(親|若どり)\S+\] (\S+)/, '鶏$2 $1'],
  [/^うし \[(ひき肉)?(副生物\] |\])/, '牛$1'],
  [/^ぶた \[(ひき肉)?(副生物\] 豚?|\])/, '豚$1'],
  [/^にわとり \[\S+\] /, '鶏'],
  [/^めんよう \[(\S+)\]/, '$1'],
  [/^ナチュラルチーズ (\S+)/, '$1チーズ'],
  [/^うんしゅうみかん/, 'みかん'],
  [/ 砂じょう/, ' 薄皮なし'],
  [/ じょうのう\S*/, ' 薄皮つき'],
  [/^たいせいようさけ/, 'アトランティックサーモン'],
  [/ 電子レンジ調理/, ' レンジ加熱'],
  // Trade and botanical terms, which tell no two rows apart.
  [/^(\S+状ドレッシング|全粒|車糖|ざらめ糖|加工糖|米菓) /, ''],
  [/ (加工品|果実飲料|果実|塊根|塊茎|球茎|根茎|りん茎|結球葉|花序|若茎|若ざや|通年平均)(?= )/g, ''],
  [/[[\]()]/g, ' '],
];

export interface TidyName {
  /** The food itself, such as まあじ. */
  head: string;
  /** With what tells it from its neighbours, such as まあじ（皮つき・生）. */
  full: string;
}

/** Drops a heading that the next word repeats, as in ようかん 蒸しようかん. */
function withoutHeadings(words: readonly string[]): readonly string[] {
  const [first = '', second] = words;
  return second?.includes(first) ? withoutHeadings(words.slice(1)) : words;
}

export function tidyName(path: string): TidyName {
  const text = rewrite(path, REWRITES);
  const [head = path, ...details] = new Set(withoutHeadings(text.split(' ').filter(Boolean)));

  return { head, full: details.length > 0 ? `${head}（${details.join('・')}）` : head };
}

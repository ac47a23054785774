// The way in which a food is measured may tell which food it is.
import type { Count, Unit } from './words/counts';

const isIn =
  (...units: Unit[]) =>
  ({ unit }: Count) =>
    units.includes(unit);

const weighsUpTo =
  (grams: number) =>
  ({ unit, quantity }: Count) =>
    unit === 'gram' && quantity <= grams;

const IMPLIED: readonly [isTelling: (count: Count) => boolean, words: RegExp, meant: string][] = [
  // So little was weighed before it was boiled.
  [weighsUpTo(120), /^(?:パスタ|スパゲッ?ティー?|そうめん|素麺|そば|蕎麦)$/, '$& 乾麺'],
  [weighsUpTo(50), /^(?:春雨|はるさめ)$/, '春雨 乾燥'],
  [isIn('bunch'), /^(?:素麺|ソーメン)$/, 'そうめん 乾麺'],
  [isIn('go', 'cup'), /^お米$/, '米'],

  [isIn('can'), /^(?:さば|サバ|鯖|いわし|イワシ|さんま|サンマ|鮭)$/, '$&缶'],
  [isIn('can'), /^(?:さば|サバ|鯖)の?(?:味噌|みそ)煮?$/, 'さば缶 みそ煮'],
  [isIn('ball'), /^中華そば$/, '中華麺'],
  [isIn('stick', 'skewer'), /^(?:鶏|鳥|とり)?の?(皮|砂肝|レバー|ハツ|なんこつ|軟骨)$/, '$1串'],
  [isIn('plate', 'nigiri'), /^(?:スシロー|くら寿司|はま寿司|かっぱ寿司|魚べい)$/, '寿司'],
  [isIn('nigiri'), /^(?!.*(?:寿司|[すず]し|スシ|鮨|握|にぎり|軍艦|いなり)).+/, '$&寿司'],
  [isIn('ml'), /^プロテイン$/, '$&ドリンク'],
  [isIn('ml', 'stick'), /^ザバス$/, '$& ミルクプロテイン'],
  [isIn('piece'), /^チキン$/, 'フライドチキン'],
  [isIn('share', 'piece'), /^(?:(?:roast|roasted|grilled) )?chicken$/i, 'rotisserie chicken'],
  [isIn('helping', 'tankard'), /^生$/, '生ビール'],
];

/** The words to search for, where these counts stand beside them. */
export function impliedFood(words: string, counts: readonly Count[]): string {
  const rule = IMPLIED.find(([isTelling, typed]) => counts.some(isTelling) && typed.test(words));
  return rule ? words.replace(rule[1], rule[2]) : words;
}

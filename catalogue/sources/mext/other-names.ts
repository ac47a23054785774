/** Words that people search by, for the rows that have the table's term in their path. */
const EVERYDAY_WORDS = new Map(
  Object.entries({
    うし: '牛肉',
    ぶた: '豚肉',
    にわとり: '鶏肉',
    めんよう: '羊肉',
    しか: '鹿肉',
    かも: '鴨肉',
    肝臓: 'レバー',
    心臓: 'ハツ',
    舌: 'タン',
    小腸: 'ホルモン もつ',
    大腸: 'ホルモン もつ',
    腱: '牛すじ',
    清酒: '日本酒',
    横隔膜: 'ハラミ',
    うんしゅうみかん: '温州みかん',
    鶏卵: '卵',
    '(あじ類)': '鯵',
    '(いか類)': '烏賊',
    '(えび類)': '海老',
    '(かに類)': '蟹',
    '(くり類)': '栗',
    '(さけ・ます類)': '鮭',
    '(さば類)': '鯖',
    '(たい類)': '鯛',
    '(たこ類)': '蛸',
    '(たら類)': '鱈',
    '(なし類)': '梨',
    '(なす類)': '茄子',
    '(ねぎ類)': '葱',
    '(まぐろ類)': '鮪',
    '(もも類)': '桃',
  }),
);

export const everydayWordsOf = (path: string) =>
  path.split(/\s+/).flatMap((term) => EVERYDAY_WORDS.get(term) ?? []);

/** Brackets hold a further spelling, as in かんしょ(甘藷), or a note. */
const BETWEEN_ALIASES = /[、,()]|あるいは/;
const NOTE = /和名|場合|もの$|:|^関[東西]$/;
const AND_OTHERS = /(等|を含む)$/;

/** The names that a row's remarks give after 別名. */
export function aliasesOf(remarks: string): string[] {
  const [, list = ''] = /別名\s*:(.*)/.exec(remarks) ?? [];

  return list
    .split(BETWEEN_ALIASES)
    .map((alias) => alias.trim().replace(AND_OTHERS, ''))
    .filter((alias) => alias !== '' && !NOTE.test(alias));
}

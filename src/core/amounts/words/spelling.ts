import { foldWidth } from '../../text/characters';
import { lazy } from '../../text/lazy';
import { UNIT, VESSEL } from './counts';
import { ENGLISH_NUMERAL, englishValueOf, KANA_DIGITS, NUMERAL, valueOf } from './numerals';
import { ownShare, type Respelling } from './own-share';
import { SIZE } from './sizes';

/** Names that start like an amount. A plural tells "3 cheese sticks" from "3 cheese pizza". */
export const NUMBERED_NAME = [
  '(?:7|seven)[ /~-]?(?:11|eleven|up|premium)\\b',
  '(?:5|five) guys|(?:3|three) musketeers|(?:1000|thousand) island|100 grand',
  '(?:[3-79]|12|three|four|five|seven) (?:cheese|bean|layer|grain|spice) (?:.*[^s]$|\\D*[^s] \\d)',
  '\\d+[ -](?:minute|hour|day|year)s? ',
  'half (?:and|&) half|quarter pounder|big mac|1本満足|\\d\\d/\\d\\d? ',
].join('|');

const FRACTIONS: Partial<Record<string, number>> = { half: 2, third: 3, quarter: 4, fourth: 4 };

const leading = (words: string) => new RegExp(`^(?!${NUMBERED_NAME})(?:${words})`, 'i');

const punctuation = (): Respelling[] => [
  [/⁄|(?<=\d)\/ (?=\d)/g, '/'],
  [/(?<=\d) ?(?:[〜~–-]|から|or|to) ?(?=\d)|(?<=(?<!\d)\d)、(?=\d[^\d])/g, '~'],
  // 100g~150g and 2本か3本 have one unit too many.
  [/(?<=\d)([^\d\s~]{1,3})[~か](?=[\d/.]+\1)/g, '~'],
  // Of 800g~1kg and 100g~, the first figure will do.
  [/(?<=\d(?:k?g|ml|cc))[~〜](?:[\d.]+[a-z]+)?/gi, ''],
  // Except in 1,200 and 0,5.
  [/[\s()、:]+|\.{2,}|(?<!\d),|,(?!\d)/g, ' '],
  [/[×✕✖*] ?(?=\d)/g, ' ×'],
  [/(?<=[a-z]{3})(?=\d+(?:g|ml)\b)|(?<=\d(?:g|ml))(?=x?\d)/gi, ' '],
  [/\b(?:fl\.? ?oz\b\.?|fluid[ -]ounces?)/gi, 'fl oz'],
  [/ +/g, ' '],
  [/^ | $/g, ''],
];

const japanese = (): Respelling[] => [
  [/(?<=カカオ ?[5-9]\d)(?![\d%g])/, '%'],
  [/(?<=セブン)[ -]?11(?!\d)/, 'イレブン'],
  [/(?<=.)[ の]?(?:ルー|ルウ|具|おかず|頭|アタマ|ネタ)(?:だけ|のみ)$/, ' ご飯なし'],
  [/(?<=.)[ の]麺(?:だけ|のみ)$/, ' 汁なし'],
  // Trimmed meat, as the food table words it.
  [
    /(?<=[豚牛].{1,6}?)[ の]?脂身?(?:なし|無し|抜き|[をは]?(?:取っ|とっ|除い|残し)[てた])/,
    ' 皮下脂肪なし ',
  ],
  // The everyday beef is dairy cattle's. The table's other breeds are far fatter.
  [/^(牛\S*) +(?=皮下脂肪なし)/, '$1 乳用 '],
  [
    /(?<=(?:もも|むね|モモ|ムネ|胸)肉?)[ の]?皮(?:抜き|[をは]?(?:取っ|とっ|除い|残し|[剥は]い)[てたでだ])/,
    ' 皮なし ',
  ],
  // Words around an amount that do not change it: ごはんを約150gくらい, 卵2個分.
  [/(?:約|およそ|だいたい|正味|各|すりきり) ?(?=[\d半]|[大小]さじ)/g, ' '],
  [/(?:[くぐ]らい|ほど|程度?|前後|だけ|のみ|ずつ|(?<=\d\D{0,3})[位弱強])(?= |$)/g, ''],
  [/(?<=[個杯枚本尾匹束合袋玉丁缶皿]|切れ|パック)分(?= |$)/g, ''],
  [/(?<=cm角?)(?:の(?:長さ|もの|大きさ)|四方|幅|長さ?)/g, ''],
  [/(?<=\d)(?:cm)? ×\d+(?=cm)/g, ''],
  [
    new RegExp(`(?:${KANA_DIGITS.join('|')})(?=(?:こ|[ほぼぽ]ん|[まはばぱ]い|きれ)$)`),
    (kana) => String(KANA_DIGITS.findIndex((digit) => kana.match(digit)) + 1),
  ],
  [/(?<=[\d一二三][個本杯枚皿袋玉合缶])と半分$/, '半'],
  [/(?<=.)(?:半身|片身)(?: ?[1一]枚)?$/, ' 1/2尾'],
  [/(?<=.)片(?:方|っぽ)$/, ' 1個'],
  [/(?:片手|手のひら)に?(?:[1一]杯|いっぱい|分)/, ' 1つかみ'],
  [/^(?:ワイン|コーヒー)(?=(?:グラス|カップ).+の)/, ''],
  // These come in cups and pieces, and are not measured by the cup or the pack.
  [/(?<=(?:ヨーグルト|アイス|プリン|ゼリー|もずく酢?|めかぶ)[ を]?\d)カップ$/, '個'],
  [/(?<=(?:ナゲット|チキン|ピザ) ?\d+)p$/i, 'ピース'],
  [/子(?:ども|供)用?の?(?=お?茶[碗わ])/, '小さい'],
  [
    new RegExp(`^((?:${SIZE}の?)?${VESSEL})[でに ]([^\\d ]+?)を?(${NUMERAL}杯|(?<!カップ.*))$`),
    '$2 $1$3',
  ],
  [new RegExp(`(?<=^| )(${SIZE})の(?=${VESSEL})`), '$1 '],
  [new RegExp(`(${VESSEL})[にで]?(軽[くめ]|山盛り|大盛り)に?`), ' $2 $1'],
  // What holds an exact amount adds nothing to it: 500mlパック, 四合瓶.
  [/ ?(?:デ(?:カ|キャ)ンタ|ピッチャー)(?= ?\d+ml)/, ''],
  [/(?<=[1-7][05]0)(?=の?(?:缶|ペット))/, 'ml'],
  [
    /(?<=\d(?:m?l|g)|[合升]|リットル)の?(?:紙?パック|ペット(?:ボトル)?|ボトル|[缶瓶]|入り)(?=[ のを\d一二三半]|$)/i,
    ' ',
  ],
  [
    new RegExp(`(${NUMERAL})分の(${NUMERAL})`, 'g'),
    (_, whole, part) => `${valueOf(part)}/${valueOf(whole)}`,
  ],
  [
    /(?<![十\d])([1-9一二三四五六七八九])(?:割|分目)(?= |$|残)/g,
    (_, part) => ` ${valueOf(part)}/10`,
  ],
  [
    /^(?:ゆで|茹で)(?:た(?![ぁ-ゖ])|た?(?=パスタ|スパゲ|そば|うどん|そうめん))([^\d ]+)/,
    '$1 ゆで ',
  ],
  [/ ロング(?= ?\d|$)/, ' ロング缶'],
  [/(?<=\d\/\d{1,2})カット(?=$|[をの])/, ''],
  [/(?<=\d\/\d{1,2})を(\d)(?:切れ|[個枚つ]|ピース)$/, ' ×$1'],
  [/(\d+)等分(?:に?した|のうちの?|[のを])? ?(\d+)(?:切れ|[個つ]|ピース)$/, ' $2/$1'],
  [/ ([缶袋箱]|パック)(?: ?(\d+)[本個つ])?$/, (_, pack, count = '1') => ` ${count}${pack}`],
  // What a pack holds is the amount only where no other count follows: 12個入り餃子 半分.
  [/^\d+[個本枚]入りの?(?=.*\d[個本枚つ])|(?<=^\d+[個本枚])入りの?/, ' '],
  // Cold noodles are counted by their trays.
  [/(?<=(?:^そば|^蕎麦|ざる|せいろ|もり)(?:そば|蕎麦|うどん)? ?[\d一二三])枚/, '人前'],
  [/^焼いた([^\d ]+)/, '$1 焼き '],
  [/^(炒め|もどし|戻し)た(?!干)([^\d ]+)/, '$2$1 '],
  [/^(厚切り|薄切り)の?(食パン|トースト)/, '$2 $1'],
  [/(?<=食パン|トースト) ?([厚薄])切り/, (_, cut) => (cut === '厚' ? ' 4枚切り' : ' 8枚切り')],
  [/[ を]?(?:ゆで|茹で)(?:た(?:後|あと|も?の|やつ|状態)|後|上がり|て)で?| 茹で(?= |$)/, ' ゆで '],
  [/[ を]?焼い(?:た(?:後|あと|も?の|やつ|状態)で?|て)/, ' 焼き '],
  [/(?<=(?:パスタ|ティー?|そば|うどん|めん|麺).{0,8}) ?(?:ゆで|茹で)る?前で?/, ' 乾麺 '],
  // 醤油大1, but not 特大1個.
  [/(?<=[一-鿿])(?<![特極超最])(?=[大小]\d)/g, ' '],
  [/^((?:ご飯|ごはん|ライス|麺)(?:半分|なし|抜き|少なめ|大盛り?))の(.+)/, '$2 $1'],
  [/^卵(\d個)分?の(.+)/, '$2 $1'],
  [/(?<=オムレツ|目玉焼き|卵焼き|エッグ) ?卵(?=\d)/, ' '],
  // What was eaten is the rest.
  [
    /(\d)\/(\d+) ?残(?:す|した?)$/,
    (_, part, whole) => `${Math.abs(Number(whole) - Number(part))}/${whole}`,
  ],
  [/(?<=半分) ?残(?:す|した?)$/, ''],
  [/(?:丸ごと|まるごと|丸々) ?(?=[\d一])/g, ' '],
];

/** After a food, these are what it is counted in. Potato wedges and bay leaves are foods of their own. */
const CUTS =
  '(?:slice|piece|chunk|segment|floret|clove|spear|stalk|link|rasher|(?<!potato )wedge|(?<!chicken |fruit |york )strip|(?<=chocolate )square|(?<!ice |stock |bouillon )cube)s?|(?<!bay |grape |tea )lea(?:f|ves)';

const english = (): Respelling[] => [
  [/(?<=\d) per ?cent\b/gi, '%'],
  [/\b(?:about|around|roughly|approximately|approx\.?|weighing) (?=\d|an? |half)/gi, ''],
  [leading('half a dozen '), '6 '],
  [leading('(?:a|one) dozen '), '12 '],
  [leading('(?:a )?(?:couple|pair) (?:of )?'), '2 '],
  [leading('a single (?!serv)'), '1 '],
  [leading('(?:a )?(?:6|six)[ -]pack '), '6 cans '],
  [/^(?:an? )?(\w+)[ -]egg (?=omelet)/i, '$1 eggs of '],
  [
    new RegExp(
      `${leading(ENGLISH_NUMERAL).source}(?=[ -])|\\b${ENGLISH_NUMERAL}(?=[ -]${UNIT}\\b)`,
      'gi',
    ),
    (numeral) => String(englishValueOf(numeral)),
  ],
  [leading('an? (?=(?:whole|entire) (?:[a-z]+ )?[a-z]*(?:cake|pie|tart)$)'), ''],
  // Not in "a & w" or "an pan".
  [leading('a (?=[a-z]{2}|\\d)(?!few|bit |little|lot)|an (?=[aeiou81])'), '1 '],
  [
    /^(\d+)((?: [a-z]+)?) and a (half|third|quarter)/i,
    (_, whole, unit, part) => `${whole} 1/${FRACTIONS[part.toLowerCase()] ?? 1}${unit}`,
  ],
  [/(?<=^\d+) and (?=\d\/\d)/i, ' '],
  [new RegExp(` half an? (?=${UNIT}$)`, 'i'), ' 1/2 '],
  [/(?<=carrot|cucumber|pineapple) (?:stick|ring)(?=s?$)/i, ' slice'],
  [new RegExp(`^(\\d+) (?!(?:.* )?(?:of|${UNIT}) )([a-z ]+) (${CUTS})$`, 'i'), '$1 $3 of $2'],
  // These nuts come in halves, so that a half is one piece.
  [/(?<=walnut|pecan) halves/i, 's'],
  [
    leading(
      `(?:([123])[ -])?(?!${NUMBERED_NAME})(half|third|quarter|fourth)s?[ -](?:of )?(?:the |my |an? (?=${UNIT}\\b|\\d))?`,
    ),
    (_, part = '1', whole) => `${part}/${FRACTIONS[whole.toLowerCase()] ?? 1} `,
  ],
];

/** Applied in this order, each to a text with such letters, so that an amount has few forms left. */
const RESPELLINGS = [
  { letters: /./s, rules: lazy(punctuation) },
  { letters: /[^ -~]/, rules: lazy(japanese) },
  { letters: /./s, rules: lazy(ownShare) },
  { letters: /[a-z]/i, rules: lazy(english) },
];

// The branches are alike, but TypeScript picks an overload of `replace` only for one type at a time.
const respell = (text: string, [typed, plain]: Respelling) =>
  typeof plain === 'string' ? text.replace(typed, plain) : text.replace(typed, plain);

/** A query with its amount in the plainest spelling. */
export function respellAmount(query: string): string {
  // Without the space, 1½ would be normalised to 11⁄2.
  const text = foldWidth(query.replace(/(?<=\p{Nd})(?=[¼-¾⅐-⅞])/gu, ' '));

  const respelt = RESPELLINGS.reduce(
    (soFar, { letters, rules }) => (letters.test(text) ? rules().reduce(respell, soFar) : soFar),
    text,
  );
  return respelt.replace(/ +/g, ' ').trim();
}

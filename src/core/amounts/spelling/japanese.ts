import { VESSEL } from '../words/counts';
import { KANA_DIGITS, NUMERAL, valueOf } from '../words/numerals';
import { SIZE } from '../words/sizes';
import type { Respelling } from './respelling';

const NUMBERED_NAMES: Respelling[] = [
  [/(?<=カカオ ?[5-9]\d)(?![\d%g])/, '%'],
  [/(?<=セブン)[ -]?11(?!\d)/, 'イレブン'],
  [/(?<=ローソン)(?:ストア)?100(?![\dg円])/, ''],
];

const WHAT_WAS_LEFT: Respelling[] = [
  [/(?<=.)[ の]?(?:ルー|ルウ|具|おかず|頭|アタマ|ネタ)(?:だけ|のみ)$/, ' ご飯なし'],
  [/(?<=.) おかずは?全部$/, ''],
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
];

/** They do not change the amount: ごはんを約150gくらい, 卵2個分, 5cm幅. */
const IDLE_WORDS: Respelling[] = [
  [/(?:約|およそ|だいたい|正味|各|すりきり) ?(?=[\d半]|[大小]さじ)/g, ' '],
  [/(?:[くぐ]らい|ほど|程度?|前後|だけ|のみ|ずつ|(?<=\d\D{0,3})[位弱強])(?= |$)/g, ''],
  [/(?<=[個杯枚本尾匹束合袋玉丁缶皿]|切れ|パック)分(?= |$)/g, ''],
  [/(?<=cm角?)(?:の(?:長さ|もの|大きさ)|四方|幅|長さ?)/g, ''],
  [/(?<=\d)(?:cm)? ×\d+(?=cm)/g, ''],
  [/(?:丸ごと|まるごと|丸々) ?(?=[\d一])/g, ' '],
];

const counts = (): Respelling[] => [
  [
    new RegExp(`(?:${KANA_DIGITS.join('|')})(?=(?:こ|[ほぼぽ]ん|[まはばぱ]い|きれ)$)`),
    (kana) => String(KANA_DIGITS.findIndex((digit) => kana.match(digit)) + 1),
  ],
  [/(?<=[\d一二三][個本杯枚皿袋玉合缶])と半分$/, '半'],
  [/(?<=.)(?:半身|片身)(?: ?[1一]枚)?$/, ' 1/2尾'],
  [/(?<=.)片(?:方|っぽ)$/, ' 1個'],
  [/(?:片手|手のひら)に?(?:[1一]杯|いっぱい|分)/, ' 1つかみ'],
  // These come in cups and pieces, and are not measured by the cup or the pack.
  [/(?<=(?:ヨーグルト|アイス|プリン|ゼリー|もずく酢?|めかぶ)[ を]?\d)カップ$/, '個'],
  [/(?<=(?:ナゲット|チキン|ピザ) ?\d+)p$/i, 'ピース'],
  // Cold noodles are counted by their trays.
  [/(?<=(?:^そば|^蕎麦|ざる|せいろ|もり)(?:そば|蕎麦|うどん)? ?[\d一二三])枚/, '人前'],
];

/** A vessel is put after its food and its size: 大きめの茶碗でご飯1杯. */
const vessels = (): Respelling[] => [
  [/^(?:ワイン|コーヒー)(?=(?:グラス|カップ).+の)/, ''],
  [/子(?:ども|供)用?の?(?=お?茶[碗わ])/, '小さい'],
  [
    new RegExp(`^((?:${SIZE}の?)?${VESSEL})[でに ]([^\\d ]+?)を?(${NUMERAL}杯|(?<!カップ.*))$`),
    '$2 $1$3',
  ],
  [new RegExp(`(?<=^| )(${SIZE})の(?=${VESSEL})`), '$1 '],
  [new RegExp(`(${VESSEL})[にで]?(軽[くめ]|山盛り|大盛り)に?`), ' $2 $1'],
];

const PACKS: Respelling[] = [
  // What holds an exact amount adds nothing to it: 500mlパック, 四合瓶.
  [/ ?(?:デ(?:カ|キャ)ンタ|ピッチャー)(?= ?\d+ml)/, ''],
  [/(?<=[1-7][05]0)(?=の?(?:缶|ペット))/, 'ml'],
  [
    /(?<=\d(?:m?l|g)|[合升]|リットル)の?(?:紙?パック|ペット(?:ボトル)?|ボトル|[缶瓶]|入り)(?=[ のを\d一二三半]|$)/i,
    ' ',
  ],
  [/ ロング(?= ?\d|$)/, ' ロング缶'],
  [/ ([缶袋箱]|パック)(?: ?(\d+)[本個つ])?$/, (_, pack, count = '1') => ` ${count}${pack}`],
  // What a pack holds is the amount only where no other count follows: 12個入り餃子 半分.
  [/^\d+[個本枚]入りの?(?=.*\d[個本枚つ])|(?<=^\d+[個本枚])入りの?/, ' '],
];

const fractions = (): Respelling[] => [
  [
    new RegExp(`(${NUMERAL})分の(${NUMERAL})`, 'g'),
    (_, whole, part) => `${valueOf(part)}/${valueOf(whole)}`,
  ],
  [
    /(?<![十\d])([1-9一二三四五六七八九])(?:割|分目)(?= |$|残)/g,
    (_, part) => ` ${valueOf(part)}/10`,
  ],
  [/(?<=\d\/\d{1,2})カット(?=$|[をの])/, ''],
  [/(?<=\d\/\d{1,2})を(\d)(?:切れ|[個枚つ]|ピース)$/, ' ×$1'],
  [/(\d+)等分(?:に?した|のうちの?|[のを])? ?(\d+)(?:切れ|[個つ]|ピース)$/, ' $2/$1'],
];

/** As the food tables word it. */
const COOKING: Respelling[] = [
  [
    /^(?:ゆで|茹で)(?:た(?![ぁ-ゖ])|た?(?=パスタ|スパゲ|そば|うどん|そうめん))([^\d ]+)/,
    '$1 ゆで ',
  ],
  [/^焼いた([^\d ]+)/, '$1 焼き '],
  [/^(炒め|もどし|戻し)た(?!干)([^\d ]+)/, '$2$1 '],
  [/[ を]?(?:ゆで|茹で)(?:た(?:後|あと|も?の|やつ|状態)|後|上がり|て)で?| 茹で(?= |$)/, ' ゆで '],
  [/[ を]?焼い(?:た(?:後|あと|も?の|やつ|状態)で?|て)/, ' 焼き '],
  [/(?<=(?:パスタ|ティー?|そば|うどん|めん|麺).{0,8}) ?(?:ゆで|茹で)る?前で?/, ' 乾麺 '],
];

const SIZES: Respelling[] = [
  [/^生 ?(?=[大中小](?:$| ?\d))/, '生ビール '],
  [/ハーフ(?=ポンド)/, '0.5'],
  [/^(厚切り|薄切り)の?(食パン|トースト)/, '$2 $1'],
  [/(?<=食パン|トースト) ?([厚薄])切り/, (_, cut) => (cut === '厚' ? ' 4枚切り' : ' 8枚切り')],
  // 醤油大1, but not 特大1個.
  [/(?<=[一-鿿])(?<![特極超最])(?=[大小]\d)/g, ' '],
  [/^((?:ご飯|ごはん|ライス|麺)(?:半分|なし|抜き|少なめ|大盛り?))の(.+)/, '$2 $1'],
];

/** These dishes are counted in the eggs that they were made of. */
const EGGS: Respelling[] = [
  [/^卵(\d個)分?の(オムレツ|目玉焼き|[卵玉]子?焼き|スクランブルエッグ|ゆで卵)/, '$2 $1'],
  [/(?<=^(?:オムレツ|目玉焼き|[卵玉]子?焼き|スクランブルエッグ)) ?卵(?=\d)/, ' '],
];

export const japanese = (): Respelling[] => [
  ...NUMBERED_NAMES,
  ...WHAT_WAS_LEFT,
  ...IDLE_WORDS,
  ...counts(),
  ...vessels(),
  ...PACKS,
  ...fractions(),
  ...COOKING,
  ...SIZES,
  ...EGGS,
];

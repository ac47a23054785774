import { rewrite, type Rewrites } from '../../names/rewrite';
import { plainText } from '../../names/tidy-text';
import { AMOUNT, COUNTER } from './counters';

const HOUSE_STYLE: Rewrites = [
  [/[【[<〈《〔]/g, '('],
  [/[】\]>〉》〕]/g, ')'],
  [/(?<=[^ -~])TM|[「『“”]|※.*|≪.*≫|^機能性表示食品 |(?<=[ァ-ー)])[袋箱](?= |$)/g, ''],
  [/[」』]|\p{Emoji_Presentation}/gu, ' '],
  [/^\((ザバス)\)/, '$1 '],
  [
    /\((ケース|バラ|ノベルティ|-18°C|[^()]*(専用|表示食品|機能食品|パッケージ|紙込み|包装込み))\)/g,
    '',
  ],
  [/ +/g, ' '],
];

const CONTAINER = String.raw`(?:\S{0,10}(?:ボトル|缶|紙パック)|PET|(?:エコ)?パック|パウチ|チューブ|ポリ|[袋箱瓶]|びん|カップ)`;
const COUNT = String.raw`(?:\d+種×)?\d+(?:[~〜]\d+)? ?${COUNTER}(?:入り?|パック|束|セット)?`;

/** In たんぱく質15g, the grams are a claim. */
const NO_CLAIM = String.raw`(?<![\d.])(?!(?<=(?:質|繊維|塩分|プロテイン|protein) ?)\d\d?(?:\.\d+)? ?g)`;

const SIZE = String.raw`(?:内容量:? ?|標準|約)?${NO_CLAIM}(?:${AMOUNT}(?:入り?)?|${COUNT})`;
const DETAIL = String.raw` ?(?:[×x*/] ?(?:${SIZE}|\d+)|${SIZE}|\((?=[^()]*\d)(?:[^()]|\([^()]*\))*\)|[あ当]た?り)`;
const SIZES = String.raw`${SIZE}(?:${DETAIL})*`;

const PACKAGING = new RegExp(
  [
    String.raw`\(${SIZES}\)`,
    String.raw`(?:(?<=[ )])${CONTAINER} ?)?(?<=.)${SIZES}(?: ?${CONTAINER})?(?=[ (]|$)`,
    // Some makers put the size first: 150g 亀田の柿の種, 15枚ハートチョコレート.
    String.raw`^(?:${AMOUNT}|(?!1\D)\d+[個本枚粒袋](?:入り?)?(?=[ ァ-ヶ])(?! ?スライス))`,
  ].join('|'),
  'gi',
);

/** What is left of the pack's description, and of the writer's slips, once the sizes are gone. */
const WITHOUT_REMAINS: Rewrites = [
  [new RegExp(String.raw`(?: \S*|\([^()]*)${AMOUNT}(?:、|, ?\d).*`), ''],
  [/( ?(× ?)?\d+種 ?[×x] ?各?| ×)$/, ''],
  [/ (ペット(ボトル)?|紙パック|紙\(LL.*\)|\S*容器|内容総?量:?)$/, ''],
  [/^(TV ?GE |(TV|BP|TVBP|ベストプライス) ?(?=[^ -~])|Best Price )/, ''],
  [/^\(?(生産|製造)終了\)/, ''],
  [/^(\((?:[^()]*(?:増量|限定|周年|シリーズ)|袋)\)) ?(.+)/, '$2$1'],
  [/( - [^-]+?)\1+( -.*)?$/, '$1'],
  [/\( *(\)|$)|^[・ ]+|[・、 ]+$/g, ''],
  [/(\([^()]+)(?<!\.)$/, '$1)'],
  [/^([^(]*)\)$/, '$1'],
  [/ +/g, ' '],
];

/** Parts a product's name from what it says of the pack: `ピノ 60ml(10ml×6粒)`. */
export function splitPackName(written: string): { name: string; packText: string } {
  const text = rewrite(plainText(written), HOUSE_STYLE);
  const name = rewrite(text.replace(PACKAGING, ' ').trim(), WITHOUT_REMAINS);

  return { name, packText: text.match(PACKAGING)?.join(' ') ?? '' };
}

import { brandNamed } from '../../brands/brand-named';
import { rewrite, type Rewrites } from '../../names/rewrite';
import type { MenuRow } from '../menus/read-sheet';
import type { LabelRow } from './read-labels';

/** Footnote marks, and the numbers of a table's rows. */
const WITHOUT_MARKS: Rewrites = [
  [/※\d*|[★☆●◆“”]/g, ''],
  [/^\d{1,2} (?=[^ -~])/, ''],
  [/^TO(?=[^ -~])/, '(テイクアウト)'],
  [/〔/g, '('],
  [/〕/g, ')'],
  [/(?<=[ァ-ヶ]) (?=[ーァィゥェォャュョッン])/g, ''],
];

const AS_A_SIZE: Rewrites = [
  [/ ?(あた|当た?)り.*|^朝食 \/ |^(店内|持ち帰り)・|(標準|約|平均重量)(?=\d)/g, ''],
  [/^(公式の)?1提供分$|.*公式掲載単位.*|^一覧の.*/, ''],
  [/^(\d+貫)\/1皿$/, '$1'],
  [/^個装/, '1個'],
  [/包装\(?$|包装/, 'パック'],
  [/^M\(R\)/, 'M'],
  [/^(?:.*、)?ライス量「(.*)」$/, 'ライス$1'],
  [/^HOT[ ・]?/, 'ホット '],
  [/^(ICED|COLD)[ ・]?/, 'アイス '],
  [/(?<=[ ・])S(?=・|$)/, 'Short'],
  [/(?<=[ ・])T(?=・|$)/, 'Tall'],
  [/(?<=[ ・])G(?=・|$)/, 'Grande'],
];

/** The column also holds the headings of a menu, such as ドリンク. */
const SIZE =
  /^(\d|[SML]$|[小並中大特]$|[温冷][ ・]|ミニ$|メガ$|単品|セット|ホット( |$)|アイス( |$)|ライス普通|レギュラー|シングル|ダブル|トリプル|白米|国産米)|盛$|サイズ$|ご飯|^(もち麦)?ごはん|Short|Tall|Grande|Venti|うどんのみ/;

/** A dish of one airport's branch must not replace the chain's own. */
const OUTLET = /^(?!通常店)[^;/。]{1,16}?(店舗?|限定|以外)(?=メニュー|;|$)/;

function tagOf({ name, servingText, remarks }: LabelRow): string {
  const tag =
    /^サラダ$|^持ち帰り/.exec(servingText)?.[0].replace('持ち帰り', 'テイクアウト') ??
    OUTLET.exec(remarks)?.[0];
  return tag && !/店\)|限定|以外|沖縄/.test(name) && !name.includes(tag) ? `(${tag})` : '';
}

/** A chain's or a store's row, as its brand sheet would have it. */
export function menuRowOf(row: LabelRow): MenuRow {
  const { brand, figures, asOf, isDelisted } = row;
  const size = rewrite(row.servingText, AS_A_SIZE);

  return {
    brand,
    kind: brandNamed(brand).kind,
    market: 'jp',
    name: rewrite(row.name, WITHOUT_MARKS) + tagOf(row),
    size: row.basis === 'serving' ? (SIZE.test(size) ? size : '') : `${row.basis}あたり`,
    serving: figures,
    asOf,
    isDelisted,
  };
}

// Where in a query the words of an amount may stand.
import { lazy } from '../../text/lazy';
import { NUMBERED_NAME } from '../spelling/english';
import { PARTY } from '../spelling/own-share';
import { countOf, NUMBER_FIRST, UNIT, UNIT_FIRST, VESSEL, type Count } from './counts';
import { DIGITS, NUMERAL, valueOf } from './numerals';
import { SIZE, sizeOf, type Size } from './sizes';
import { wordTable } from './word-table';

/** One thing that was said of the amount. */
export type Term = { text: string } & (
  | { size: Size | null }
  | (Count & {
      /** Of a number with no unit: whether it stood before the words, after them or joined to them. */
      place?: 'before' | 'after' | 'joined';
      /** It may not apply, as when each of three people had a pizza of their own. */
      isUnsure?: true;
    })
);

const vagueWords = wordTable({
  little: '少し|すこし|ちょっと|少量|適[量宜]|お好みで?|a (?:little bit|little|bit|touch|hint)',
  most: '(?:少し|ちょっと)?残(?:す|した)|ほとんど|most',
  few: '[数何](?:[個枚本粒杯口貫皿]|切れ)か?|(?:a )?few|several',
  much: 'たくさん|たっぷり|大量|[食飲][べみ]放題|お(?:かわ|代わ)り(?:した)?|lots|a lot|plenty',
});
const VAGUE_PORTIONS = { little: 0.5, most: 0.8, few: 1, much: 2 };

const sized = (text: string): Term => ({ text, size: sizeOf(text) });
const counted = (text: string): Term => ({ text, ...countOf(text) });
const half = (text: string): Term => ({ text, quantity: 0.5, unit: 'share' });
const all = (text: string): Term => ({ text, quantity: 1, unit: 'share' });
const pinch = (text: string): Term => ({ text, quantity: 0.5, unit: 'pinch' });

const ofParty = (text: string): Term => ({
  text,
  quantity: 1 / valueOf(text.charAt(0)),
  unit: 'share',
  isUnsure: true,
});

function vague(text: string): Term {
  return { text, quantity: VAGUE_PORTIONS[vagueWords.nameOf(text) ?? 'few'], unit: 'vague' };
}

const inOtherMeasure = (text: string): Term => ({ ...countOf(text), text, unit: 'vague' });

const bare =
  (place: 'before' | 'after' | 'joined') =>
  (text: string): Term => {
    const quantity = valueOf(text);
    return quantity < 1
      ? { text, quantity, unit: 'share' }
      : { text, quantity, unit: 'any', place };
  };

const JAPANESE = '[ぁ-ヿ一-鿿]';

/** Only Japanese runs into an amount without a space, so B12, R-1 and "ham" stay whole. */
const BREAK = `(?: |(?<=${JAPANESE}))`;

/** A size may come between: ポテトM2個. */
const BEFORE_NUMBER = `(?:${BREAK}|(?<=[a-z%])(?=\\d+${JAPANESE}))`;

/** Not the 中 of 最中, nor the トール of ドトール. */
const BEFORE_SIZE = `(?<!(?:^| )[ァ-ヶ])(?: |(?<=[ぁ-ヿ丼飯麺汁卵個本枚杯食])|(?<=${JAPANESE})(?![大中小]$))`;

/** As in "short ribs", "double cheeseburger" and ミニ トマト. */
const STARTS_NAMES = 'short|mini |mega|double(?! espresso| whisk)|child|ショート|ミニ|メガ|ダブル';
const SIZE_BEFORE_WORD = `(?!${STARTS_NAMES})${SIZE}`;

const atEnd = (before: string, words: string) => `${before}(${words})[でを]?$`;
const atStart = (words: string, after = ' (?:of )?(?:an? |the )?') =>
  `^(?!${NUMBERED_NAME})(${words})${after}`;
const between = (words: string) => ` (${words})(?= )`;

/** These describe a cup or a slice. Any other word before one may be a food, and so stays. */
const OF_UNIT = [
  'the|my|one|nice|good|great|generous|hearty|modest|decent|little|full|whole|entire|heap(?:ed|ing)|level',
  'hot|warm|cold|cool|ice|icy|chilled|frosty|steaming|piping|refreshing|fresh|juicy|tasty|delicious|quick',
  'thin|thick|extra|very|normal|usual|typical|average|single|individual|serving|serve|sized?|snack',
  'second|equal(?:ly)?|fast|food|restaurant|style|prepared|prepackaged|dry|toasted|crusty|crispy',
  'school|microwav(?:e|able)|movie|theater|plastic|paper|glass|drink|dipping',
].join('|');

/** The first "of", with no other food's amount or joining word before it. */
const FIRST_OF = "^(?:(?!(?:and?|a|with|of|plus|then) )[a-z'-]+ ){1,5}of (?:an? |the )?";

const COUNT = `${UNIT_FIRST}|${NUMBER_FIRST}`;

/** "2 fingers of" is a measure that is not known, but "a leg of lamb" is a food. */
const OTHER_MEASURE = `${DIGITS} (?!(?:${UNIT}|cream|leg|breast|loin|shoulder|heart|half)s? )[a-z]+`;

/** ルー半分 and 麺2倍 change a part of the dish by an amount that no recipe here can tell. */
const OF_OTHER_PART =
  '(?:ルー|ルウ|具|おかず|衣|(?<=丼 )(?:カツ|肉))[はを]?(?:半分|少な[め目]|多[め目]|大盛り?)|(?:ルー|具|肉|麺|ご飯|ごはん|ライス)(?:[\\d.]+倍|増量)';

/** Quick tests, which spare most queries the compiling and trying of the long patterns. */
const HAS = { numeral: new RegExp(NUMERAL), no: /の/, of: / of /i, space: / / };

type Place = [pattern: string, read: (text: string) => Term, needs?: RegExp];

/** Tried in this order. The one group of each is the term, and all that it matches is taken off. */
const PLACES: readonly Place[] = [
  [atEnd('[ の]', OF_OTHER_PART), vague],
  // ワンカップ1本 is no cup of anything, and 出前一丁 no block.
  [atEnd(`${BEFORE_NUMBER}(?<!出前)(?!カップ.*[本個つ])`, COUNT), counted, HAS.numeral],
  [atEnd(BREAK, '半分|はんぶん|半量|ハーフ(?:サイズ)?|(?<!(?:and|&) )half'), half],
  [atEnd(BREAK, '丸ごと|まるごと|全部'), all],
  [atEnd(BREAK, PARTY), ofParty],
  [atEnd(BREAK, '少々|数滴'), pinch],
  [atEnd(BREAK, vagueWords.pattern), vague],
  [atEnd(`${BREAK}(?![a-z]|カップ|丼|どんぶり)`, VESSEL), counted],
  [atEnd(BEFORE_SIZE, SIZE), sized],
  [atEnd(` (?!${NUMBERED_NAME})`, DIGITS), bare('after'), HAS.numeral],
  // Nobody eats 4.2 of anything, so that of 特濃4.2 stays in the name. So does the 0 of 脂肪0.
  [
    atEnd(`(?<=${JAPANESE})(?![1-9]\\.[^5]$|(?<=脂肪|糖質)0$)`, DIGITS),
    bare('joined'),
    HAS.numeral,
  ],
  [
    atEnd(BREAK, `${DIGITS}(?![辛年]|.*[とやに])(?:${JAPANESE}{1,3}|(?<= \\d)[ァ-ー]{4,5})`),
    vague,
    HAS.numeral,
  ],

  [atStart(COUNT), counted, HAS.numeral],
  [
    atStart(`${COUNT}|${SIZE}`, 'の(?!り(?!んご))'),
    (text) => (sizeOf(text) ? sized(text) : counted(text)),
    HAS.no,
  ],
  [atStart('\\d/\\d+', 'の'), bare('before')],
  [atStart('半分|ハーフ(?:サイズ)?', 'の'), half],
  [
    atStart(
      '半|ハーフ',
      '(?=ライス|チャーハン|炒飯|ラーメン|カレー|ご飯|ごはん|うどん|そば|ベーコン)',
    ),
    half,
  ],
  [atStart('[大中小]', '(?=ライス|ご飯|ごはん)'), sized],
  [atStart(vagueWords.pattern, '(?:の| (?:of )?)'), vague],
  [atStart(OTHER_MEASURE, ' of (?:an? |the )?'), inOtherMeasure, HAS.of],
  [atStart(DIGITS), bare('before'), HAS.numeral],
  [atStart(SIZE_BEFORE_WORD), sized, HAS.space],
  [atStart('whole|entire', ' (?!milk|wheat|grain|meal|food)'), all],
  // "Single serving bag of", and the "slices" of "2 large slices pizza".
  [
    `(?<=^| )(?:(?:${OF_UNIT}|${SIZE})[ -]){0,4}(?=[a-z]{3})(${UNIT}) of (?:an? |the )?(?<=${FIRST_OF})`,
    counted,
    HAS.of,
  ],
  [atStart(`${UNIT}(?<=[a-z]{3}s)`, ' '), counted, HAS.space],
  // 150gごはん, 8枚切り食パン, 大盛り牛丼 and 小さいおにぎり, but not 大根 or 三つ葉.
  [atStart(`(?=\\d|.盛|.枚切|特大|[大小][きさ])${SIZE}`, `(?![切り盛])(?=${JAPANESE})`), sized],
  [
    atStart(`${DIGITS}(?:k?g|ml|グラム|ポンド|[個枚杯本])`, `(?![切入])(?=${JAPANESE})`),
    counted,
    HAS.numeral,
  ],

  [`${BREAK}(?=\\d|[大小]さじ|(?<= )[半一二三])(${COUNT})(?: of)?(?= )`, counted, HAS.numeral],
  // The amount of ご飯200gのカレー is of only a part of the food.
  [`(?<=${JAPANESE})((?=\\d)${NUMBER_FIRST}|半分)(?=の.)`, vague, HAS.no],
  [between(`(?!regular|big)${SIZE_BEFORE_WORD}`), sized, HAS.space],
];

const places = PLACES.map(([source, read, needs]) => ({
  pattern: lazy(() => new RegExp(source, 'i')),
  read,
  needs,
}));

/** What joined the term to the words: ピザの半分, 卵を2個. Not the end of 煮もの or きはだ. */
const PARTICLE = /(?:を|(?<!も)の|(?<![ぁ-ゖ])は|(?<=ん)は|(?<![もいゃかきひ]|がん)も)$/;

/** One term of the text's amount, and the text without it. */
export function takeOffTerm(text: string): { term: Term; rest: string } | null {
  for (const { pattern, read, needs } of places) {
    const match = needs?.test(text) === false ? null : pattern().exec(text);
    if (!match) continue;

    const [whole, typed = ''] = match;
    const rest = (text.slice(0, match.index) + text.slice(match.index + whole.length)).trim();
    return { term: read(typed), rest: text.startsWith(rest) ? rest.replace(PARTICLE, '') : rest };
  }
  return null;
}

const countAlone = lazy(() => new RegExp(`^(?:${COUNT}|${DIGITS}|半分)?$`, 'i'));

export const namesNothing = (text: string) => countAlone().test(text);

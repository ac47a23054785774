// A Japanese text as the runs of words that its punctuation and verbs set apart.
import { respell, type Respelling } from '../../amounts/spelling/respelling';
import { splitAmount } from '../../amounts/typed-amount';
import { oneOf } from '../../search/words/dictionary';
import { lazy } from '../../text/lazy';
import { withVarietiesNamed } from './assortments';
import { withoutHeadings } from './headings';
import { withoutRemarks } from './remarks';
import words from './words.json';

/** Stands for any food, to ask whether some words are only an amount. */
const ANY_FOOD = '品';

export const isOnlyAmount = (text: string) => splitAmount(`${ANY_FOOD} ${text}`).words === ANY_FOOD;

const nameIn = (text: string) => withoutRemarks(splitAmount(text).words);

const rewrites = lazy((): Respelling[] => {
  const ending = oneOf(words.verbEndings);
  const putting = oneOf(words.puttingVerbs);

  return [
    // A recipe's headings, marks and footnotes. An amount may follow the footnote.
    [
      /【[^【】]*】|\[[^[\]]*\]|<[^<>]*>|〈[^〈〉]*〉|《[^《》]*》|^ *(?:\([A-Z]\)|[A-Z][ .:](?=[^ -~])|[・*]|-(?!\d+ ?[^ -~])|\d\. )/gm,
      ' ',
    ],
    [/(?<=^|\s)\d[.)](?=[^ -~])/g, ';'],
    [/二、?三(?=[個枚本杯粒切口])/g, '2~3'],
    // Where a food came from: 母の作った肉じゃが, ファミマで買ったおにぎり.
    [
      /(?:[^;、。と\s]{1,4}[のがに](?:作っ(?:てくれ)?|もらっ|くれ)|(?<=で)買っ(?:てき)?)た(?=[^;、。のけよ\s])/g,
      '',
    ],
    [/を(水|お湯|ソーダ|炭酸)(?:割り?)?で(?:割っ[てた])?/g, ' $1割り '],
    [/[●○◎◯■□◆◇▲△★☆「」『』"“”]|※\S*/g, ' '],
    [
      new RegExp(
        `[をも]? ?${oneOf(words.verbs)}${ending}(?!な[いか])|(?:(?<!ルー|ルウ|[具麺頭]|おかず|アタマ|ネタ)だけ|を?完食|を?トッピング|を?追加)(?=$|[、。\\s])`,
        'g',
      ),
      ';',
    ],
    [
      new RegExp(
        `(?:[をも]|(?<=[gl個杯枚本分し\\d]))${putting}(?:${ending}|(?<!\\dかけ)(?=$|[、。;]))|(?<!ふり|[っ\\d])${putting}(?:[たて]|ました)(?![ぁ-ゖ])(?<=に.{3,16})`,
        'g',
      ),
      ';',
    ],
    [new RegExp(`${oneOf(words.joiners)}|(?<![ぁ-ゖ])あと(?![ぁ-ゖ])`, 'g'), ';'],
    [new RegExp(`を?${oneOf(words.company)}と(?=半分)`, 'g'), ' '],
    // How many shared it is not said, so two is the guess that is asked about.
    [
      new RegExp(
        `(?<=^|[;、。\\n])([^;、。\\n]*?)を?${oneOf(words.company)}と([^;、。\\n]*?)を?(?:シェア(?:し[たて])?|分け[たて])`,
        'g',
      ),
      '2人で$1$2',
    ],
    [
      new RegExp(
        `(?<=^|[;、 ])(?:${oneOf(words.places)}で|${oneOf(words.company)}(?:\\d人)?と|\\d+時半?(?:ごろ|頃)?に)`,
        'g',
      ),
      '',
    ],
    // The two foods of a set are each logged.
    [/の(?:セット|ランチ|モーニング)(?=$|[;、。])(?<=と[^;、。]+)/g, ''],
    // The dish has its first helping, so only the further ones are added.
    [/(?<=メン|めん|麺) ?(?=替え?玉)/g, ';'],
    [
      /(?<=定食|セット|膳)[、 ので]*(ご飯|ごはん|ライス|味噌汁|みそ汁)[をは]?([\d一二三][回杯])?お(?:かわ|代わ)り(?:した)?/g,
      ';$1$2',
    ],
    // A lunch box that lists its rice lists all that was in it.
    [/(?<=^|[;、。 と])お?弁当 ?\(((?:ご飯|ごはん)[^()]*、[^()]+)\)(?=$|[;、。と])/g, '$1'],
    // What a food was made into is not eaten besides.
    [
      /(?<=^|[;、。 と])(?:卵|たまご|玉子) ?(\d[個つ])[ でをの](目玉焼き|[卵玉]子?焼き|ゆで卵|オムレツ|スクランブルエッグ)(?! ?\d)/g,
      '$2$1',
    ],
    [/食パン ?((?:\d枚切り? ?)?\d枚)[ でをの]トースト(?:し[てた])?(?! ?\d)/g, 'トースト $1'],
    // Left as they are, these would be taken for the name of some shop or variety.
    [/(?<![A-Za-z])W(?=チーズ|バーガー)/g, 'ダブル'],
    [/(?:果汁)?100% ?の?(?=[^\s;、。と]{2,8}ジュース)/g, ''],
    [/7プレミアムの? ?/g, 'セブン '],
    // By the glass, 生 is beer, and does not say that the food before it was raw.
    [/(?<=[;、。とで ])生(?= ?[大中小]? ?[\d一二三]杯)/g, '生ビール '],
    // すき家で牛丼 names the shop, as すき家の牛丼 does.
    [/(?<=[^ぁ-ゖ茹 ])で(?=[^ すしもはんき])/g, ' '],
    [/(?<=(?:コーヒー|紅茶)に(?:砂糖と)?)(?:ミルク|牛乳)(?=$|[;と、。])/g, '牛乳 大さじ2'],
    [/ \d+(?:mm|ミリ)(?:厚|幅|角)さ?/g, ''],
    // Dictation runs an amount into the next food.
    [
      /(?<=[^\d ;、(](?:[\d.]+(?:g|ml|[本枚つ])|[\d.一二三四五六]+(?:グラム|[個杯皿]|切れ|パック|人前)))(?![半切分入程弱強位前角缶瓶残中のとやにをでもはずだほ]|か\d|紙?パック|ペット|ボトル|[くぐ]らい)(?=[ぁ-ヿ一-鿿])/g,
      ' ',
    ],
  ];
});

/** Not inside brackets, a number or a name such as コカ・コーラ. */
const BETWEEN_CLAUSES =
  /(?:[;\n。!?+]|(?<!\d)[、,]|[、,](?!\d)|(?<![\dァ-ヿ])[・/]|\/(?=[ァ-ヿ])|[・/](?![\d ァ-ヿ]))(?![^()\n]*\))/;

const LOOSE_ENDS = /^\s*(?:[とや](?=[^ぁ-ゖ])|:)?\s*|(?:(?<![ぁ-ゖ])[とやに]|を)?\s*$/g;

/** 「ご飯、150g」 and 「ラーメン、汁は残した」 are each one clause. */
const continues = (earlier: string, clause: string) =>
  nameIn(`${earlier} ${clause}`) === nameIn(earlier);

const UNEATEN = /^[^ と]*(?:食べ|飲ま|食べて|飲んで)(?:ず|ない|なかった)$/;

const ifEaten = (clause: string) => (clause === '' || UNEATEN.test(nameIn(clause)) ? [] : [clause]);

/** Each is read only when it is asked for, so that a long text need not be read in one go. */
export function* clausesOf(text: string): Iterable<string> {
  const plain = rewrites().reduce(respell, text);
  let earlier = '';

  for (const written of withVarietiesNamed(withoutHeadings(plain)).split(BETWEEN_CLAUSES)) {
    const clause = written.replace(/\s+/g, ' ').replace(LOOSE_ENDS, '');
    if (!/[\p{L}\d]/u.test(clause)) continue;

    if (earlier && continues(earlier, clause)) {
      earlier += ` ${clause}`;
    } else {
      yield* ifEaten(earlier);
      earlier = clause;
    }
  }
  yield* ifEaten(earlier);
}

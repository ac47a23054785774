// The table gives only 100 g, and recipes count its foods. These are typical weights of the edible
// part, model-written, under a word of the row's name.
import type { Localized } from '../../../src/core/text/language';

const RAW = / 生$/;
const DRY = / (乾|素干し|蒸し干し)$/;

const MEASURES: [label: Localized, state: RegExp, gramsByWord: Record<string, number>][] = [
  [
    { ja: '1尾', en: '1 fish' },
    /(?<!(内臓|きも|かずのこ|しらこ|たらこ)) 生$/,
    {
      あまご: 50,
      あまだい: 200,
      あゆ: 40,
      いさき: 150,
      いとよりだい: 200,
      いぼだい: 70,
      いわな: 55,
      うるめいわし: 55,
      えそ: 170,
      かたくちいわし: 8,
      かつお: 1500,
      かます: 90,
      かわはぎ: 70,
      きす: 25,
      きだい: 130,
      きびなご: 6,
      くるまえび: 18,
      こい: 600,
      このしろ: 75,
      ごまさば: 280,
      さより: 45,
      しばえび: 5,
      すけとうだら: 300,
      ちだい: 200,
      どじょう: 8,
      とびうお: 140,
      にじます: 80,
      にしん: 130,
      はぜ: 15,
      はたはた: 35,
      はも: 350,
      ふな: 100,
      ブラックタイガー: 20,
      まるあじ: 80,
      やまめ: 50,
    },
  ],
  [
    { ja: '1杯', en: '1 whole' },
    RAW,
    { するめいか: 200, やりいか: 130, けんさきいか: 160, こういか: 200, がざみ: 90, いいだこ: 35 },
  ],
  [
    { ja: '1本', en: '1 stalk' },
    RAW,
    {
      あさつき: 5,
      うど: 170,
      やまうど: 130,
      九条ねぎ: 30,
      わけぎ: 20,
      たけのこ: 400,
      しろうり: 200,
      へちま: 220,
      生ずいき: 100,
      きんとき: 170,
      じねんじょ: 400,
      さやいんげん: 7,
      オクラ: 8,
      アスパラガス: 18,
      ふき: 60,
      万願寺とうがらし: 25,
    },
  ],
  [
    { ja: '1束', en: '1 bunch' },
    RAW,
    {
      あさつき: 40,
      九条ねぎ: 150,
      わけぎ: 130,
      黄にら: 50,
      からしな: 200,
      たかな: 300,
      つるむらさき: 200,
      のざわな: 400,
      みぶな: 200,
      あしたば: 150,
      なばな: 180,
      わらび: 150,
    },
  ],
  [
    { ja: '1個', en: '1 piece' },
    RAW,
    {
      ゆりね: 80,
      くわい: 18,
      ふきのとう: 10,
      たらのめ: 8,
      やつがしら: 400,
      はやとうり: 250,
      ほたてがい: 100,
      新しょうが: 70,
    },
  ],
  [
    { ja: '1カップ', en: '1 cup' },
    DRY,
    {
      青大豆: 150,
      黒大豆: 150,
      ささげ: 160,
      いんげんまめ: 160,
      えんどう: 160,
      そらまめ: 130,
      らっかせい: 120,
    },
  ],
  [{ ja: '10cm', en: '10 cm' }, DRY, { りしりこんぶ: 5, みついしこんぶ: 4, ながこんぶ: 4 }],
  [{ ja: '1本', en: '1 whole' }, / ゆで$/, { たけのこ: 280 }],
  [
    { ja: '1枚', en: '1 piece' },
    /./,
    { 車ふ: 8, したびらめ: 100, 凍みこんにゃく: 1, しゅうまいの皮: 3, いわのり: 10 },
  ],
  [{ ja: '1個', en: '1 piece' }, /./, { 牛脂: 10 }],
  [{ ja: '1切れ', en: '1 piece' }, /./, { なまり節: 70, 生ふ: 15 }],
];

/** The household measures of the row with this name. */
export function measuresOf(path: string) {
  const words = path.split(/[\s()[\]<>]+/);

  return MEASURES.flatMap(([label, state, gramsByWord]) => {
    const [grams] = words.flatMap((word) => gramsByWord[word] ?? []);
    return grams && state.test(path) ? [{ label, grams }] : [];
  });
}

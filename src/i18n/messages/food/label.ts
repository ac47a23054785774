import { defineMessages } from '../../define-messages';

export const label = defineMessages({
  en: {
    paste: 'Paste a label’s text',
    text: 'Label’s text',
    hint: 'Copy the nutrition label with your phone’s camera and paste it here, or type 200kcal P15 F8 C12.',
    noFigures: 'No figures were found in this text.',
    filled: 'Filled in below. Check the figures against the label.',
    noBasis: 'The text does not say what amount they are for.',
    workings: {
      range: 'A range was taken at its middle.',
      sodium: 'Salt was worked out from sodium.',
      carbParts: 'Carbs are net carbs plus fibre.',
    },
    otherWeight: (grams: string) => `The portion says ${grams} g`,
    doubtTitle: 'Are these figures right?',
    doubts: {
      tooDense:
        'A portion of that weight cannot hold so much. They may be for 100 g, or for the whole pack.',
      energyAtOdds:
        'The calories do not match the protein, fat and carbs. That is usual only for alcohol.',
      carbParts: 'Net carbs and fibre add up to more than the carbs.',
      tooSalty: 'That is a great deal of salt. It may be the sodium, in mg.',
    },
    saveAnyway: 'Save as they are',
    checkAgain: 'Check them',
    correct: 'Correct from the label',
    correctHint:
      'Your figures are used from now on, also for its barcode. Past entries stay as they are.',
    revert: {
      title: 'Delete your figures?',
      body: 'The published figures will be used again.',
    },
  },
  ja: {
    paste: '成分表示を貼り付ける',
    text: '栄養成分表示のテキスト',
    hint: 'カメラで栄養成分表示の文字をコピーして貼り付けます。「200kcal P15 F8 C12」と入力してもかまいません。',
    noFigures: '栄養成分の数値が見つかりませんでした。',
    filled: '下の欄に入力しました。パッケージと見比べてください。',
    noBasis: 'どの分量あたりの値かは読み取れませんでした。',
    workings: {
      range: '幅のある値は中間の値にしました。',
      sodium: '塩分はナトリウムから換算しました。',
      carbParts: '炭水化物は糖質と食物繊維の合計です。',
    },
    otherWeight: (grams) => `分量の欄は${grams} gになっています`,
    doubtTitle: 'この数値で合っていますか？',
    doubts: {
      tooDense: '重さに対して数値が大きすぎます。100 gあたりや、1袋あたりの値かもしれません。',
      energyAtOdds:
        'カロリーが、たんぱく質・脂質・炭水化物の量と合いません。お酒の場合は問題ありません。',
      carbParts: '糖質と食物繊維の合計が、炭水化物より多くなっています。',
      tooSalty: '塩分がとても多くなっています。ナトリウム（mg）の値かもしれません。',
    },
    saveAnyway: 'このまま保存',
    checkAgain: '見直す',
    correct: '成分表示に合わせて直す',
    correctHint:
      '次からは、検索でもバーコードでもこの数値を使います。これまでの記録は変わりません。',
    revert: {
      title: '直した数値を削除しますか？',
      body: '出典の数値に戻ります。',
    },
  },
});

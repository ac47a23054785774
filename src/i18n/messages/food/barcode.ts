import { defineMessages } from '../../define-messages';

export const barcode = defineMessages({
  en: {
    scan: 'Scan a barcode',
    aim: 'Hold the barcode inside the frame',
    torchOn: 'Turn the light on',
    torchOff: 'Turn the light off',
    noCamera: 'I can’t use a camera here. Type the number instead.',
    denied: 'Allow camera access to scan, or type the number instead.',
    number: 'Barcode number',
    numberHint: 'The 8, 12 or 13 digits under the bars',
    invalid: 'That is not a barcode’s number. Check the 8, 12 or 13 digits under the bars.',
    find: 'Find this number',
    unknown: {
      title: 'Which food has this barcode?',
      body: 'Log it below or add it as new, and it will be recognised from now on.',
    },
    noFood: 'No food has this barcode yet',
    giveFood: 'Choose its food, or add it as new',
    newFood: 'New food',
    wrongFood: 'Not this food?',
  },
  ja: {
    scan: 'バーコードを読み取る',
    aim: 'バーコードを枠に合わせてください',
    torchOn: 'ライトをつける',
    torchOff: 'ライトを消す',
    noCamera: 'カメラが使えないみたい。\n番号を入力してね。',
    denied: 'カメラを許可すると読み取れるよ。番号の入力でもOK！',
    number: 'バーコードの番号',
    numberHint: 'バーコードの下にある8桁・12桁・13桁の数字',
    invalid:
      '番号が正しくないようです。バーコードの下の数字（8桁・12桁・13桁）を確認してください。',
    find: 'この番号でさがす',
    unknown: {
      title: 'どの食品のバーコードですか？',
      body: '下から選んで記録するか新しく登録すると、次回から読み取れます。',
    },
    noFood: '未登録のバーコードです',
    giveFood: '食品を選ぶか、新しく登録します',
    newFood: '新しく登録',
    wrongFood: '別の食品に変更',
  },
});

import fc from 'fast-check';
import { foldWords, soundOf } from '../../../src/core/search/words/fold';
import { readText } from '../../../src/core/search/words/readings';

const SEEDED = { seed: 20270107, numRuns: 500 };

const textOf = (letters) => fc.string({ unit: fc.constantFrom(...letters) });
const hiragana = textOf('あいうかがきぎしじちぢつづてではばぱらんゔぁぃぇゃょっー');
const anyText = fc.string({ unit: 'binary' });

const toKatakana = (text) =>
  text.replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + 0x60));

describe('folding', () => {
  test.each([
    ['らーめん', 'ラーメン', 'ﾗｰﾒﾝ', 'らあめん', 'ラ－メン', 'ら〜めん'],
    ['パン', 'ﾊﾟﾝ', 'パン'.normalize('NFD')],
    ['スパゲッティ', 'スパゲティ', 'スパゲティー', 'スパゲッティー'],
    ['ぎょうざ', 'ギョーザ'],
    ['バニラ', 'ヴァニラ', 'ｳﾞｧﾆﾗ'],
    ['ウインナー', 'ウィンナー'],
    ['チヂミ', 'チジミ'],
    ['Café au lait', 'CAFE-AU-LAIT', 'ｃａｆｅ　ａｕ　ｌａｉｔ'],
    ['egg tomato cherry peach', 'eggs, tomatoes, cherries & peaches'],
  ])('gives every spelling of %s the same words', (first, ...others) => {
    for (const other of others) expect(foldWords(other)).toEqual(foldWords(first));
  });

  test.each([
    ['ビール', 'ビル'],
    ['カレー', 'かれい'],
    ['ナッツ', 'なつ'],
    ['パン', 'バン'],
  ])('keeps %s apart from %s', (one, other) => {
    expect(foldWords(one)).not.toEqual(foldWords(other));
  });

  test('divides at punctuation and where Latin meets Japanese', () => {
    expect(foldWords('6Pチーズ（塩・小）')).toEqual(['6p', 'ちいず', '塩', '小']);
  });

  test('treats katakana as hiragana', () => {
    const property = fc.property(hiragana, (text) => {
      expect(foldWords(toKatakana(text))).toEqual(foldWords(text));
    });
    fc.assert(property, SEEDED);
  });

  test('ignores the Unicode form', () => {
    const forms = fc.constantFrom('NFC', 'NFD', 'NFKC', 'NFKD');
    const property = fc.property(fc.oneof(anyText, hiragana), forms, (text, form) => {
      expect(foldWords(text.normalize(form))).toEqual(foldWords(text));
    });
    fc.assert(property, SEEDED);
  });

  test('folds each word without regard to its neighbours', () => {
    const word = fc.oneof(hiragana, fc.string());
    const property = fc.property(word, word, (one, other) => {
      expect(foldWords(`${one} ${other}`)).toEqual([...foldWords(one), ...foldWords(other)]);
    });
    fc.assert(property, SEEDED);
  });

  test('leaves only letters and digits', () => {
    const property = fc.property(fc.oneof(anyText, fc.string()), (text) =>
      foldWords(text).every((word) => /^[\p{L}\d]+$/u.test(word)),
    );
    fc.assert(property, SEEDED);
  });
});

test.each([
  ['アボカド', 'アボガド'],
  ['ゴーヤーチャンプルー', 'ゴーヤチャンプル'],
  ['モッツァレラ', 'モツアレラ'],
  ['ミルクティー', 'ミルクテイー'],
  ['ベーコン', 'ベイコン'],
  ['パエリア', 'パエリヤ'],
])('%s sounds like %s', (one, other) => {
  expect(foldWords(one).map(soundOf)).toEqual(foldWords(other).map(soundOf));
});

describe('the food lexicon', () => {
  test('prefers the longest word', () => {
    expect(readText('豚汁')).toEqual(['とんじる', 'ぶたじる']);
    expect(readText('豚丼')).toEqual(['ぶたどん']);
  });

  test('leaves what it does not know', () => {
    expect(readText('謎の牛丼')).toEqual(['謎のぎゅうどん']);
  });

  test('does not multiply readings without end', () => {
    expect(readText('鮭'.repeat(40))).toHaveLength(6);
  });
});

import { highlight, snippet } from '../../../src/core/past/highlight';
import { meaningsOf } from '../../../src/core/past/terms';

const termsOf = (query) => meaningsOf(query, []).next().value;

test.each([
  ['からあげ', '鶏の[唐揚げ]定食'],
  ['らーめん', '「味噌[ラーメン]」と[ﾗｰﾒﾝ]'],
  ['はんばーぐ', 'ﾁｰｽﾞ[ﾊﾝﾊﾞｰｸﾞ]ｾｯﾄ'],
  ['ばにら', '[ヴァニラ]アイス'],
  ['cafe tea', '👨‍👩‍👧 Eggs and [tea], at the [Café] instead'],
  ['100%', '果汁[１００％]ジュース'],
])('%s is marked in the original text: %s', (query, marked) => {
  const parts = highlight(marked.replace(/[[\]]/g, ''), termsOf(query));

  expect(parts.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('')).toBe(marked);
});

test('a snippet starts just before the match, wherever in a memo that is', () => {
  const text = `${'あ'.repeat(1500)}プリン${'ん'.repeat(400)}`;

  expect(snippet(text, termsOf('ぷりん'))).toMatch(/^…あ{12}プリンん{65}…$/);
});

test.each([0, 190, 195, 200, 205, 1500])(
  'a snippet has the words around a match that is %i letters into a memo of sentences',
  (length) => {
    const [before, after] = ['よく寝た。'.repeat(length / 5), '。また歩く'.repeat(90)];

    expect(snippet(`${before}プリン${after}`, termsOf('ぷりん'))).toBe(
      `${before && '…'}${before.slice(-12)}プリン${after}`.slice(0, before ? 81 : 80) + '…',
    );
    expect(snippet(`${before}プリン${after}`, termsOf('プリン。また'))).toContain('プリン。また');
  },
);

test('a snippet is one line, and starts at a word', () => {
  const text = 'We walked for miles and then\n\nshared a pudding';

  expect(snippet(text, termsOf('pudding'))).toBe('…shared a pudding');
});

import { measuresOf } from '../../catalogue/sources/mext/measures';

test.each([
  ['<魚類> はたはた 生', ['1尾 35']],
  ['(ねぎ類) 九条ねぎ 葉 生', ['1本 30', '1束 150']],
  ['<魚類> にしん かずのこ 生', []],
  ['ささげ 全粒 ゆで', []],
])('%s is measured as %j', (path, measures) => {
  expect(measuresOf(path).map(({ label, grams }) => `${label.ja} ${grams}`)).toEqual(measures);
});

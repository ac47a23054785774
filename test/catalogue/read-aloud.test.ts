import { glosser } from '../../catalogue/names/gloss';
import { loadReadAloud } from '../../catalogue/names/read-aloud';
import { foldWords } from '../../src/core/search/words/fold';

let readAloud;
beforeAll(async () => {
  readAloud = await loadReadAloud();
}, 30_000);

test.each([
  ['牛丼', 'ぎゅうどん'],
  ['唐揚げ', 'からあげ'],
  ['麻婆豆腐', 'まーぼーどうふ'],
  ['大海老天', 'おおえびてん'],
  ['旨辛温玉うどん', 'うまからおんたまうどん'],
  ['金ごまと十勝の小魚', 'きんごまととかちのこざかな'],
  ['北海道産帆立の直火焼', 'ほっかいどうさんほたてのじかびやき'],
])('%s is read %s', (name, reading) => {
  expect(foldWords(readAloud(name)[0])).toEqual(foldWords(reading));
});

test.each([
  ['チーズ牛丼（大盛）', 'Cheese beef bowl (large)'],
  ['えびとチーズのグラタン', 'Shrimp & cheese gratin'],
  ['じゃがりこ うすしお味', 'Jagariko lightly salted flavour'],
  ['ほのかに香るレモンパン', 'Honokani fragrant lemon bread'],
  ['氷をまとった白桃バー', 'Koori matotta peach bar'],
  ['ビューティープライム', 'Beauty prime'],
  ['ジャパンファミリーピザ', 'Japan family pizza'],
])('%s is glossed %s', (name, gloss) => {
  expect(glosser(readAloud)(name)).toBe(gloss);
});

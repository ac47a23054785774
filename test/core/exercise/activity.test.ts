import { listActivities } from '../../../src/core/exercise/activity';
import { searchActivities } from '../../../src/core/exercise/search-activities';

const choices = { custom: [{ id: 1, name: 'けん玉', met: 2 }], hiddenIds: [] };

test.each([
  ['ja', '筋トレ', '筋トレ（ウエイト）'],
  ['ja', 'うぉーきんぐ', 'ウォーキング'],
  ['ja', 'ｳｫｰｷﾝｸﾞ', 'ウォーキング'],
  ['ja', 'さんぽ', '散歩'],
  ['ja', 'たっきゅう', '卓球'],
  ['ja', 'ケン玉', 'けん玉'],
  ['ja', '歩く', 'ウォーキング'],
  ['en', 'walk', 'Walking'],
  ['en', 'ping pong', 'Table tennis'],
  ['en', '卓球', 'Table tennis'],
])('in %s, %s finds %s first', (language, query, name) => {
  expect(searchActivities(listActivities(choices, language), query)[0].name).toBe(name);
});

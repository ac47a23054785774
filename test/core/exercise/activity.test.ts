import { listActivities } from '../../../src/core/exercise/activity';
import { splitDuration } from '../../../src/core/exercise/duration';
import { prepareSearch, searchActivities } from '../../../src/core/exercise/search-activities';

const choices = { custom: [{ id: 1, name: 'けん玉', met: 2 }], hiddenIds: [] };

test.each([
  ['ja', '筋トレ', '筋トレ（ウエイト）'],
  ['ja', 'うぉーきんぐ', 'ウォーキング'],
  ['ja', 'ｳｫｰｷﾝｸﾞ', 'ウォーキング'],
  ['ja', 'さんぽ', '散歩'],
  ['ja', 'たっきゅう', '卓球'],
  ['ja', 'ケン玉', 'けん玉'],
  ['ja', '歩く', 'ウォーキング'],
  ['ja', 'スイミング', '水泳（のんびり）'],
  ['ja', 'ウォーキング 30分', 'ウォーキング'],
  ['ja', 'ベンチプレス', '筋トレ（ウエイト）'],
  ['ja', '朝ヨガ', 'ヨガ'],
  ['ja', '公園でジョギングした', 'ジョギング'],
  ['ja', 'ランニング 5km', 'ランニング'],
  ['en', 'bench press', 'Weight training'],
  ['en', 'morning yoga for 20 min', 'Yoga'],
  ['en', 'walk', 'Walking'],
  ['en', 'ping pong', 'Table tennis'],
  ['en', '卓球', 'Table tennis'],
])('in %s, %s finds %s first', (language, query, name) => {
  expect(searchActivities(listActivities(choices, language), query)[0].name).toBe(name);
});

test('スイミング finds each stroke', () => {
  expect(searchActivities(listActivities(choices, 'ja'), 'スイミング')).toHaveLength(6);
});

test.each([
  ['ウォーキング 30分', 'ウォーキング', 30],
  ['散歩を４５分間', '散歩', 45],
  ['テニス1時間半', 'テニス', 90],
  ['1時間15分のヨガ', 'ヨガ', 75],
  ['1.5 hours of Tennis', 'Tennis', 90],
  ['run 1h 10min', 'run', 70],
  ['キロ6分', 'キロ6分', null],
  ['18 holes', '18 holes', null],
  ['Running (10 km/h)', 'Running (10 km/h)', null],
])('%s is %s for %s minutes', (query, words, minutes) => {
  expect(splitDuration(query)).toEqual({ words, minutes });
});

test('preparing the search pauses after each activity, and leaves a keystroke nothing to fold', async () => {
  let reads = 0;
  const activities = listActivities(choices, 'ja').map((activity) =>
    Object.defineProperty({ ...activity }, 'keywords', {
      get() {
        reads += 1;
        return activity.keywords;
      },
    }),
  );
  const onProgress = jest.fn(async () => undefined);

  await prepareSearch(activities, onProgress);
  expect(onProgress).toHaveBeenCalledTimes(activities.length);

  reads = 0;
  expect(searchActivities(activities, '朝ヨガ')[0].name).toBe('ヨガ');
  expect(reads).toBe(0);
});

import { stepsIn } from '../../../src/core/measures/typed-steps';

test.each([
  ['8000歩', 8000],
  ['８，０００歩', 8000],
  ['8000 歩', 8000],
  ['8000ぽ', 8000],
  ['１万歩', 10_000],
  ['一万歩', 10_000],
  ['1.2万歩', 12_000],
  ['1万2千歩', 12_000],
  ['1万2000歩', 12_000],
  ['1万2,500歩', 12_500],
  ['八千五百歩', 8500],
  ['千歩', 1000],
  ['8000歩歩いた', 8000],
  ['散歩 6500歩', 6500],
  ['ウォーキング30分 4000歩', 4000],
  ['8000歩くらい', 8000],
  ['歩数 7200', 7200],
  ['8,000 steps', 8000],
  ['8.000 Steps', 8000],
  ['10 000 steps', 10_000],
  ['10k steps', 10_000],
  ['8.5k steps', 8500],
  ['walked 12345 steps today', 12_345],
  ['steps: 9000', 9000],
  ['9000 step', 9000],
  ['歩数', null],
  ['万歩計', null],
  ['steps', null],
  ['pedometer', null],
])('%s is about steps: %s', (query, count) => {
  expect(stepsIn(query)).toEqual({ count });
});

test.each([
  '',
  '散歩',
  '歩く',
  '30分歩く',
  '2駅歩いた',
  '競歩',
  'step aerobics',
  'step 30',
  '8000',
])('"%s" is not', (query) => {
  expect(stepsIn(query)).toBeNull();
});

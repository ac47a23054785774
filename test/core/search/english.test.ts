import { homeMarket } from '../../../src/core/foods/market';
import glossary from '../../../src/core/search/meanings/glossary.json';
import informal from '../../../src/core/search/meanings/informal-english.json';
import { interpret } from '../../../src/core/search/meanings/query';
import { foldWords } from '../../../src/core/search/words/fold';

test.each([
  ['en', 'Asia/Tokyo', 'jp'],
  ['en', 'America/Los_Angeles', 'us'],
  ['ja', 'America/Los_Angeles', 'jp'],
])('the market of a user of %s in %s is %s', (language, zone, market) => {
  setTimeZone(zone);

  expect(homeMarket(language, new Date())).toBe(market);
});

test("the dictionaries' words are folded, as a query's are", () => {
  const words = Object.keys({ ...glossary, ...informal });

  expect(words.flatMap(foldWords)).toEqual(words);
});

test.each([
  ['pbj', 'peanut butter and jelly sandwich'],
  ['PB&J', 'peanut butter and jelly sandwich'],
  ['pulled pork sandwich', 'barbecue pork sandwich'],
  ['2 jacket potatoes', 'baked potato'],
])('%s also means %s', (query, meaning) => {
  expect(interpret(query).map(({ text }) => text)).toContain(meaning);
});

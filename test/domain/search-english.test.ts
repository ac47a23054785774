import { foldWords } from '../../src/domain/search/fold';
import glossary from '../../src/domain/search/glossary.json';
import informal from '../../src/domain/search/informal-english.json';
import { homeMarket } from '../../src/domain/search/market';
import { interpret } from '../../src/domain/search/query';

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

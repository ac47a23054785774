import { foldWords } from '../../src/domain/search/fold';
import glossary from '../../src/domain/search/glossary.json';
import { homeMarket } from '../../src/domain/search/market';

afterEach(() => setTimeZone('Asia/Tokyo'));

test.each([
  ['en', 'Asia/Tokyo', 'jp'],
  ['en', 'America/Los_Angeles', 'us'],
  ['ja', 'America/Los_Angeles', 'jp'],
])('the market of a user of %s in %s is %s', (language, zone, market) => {
  setTimeZone(zone);

  expect(homeMarket(language, new Date())).toBe(market);
});

test("the glossary's words are folded, as a query's are", () => {
  expect(Object.keys(glossary).flatMap(foldWords)).toEqual(Object.keys(glossary));
});

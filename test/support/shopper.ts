import { entryOf, helpingOf } from '../../src/core/entries/food-entry';
import { saveFoodEntries } from '../../src/core/entries/food-entry-store';
import { kcalOf } from '../../src/core/foods/serving';
import { readOffers } from '../../src/core/offers/offer-store';
import { catalogueFood } from './catalogue';
import { TODAY } from './examples';
import { pantryOf } from './pantry';

export const [CODE, OTHER_CODE] = ['4901234567894', '4901234567900'];

const BREAKFAST = { date: TODAY, periodId: 1, timeMin: 480 };

export const sized = (ja, kcal, rest = {}) => ({ label: { ja }, grams: null, kcal, ...rest });

export const brandOf = (ja, kind = 'maker', rest = {}) => ({
  kind,
  name: { ja },
  spellings: [],
  ...rest,
});

export const product = (id, name, portions, rest = {}) =>
  catalogueFood(id, name, { brand: brandOf('ほし製菓'), portions, ...rest });

/** `name portion kcal`, or a shop's name. */
export const shown = ({ food, serving, chain }) =>
  chain?.name ?? `${helpingOf(food, serving).name} ${serving.portion.label} ${kcalOf(serving)}`;

/** Add Food, opened anew for each request. */
export function shopper(diary, catalogue, language = 'ja') {
  const sections = async (query = '', shelf = 'all', rest = {}) =>
    readOffers(await pantryOf(diary, catalogue, language), {
      shelf,
      query,
      dayPeriod: BREAKFAST,
      ...rest,
    });
  const offers = async (...request) => (await sections(...request)).flatMap((each) => each.offers);

  return {
    offers,
    first: async (...request) => (await offers(...request))[0],
    rows: async (...request) => (await offers(...request)).map(shown),

    /** The rows under each heading that has any. */
    parts: async (...request) =>
      (await sections(...request))
        .filter((section) => section.offers.length > 0)
        .map((section) => [section.title, section.offers.map(shown)]),

    log: ({ food, serving }, barcode?) =>
      saveFoodEntries(diary, [entryOf(helpingOf(food, serving), BREAKFAST)], barcode),
  };
}

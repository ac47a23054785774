import { suitedFirst } from '../amounts/likeliest-food';
import { splitAmount } from '../amounts/typed-amount';
import { stapleFoods } from '../catalogue/store/foods';
import { kcalIn } from '../entries/bare-kcal';
import { sameAsYesterday } from '../entries/food-entry';
import { readFoodEntries } from '../entries/food-entry-store';
import { habitualFoodIds } from '../entries/habits';
import { looksLikeBarcode, parseBarcode } from '../foods/barcode';
import { typedFigures } from '../labels/read-label';
import type { DayPeriod } from '../periods/mealtime';
import { searchOwnFoods } from '../search/own-foods';
import { addDays } from '../time/dates';
import { browsingOf, type Browsing } from './browsing-store';
import { sift, type Offer, type OfferRequest, type OfferSection } from './offer';
import { findByBarcode, findById, findByQuery, personalized, type Pantry } from './pantry-store';
import { menuSections, shopSections } from './shop-store';

async function yesterdaysMeal({ diary }: Pantry, dayPeriod: DayPeriod): Promise<Offer[]> {
  const yesterday = addDays(dayPeriod.date, -1);
  const entries = await readFoodEntries(diary, { from: yesterday, to: yesterday });
  const helpings = sameAsYesterday(entries, dayPeriod);

  return helpings.length > 0 ? [{ kind: 'meal', helpings }] : [];
}

async function likeliest({ pantry, dayPeriod, offer }: Browsing): Promise<OfferSection[]> {
  const ids = habitualFoodIds(pantry.habits, dayPeriod);
  const [yesterday, usual, recent, staples] = await Promise.all([
    dayPeriod ? yesterdaysMeal(pantry, dayPeriod) : [],
    findById(pantry, ids.usual),
    findById(pantry, ids.recent),
    pantry.catalogue ? stapleFoods(pantry.catalogue, pantry.language) : [],
  ]);

  return [
    { title: 'usual', offers: [...yesterday, ...usual.map(offer)] },
    { title: 'recent', offers: recent.map(offer) },
    { title: 'staples', offers: staples.map((food) => offer(personalized(pantry, food))) },
  ];
}

async function results({
  pantry,
  query,
  words,
  foundIds,
  offer,
  offerMeal,
}: Browsing): Promise<OfferSection[]> {
  const reading = typedFigures(query);
  if (reading) return [{ offers: [{ kind: 'figures', reading }] }];

  const foods = suitedFirst(await findByQuery(pantry, query), splitAmount(query));
  const { meals, online } = pantry.own;
  const typedKcal = kcalIn(query);
  const found = online.filter(({ food }) => foundIds?.includes(food.id));

  return [
    { offers: typedKcal ? [{ kind: 'kcal', ...typedKcal }] : [] },
    { offers: [...searchOwnFoods(meals, words).map(offerMeal), ...foods.map(offer)] },
    // Those that the server matched more loosely than the phone does.
    { title: 'online', offers: found.map(({ food }) => offer(personalized(pantry, food))) },
  ];
}

async function coded({ pantry, query }: Browsing): Promise<OfferSection[]> {
  const barcode = parseBarcode(query);
  const known = barcode === null ? null : await findByBarcode(pantry, barcode);

  return [{ offers: [known ?? { kind: 'barcode', barcode }] }];
}

async function searchAmong(ids: readonly string[], { pantry, words, offer }: Browsing) {
  const foods = await findById(pantry, ids);
  const searchable = foods.map((food) => ({ food, reading: food.standsInFor ?? '' }));

  return searchOwnFoods(searchable, words).map(({ food }) => offer(food));
}

const favourites = async (browsing: Browsing) => [
  { offers: await searchAmong(browsing.pantry.own.favouriteIds, browsing) },
];

async function mine(browsing: Browsing): Promise<OfferSection[]> {
  const { pantry, words, offer, offerMeal } = browsing;
  const { meals, dishes, custom, corrections } = pantry.own;
  const editable = (own: readonly (typeof dishes | typeof custom)[number][]) =>
    searchOwnFoods(own, words).map(({ food, record }) => ({ ...offer(food), record }));
  const latestCorrectedIds = new Set(corrections.map(({ foodId }) => foodId).reverse());

  return [
    { title: 'meals', offers: searchOwnFoods(meals, words).map(offerMeal) },
    { title: 'ownDishes', offers: editable(dishes) },
    { title: 'custom', offers: editable(custom) },
    { title: 'corrected', offers: await searchAmong([...latestCorrectedIds], browsing) },
  ];
}

/** The rows of Add Food. */
export async function readOffers(pantry: Pantry, request: OfferRequest): Promise<OfferSection[]> {
  const { shelf, query } = request;
  const browsing = browsingOf(pantry, request);
  if (looksLikeBarcode(query)) return coded(browsing);
  if (typeof shelf === 'object') return menuSections(browsing, shelf);

  const shelves = {
    all: query === '' ? likeliest : results,
    favourites,
    chains: shopSections,
    mine,
  };
  return sift(await shelves[shelf](browsing), request);
}

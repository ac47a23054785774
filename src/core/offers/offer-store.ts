import { splitAmount } from '../amounts/typed-amount';
import type { Chain } from '../catalogue/chain';
import { listChains, searchMenu } from '../catalogue/store/chains';
import { stapleFoods } from '../catalogue/store/foods';
import { kcalIn } from '../entries/bare-kcal';
import { sameAsYesterday } from '../entries/food-entry';
import { readFoodEntries } from '../entries/food-entry-store';
import { habitualFoodIds } from '../entries/habits';
import { parseBarcode } from '../foods/barcode';
import type { DayPeriod } from '../periods/mealtime';
import { searchOwnFoods } from '../search/own-foods';
import { addDays } from '../time/dates';
import {
  foodOfferer,
  mealOffer,
  sift,
  type Offer,
  type OfferRequest,
  type OfferSection,
} from './offer';
import { findByBarcode, findById, findByQuery, type Pantry } from './pantry-store';

interface Browsing extends OfferRequest {
  pantry: Pantry;
  /** The query without its amount. */
  words: string;
  offer: ReturnType<typeof foodOfferer>;
}

async function yesterdaysMeal({ diary }: Pantry, dayPeriod: DayPeriod): Promise<Offer[]> {
  const yesterday = addDays(dayPeriod.date, -1);
  const entries = await readFoodEntries(diary, { from: yesterday, to: yesterday });
  const helpings = sameAsYesterday(entries, dayPeriod);

  return helpings.length > 0 ? [{ kind: 'meal', helpings }] : [];
}

async function likeliest({ pantry, dayPeriod, offer }: Browsing): Promise<OfferSection[]> {
  const ids = habitualFoodIds(pantry.habits, dayPeriod?.periodId);
  const [yesterday, usual, recent, staples] = await Promise.all([
    dayPeriod ? yesterdaysMeal(pantry, dayPeriod) : [],
    findById(pantry, ids.usual),
    findById(pantry, ids.recent),
    pantry.catalogue().then((catalogue) => stapleFoods(catalogue, pantry.language)),
  ]);

  return [
    { title: 'usual', offers: [...yesterday, ...usual.map(offer)] },
    { title: 'recent', offers: recent.map(offer) },
    { title: 'staples', offers: staples.map(offer) },
  ];
}

async function results({ pantry, query, words, offer }: Browsing): Promise<OfferSection[]> {
  const barcode = parseBarcode(query);
  const coded = barcode && (await findByBarcode(pantry, barcode));
  if (coded) return [{ offers: [offer(coded)] }];

  const foods = await findByQuery(pantry, query);
  const { meals, online } = pantry.own;
  const typedKcal = kcalIn(query);

  return [
    { offers: typedKcal ? [{ kind: 'kcal', ...typedKcal }] : [] },
    { offers: [...searchOwnFoods(meals, words).map(mealOffer), ...foods.map(offer)] },
    { title: 'online', offers: searchOwnFoods(online, words).map(({ food }) => offer(food)) },
  ];
}

async function favourites({ pantry, words, offer }: Browsing): Promise<OfferSection[]> {
  const foods = await findById(pantry, pantry.own.favouriteIds);
  const searchable = foods.map((food) => ({ food, reading: '' }));

  return [{ offers: searchOwnFoods(searchable, words).map(({ food }) => offer(food)) }];
}

function mine({ pantry, words, offer }: Browsing): OfferSection[] {
  const { meals, dishes, custom } = pantry.own;
  const editable = (own: readonly (typeof dishes | typeof custom)[number][]) =>
    searchOwnFoods(own, words).map(({ food, record }) => ({ ...offer(food), record }));

  return [
    { title: 'meals', offers: searchOwnFoods(meals, words).map(mealOffer) },
    { title: 'dishes', offers: editable(dishes) },
    { title: 'custom', offers: editable(custom) },
  ];
}

async function chains({ pantry, query }: Browsing): Promise<OfferSection[]> {
  const found = await listChains(await pantry.catalogue(), query, pantry);
  return [{ offers: found.map((chain) => ({ kind: 'chain', chain })) }];
}

async function menu({ pantry, query, offer }: Browsing, chain: Chain): Promise<OfferSection[]> {
  const foods = await searchMenu(await pantry.catalogue(), chain, query, pantry.language);
  return [{ offers: foods.map(offer) }];
}

/** The rows of Add Food. */
export async function readOffers(pantry: Pantry, request: OfferRequest): Promise<OfferSection[]> {
  const { shelf, query, dayPeriod } = request;
  const { words, amount } = splitAmount(query);
  const offer = foodOfferer(amount, pantry.habits, dayPeriod);
  const browsing = { ...request, pantry, words, offer };
  if (typeof shelf === 'object') return menu(browsing, shelf);

  const shelves = { all: query === '' ? likeliest : results, favourites, chains, mine };
  return sift(await shelves[shelf](browsing), request);
}

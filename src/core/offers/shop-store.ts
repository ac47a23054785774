// The Shops shelf: chains, stores and makers, and the menu of each.
import type { Chain } from '../catalogue/chain';
import { MENU_CATEGORIES } from '../catalogue/menu-category';
import { chainIdsOf, listChains, readMenu, searchMenu } from '../catalogue/store/chains';
import type { Food } from '../foods/food';
import { groupBy } from '../numbers/group-by';
import { searchOwnFoods } from '../search/own-foods';
import { shortList } from '../search/short-list';
import { foldedSearchText } from '../search/words/search-text';
import type { Browsing } from './browsing-store';
import type { OfferSection } from './offer';
import { familiarity, personalized, type Pantry } from './pantry-store';

const MAX_OWN_SHOPS = 6;
const BEST_KNOWN_SHOPS = 10;

/** About three screens. */
const MAX_UNDIVIDED_MENU = 30;

const { search: searchChains } = shortList<Chain>(({ names }) => foldedSearchText(names));

/** An earlier server sends only the brand's name. */
const isSoldBy = ({ id, name }: Chain, { listing, brand }: Food) =>
  listing?.shop?.id === id || brand === name;

/** The catalogue's, and then those that only the online lookup has brought. */
async function allChains({ catalogue, language, own }: Pantry): Promise<Chain[]> {
  const bundled = catalogue ? await listChains(catalogue, language) : [];
  const found = own.online.flatMap(({ food: { brand, listing } }) =>
    brand && listing?.shop ? { ...listing.shop, name: brand, names: listing.brandNames } : [],
  );
  const others = found.filter(
    ({ id, name }) => !bundled.some((each) => each.id === id || each.name === name),
  );

  return [
    ...bundled,
    ...[...groupBy(others, ({ id }) => id).values()].flatMap((ofShop) =>
      ofShop.slice(0, 1).map((chain) => ({ ...chain, foodCount: ofShop.length })),
    ),
  ];
}

/** Where the user's foods come from, the most eaten first. */
async function ownChainIds(pantry: Pantry): Promise<string[]> {
  const { catalogue, own } = pantry;
  const eaten = familiarity(pantry);
  const chainIds = new Map([
    ...own.online.map(({ food }) => [food.id, food.listing?.shop?.id] as const),
    ...(catalogue ? await chainIdsOf(catalogue, [...eaten.keys()]) : []),
  ]);

  const visits = new Map<string, number>();
  for (const [foodId, times] of eaten) {
    const id = chainIds.get(foodId);
    if (id) visits.set(id, (visits.get(id) ?? 0) + times);
  }
  return [...visits].sort(([, a], [, b]) => b - a).map(([id]) => id);
}

const sectionOf = (chains: readonly Chain[], title?: OfferSection['title']): OfferSection => ({
  title,
  offers: chains.map((chain) => ({ kind: 'chain', chain })),
});

export async function shopSections({ pantry, query }: Browsing): Promise<OfferSection[]> {
  const chains = await allChains(pantry);
  const local = chains.filter(({ market }) => market === pantry.home);
  const abroad = chains.filter(({ market }) => market !== pantry.home);
  if (query !== '') return [sectionOf(searchChains([...local, ...abroad], query))];

  const own = (await ownChainIds(pantry))
    .flatMap((id) => chains.find((chain) => chain.id === id) ?? [])
    .slice(0, MAX_OWN_SHOPS);
  const known = local.filter((chain) => chain.kind !== 'maker' && !own.includes(chain));
  const ofKind = (kind: Chain['kind']) => local.filter((chain) => chain.kind === kind);

  return [
    sectionOf(own, 'ownShops'),
    sectionOf(known.slice(0, BEST_KNOWN_SHOPS), 'bestKnown'),
    sectionOf(ofKind('store'), 'stores'),
    sectionOf(ofKind('chain'), 'restaurants'),
    sectionOf(ofKind('maker'), 'makers'),
    sectionOf(abroad, 'abroad'),
  ];
}

export async function menuSections(browsing: Browsing, chain: Chain): Promise<OfferSection[]> {
  const { pantry, query, words, offer } = browsing;
  const { catalogue, language, own } = pantry;
  const offersOf = (items: readonly { food: Food }[]) =>
    items.map(({ food }) => offer(personalized(pantry, food)));

  const found = own.online.filter(({ food }) => isSoldBy(chain, food));
  const online: OfferSection = { title: 'online', offers: offersOf(searchOwnFoods(found, words)) };
  if (!catalogue) return [online];

  if (query !== '') {
    const foods = await searchMenu(catalogue, chain, query, language);
    return [online, { offers: offersOf(foods.map((food) => ({ food }))) }];
  }

  const menu = await readMenu(catalogue, chain, language);
  const sold = menu.filter(({ food }) => !food.origin?.isDelisted);
  const delisted = menu.filter(({ food }) => food.origin?.isDelisted);
  const eaten = familiarity(pantry);

  const parts: OfferSection[] =
    sold.length <= MAX_UNDIVIDED_MENU
      ? [{ offers: offersOf(sold) }]
      : [
          { title: 'usual', offers: offersOf(menu.filter(({ food }) => eaten.has(food.id))) },
          { title: 'bestKnown', offers: offersOf(sold.filter((item) => item.isBestKnown)) },
          ...MENU_CATEGORIES.map((category) => ({
            title: category,
            offers: offersOf(sold.filter((item) => item.category === category)),
          })),
        ];
  return [online, ...parts, { title: 'delisted', offers: offersOf(delisted) }];
}

import { difference, union } from 'es-toolkit';
import { TIER } from '../../src/core/search/ranking/rank';
import { foldWords } from '../../src/core/search/words/fold';
import { brandKey, type CatalogueFood, type CataloguePortion } from '../catalogue-food';

function identitiesOf({ id, name, readings, brand, market }: CatalogueFood): string[] {
  // A chain's US figures do not describe its Japanese menu.
  const seller = brand ? `${market}:${brandKey(brand)}` : '';
  const names = [...Object.values(name), ...readings];
  return [id, ...names.map((text) => `${seller} ${foldWords(text).join('')}`)];
}

const isSameSize = (a: CataloguePortion, b: CataloguePortion) =>
  Math.round(a.kcal) === Math.round(b.kcal) ||
  Object.values(a.label).some((text) => Object.values(b.label).includes(text));

/** A recipe changes by less than this, so a larger difference is one between a piece and a pack. */
const MAX_REVISION = 0.3;

/** Takes the figures of its seller's newer table, provided that the table has each of its sizes. */
function revised(food: CatalogueFood, { origin, portions: newer }: CatalogueFood): CatalogueFood {
  const isNewer =
    origin.publisher === food.origin.publisher && (origin.asOf ?? '') > (food.origin.asOf ?? '');
  if (!isNewer) return food;

  const portions = food.portions.flatMap(({ label, grams, kcal }, at) => {
    const size =
      newer.find((each) => each.label.ja === label.ja) ?? (at === 0 ? newer[0] : undefined);
    const isRevision = size && Math.abs(size.kcal - kcal) <= kcal * MAX_REVISION;
    return isRevision ? { ...size, label, grams: size.grams ?? grams } : [];
  });
  return portions.length === food.portions.length ? { ...food, origin, portions } : food;
}

function absorb(earlier: CatalogueFood, duplicate: CatalogueFood): CatalogueFood {
  const food = revised(earlier, duplicate);
  const keywords = [...food.keywords, ...duplicate.spellings, ...duplicate.keywords];
  const formerIds = difference(
    [...(food.formerIds ?? []), duplicate.id, ...(duplicate.formerIds ?? [])],
    [food.id],
  );
  // A reference table's name and portions add nothing to an everyday food's.
  if (!duplicate.brand) return { ...food, keywords, formerIds };

  const otherNames = difference(Object.values(duplicate.name), Object.values(food.name));
  // A food names one source, so it takes no figures from another.
  const otherSizes = duplicate.portions.filter(
    (size) =>
      duplicate.origin.publisher === food.origin.publisher &&
      !food.portions.some((portion) => isSameSize(portion, size)),
  );

  return {
    ...food,
    keywords,
    formerIds,
    spellings: union(food.spellings, otherNames),
    usesOdbl: food.usesOdbl ?? duplicate.usesOdbl,
    barcodes: union(food.barcodes, duplicate.barcodes),
    portions: [...food.portions, ...otherSizes],
  };
}

/**
 * The earlier foods, then the later ones that share neither id nor name with one of them. An earlier
 * food takes over the words, sizes and barcodes of its duplicate.
 */
export function mergeDuplicates(
  earlierFoods: readonly CatalogueFood[],
  laterFoods: readonly CatalogueFood[],
): CatalogueFood[] {
  const slots = earlierFoods.map((food) => ({ food }));
  const slotsByIdentity = new Map(
    slots.flatMap((slot) => identitiesOf(slot.food).map((identity) => [identity, slot])),
  );

  for (const food of laterFoods) {
    const [slot] = identitiesOf(food).flatMap((identity) => slotsByIdentity.get(identity) ?? []);
    const isPack = food.barcodes.length > 0;

    // A chain's latte in a shop's fridge is not the one at its counter.
    if (!slot || (isPack && food.brand?.kind === 'chain')) slots.push({ food });
    else if (isPack && !food.brand) slots.push({ food: { ...food, tier: TIER.namesake } });
    else slot.food = absorb(slot.food, food);
  }
  return slots.map((slot) => slot.food);
}

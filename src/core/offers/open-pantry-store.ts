// The diary knows a food by its id, and outlives many catalogues. It is never rewritten for a new one:
// a merged food's id is followed as it is read, and a food that has gone is made from the diary's copy.
import sql from 'sql-template-tag';
import { currentIds } from '../catalogue/store/former-ids';
import { missingIds } from '../catalogue/store/missing-ids';
import { BARE_KCAL_ID } from '../entries/bare-kcal';
import type { Helping } from '../entries/food-entry';
import { selectFoodEntries } from '../entries/food-entry-store';
import type { Food } from '../foods/food';
import { splitStandInId } from '../foods/stand-in';
import { groupBy } from '../numbers/group-by';
import { readKeptFoods } from '../own-foods/store/kept-foods';
import type { Pantry, PantrySources } from './pantry-store';

/** The user's own foods are gone for good once they are deleted. */
const isFromElsewhere = (id: string) => id !== BARE_KCAL_ID && !/^(custom|set|named):/.test(id);

const distinct = (ids: readonly string[]) => [...new Set(ids)];
const plainIdOf = (id: string) => splitStandInId(id).plainId;

const idsIn = ({ own, habits }: PantrySources) =>
  distinct([
    ...own.favouriteIds,
    ...own.online.map(({ food }) => food.id),
    ...[...habits, ...own.attachments, ...own.corrections].map(({ foodId }) => foodId),
  ]).filter(isFromElsewhere);

function following(moved: ReadonlyMap<string, string>, sources: PantrySources): PantrySources {
  const { own, habits } = sources;
  const follow = <Row extends { foodId: string }>(row: Row): Row =>
    moved.has(row.foodId) ? { ...row, foodId: moved.get(row.foodId) } : row;

  return {
    ...sources,
    habits: habits.map(follow),
    own: {
      ...own,
      favouriteIds: distinct(own.favouriteIds.map((id) => moved.get(id) ?? id)),
      attachments: own.attachments.map(follow),
      corrections: own.corrections.map(follow),
    },
  };
}

function foodOfHelping(id: string, { name, brand, portion }: Omit<Helping, 'foodId'>): Food {
  return { id, name, brand, source: 'bundled', origin: null, portions: [portion] };
}

/** A whole food where one was kept, and otherwise the portion that was last logged. */
async function readCopies({ diary, own, habits }: PantrySources, ids: readonly string[]) {
  const kept = await readKeptFoods(diary, ids);
  const helpings = [
    ...habits,
    ...own.attachments.flatMap(({ foodId, helping }) => (helping ? { ...helping, foodId } : [])),
  ];

  function copyOf(id: string, from: readonly Helping[]) {
    const helping = from.find(({ foodId }) => foodId === id);
    return kept.find((food) => food.id === id) ?? (helping && foodOfHelping(id, helping));
  }

  // This reads the whole diary, so it is the last resort.
  const forgotten = ids.filter((id) => !copyOf(id, helpings));
  const isOfForgotten = sql`foodId IN (SELECT value FROM json_each(${JSON.stringify(forgotten)}))`;
  const entries =
    forgotten.length > 0 ? await selectFoodEntries(diary, isOfForgotten, sql`date DESC`) : [];

  return ids.flatMap((id) => copyOf(id, helpings) ?? copyOf(id, entries) ?? []);
}

export async function openPantry(given: PantrySources): Promise<Pantry> {
  const { catalogue } = given;
  const plainIds = distinct(idsIn(given).map(plainIdOf));
  const missing = new Set(catalogue ? await missingIds(catalogue, plainIds) : plainIds);
  const moved =
    catalogue && missing.size > 0
      ? await currentIds(catalogue, [...missing])
      : new Map<string, string>();
  const isGone = (id: string) => missing.has(plainIdOf(id)) && !moved.has(id);

  const sources = following(moved, given);
  const online = sources.own.online.filter(({ food }) => isGone(food.id));
  const onlineIds = new Set(online.map(({ food }) => food.id));
  const goneIds = idsIn(sources).filter((id) => isGone(id) && !onlineIds.has(id));
  const copies = goneIds.length > 0 ? await readCopies(sources, goneIds) : [];

  return {
    ...sources,
    own: { ...sources.own, online },
    copies: copies.map((food) => ({ food, reading: '' })),
    formerIds: groupBy([...moved.keys()], (former) => moved.get(former)),
  };
}

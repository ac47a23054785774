// A food as the server's API sends it and the diary keeps it.
import { z } from 'zod';
import { BASIC_NUTRIENTS, knownFigures, mapNutrients } from '../nutrients/nutrients';
import {
  DISH_PARTS,
  PUBLISHERS,
  SHOP_KINDS,
  withDistinctIds,
  type Food,
  type Portion,
} from './food';
import { MARKETS } from './market';

const amount = z.number().nonnegative();

const figures = {
  kcal: amount,
  ...mapNutrients(() => amount.nullish()),
  grams: amount.positive().nullable().default(null),
};

const otherPortion = z.object({ label: z.string(), ...figures });
type RecordPortion = z.infer<typeof otherPortion>;

const listingSchema = z.object({
  names: z.array(z.string()),
  brandNames: z.array(z.string()),
  shop: z.object({ id: z.string(), kind: z.enum(SHOP_KINDS), market: z.enum(MARKETS) }).nullable(),
  barcodes: z.array(z.string()),
});

/** The record itself describes the usual portion. */
export const lookupRecordSchema = z.object({
  id: z.string().min(1).optional(),
  name: z.string().min(1),
  brand: z.string().nullable(),
  gloss: z.string().optional(),
  portionText: z.string(),
  ...figures,
  otherPortions: z.array(otherPortion).default([]),
  parts: z.partialRecord(z.enum(DISH_PARTS), otherPortion).optional().catch(undefined),
  isRaw: z.literal(true).optional(),
  // A newer catalogue may have a publisher that this release has never heard of.
  origin: z
    .object({
      publisher: z.enum(PUBLISHERS),
      asOf: z.string().nullable(),
      isDelisted: z.literal(true).optional(),
    })
    .nullable()
    .catch(null),
  listing: listingSchema.optional().catch(undefined),
});

export type LookupRecord = z.infer<typeof lookupRecordSchema>;

/** The API gives an unknown basic nutrient as `null`, and leaves any other unknown one out. */
const recordOfPortion = (portion: Portion): RecordPortion => ({
  label: portion.label,
  grams: portion.grams,
  kcal: portion.kcal,
  ...mapNutrients((key) => portion[key] ?? (BASIC_NUTRIENTS.includes(key) ? null : undefined)),
});

function portionOfRecord(record: RecordPortion): Portion {
  const { label, grams, kcal } = record;
  return { id: label, label, grams, kcal, ...knownFigures((key) => record[key]) };
}

const mapParts = <From, To>(parts: Record<string, From> | undefined, convert: (part: From) => To) =>
  parts && Object.fromEntries(Object.entries(parts).map(([name, part]) => [name, convert(part)]));

export function recordOfFood(food: Food): LookupRecord {
  const { id, name, brand, gloss, origin, listing, isRaw, portions } = food;
  const { label, ...usual } = recordOfPortion(portions[0]);
  const otherPortions = portions.slice(1).map(recordOfPortion);
  const parts = mapParts(food.parts, recordOfPortion);

  return {
    id,
    name,
    brand,
    gloss,
    portionText: label,
    ...usual,
    otherPortions,
    parts,
    isRaw,
    origin,
    listing,
  };
}

export function foodOfRecord(record: LookupRecord): Food {
  const { id, name, brand, gloss, origin, listing, isRaw, portionText, otherPortions } = record;
  const usual = portionOfRecord({ ...record, label: portionText });

  return {
    id: id ?? `online:${JSON.stringify([brand, name, portionText])}`,
    name,
    brand,
    gloss,
    source: 'online',
    origin,
    listing,
    portions: withDistinctIds(usual, otherPortions.map(portionOfRecord)),
    parts: mapParts(record.parts, portionOfRecord),
    isRaw,
  };
}

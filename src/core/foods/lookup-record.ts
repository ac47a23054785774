// A food as the online lookup sends it, with the way there and back side by side.
import { z } from 'zod';
import { PUBLISHERS, type Food } from './food';

const amount = z.number().nonnegative();

const figures = {
  kcal: amount,
  proteinG: amount.nullable(),
  fatG: amount.nullable(),
  carbG: amount.nullable(),
  saltG: amount.nullable().default(null),
  grams: amount.positive().nullable().default(null),
};

/** The record itself describes the usual portion. */
export const lookupRecordSchema = z.object({
  id: z.string().min(1).optional(),
  name: z.string().min(1),
  brand: z.string().nullable(),
  portionText: z.string(),
  ...figures,
  otherPortions: z.array(z.object({ label: z.string(), ...figures })).default([]),
  // A newer catalogue may have a publisher that this release has never heard of.
  origin: z
    .object({ publisher: z.enum(PUBLISHERS), asOf: z.string().nullable() })
    .nullable()
    .catch(null),
});

export type LookupRecord = z.infer<typeof lookupRecordSchema>;

export function recordOfFood({ id, name, brand, origin, portions }: Food): LookupRecord {
  const [{ label, ...usual }, ...otherPortions] = portions;
  return { id, name, brand, portionText: label, ...usual, otherPortions, origin };
}

export function foodOfRecord(record: LookupRecord): Food {
  const { id, name, brand, origin, portionText, otherPortions, ...usual } = record;

  return {
    id: id ?? `online:${JSON.stringify([brand, name, portionText])}`,
    name,
    brand,
    source: 'online',
    origin,
    portions: [{ label: portionText, ...usual }, ...otherPortions],
  };
}

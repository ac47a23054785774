import { z } from 'zod';

export const foodNumberSchema = z.string().regex(/^\d{5}$/, 'expected a five-digit food number');

/** A listed food shares the id of the row it cites, so listing a row later changes no diary. */
export const mextId = (foodNumber: string) => `mext:${foodNumber}`;

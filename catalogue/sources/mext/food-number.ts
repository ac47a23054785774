import type { Origin } from '../../../src/core/foods/food';

export const FOOD_NUMBER = /^\d{5}$/;

/** A listed food shares the id of the row it cites, so listing a row later changes no diary. */
export const mextId = (foodNumber: string) => `mext:${foodNumber}`;

export const MEXT_ORIGIN: Origin = { publisher: 'mext', asOf: '2023' };

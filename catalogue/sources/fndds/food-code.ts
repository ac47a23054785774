import type { Origin } from '../../../src/core/foods/food';

export const FOOD_CODE = /^\d{8}$/;

export const fnddsId = (foodCode: string) => `fndds:${foodCode}`;

export const FNDDS_ORIGIN: Origin = { publisher: 'fndds', asOf: '2023' };

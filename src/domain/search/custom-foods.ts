import type { CustomFood } from '../custom-food';
import { readText } from './readings';
import { shortListSearch } from './short-list';

export const searchCustomFoods = shortListSearch<CustomFood>(({ name, reading }) => ({
  names: [name, reading, ...readText(name)],
}));

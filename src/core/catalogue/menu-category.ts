/** The parts of a long menu, in the order in which they are shown. The catalogue stores the index. */
export const MENU_CATEGORIES = [
  'riceBalls',
  'sushi',
  'riceDishes',
  'setMeals',
  'noodles',
  'sandwiches',
  'bread',
  'dishes',
  'salads',
  'soups',
  'dairy',
  'sweets',
  'snacks',
  'drinks',
  'alcohol',
  'seasonings',
  'other',
] as const;

export type MenuCategory = (typeof MENU_CATEGORIES)[number];

/** Every table of the diary. A test holds this list to the migrations. */
export const TABLES = [
  'bodyEntries',
  'colorGroups',
  'customActivities',
  'customFoods',
  'exerciseEntries',
  'favouriteFoods',
  'foodBarcodes',
  'foodEntries',
  'foodSetHelpings',
  'foodSets',
  'goals',
  'hiddenActivities',
  'incompleteDays',
  'loosePhotos',
  'memoPhotos',
  'memos',
  'onlineFoods',
  'periods',
  'profile',
  'purchases',
  'settings',
] as const;

export type Table = (typeof TABLES)[number];

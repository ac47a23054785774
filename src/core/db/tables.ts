/** Every table of the diary. A test holds this list to the migrations. */
export const TABLES = [
  'bodyEntries',
  'colorGroups',
  'customActivities',
  'customFoods',
  'cycleMarks',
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
  'measureEntries',
  'measures',
  'memoPhotos',
  'memos',
  'onlineFoods',
  'periods',
  'profile',
  'purchases',
  'settings',
] as const;

export type Table = (typeof TABLES)[number];

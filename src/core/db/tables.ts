/** Every table of the diary's records. A test holds this list to the migrations. */
export const TABLES = [
  'bodyEntries',
  'colorGroups',
  'customActivities',
  'customFoods',
  'cycleMarks',
  'exerciseEntries',
  'favouriteFoods',
  'foodBarcodes',
  'foodCorrections',
  'foodEntries',
  'foodSetHelpings',
  'foodSets',
  'goals',
  'hiddenActivities',
  'importReadings',
  'importedRows',
  'imports',
  'incompleteDays',
  'keptFoods',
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

/**
 * The names of all that makes up the index of the past, as a GLOB. It follows from the tables
 * above, so no read waits on it and no backup carries it.
 */
export const INDEX_NAMES = 'past[A-Z]*';

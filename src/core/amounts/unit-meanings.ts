import type { Count, Unit } from './words/counts';

/** What a unit may mean for a food that has no portion in that very unit. */
interface Meaning {
  /** Other words for the same thing, the likeliest first: a 串 of 焼き鳥 is its 本. */
  same?: readonly Unit[];
  /** The same only where one is about as light: a 切れ of ham is its 枚, but not one of とんかつ. */
  sameIfLight?: readonly Unit[];
  /** What it holds, of any food whose density is known. */
  ml?: number;
  /** What it holds of a drink. */
  drinkMl?: number;
  /** What one commonly weighs. It makes the guess that the user is asked about. */
  typicalG?: number;
}

/** What one of a food may be called. */
const SINGLES = ['ball', 'clove', 'stick', 'fish', 'grain', 'block', 'nigiri', 'skewer'] as const;
const ONE_OF_IT = [
  ...SINGLES,
  'section',
  'head',
  'sheet',
  'piece',
  'slice',
  'pack',
  'can',
] as const;
const GLASSES = ['glass', 'tankard', 'mug', 'teacup', 'shot'] as const;

export const MEANINGS: Partial<Record<Unit, Meaning>> = {
  any: { same: ['item', ...ONE_OF_IT, 'bottle', 'bag', 'box'] },
  item: { same: ONE_OF_IT, typicalG: 30 },
  piece: { same: ['slice', 'nigiri', 'item', 'clove', 'grain', 'sheet', 'stick'], typicalG: 30 },
  grain: { sameIfLight: ['item', 'clove'], typicalG: 10 },
  pod: { sameIfLight: ['stick', 'sheet'], typicalG: 5 },
  roe: { typicalG: 60 },
  chunk: { sameIfLight: ['stick', 'clove'], typicalG: 10 },
  row: { typicalG: 12 },
  whole: { same: ['stick', 'sheet'] },
  ball: { same: ['item', 'head'], typicalG: 200 },
  nigiri: { sameIfLight: ['item'], typicalG: 30 },
  fish: { same: ['stick', 'item'], typicalG: 100 },
  clove: { sameIfLight: ['item', 'grain', 'slice', 'sheet'], typicalG: 10 },
  slice: { same: ['piece'], sameIfLight: ['sheet', 'item'], typicalG: 30 },
  sheet: { same: ['slice'], sameIfLight: ['item'], typicalG: 40 },
  stick: { same: ['skewer', 'bottle', 'can', 'fish', 'section', 'item'] },
  skewer: { same: ['stick'], typicalG: 35 },
  bag: { same: ['pack', 'bunch'] },
  pack: { same: ['bag', 'block', 'box', 'carton'] },
  box: { same: ['pack'] },
  can: { drinkMl: 350, typicalG: 150 },
  block: { same: ['sheet', 'stick', 'pack'], typicalG: 300 },
  bunch: { same: ['bag', 'cluster'], typicalG: 150 },
  cluster: { same: ['head'], typicalG: 150 },
  head: { same: ['ball', 'item', 'pack'], typicalG: 100 },
  helping: {
    same: [...GLASSES, 'plate', 'serving', 'meal', 'can', 'teaspoon', 'cup'],
    drinkMl: 200,
  },
  plate: { same: ['serving', 'helping', 'meal'] },
  serving: { same: ['meal', 'plate'] },
  meal: { same: ['serving', 'plate'] },
  scoop: { typicalG: 60 },
  handful: { typicalG: 25 },
  swirl: { ml: 10 },
  pinch: { ml: 0.8 },
  bite: { typicalG: 15 },
  cm: { typicalG: 10 },

  tablespoon: { ml: 15 },
  teaspoon: { ml: 5 },
  spoon: { typicalG: 7 },
  ladle: { typicalG: 90 },
  cup: { ml: 200 },
  go: { ml: 180 },
  glass: { same: ['helping', 'cup'], drinkMl: 200 },
  mug: { same: ['tankard'], ml: 240 },
  teacup: { drinkMl: 150 },
  tankard: { drinkMl: 400 },
  pint: { ml: 473 },
  shot: { drinkMl: 30 },
  sakeCup: { drinkMl: 30 },
  sakeFlask: { drinkMl: 180 },
  largeBottle: { drinkMl: 633 },
  mediumBottle: { drinkMl: 500 },
  smallBottle: { drinkMl: 334 },
  bottle: { same: ['stick'], drinkMl: 500 },
  longCan: { drinkMl: 500 },
  shortCan: { sameIfLight: ['can'], drinkMl: 185, typicalG: 100 },
  carton: { sameIfLight: ['pack', 'item'], drinkMl: 200, typicalG: 70 },
  smallBag: { sameIfLight: ['bag', 'pack'], typicalG: 20 },
  riceBowl: { sameIfLight: ['helping', 'plate'], typicalG: 150 },
  soupBowl: { sameIfLight: ['helping', 'plate'], typicalG: 160 },
  largeBowl: { typicalG: 400 },
  smallDish: { sameIfLight: ['plate', 'serving'], typicalG: 60 },
};

/** How many times `typicalG` still counts as light. */
export const LIGHT_UP_TO = 2.5;

/** A cup in English is the American one. */
export const US_CUP_ML = 240;

/** A helping of these is one whole order, whatever it is served in. */
export const SERVED_IN: readonly Unit[] = [
  'helping',
  'plate',
  'serving',
  'meal',
  'cup',
  ...GLASSES,
];

export const PIECES: readonly Unit[] = ['item', 'grain', 'stick', 'sheet', 'piece', 'slice'];

export const PACKS: readonly Unit[] = ['bag', 'pack', 'box', 'can', 'bottle'];

const COOKS_UNITS: readonly Unit[] = [
  'gram',
  'ml',
  'bunch',
  'bag',
  'cup',
  'go',
  'tablespoon',
  'teaspoon',
];

/** What is measured so is an ingredient, and no dish with other foods on it. */
export const isCooksMeasure = ({ unit }: Count) => COOKS_UNITS.includes(unit);

// Foods of the own list, from which everyday meals are put together.

export const RICE = 'mext:01088';

/** Each is offered with a side, with rice and without. */
export const MAINS = [
  'mext:10136', // Salmon unsalted
  'dish:grilled-mackerel',
  'dish:foil-salmon',
  'dish:sashimi',
  'dish:teriyaki-yellowtail',
  'dish:chicken-saute',
  'dish:chicken-broccoli',
  'dish:chicken-tomato-stew',
  'dish:bang-bang-chicken',
  'dish:ginger-pork',
  'dish:cold-shabu',
  'dish:stir-fried-vegetables',
  'dish:goya-champuru',
  'dish:happosai',
  'dish:liver-and-chives',
  'dish:cabbage-rolls',
  'dish:omelette',
  'dish:tomato-egg',
  'dish:yudofu',
  'dish:mizutaki',
];

export const SIDES = [
  'dish:ohitashi',
  'dish:komatsuna-nibitashi',
  'dish:goma-ae',
  'dish:salad',
  'mext:06182', // Tomato
  'mext:06264', // Broccoli
  'dish:simmered-pumpkin',
  'dish:grilled-vegetables',
  'dish:ratatouille',
  'dish:sauteed-mushrooms',
  'dish:vegetable-soup',
  'dish:tonjiru',
];

/** Eaten by themselves. */
export const LIGHT_FOODS = [
  'mext:04046', // Natto
  'dish:hiyayakko',
  'mext:12005', // Boiled egg
  'dish:salad-chicken',
  'mext:06016', // Edamame
  'mext:13025', // Yogurt
  'fndds:11411420', // Greek yogurt
  'mext:13003', // Milk
  'mext:04052', // Plain soy milk
  'mext:05040', // Almonds
  'mext:07107', // Banana
  'mext:07148', // Apple
  'mext:07054', // Kiwi
  'mext:07027', // Mandarin
  'mext:02008', // Baked sweet potato
  'dish:salmon-onigiri',
];

export const EVERYDAY_IDS = [RICE, ...MAINS, ...SIDES, ...LIGHT_FOODS];

import { foldWidthAndCase } from '../text/characters';

/** Applied in this order. They mend what a camera misreads, and drop what only looks like a figure. */
const RESPELLINGS: readonly [read: RegExp, meant: string][] = [
  [/[[【〔<]/g, '('],
  [/[\]】〕>]/g, ')'],
  [/[^\S\n]+/g, ' '],
  [/k ?[ce] ?a ?[l1i|]|キロカロリー/g, 'kcal'],
  [/(?<=\d ?)m[1iℓ](?![\da-z])/g, 'ml'],
  [/(?<=\d)oo/g, '00'],
  [/(?<=\d\.?)o(?!z)|(?<![a-z])o(?=[.,]?\d|m?c?g\b)/g, '0'],
  [/(?<![a-z\d])[il](?=[.,]?\d|m?g\b)/g, '1'],
  [/(?<=\d)(?: ?[.・·] ?|[、。])(?=\d+ ?[mμ]?g)/g, '.'],
  [/(?<=\d ?(?:kcal|g))(?=[pfc] ?[:=]?\d)/g, ' '],
  [/p\/?f\/?c[ :=]*([\d.]+)g?[ /:,-]+([\d.]+)g?[ /:,-]+([\d.]+)/g, 'p$1 f$2 c$3'],
  [/2,?000 calories?\s(?:a day|diet)|calories per gram[^]*/g, ' '],
  [/\d[\d.]* servings? per \w+|servings? per \w+[ :]*(?:about )?[\d.]*/g, ' '],
  [
    /% ?(?:daily value|dv\*)|amount ?(?:per |\/ ?)serving|incl(?:udes|\.) ?[\d.]+ ?g\s+added sugars/g,
    ' ',
  ],
  // In "200 calories" the word is a unit, and in "fat 8 calories 200" a name.
  [
    /(?<=\d)\s?(?:calories|cals?|カロリー)(?![a-z]| from|[\s:]*\d[\d.,]*(?![\d.,]| ?[gpfc]\b))/g,
    'kcal',
  ],
];

export const respellLabel = (text: string) =>
  RESPELLINGS.reduce((soFar, [read, meant]) => soFar.replace(read, meant), foldWidthAndCase(text));

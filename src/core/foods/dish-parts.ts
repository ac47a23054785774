// A dish with less or more of its rice, noodles or soup is a portion of its own, made from the food's.
import { roundTo, sum } from '../numbers/numbers';
import { knownFigures, NUTRIENTS, type Nutrients } from '../nutrients/nutrients';
import type { Localized } from '../text/language';
import { DISH_PARTS, type DishPart, type Food, type Portion } from './food';

const SHARES = { none: 0, half: 0.5, small: 0.7, large: 1.5 };

type NamedShare = keyof typeof SHARES;
type ExactShare = `${number}g` | `${number}/${number}`;

export type PartShare = NamedShare | ExactShare;

const isNamed = (share: PartShare): share is NamedShare => share in SHARES;

/** A part that is left out is eaten as served. */
export type PartChoices = Partial<Record<DishPart, PartShare>>;

/** They become part of a portion's label, which is data and is kept with the entry. */
const LABELS: Record<DishPart, Record<NamedShare | 'name', Localized>> = {
  rice: {
    name: { ja: 'ご飯', en: 'rice' },
    none: { ja: 'ご飯なし', en: 'No rice' },
    half: { ja: 'ご飯半分', en: 'Half the rice' },
    small: { ja: 'ご飯少なめ', en: 'Less rice' },
    large: { ja: 'ご飯大盛り', en: 'Extra rice' },
  },
  noodles: {
    name: { ja: '麺', en: 'noodles' },
    none: { ja: '麺なし', en: 'No noodles' },
    half: { ja: '麺半分', en: 'Half the noodles' },
    small: { ja: '麺少なめ', en: 'Fewer noodles' },
    large: { ja: '麺大盛り', en: 'Extra noodles' },
  },
  soup: {
    name: { ja: '汁', en: 'soup' },
    none: { ja: '汁を残す', en: 'Soup left' },
    half: { ja: '汁半分', en: 'Half the soup' },
    small: { ja: '汁少なめ', en: 'Less soup' },
    large: { ja: '汁多め', en: 'Extra soup' },
  },
};

export function partLabel(part: DishPart, share: PartShare): Localized {
  if (isNamed(share)) return LABELS[part][share];

  const { ja, en } = LABELS[part].name;
  return { ja: ja + share, en: `${en} ${share}` };
}

/** How many times the usual portion's part is eaten, of a portion that is served with `served` times it. */
function timesEaten({ grams }: Portion, share: PartShare, served: number): number {
  if (isNamed(share)) return SHARES[share] * served;

  const [figure = 0, denominator] = share.split('/').map(parseFloat);
  return denominator ? (served * figure) / denominator : figure / (grams ?? figure);
}

/** One of the food's portions with those choices. A part that the food lacks changes nothing. */
export function withParts(food: Food, portion: Portion, choices: PartChoices): Portion {
  // The parts are those of the usual portion, and grow with the carbohydrate of the others.
  const [usual] = food.portions;
  const scale = portion.carbG && usual.carbG ? portion.carbG / usual.carbG : 1;
  const changes = DISH_PARTS.flatMap((name) => {
    const [part, share] = [food.parts?.[name], choices[name]];
    if (!part || !share) return [];

    return [{ part, by: timesEaten(part, share, scale) - scale, ...partLabel(name, share) }];
  });
  if (changes.length === 0) return portion;

  function changed(key: keyof Nutrients | 'grams', decimals: number) {
    const change = sum(changes.map(({ part, by }) => (part[key] ?? 0) * by));
    return Math.max(0, roundTo((portion[key] ?? 0) + change, decimals));
  }
  const id = `${portion.id}（${changes.map(({ ja }) => ja).join('・')}）`;
  const english = [portion.label, ...changes.map(({ en }) => en.toLowerCase())].join(', ');

  return {
    id,
    label: portion.label === portion.id ? id : english,
    grams: portion.grams && changed('grams', 0),
    kcal: changed('kcal', 1),
    ...knownFigures((key) => (key in portion ? changed(key, NUTRIENTS[key].decimals + 1) : null)),
  };
}

/** The food's portion that `withParts` made this one from, and the choices. `null` if it has none. */
export function partsOf(food: Food, { id }: Portion) {
  const whole = food.portions.find((each) => id === each.id || id.startsWith(`${each.id}（`));
  if (!whole || !food.parts) return null;

  const exact = id.match(/\d+(?:g|\/\d+)/g) ?? [];
  const choices: PartChoices = {};
  for (const part of DISH_PARTS) {
    for (const share of [...Object.keys(SHARES), ...exact] as PartShare[]) {
      if (id.includes(partLabel(part, share).ja)) choices[part] = share;
    }
  }
  return { whole, choices };
}

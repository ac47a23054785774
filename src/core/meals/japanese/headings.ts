// The 果物 of 果物 りんご半分 and of 果物(バナナ、キウイ) only heads what was eaten.
import { foodKindOf } from '../../foods/kinds/food-kind';
import { oneOf } from '../../search/words/dictionary';
import { lazy } from '../../text/lazy';
import words from './words.json';

const START = '(?<=^|[;、。 と\\n])';

/** Its count, and then a list in brackets or the next word. */
const HEADED =
  '(?: ?(\\d[個つ枚杯本]))?(?: ?\\(([^()]+)\\)(?=$|[;、。と\\n])|[ :]+([^\\s;、。()]+))';

/** A course heads any food, and each of the others only foods of its kinds. */
const headings = lazy(() =>
  [[words.courses], ...Object.entries(words.headings)].map(([names = '', kinds]) => ({
    pattern: new RegExp(START + oneOf(names) + HEADED, 'g'),
    kinds: kinds?.split(' '),
  })),
);

export const withoutHeadings = (text: string) =>
  headings().reduce(
    (soFar, { pattern, kinds }) =>
      soFar.replace(pattern, (whole, count?: string, list?: string, next?: string) => {
        const foods = list ?? next ?? '';
        const kind = foodKindOf(foods.replace(/[、と].*/, ''));
        const isOfKind = kinds?.includes(kind) ?? kind !== 'plate';

        // The パン of パン 6枚切り and of パン2枚 メロンパン1個 was eaten itself.
        if (!isOfKind || (count ? /\d/ : /^\d/).test(foods)) return whole;

        // How a count divides among several foods is not known, so each is taken once.
        return count && !/[、と]/.test(foods) ? foods + count : foods;
      }),
    text,
  );

// Where a run of words divides into foods: the names of foods decide.
import { leastBy } from '../numbers/least-by';
import { foldWords } from '../search/words/fold';

/** Whose whole name some letters are. */
export type Named = 'plain' | 'branded';

/** The cheapest division wins. */
export const COST = {
  plain: 1,
  /** Dearer than two plain foods, since a menu may have a ご飯と味噌汁. */
  branded: 2.2,
  unknown: 2.5,
  /** For leaving inside unknown words what is surely a particle, or what may well be one. */
  sureCut: 3,
  likelyCut: 1.2,
  /** The first space may follow a brand, as in すき家 牛丼. */
  firstSpace: 0.9,
  /** Dearer than a brand's item, so that one is found after another. */
  furtherSpace: 2.3,
  furtherAmount: 3,
  /** In ビール 1缶 ワイン, the amount is the beer's. */
  oddAmount: 0.3,
  /** An amount mostly ends a food, so the 卵 of 吉牛 並 卵 is another. */
  namedAfterAmount: -0.2,
};

/** No name has more places where it could be cut. */
const MAX_CUTS_INSIDE = 7;

export interface Cut {
  /** Where the words before it end, and where those after it start. */
  end: number;
  start: number;
  keptCost: number;
}

/** Some words between two cuts. */
export interface Span {
  from: number;
  to: number;
  text: string;
  /** Its words without their amount, folded, or '' if they cannot be one name. */
  name: string;
  hasAmount: boolean;
  /** Its amount is on the side of the words where that of a neighbour usually is. */
  hasOddAmount?: boolean;
  /** Nothing but a space, or not even that, parts it from the words before. */
  isLoose: boolean;
  unknownCost: number;
  /** Known once the text is divided. */
  named?: Named;
}

/** Each is read only when it is asked for, since a long text has hundreds. */
export function* spansBetween(
  text: string,
  inner: readonly Cut[],
  read: (text: string) => Pick<Span, 'name' | 'hasAmount' | 'hasOddAmount' | 'unknownCost'>,
  maxCutsInside = MAX_CUTS_INSIDE,
): Iterable<Span> {
  const edge = (at: number) => ({ end: at, start: at, keptCost: 0 });
  const cuts = [edge(0), ...inner, edge(text.length)];

  for (const [from, { start, end: endBefore }] of cuts.entries()) {
    const isLoose = from > 0 && text.slice(endBefore, start).trim() === '';
    let keptCost = 0;

    for (const [skipped, cut] of cuts.slice(from + 1, from + 2 + maxCutsInside).entries()) {
      if (cut.end > start && keptCost <= 2 * COST.sureCut) {
        const span = { from, to: from + 1 + skipped, text: text.slice(start, cut.end), isLoose };
        const reading = read(span.text);
        yield { ...span, ...reading, unknownCost: reading.unknownCost + keptCost };
      }
      keptCost += cut.keptCost;
    }
  }
}

export const nameOf = (text: string) => foldWords(text).join('');

/** The spans, one after another, that cover their text at the least cost. None if none do. */
export function divide(spans: readonly Span[], names: ReadonlyMap<string, Named>): Span[] {
  const ways = [{ cost: 0, spans: [] as Span[] }];
  const last = spans.at(-1)?.to ?? 0;

  for (let to = 1; to <= last; to++) {
    const endingHere = spans
      .filter((span) => span.to === to)
      .map((span) => {
        const named = names.get(span.name);
        const { cost = Infinity, spans: before = [] } = ways[span.from] ?? {};
        return {
          cost:
            cost +
            (named ? COST[named] : span.unknownCost) +
            (named && before.at(-1)?.hasAmount ? COST.namedAfterAmount : 0) +
            (span.hasOddAmount ? COST.oddAmount : 0),
          spans: [...before, { ...span, named }],
        };
      });
    ways.push(leastBy(endingHere, ({ cost }) => cost) ?? { cost: Infinity, spans: [] });
  }
  const best = ways[last];
  return best && best.cost < Infinity ? best.spans : [];
}

import { sortBy, uniqBy } from 'es-toolkit';
import type { Localized } from '../../../src/core/text/language';
import { bareWeight } from '../../catalogue-food';
import { rewrite, type Rewrites } from '../../names/rewrite';

export interface SurveyPortion {
  description: string;
  grams: number;
}

interface Measure {
  label: Partial<Localized>;
  grams: number;
}

/** What the survey assumes of someone who cannot say how much they ate: a typical helping. */
const TYPICAL = /^quantity not specified$/i;
const TYPICAL_HELPING = { ja: '標準的な1食分', en: 'Typical serving' };

/** Measures for the survey's coders rather than for a diner. */
const TECHNICAL = /not specified|^guideline|(cubic|surface|linear) inch|yields|not eaten|with ice/i;

const SPELLINGS: Rewrites = [
  [/,? \(?(NFS|NS as to [^)]*|any size|no ice|yield after [^)]*)\)?/g, ''],
  [/^1 (?=[\d.]+ )/, ''],
];

const MAX_DISTANCE_FROM_TYPICAL = Math.log(1.2);

/** The household measure that is nearest to a typical helping, then the others by weight. */
export function measuresOf(portions: readonly SurveyPortion[]): Measure[] {
  const weighed = portions.filter(({ grams }) => grams > 0);
  const household = weighed
    .filter(({ description }) => !TECHNICAL.test(description))
    .map(({ description, grams }) => ({ label: { en: rewrite(description, SPELLINGS) }, grams }));

  const typicalG = weighed.find(({ description }) => TYPICAL.test(description))?.grams;
  const distanceOf = ({ grams }: Measure) => Math.abs(Math.log(grams / (typicalG ?? 100)));

  const measures: Measure[] = uniqBy(sortBy(household, [distanceOf]), ({ label }) => label.en);
  if (typicalG && measures.every((measure) => distanceOf(measure) > MAX_DISTANCE_FROM_TYPICAL)) {
    measures.unshift({ label: TYPICAL_HELPING, grams: typicalG });
  }

  const [usual = { label: bareWeight(100), grams: 100 }, ...others] = measures;
  return [usual, ...sortBy(others, ['grams'])];
}

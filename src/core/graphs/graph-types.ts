import type { DaySums } from '../days/day';
import type { Graph } from './graph';
import type { Detail, GraphSource } from './source';
import { bmi, bodyFat, weight, weightGoal } from './types/body';
import { groupShare, groupStack, periodShare, periodStack } from './types/breakdown';
import { intake, monthlyAverage, net, remaining, weekdayAverage } from './types/energy';
import { exerciseKcal, exerciseMinutes } from './types/exercise';
import { daysOver, streak } from './types/habits';
import { pfcShare, pfcTotals } from './types/pfc';
import { weightChange } from './types/weight-change';

export const SECTIONS = ['energy', 'body', 'breakdown', 'habits'] as const;

export type ChartStyle = 'bar' | 'line' | 'pie';

interface GraphType {
  build: (source: GraphSource) => Graph;
  section: (typeof SECTIONS)[number];
  /** The usual one first. A weight has no bars, because its axis does not start from zero. */
  styles: readonly [ChartStyle, ...ChartStyle[]];
  /** What must be logged before there is anything to draw. */
  needs: 'food' | 'pastDays' | 'nutrients' | 'exercise' | 'weight' | 'twoWeights' | 'bodyFat';
}

const BAR = ['bar'] as const;
const LINE = ['line'] as const;
const PIE = ['pie'] as const;
const EITHER = ['bar', 'line'] as const;

const FREE = {
  intake: { build: intake, section: 'energy', styles: EITHER, needs: 'food' },
  net: { build: net, section: 'energy', styles: EITHER, needs: 'food' },
  remaining: { build: remaining, section: 'energy', styles: EITHER, needs: 'food' },
  weight: { build: weight, section: 'body', styles: LINE, needs: 'weight' },
  weightGoal: { build: weightGoal, section: 'body', styles: LINE, needs: 'weight' },
  bmi: { build: bmi, section: 'body', styles: LINE, needs: 'weight' },
  bodyFat: { build: bodyFat, section: 'body', styles: LINE, needs: 'bodyFat' },
  periodStack: { build: periodStack, section: 'breakdown', styles: EITHER, needs: 'food' },
  groupStack: { build: groupStack, section: 'breakdown', styles: EITHER, needs: 'food' },
  exerciseKcal: { build: exerciseKcal, section: 'habits', styles: EITHER, needs: 'exercise' },
} satisfies Record<string, GraphType>;

const PREMIUM = {
  weekdayAverage: { build: weekdayAverage, section: 'energy', styles: EITHER, needs: 'pastDays' },
  monthlyAverage: { build: monthlyAverage, section: 'energy', styles: EITHER, needs: 'pastDays' },
  weightChange: { build: weightChange, section: 'body', styles: EITHER, needs: 'twoWeights' },
  pfcTotals: { build: pfcTotals, section: 'breakdown', styles: EITHER, needs: 'nutrients' },
  periodShare: { build: periodShare, section: 'breakdown', styles: PIE, needs: 'food' },
  groupShare: { build: groupShare, section: 'breakdown', styles: PIE, needs: 'food' },
  pfcShare: { build: pfcShare, section: 'breakdown', styles: PIE, needs: 'nutrients' },
  exerciseMinutes: { build: exerciseMinutes, section: 'habits', styles: EITHER, needs: 'exercise' },
  streak: { build: streak, section: 'habits', styles: EITHER, needs: 'food' },
  daysOver: { build: daysOver, section: 'habits', styles: BAR, needs: 'pastDays' },
} satisfies Record<string, GraphType>;

export type GraphId = keyof typeof FREE | keyof typeof PREMIUM;

export const GRAPH_TYPES: Record<GraphId, GraphType> = { ...FREE, ...PREMIUM };
export const GRAPH_IDS = Object.keys(GRAPH_TYPES) as GraphId[];

export const isLocked = (id: GraphId, isPremium: boolean) => !isPremium && id in PREMIUM;

/** What has to be read for a graph, beside the days' sums. */
export const DETAILS: Partial<Record<GraphId, Detail>> = {
  weight: 'trend',
  weightGoal: 'trend',
  weightChange: 'earlierWeighIn',
  periodStack: 'periods',
  periodShare: 'periods',
  groupStack: 'groups',
  groupShare: 'groups',
  pfcTotals: 'macros',
  pfcShare: 'macros',
  streak: 'streak',
};

export const hasTrend = (id: GraphId) => DETAILS[id] === 'trend';

/** Why a graph has nothing to draw. */
export function whyEmpty(id: GraphId, days: readonly DaySums[]) {
  const { needs } = GRAPH_TYPES[id];
  const eaten = days.filter(({ foodKcal }) => foodKcal !== null);
  const isAboutFood = needs === 'food' || needs === 'pastDays' || needs === 'nutrients';
  const isAllIncomplete = eaten.length > 0 && eaten.every(({ isIncomplete }) => isIncomplete);

  return isAboutFood && isAllIncomplete ? 'completeDay' : needs;
}

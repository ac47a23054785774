import { bmi, bodyFat, weight, weightChange, weightGoal } from './body';
import { groupShare, groupStack, periodShare, periodStack } from './breakdown';
import { intake, monthlyAverage, net, remaining, weekdayAverage } from './energy';
import { exerciseKcal, exerciseMinutes } from './exercise';
import type { Graph, GraphSource } from './graph';
import { daysOver, streak } from './habits';
import { pfcShare, pfcTotals } from './pfc';

export const SECTIONS = ['energy', 'body', 'breakdown', 'habits'] as const;

export type ChartStyle = 'bar' | 'line' | 'pie';

interface GraphType {
  build: (source: GraphSource) => Graph;
  section: (typeof SECTIONS)[number];
  /** The usual one first. A weight has no bars, because its axis does not start from zero. */
  styles: readonly [ChartStyle, ...ChartStyle[]];
  isFree: boolean;
}

const BAR = ['bar'] as const;
const LINE = ['line'] as const;
const PIE = ['pie'] as const;
const EITHER = ['bar', 'line'] as const;

const types = {
  intake: { build: intake, section: 'energy', styles: EITHER, isFree: true },
  net: { build: net, section: 'energy', styles: EITHER, isFree: true },
  remaining: { build: remaining, section: 'energy', styles: EITHER, isFree: true },
  weekdayAverage: { build: weekdayAverage, section: 'energy', styles: EITHER, isFree: false },
  monthlyAverage: { build: monthlyAverage, section: 'energy', styles: EITHER, isFree: false },

  weight: { build: weight, section: 'body', styles: LINE, isFree: true },
  weightGoal: { build: weightGoal, section: 'body', styles: LINE, isFree: true },
  bmi: { build: bmi, section: 'body', styles: LINE, isFree: true },
  bodyFat: { build: bodyFat, section: 'body', styles: LINE, isFree: true },
  weightChange: { build: weightChange, section: 'body', styles: EITHER, isFree: false },

  periodStack: { build: periodStack, section: 'breakdown', styles: EITHER, isFree: true },
  groupStack: { build: groupStack, section: 'breakdown', styles: EITHER, isFree: true },
  pfcTotals: { build: pfcTotals, section: 'breakdown', styles: EITHER, isFree: false },
  periodShare: { build: periodShare, section: 'breakdown', styles: PIE, isFree: false },
  groupShare: { build: groupShare, section: 'breakdown', styles: PIE, isFree: false },
  pfcShare: { build: pfcShare, section: 'breakdown', styles: PIE, isFree: false },

  exerciseKcal: { build: exerciseKcal, section: 'habits', styles: EITHER, isFree: true },
  exerciseMinutes: { build: exerciseMinutes, section: 'habits', styles: EITHER, isFree: false },
  streak: { build: streak, section: 'habits', styles: EITHER, isFree: false },
  daysOver: { build: daysOver, section: 'habits', styles: BAR, isFree: false },
} satisfies Record<string, GraphType>;

export type GraphId = keyof typeof types;

export const GRAPH_TYPES: Record<GraphId, GraphType> = types;
export const GRAPH_IDS = Object.keys(types) as GraphId[];

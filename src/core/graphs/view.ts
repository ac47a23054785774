import { z } from 'zod';
import { daysBetween, type DateRange } from '../time/dates';
import { GRAPH_IDS, GRAPH_TYPES, isLocked, type ChartStyle, type GraphId } from './graph-types';
import { SPANS, WEEK_DAYS } from './spans';

const schema = z.object({
  id: z.enum(GRAPH_IDS),
  span: z.enum(SPANS),
  /** Applies to the graphs that can be drawn either way. */
  style: z.enum(['bar', 'line', 'pie']),
  isTable: z.boolean(),
});

/** What the user chose to look at. */
export type GraphView = z.infer<typeof schema>;

const FIRST_VIEW: GraphView = { id: 'intake', span: 'week', style: 'bar', isTable: false };

export const graphViewSchema = schema.catch(FIRST_VIEW);

/** A remembered semi-premium graph gives way to a free one if the purchase is lost. */
export const allowedView = (view: GraphView, isPremium: boolean): GraphView =>
  isLocked(view.id, isPremium) ? { ...view, id: FIRST_VIEW.id } : view;

export function chartStyleOf({ id, style }: GraphView): ChartStyle {
  const { styles } = GRAPH_TYPES[id];
  return styles.includes(style) ? style : styles[0];
}

/** For each graph that never shows single days, the graph that shows the same thing by day. */
const BY_DAY: Partial<Record<GraphId, GraphId>> = {
  monthlyAverage: 'intake',
  weightChange: 'weight',
};

/** A closer look at a row that stands for a week or a month. */
export const zoomedInto = ({ from, to }: DateRange, id: GraphId): Partial<GraphView> => ({
  id: BY_DAY[id] ?? id,
  span: daysBetween(from, to) < WEEK_DAYS ? 'week' : 'month',
});

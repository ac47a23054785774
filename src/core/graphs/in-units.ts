import { massUnit, weightUnit, type Units } from '../units/units';
import type { Graph, KeyFigure, Measure, Value } from './graph';

/** Graphs are built in kg. This is the same graph in pounds or stones, for someone who chose them. */
export function inUnits(graph: Graph, units: Units): Graph {
  const [lead, ...others] = graph.series;
  if (units.weight === 'kg' || lead.unit !== 'kg') return graph;

  const weight = { ...weightUnit(units), decimals: 1 };
  const mass = { ...massUnit(units), decimals: 1 };

  const named = <Each extends Measure>(each: Each): Each =>
    each.unit === 'kg'
      ? { ...each, unit: each.isChange || each.label === 'toGoal' ? mass : weight }
      : each;
  const converted = (value: Value, of?: Measure) =>
    of?.unit === 'kg' && value !== null ? value / mass.size : value;
  const figure = (each: KeyFigure) => ({ ...named(each), value: converted(each.value, each) });

  return {
    ...graph,
    series: [named(lead), ...others.map(named)],
    rows: graph.rows.map((row) => ({
      ...row,
      values: row.values.map((value, column) => converted(value, graph.series[column])),
    })),
    headline: figure(graph.headline),
    figures: graph.figures.map(figure),
  };
}

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { chartRows, datesOf, hasValue, type Graph } from '../../core/graphs/graph';
import type { ChartStyle } from '../../core/graphs/graph-types';
import type { Span } from '../../core/graphs/spans';
import type { DateRange } from '../../core/time/dates';
import { Card } from '../../ui/layout/card';
import { Row } from '../../ui/layout/layout';
import { RevealingScroll } from '../../ui/layout/revealing-scroll';
import { ScrollBody } from '../../ui/layout/screen';
import { EmptyState } from '../../ui/status/empty-state';
import { space } from '../../ui/theme/tokens';
import { PieChart } from './chart/pie-chart';
import { PlotChart } from './chart/plot-chart';
import { Headline, KeyFigures, Note } from './key-figures';
import type { OpenDates } from './row-link';
import { GraphTable } from './table/graph-table';

interface GraphBodyProps {
  /** Names the graph. Another one starts at the top. */
  id: string;
  graph: Graph;
  span: Span;
  style: ChartStyle;
  isTable: boolean;
  empty: { title: string; body: string };
  /** Goes beside the headline. */
  control?: ReactNode;
  shaded?: readonly DateRange[];
  /** Goes under the chart. */
  legend?: ReactNode;
  onOpen: OpenDates;
  /** Further cards, under the key figures. */
  children?: ReactNode;
}

/** Fills a screen with a graph's chart and key figures, or with its table. */
export function GraphBody({
  id,
  graph,
  span,
  style,
  isTable,
  empty,
  control,
  shaded,
  legend,
  onOpen,
  children,
}: GraphBodyProps) {
  const [firstRow] = graph.rows;

  if (!firstRow || !(isTable ? graph.rows : chartRows(graph)).some(hasValue)) {
    return (
      <ScrollBody>
        <EmptyState mood="curious" {...empty} />
      </ScrollBody>
    );
  }

  if (isTable)
    return <GraphTable key={id} page={datesOf(firstRow)?.from} graph={graph} onOpen={onOpen} />;

  return (
    <RevealingScroll page={id}>
      <Card style={styles.card}>
        <Row wrap justify="space-between">
          <Headline {...graph.headline} />
          {control}
        </Row>
        {style === 'pie' ? (
          <PieChart graph={graph} />
        ) : (
          <PlotChart {...{ graph, span, style, shaded, onOpen }} />
        )}
        <Note note={graph.note} />
        {legend}
      </Card>
      <KeyFigures figures={graph.figures} />
      {children}
    </RevealingScroll>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs, padding: space.md } });

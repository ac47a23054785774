import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { chartRows, hasValue, type Graph } from '../../domain/graphs/graph';
import { GRAPH_TYPES, hasTrend } from '../../domain/graphs/graph-types';
import { sourceOf, type GraphLogs } from '../../domain/graphs/source';
import { chartStyleOf, type GraphView } from '../../domain/graphs/view';
import { useMessages } from '../../i18n/language-context';
import { useToday } from '../../state/clock';
import { useDieter, useSetup } from '../../state/setup';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { RevealingScroll } from '../../ui/revealing-scroll';
import { ScrollBody } from '../../ui/screen';
import { space } from '../../ui/theme/tokens';
import { GraphTable } from './graph-table';
import { Headline, KeyFigures, Note } from './key-figures';
import { PieChart } from './pie-chart';
import { PlotChart } from './plot-chart';
import type { OpenDates } from './row-link';
import { Segments } from './segments';
import { UnhurriedTargetOffer } from './target-offer';
import { TrendCard } from './trend-card';

interface GraphPageProps {
  view: GraphView;
  logs: GraphLogs;
  onChange: (changes: Partial<GraphView>) => unknown;
  onOpen: OpenDates;
}

function useGraph(id: GraphView['id'], logs: GraphLogs): Graph {
  const today = useToday();
  const { periods, groups } = useSetup();
  const { profile, goals } = useDieter();

  const source = sourceOf(logs, { today, periods, groups, profile, goals });
  return GRAPH_TYPES[id].build(source);
}

export function GraphPage({ view, logs, onChange, onOpen }: GraphPageProps) {
  const t = useMessages();
  const graph = useGraph(view.id, logs);
  const type = GRAPH_TYPES[view.id];
  const style = chartStyleOf(view);

  // Kept here, so that a chart which follows a table or a pie is drawn in its first frame.
  const [plotWidth, setPlotWidth] = useState(0);

  if (!(view.isTable ? graph.rows : chartRows(graph)).some(hasValue)) {
    return (
      <ScrollBody>
        <EmptyState mood="curious" title={t.graphs.empty} body={t.graphs.needs[type.needs]} />
      </ScrollBody>
    );
  }

  if (view.isTable) {
    return (
      <Card style={[styles.card, styles.table]}>
        <Headline {...graph.headline} />
        <GraphTable key={view.id + (logs.logs[0]?.date ?? '')} graph={graph} onOpen={onOpen} />
      </Card>
    );
  }

  return (
    <RevealingScroll page={view.id}>
      <Card style={styles.card}>
        <Row wrap justify="space-between">
          <Headline {...graph.headline} />
          {type.styles.length > 1 && (
            <Segments
              label={t.graphs.style}
              options={type.styles.map((value) => ({
                value,
                label: t.graphs.styles[value],
                icon: `${value}Chart` as const,
              }))}
              value={style}
              onChange={(next) => onChange({ style: next })}
            />
          )}
        </Row>
        {style === 'pie' ? (
          <PieChart graph={graph} />
        ) : (
          <PlotChart
            graph={graph}
            span={logs.span}
            style={style}
            width={plotWidth}
            onMeasure={setPlotWidth}
            onOpen={onOpen}
          />
        )}
        <Note note={graph.note} />
      </Card>
      <KeyFigures figures={graph.figures} />
      {hasTrend(view.id) && <TrendCard />}
      {view.id === 'intake' && <UnhurriedTargetOffer />}
    </RevealingScroll>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.md },
  table: { flex: 1, marginHorizontal: space.md, marginBottom: space.md, paddingBottom: 0 },
});

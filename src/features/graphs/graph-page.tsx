import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { chartRows, hasValue, type Graph } from '../../core/graphs/graph';
import { GRAPH_TYPES, hasTrend, whyEmpty } from '../../core/graphs/graph-types';
import { sourceOf, type GraphLogs } from '../../core/graphs/source';
import { chartStyleOf, type GraphView } from '../../core/graphs/view';
import { useMessages } from '../../i18n/language-context';
import { PieChart } from '../../parts/graphs/chart/pie-chart';
import { PlotChart } from '../../parts/graphs/chart/plot-chart';
import { Headline, KeyFigures, Note } from '../../parts/graphs/key-figures';
import type { OpenDates } from '../../parts/graphs/row-link';
import { GraphTable } from '../../parts/graphs/table/graph-table';
import { useToday } from '../../queries/device/clock';
import { useDieter, useSetup } from '../../queries/setup';
import { Segments } from '../../ui/controls/segments';
import { Card } from '../../ui/layout/card';
import { Row } from '../../ui/layout/layout';
import { RevealingScroll } from '../../ui/layout/revealing-scroll';
import { ScrollBody } from '../../ui/layout/screen';
import { EmptyState } from '../../ui/status/empty-state';
import { space } from '../../ui/theme/tokens';
import { TargetOffer } from './trend/target-offer';
import { TrendCard } from './trend/trend-card';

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
    const lacking = whyEmpty(view.id, logs.logs);
    const title = lacking === 'completeDay' ? t.graphs.onlyIncomplete : t.graphs.empty;

    return (
      <ScrollBody>
        <EmptyState mood="curious" title={title} body={t.graphs.needs[lacking]} />
      </ScrollBody>
    );
  }

  if (view.isTable) {
    return <GraphTable key={view.id} page={logs.logs[0]?.date} graph={graph} onOpen={onOpen} />;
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
      {view.id === 'intake' && <TargetOffer />}
    </RevealingScroll>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.md },
});

import type { Graph } from '../../core/graphs/graph';
import { GRAPH_TYPES, hasTrend, whyEmpty } from '../../core/graphs/graph-types';
import { inUnits } from '../../core/graphs/in-units';
import { sourceOf, type GraphLogs } from '../../core/graphs/source';
import type { GraphView } from '../../core/graphs/view';
import { useMessages } from '../../i18n/language-context';
import { useUnits } from '../../i18n/units-context';
import { CycleLegend } from '../../parts/cycles/cycle-legend';
import { GraphBody } from '../../parts/graphs/graph-body';
import type { OpenDates } from '../../parts/graphs/row-link';
import { useShownCycles } from '../../queries/cycles';
import { useToday } from '../../queries/device/clock';
import { useDieter, useSetup } from '../../queries/setup';
import { Segments } from '../../ui/controls/segments';
import { AfterFirstFrame } from '../../ui/layout/after-first-frame';
import { TargetOffer } from './trend/target-offer';
import { TrendCard } from './trend/trend-card';

interface GraphPageProps extends Omit<GraphView, 'span'> {
  logs: GraphLogs;
  onChange: (changes: Partial<GraphView>) => unknown;
  onOpen: OpenDates;
}

function useGraph(id: GraphView['id'], logs: GraphLogs): Graph {
  const today = useToday();
  const { periods, groups } = useSetup();
  const { profile, goals } = useDieter();
  const units = useUnits();

  const source = sourceOf(logs, { today, periods, groups, profile, goals });
  return inUnits(GRAPH_TYPES[id].build(source), units);
}

export function GraphPage({ id, style, isTable, logs, onChange, onOpen }: GraphPageProps) {
  const t = useMessages();
  const graph = useGraph(id, logs);
  const { cycles } = useShownCycles();
  const { styles } = GRAPH_TYPES[id];
  const lacking = whyEmpty(id, logs.logs);

  const styleChoice = styles.length > 1 && (
    <Segments
      label={t.graphs.style}
      options={styles.map((value) => ({
        value,
        label: t.graphs.styles[value],
        icon: `${value}Chart` as const,
      }))}
      value={style}
      onChange={(next) => onChange({ style: next })}
    />
  );

  return (
    <GraphBody
      id={id}
      graph={graph}
      span={logs.span}
      style={style}
      isTable={isTable}
      empty={{
        title: lacking === 'completeDay' ? t.graphs.onlyIncomplete : t.graphs.empty,
        body: t.graphs.needs[lacking],
      }}
      control={styleChoice}
      {...(hasTrend(id) && { shaded: cycles, legend: <CycleLegend /> })}
      onOpen={onOpen}
    >
      {hasTrend(id) && <TrendCard />}
      {id === 'intake' && (
        <AfterFirstFrame>
          <TargetOffer />
        </AfterFirstFrame>
      )}
    </GraphBody>
  );
}

import { DETAILS } from '../../core/graphs/graph-types';
import { rangeEndingOn } from '../../core/graphs/spans';
import { ChartRehearsal } from '../../parts/graphs/chart/chart-rehearsal';
import { useToday } from '../../queries/device/clock';
import { useGraphLogs, useGraphView } from '../../queries/graphs';
import { Rehearsal } from '../../ui/layout/rehearsal';
import { GraphPage } from './graph-page';
import { GraphsScreen } from './graphs-screen';

/** The graph on which the tab will open, both as a chart and as a table. */
function FirstGraph({ onDone }: { onDone: () => void }) {
  const today = useToday();
  const { view, change } = useGraphView();
  const { id, span } = view;
  const range = rangeEndingOn(today, span);
  const { data, error } = useGraphLogs({ range, span, today, detail: DETAILS[id] });
  if (!data && !error) return null;

  return (
    <Rehearsal onDone={onDone}>
      <GraphsScreen />
      {data && (
        <GraphPage
          view={{ ...view, isTable: !view.isTable }}
          logs={data}
          onChange={change}
          onOpen={() => undefined}
        />
      )}
    </Rehearsal>
  );
}

export function GraphsRehearsal({ onDone }: { onDone: () => void }) {
  return (
    <ChartRehearsal>
      <FirstGraph onDone={onDone} />
    </ChartRehearsal>
  );
}

import { DETAILS } from '../../core/graphs/graph-types';
import { rangeEndingOn } from '../../core/graphs/spans';
import { ChartRehearsal } from '../../parts/graphs/chart/chart-rehearsal';
import { useToday } from '../../queries/device/clock';
import { useGraphLogs, useGraphView } from '../../queries/graphs';
import { Rehearsal } from '../../ui/layout/rehearsal';
import { GraphsScreen } from './graphs-screen';

function FirstGraph({ onDone }: { onDone: () => void }) {
  const today = useToday();
  const { id, span } = useGraphView().view;
  const range = rangeEndingOn(today, span);
  const { data, error } = useGraphLogs({ range, span, today, detail: DETAILS[id] });
  if (!data && !error) return null;

  return (
    <Rehearsal onDone={onDone}>
      <GraphsScreen />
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

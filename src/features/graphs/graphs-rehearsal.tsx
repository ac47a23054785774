import { useEffect, useState } from 'react';
import { DETAILS } from '../../core/graphs/graph-types';
import { rangeEndingOn } from '../../core/graphs/spans';
import { ChartRehearsal } from '../../parts/graphs/chart/chart-rehearsal';
import { useToday } from '../../queries/device/clock';
import { useGraphLogs, useGraphView } from '../../queries/graphs';
import { Rehearsal, useIdleSteps } from '../../ui/layout/rehearsal';
import { GraphsScreen } from './graphs-screen';

function FirstGraph({ onDone }: { onDone: () => void }) {
  const today = useToday();
  const { id, span } = useGraphView().view;
  const range = rangeEndingOn(today, span);
  const { data, error } = useGraphLogs({ range, span, today, detail: DETAILS[id] });

  const step = useIdleSteps((data ?? error) ? 2 : 0);
  useEffect(() => {
    if (step === 2) onDone();
  }, [step, onDone]);

  return (
    step === 1 && (
      <Rehearsal>
        <GraphsScreen />
      </Rehearsal>
    )
  );
}

/**
 * Running its code for the first time is most of the first graph's wait. This does that unseen, one
 * short step at each idle moment after a launch, and then leaves nothing mounted.
 */
export function GraphsRehearsal() {
  const [isDone, setIsDone] = useState(false);

  return (
    !isDone && (
      <ChartRehearsal>
        <FirstGraph onDone={() => setIsDone(true)} />
      </ChartRehearsal>
    )
  );
}

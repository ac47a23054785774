import { noop, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useEffectEvent, useState } from 'react';
import { CYCLE_TABLES } from '../core/cycles/cycle-store';
import { DAY_TABLES } from '../core/days/day-store';
import { readGraphLogs, type GraphRequest } from '../core/graphs/graph-store';
import type { GraphLogs } from '../core/graphs/source';
import { endOfPage, rangeEndingOn } from '../core/graphs/spans';
import { allowedView, type GraphView } from '../core/graphs/view';
import { useServices } from './device/services-context';
import { useLongRead } from './live/covered-screens';
import { readOptions, useDiary, type Read } from './live/diary';
import { useSavedGraphView, useSaveSettings, useSetup } from './setup';

const graphRead = (request: GraphRequest): Read<GraphLogs> => ({
  key: ['graph', request],
  tables: [...DAY_TABLES, ...CYCLE_TABLES],
  read: (diary) => readGraphLogs(diary, request),
});

/** Graphs of the same range share one read. Once it is drawn, the likeliest next ones are read. */
export function useGraphLogs(request: GraphRequest) {
  const diary = useDiary();
  const queryClient = useQueryClient();
  const query = useLongRead(graphRead(request));
  const drawn = useDeferredValue(query.data);

  const readAhead = useEffectEvent(() => {
    const { range, span, hasTrend } = request;
    const earlier = { ...request, range: rangeEndingOn(endOfPage(range, span, -1), span) };

    for (const next of [earlier, { ...request, hasTrend: !hasTrend }]) {
      // A read that fails is repeated when it is asked for, and shows its failure then.
      queryClient.query(readOptions(diary, graphRead(next))).catch(noop);
    }
  });

  useEffect(() => {
    if (drawn) readAhead();
  }, [drawn]);

  return query;
}

export function useChartModule() {
  const { loadChart } = useServices();

  return useQuery({ queryKey: ['chart'], queryFn: loadChart, gcTime: Infinity });
}

/** The view changes at once, without waiting to be saved. */
export function useGraphView() {
  const saveSettings = useSaveSettings();
  const [chosen, setChosen] = useState(useSavedGraphView());
  const view = allowedView(chosen, useSetup().isPremium);

  function changeView(changes: Partial<GraphView>) {
    const graphView = { ...view, ...changes };
    setChosen(graphView);
    return saveSettings({ graphView });
  }

  return [view, changeView] as const;
}

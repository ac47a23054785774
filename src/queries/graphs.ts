import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { GRAPH_TABLES, readGraphLogs, type GraphRequest } from '../core/graphs/graph-store';
import { allowedView, type GraphView } from '../core/graphs/view';
import { useServices } from './device/services-context';
import { useLongRead } from './live/covered-screens';
import { useSavedGraphView, useSaveSettings, useSetup } from './setup';

/** Graphs of the same range and detail share one read. */
export const useGraphLogs = (request: GraphRequest) =>
  useLongRead({
    key: ['graph', request],
    tables: GRAPH_TABLES,
    read: (diary) => readGraphLogs(diary, request),
  });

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

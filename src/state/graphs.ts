import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { readGraphRange } from '../db/diary/graph-range';
import { saveSettings } from '../db/diary/settings';
import type { DateRange } from '../domain/dates';
import type { GraphLogs } from '../domain/graphs/source';
import type { Span } from '../domain/graphs/spans';
import { allowedView, type GraphView } from '../domain/graphs/view';
import { useDiary, useDiaryQuery } from './diary';
import { useServices } from './services-context';
import { useSetup } from './setup';

/** One read serves all twenty graphs of a range. */
export const useGraphLogs = (range: DateRange, span: Span) =>
  useDiaryQuery(['graph', range, span], async (diary): Promise<GraphLogs> => ({
    span,
    ...(await readGraphRange(diary, range)),
  }));

export function useChartModule() {
  const { loadChart } = useServices();

  return useQuery({ queryKey: ['chart'], queryFn: loadChart, gcTime: Infinity });
}

/** The view changes at once. No read depends on it, so it is saved without reading anything again. */
export function useGraphView() {
  const diary = useDiary();
  const { settings, isPremium } = useSetup();
  const [chosen, setChosen] = useState(settings.graphView);
  const view = allowedView(chosen, isPremium);

  function changeView(changes: Partial<GraphView>) {
    const graphView = { ...view, ...changes };
    setChosen(graphView);
    return saveSettings(diary, { graphView });
  }

  return [view, changeView] as const;
}

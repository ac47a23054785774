import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { readGraphLogs, type GraphRequest } from '../core/graphs/graph-store';
import { endOfPage, rangeEndingOn } from '../core/graphs/spans';
import { allowedView, type GraphView } from '../core/graphs/view';
import { saveSettings } from '../core/settings/settings-store';
import { useServices } from './device/services-context';
import { useDiary } from './live/diary';
import { useLongQuery, useReadAhead } from './live/screen-queries';
import { useSetup } from './setup';

/** Graphs of the same range share one read. */
export function useGraphLogs(request: GraphRequest) {
  const { range, span, hasTrend } = request;
  const earlier = { ...request, range: rangeEndingOn(endOfPage(range, span, -1), span) };

  const query = useLongQuery(['graph', request], (diary) => readGraphLogs(diary, request));
  useReadAhead(query, 'graph', [earlier, { ...request, hasTrend: !hasTrend }], readGraphLogs);
  return query;
}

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

  async function changeView(changes: Partial<GraphView>) {
    const graphView = { ...view, ...changes };
    setChosen(graphView);

    // Lets the new view's read go first, or it would wait for the disk.
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    await saveSettings(diary, { graphView });
  }

  return [view, changeView] as const;
}

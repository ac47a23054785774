import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { GRAPH_TABLES, readGraphLogs, type GraphRequest } from '../core/graphs/graph-store';
import { allowedView, type GraphView } from '../core/graphs/view';
import { useLongRead } from './live/covered-screens';
import { useSavedGraphView, useSaveSettings, useSetup } from './setup';

/** Graphs of the same range and detail share one read. */
export const useGraphLogs = (request: GraphRequest) =>
  useLongRead({
    key: ['graph', request],
    tables: GRAPH_TABLES,
    read: (diary) => readGraphLogs(diary, request),
  });

/** The view changes at once. It is saved by `remember`, so that no read has to wait for the write. */
export function useGraphView() {
  const saveSettings = useSaveSettings();
  const saved = useSavedGraphView();
  const [chosen, setChosen] = useState<GraphView>();
  const view = allowedView(chosen ?? saved, useSetup().isPremium);
  const change = useLatestCallback((changes: Partial<GraphView>) =>
    setChosen({ ...view, ...changes }),
  );

  return {
    view,
    change,
    remember: async () => {
      if (chosen && hashKey([chosen]) !== hashKey([saved]))
        await saveSettings({ graphView: chosen });
    },
  };
}

import { noop, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Services } from '../../platform/services';
import { useServices } from './services-context';

// React Native has these, and its types do not.
declare function requestIdleCallback(callback: () => void): unknown;
declare function cancelIdleCallback(request: unknown): void;

const chartQuery = ({ loadChart }: Services) =>
  queryOptions({ queryKey: ['chart'], queryFn: loadChart, gcTime: Infinity });

export const useChartModule = () => useQuery(chartQuery(useServices()));

/** Loads echarts once the app is idle. Safari cannot tell, and loads it for the first graph. */
export function usePrepareChart() {
  const services = useServices();
  const client = useQueryClient();

  useEffect(() => {
    if (!('requestIdleCallback' in globalThis)) return;

    const request = requestIdleCallback(() => void client.query(chartQuery(services)).catch(noop));
    return () => cancelIdleCallback(request);
  }, [client, services]);
}

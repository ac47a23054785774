import { noop, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Services } from '../../platform/services';
import { whenIdle } from './idle';
import { useServices } from './services-context';

const chartQuery = ({ loadChart }: Services) =>
  queryOptions({ queryKey: ['chart'], queryFn: loadChart, gcTime: Infinity });

export const useChartModule = () => useQuery(chartQuery(useServices()));

/** Loads echarts once the app is idle. */
export function usePrepareChart() {
  const services = useServices();
  const client = useQueryClient();

  useEffect(
    () => whenIdle(() => client.query(chartQuery(services)).catch(noop)),
    [client, services],
  );
}

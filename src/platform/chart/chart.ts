import type { EChartsOption } from 'echarts';
import type { ComponentType } from 'react';

export interface ChartProps {
  option: EChartsOption;
  width: number;
  height: number;
}

/** Brings in echarts, which is too large to load at start-up. Its chart draws and takes no touch. */
export type LoadChart = () => Promise<{ Chart: ComponentType<ChartProps> }>;

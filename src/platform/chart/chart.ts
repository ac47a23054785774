import type { EChartsOption } from 'echarts';
import type { ComponentType } from 'react';

export interface ChartProps {
  option: EChartsOption;
  width: number;
  height: number;
}

/** Loads echarts, which is too large to load at start-up. The chart only draws, and ignores touches. */
export type LoadChart = () => Promise<{ Chart: ComponentType<ChartProps> }>;

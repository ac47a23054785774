import { use as register } from 'echarts/core';
import { SVGRenderer } from 'echarts/renderers';
import { useEcharts } from '../src/adapters/use-echarts';
import type { ChartProps } from '../src/services/chart';

register(SVGRenderer);

/** Stands in for the React Native renderer, which does not load in a browser. */
export function Chart(props: ChartProps) {
  const surface = useEcharts<HTMLDivElement>(props);

  return <div ref={surface} style={{ pointerEvents: 'none' }} />;
}

import { use as register } from 'echarts/core';
import { SVGRenderer } from 'echarts/renderers';
import type { ChartProps } from '../../src/platform/chart/chart';
import '../../src/platform/chart/echarts-parts';
import { useEcharts } from '../../src/platform/chart/use-echarts';

register(SVGRenderer);

/** Stands in for the React Native renderer, which does not load in a browser. */
export function Chart(props: ChartProps) {
  const surface = useEcharts<HTMLDivElement>(props);

  return <div ref={surface} style={{ pointerEvents: 'none' }} />;
}

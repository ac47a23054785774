import { init, type ECharts } from 'echarts/core';
// Each part registers itself. Metro would bundle every chart of `echarts/charts`.
import 'echarts/lib/chart/bar';
import 'echarts/lib/chart/line';
import 'echarts/lib/chart/pie';
import 'echarts/lib/chart/scatter';
import 'echarts/lib/component/gridSimple';
import { useLayoutEffect, useRef } from 'react';
import type { ChartProps } from './chart';

/** Draws the option on whatever is given the returned ref, with the SVG renderer in use. */
export function useEcharts<Surface extends Parameters<typeof init>[0]>({
  option,
  width,
  height,
}: ChartProps) {
  const surface = useRef<Surface>(null);
  const chart = useRef<ECharts>(null);

  useLayoutEffect(() => {
    const instance = init(surface.current, null, { renderer: 'svg', width, height });
    chart.current = instance;
    return () => instance.dispose();
  }, [width, height]);

  useLayoutEffect(() => {
    // Lazily, it draws just before the next frame, and not in the same turn as the rest of the page.
    chart.current?.setOption(option, { notMerge: true, lazyUpdate: true });
  }, [option, width, height]);

  return surface;
}

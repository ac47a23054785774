import { init, type ECharts } from 'echarts/core';
import { useLayoutEffect, useRef } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { ChartProps } from './chart';

/** Draws the option on whatever is given the returned ref, with the SVG renderer in use. */
export function useEcharts<Surface extends Parameters<typeof init>[0]>({
  option,
  width,
  height,
}: ChartProps) {
  const surface = useRef<Surface>(null);
  const chart = useRef<ECharts>(null);
  const { showBoundary } = useErrorBoundary();

  useLayoutEffect(() => {
    const instance = init(surface.current, null, { renderer: 'svg', width, height });
    chart.current = instance;
    return () => instance.dispose();
  }, [width, height]);

  useLayoutEffect(() => {
    // Just before the next frame, and not in the same turn as the rest of the page.
    const frame = requestAnimationFrame(() => {
      try {
        chart.current?.setOption(option, { notMerge: true });
      } catch (error) {
        showBoundary(error);
      }
    });
    return () => cancelAnimationFrame(frame);
  }, [option, width, height, showBoundary]);

  return surface;
}

import type { EChartsOption } from 'echarts';
import { init } from 'echarts/core';
import { typeScale } from '../../src/ui/theme/tokens';

const SPECIMEN: EChartsOption = {
  animation: false,
  textStyle: typeScale.micro,
  grid: { outerBoundsMode: 'none' },
  xAxis: { type: 'category', data: ['1', '2'], axisLabel: { customValues: [0, 1] } },
  yAxis: { type: 'value', min: 0, max: 2, interval: 1 },
  series: [
    { type: 'bar', stack: 'amounts', data: [1, 2] },
    { type: 'line', step: 'end', data: [1, 2], showSymbol: false, endLabel: { show: true } },
  ],
};

/**
 * A phone's echarts is compiled when the app is built. A browser compiles each function as it first
 * runs, which would be most of the wait for the first graph, so here a chart is drawn unseen.
 */
export function compileEcharts() {
  const size = { width: 300, height: 200 };
  const chart = init(document.createElement('div'), null, { renderer: 'svg', ...size });

  chart.setOption(SPECIMEN);
  chart.dispose();
}

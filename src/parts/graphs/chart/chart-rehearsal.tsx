import type {
  BarSeriesOption,
  EChartsOption,
  LineSeriesOption,
  PieSeriesOption,
  ScatterSeriesOption,
} from 'echarts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChartModule } from '../../../queries/graphs';
import { useIdleSteps } from '../../../ui/layout/rehearsal';
import { typeScale } from '../../../ui/theme/tokens';

const axisLabel = { ...typeScale.micro, formatter: '|' };

const AXES: EChartsOption = {
  grid: { outerBoundsMode: 'none' },
  xAxis: { type: 'category', data: [0, 1], axisLabel },
  yAxis: { type: 'value', axisLabel },
};

const data = [1, 2];
const BARS: BarSeriesOption = { type: 'bar', data, stack: 'all', itemStyle: { borderRadius: 1 } };
const LINE: LineSeriesOption = { type: 'line', data, endLabel: { show: true, ...axisLabel } };
const DOTS: ScatterSeriesOption = { type: 'scatter', data, large: true, largeThreshold: 1 };
const PIE: PieSeriesOption = { type: 'pie', data, label: { show: false, ...axisLabel } };

/** Each runs a little more of echarts for the first time. */
const SCENES: readonly EChartsOption[] = [
  {},
  AXES,
  ...[BARS, LINE, DOTS].map((series) => ({ ...AXES, series })),
  { series: PIE },
];

/** Loads echarts, and has it draw a scene unseen at each idle moment. Its children follow. */
export function ChartRehearsal({ children }: { children: ReactNode }) {
  const loaded = useChartModule().data;
  const step = useIdleSteps(loaded ? SCENES.length + 1 : 0);
  if (!loaded || step === 0) return null;
  if (step > SCENES.length) return children;

  return (
    <View style={styles.unseen}>
      <loaded.Chart option={{ ...SCENES[step - 1], animation: false }} width={300} height={300} />
    </View>
  );
}

const styles = StyleSheet.create({ unseen: { display: 'none' } });

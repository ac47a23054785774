import type { EChartsOption } from 'echarts';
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

/** Each runs a little more of echarts for the first time. */
const SCENES: readonly EChartsOption[] = [
  {},
  AXES,
  { ...AXES, series: { type: 'bar', stack: 'all', data: [1, 2], itemStyle: { borderRadius: 1 } } },
  { ...AXES, series: { type: 'line', data: [1, 2], endLabel: { show: true, ...axisLabel } } },
  { ...AXES, series: { type: 'scatter', data: [1, 2], large: true, largeThreshold: 1 } },
  { series: { type: 'pie', data: [1, 2], label: { show: false, ...axisLabel } } },
];

/** Loads echarts, and has it draw a scene unseen at each idle moment. Its children follow. */
export function ChartRehearsal({ children }: { children: ReactNode }) {
  const { data } = useChartModule();
  const step = useIdleSteps(data ? SCENES.length + 1 : 0);
  if (!data || step === 0) return null;
  if (step > SCENES.length) return children;

  return (
    <View style={styles.unseen}>
      <data.Chart option={{ ...SCENES[step - 1], animation: false }} width={300} height={300} />
    </View>
  );
}

const styles = StyleSheet.create({ unseen: { display: 'none' } });

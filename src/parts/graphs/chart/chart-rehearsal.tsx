import type { EChartsOption } from 'echarts';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChartModule } from '../../../queries/graphs';
import { typeScale } from '../../../ui/theme/tokens';

// React Native has these, and its types do not.
declare function requestIdleCallback(callback: () => void): unknown;
declare function cancelIdleCallback(request: unknown): void;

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

const LOADING = -1;

/**
 * Loads echarts and has it draw unseen, which would otherwise be most of the first graph's wait.
 * It takes one short step each time that the app is idle, so a tap waits for one at most.
 */
export function ChartRehearsal() {
  const [step, setStep] = useState(LOADING - 1);
  const { data } = useChartModule({ enabled: step >= LOADING });
  const canGoOn = step < LOADING || (data !== undefined && step < SCENES.length);

  useEffect(() => {
    // Safari cannot tell when it is idle.
    if (!canGoOn || !('requestIdleCallback' in globalThis)) return;

    const request = requestIdleCallback(() => setStep(step + 1));
    return () => cancelIdleCallback(request);
  }, [canGoOn, step]);

  const scene = SCENES[step];
  if (!data || !scene) return null;

  return (
    <View style={styles.unseen}>
      <data.Chart option={{ ...scene, animation: false }} width={300} height={300} />
    </View>
  );
}

const styles = StyleSheet.create({ unseen: { display: 'none' } });

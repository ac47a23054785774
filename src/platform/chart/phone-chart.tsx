// The package's root would also need Skia.
import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import { use as register } from 'echarts/core';
import type { ChartProps } from './chart';
import './echarts-parts';
import { useEcharts } from './use-echarts';

register(SVGRenderer);

export function Chart(props: ChartProps) {
  const surface = useEcharts(props);

  return <SvgChart ref={surface} handleGesture={false} />;
}

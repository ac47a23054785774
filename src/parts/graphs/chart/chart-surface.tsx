import type { EChartsOption } from 'echarts';
import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { joinSpoken } from '../../../i18n/format';
import { useMessages } from '../../../i18n/language-context';
import { useChartModule } from '../../../queries/device/chart';
import { Loaded } from '../../../ui/status/loaded';

interface ChartSurfaceProps {
  option: EChartsOption;
  width: number;
  height: number;
  onTouch: (x: number, y: number) => void;
  /** Drawn beneath the chart, so that a moving finger never makes echarts draw again. */
  children: ReactNode;
}

export function ChartSurface({ onTouch, children, ...chart }: ChartSurfaceProps) {
  const t = useMessages();
  const chartQuery = useChartModule();

  function touch({ nativeEvent }: GestureResponderEvent) {
    onTouch(nativeEvent.locationX, nativeEvent.locationY);
  }

  return (
    <View style={{ minHeight: chart.height }}>
      <Loaded query={chartQuery}>
        {({ Chart }) => (
          <View
            accessible
            role="img"
            aria-label={joinSpoken(t.graphs.graph, t.graphs.seeTable)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={touch}
            onResponderMove={touch}
            style={[styles.surface, { width: chart.width, height: chart.height }]}
          >
            {children}
            {chart.width > 0 && <Chart {...chart} />}
          </View>
        )}
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({ surface: { alignSelf: 'center', pointerEvents: 'box-only' } });

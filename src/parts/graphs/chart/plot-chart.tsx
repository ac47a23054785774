import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { chartRows, hasValue, type Graph } from '../../../core/graphs/graph';
import { clamp } from '../../../core/numbers/numbers';
import type { DateRange } from '../../../core/time/dates';
import { useMessages } from '../../../i18n/language-context';
import { useTheme } from '../../../ui/theme/theme-context';
import { space } from '../../../ui/theme/tokens';
import type { OpenDates } from '../row-link';
import { ChartSurface } from './chart-surface';
import { Cursor } from './cursor';
import type { Plot } from './plot';
import { INSETS, plotOption } from './plot-option';
import { Readout } from './readout';
import { Shading } from './shading';
import { useChosenRow } from './use-chosen-row';

interface PlotChartProps extends Pick<Plot, 'span' | 'style'> {
  graph: Graph;
  shaded?: readonly DateRange[];
  onOpen?: OpenDates;
}

/** What a screen and a card in it usually take of the window's width. */
const MARGINS = 4 * space.md;

/** Bars or lines, above the figures of the row that was last touched. */
export function PlotChart({ graph, span, style, shaded, onOpen }: PlotChartProps) {
  const t = useMessages();
  const theme = useTheme();
  const screen = useWindowDimensions();
  const height = Math.round(clamp(screen.height * 0.34, 220, 320));
  // The likely width stands until it is measured, so that the chart is in the first frame.
  const [width, setWidth] = useState(Math.round(screen.width - MARGINS));

  const { series, weekly } = graph;
  const { rows } = weekly ?? graph;
  const option = plotOption({ series, rows: chartRows(graph), span, style, theme, t });

  const [index, choose] = useChosenRow(rows, rows.map(hasValue).lastIndexOf(true));
  const row = rows[index];
  const rowWidth = (width - INSETS.left - INSETS.right) / rows.length;
  const touch = (x: number) =>
    choose(clamp(Math.floor((x - INSETS.left) / rowWidth), 0, rows.length - 1));
  if (!row) return null;

  return (
    <View onLayout={({ nativeEvent }) => setWidth(Math.round(nativeEvent.layout.width))}>
      <ChartSurface option={option} width={width} height={height} onTouch={touch}>
        {shaded && <Shading {...{ shaded, rows, rowWidth }} />}
        <Cursor
          row={row}
          series={series[0]}
          x={INSETS.left + (index + 0.5) * rowWidth}
          rowWidth={rowWidth}
        />
      </ChartSurface>
      <Readout row={row} series={series} summary={weekly?.label} onOpen={onOpen} />
    </View>
  );
}

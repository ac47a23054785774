import type { PieSeriesOption } from 'echarts';
import { StyleSheet } from 'react-native';
import { hasValue, leadValue, type Graph, type GraphRow } from '../../../core/graphs/graph';
import { sum } from '../../../core/numbers/numbers';
import { useMessages } from '../../../i18n/language-context';
import { Column, Row } from '../../../ui/layout/layout';
import { Figure } from '../../../ui/text/figure';
import { Subtext, Text } from '../../../ui/text/text';
import { useTheme } from '../../../ui/theme/theme-context';
import type { Theme } from '../../../ui/theme/themes';
import { fontFamily, space } from '../../../ui/theme/tokens';
import { inkOf } from '../graph-colors';
import { cellsOf, figureOf, labelText, spokenRow } from '../graph-text';
import { SeriesKey } from '../series-key';
import { ChartSurface } from './chart-surface';
import { useChosenRow } from './use-chosen-row';

const SIZE = 220;

const ring = (rows: readonly GraphRow[], theme: Theme): PieSeriesOption => ({
  type: 'pie',
  radius: ['62%', '98%'],
  // echarts measures even a hidden label, which would load another font.
  label: { show: false, fontFamily: fontFamily.regular },
  itemStyle: { borderRadius: 9, borderWidth: 3, borderColor: theme.colors.card },
  data: rows.map((row) => ({
    value: leadValue(row) ?? 0,
    itemStyle: { color: inkOf(theme, row.color) },
  })),
});

/** How far round the pie a point is, clockwise from the top. */
const percentAround = (x: number, y: number) =>
  50 + (50 * Math.atan2(SIZE / 2 - x, y - SIZE / 2)) / Math.PI;

/** A ring with the slice that was last touched named in its middle, above a list of them all. */
export function PieChart({ graph }: { graph: Graph }) {
  const t = useMessages();
  const theme = useTheme();
  const { series } = graph;
  const rows = graph.rows.filter(hasValue);
  const option = { animation: false, series: ring(rows, theme) };
  const percents = rows.map((row) => leadValue(row) ?? 0);
  const [index, choose] = useChosenRow(rows, percents.indexOf(Math.max(...percents)));
  const chosen = rows[index];

  const ends = percents.map((_, slice) => sum(percents.slice(0, slice + 1)));
  const touch = (x: number, y: number) =>
    choose(ends.findIndex((end) => end >= percentAround(x, y)));

  return (
    <Column gap="lg">
      <ChartSurface option={option} width={SIZE} height={SIZE} onTouch={touch}>
        {chosen && (
          <Column align="center" justify="center" style={styles.middle}>
            <Subtext centered numberOfLines={1}>
              {labelText(chosen.label, t)}
            </Subtext>
            <Figure variant="figure" {...figureOf(series[0], leadValue(chosen), t)} />
          </Column>
        )}
      </ChartSurface>

      <Column gap="sm" style={styles.legend}>
        {rows.map((row, slice) => (
          <Row key={slice} accessible role="group" aria-label={spokenRow(row, series, t)} gap="sm">
            <SeriesKey mark="amount" color={row.color} />
            <Text variant="label" bold={row === chosen} style={styles.name}>
              {labelText(row.label, t)}
            </Text>
            {cellsOf(row, series, t).map(({ value, unit }, column) => (
              <Column key={column} align="flex-end" style={column > 0 && styles.kcal}>
                <Figure variant="label" bold={column === 0} value={value} unit={unit} />
              </Column>
            ))}
          </Row>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  middle: { position: 'absolute', inset: SIZE * 0.22 },
  legend: { padding: space.xs },
  name: { flex: 1 },
  kcal: { minWidth: 84 },
});

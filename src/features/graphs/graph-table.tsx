import { FlatList, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { tableRows, type Graph } from '../../domain/graphs/graph';
import { useMessages } from '../../i18n/language-context';
import type { OpenDates } from './row-link';
import { LABEL_COLUMNS, TableHead, TableRow } from './table-row';

/** Columns that cannot all have this much scroll sideways. */
const COLUMN_WIDTH = 51;

export function GraphTable({ graph, onOpen }: { graph: Graph; onOpen: OpenDates }) {
  const t = useMessages();
  const { series } = graph;
  const width = (LABEL_COLUMNS + series.length) * COLUMN_WIDTH * useWindowDimensions().fontScale;

  return (
    <ScrollView
      horizontal
      role="region"
      aria-label={t.graphs.table}
      contentContainerStyle={[styles.table, { width }]}
    >
      <TableHead series={series} />
      <FlatList
        data={tableRows(graph)}
        renderItem={({ item }) => <TableRow row={item} series={series} onOpen={onOpen} />}
        initialNumToRender={11}
        windowSize={5}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ table: { minWidth: '100%', flexDirection: 'column' } });

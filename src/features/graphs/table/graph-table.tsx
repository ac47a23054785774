import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { tableRows, type Graph } from '../../../core/graphs/graph';
import { useMessages } from '../../../i18n/language-context';
import { space } from '../../../ui/theme/tokens';
import { Note } from '../key-figures';
import type { OpenDates } from '../row-link';
import { TableHead, TableRow } from './table-row';
import { useColumnWidths } from './use-column-widths';

/** Draws only the rows near the screen, and scrolls sideways when its columns do not fit. */
export function GraphTable({ graph, onOpen }: { graph: Graph; onOpen: OpenDates }) {
  const t = useMessages();
  const { series, note } = graph;
  const { table } = useColumnWidths(series);

  return (
    <ScrollView
      horizontal
      role="region"
      aria-label={t.graphs.table}
      style={styles.frame}
      contentContainerStyle={[styles.table, table]}
    >
      <TableHead series={series} />
      <FlatList
        data={tableRows(graph)}
        renderItem={({ item }) => <TableRow row={item} series={series} onOpen={onOpen} />}
        ListFooterComponent={<Note note={note} />}
        initialNumToRender={11}
        windowSize={3}
        contentContainerStyle={styles.rows}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: space.xs },
  table: { flexDirection: 'column' },
  rows: { paddingBottom: space.md },
});

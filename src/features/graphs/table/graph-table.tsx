import { ScrollView, StyleSheet } from 'react-native';
import { tableRows, type Graph } from '../../../core/graphs/graph';
import { useMessages } from '../../../i18n/language-context';
import { LongList } from '../../../ui/lists/long-list';
import { space } from '../../../ui/theme/tokens';
import { Note } from '../key-figures';
import type { OpenDates } from '../row-link';
import { TableHead, TableRow } from './table-row';
import { useColumnWidths } from './use-column-widths';

interface GraphTableProps {
  graph: Graph;
  /** Names the dates shown. */
  page?: string;
  onOpen: OpenDates;
}

/** Draws only the rows near the screen, and scrolls sideways when its columns do not fit. */
export function GraphTable({ graph, page, onOpen }: GraphTableProps) {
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
      <LongList
        page={page}
        rows={tableRows(graph)}
        renderRow={(row) => <TableRow row={row} series={series} onOpen={onOpen} />}
        footer={<Note note={note} />}
        contentStyle={styles.rows}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: space.xs },
  table: { flexDirection: 'column' },
  rows: { paddingBottom: space.md },
});

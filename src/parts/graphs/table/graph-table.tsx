import { StyleSheet, View } from 'react-native';
import { tableRows, type Graph } from '../../../core/graphs/graph';
import { useMessages } from '../../../i18n/language-context';
import { Chip } from '../../../ui/controls/chip';
import { Card } from '../../../ui/layout/card';
import { Row } from '../../../ui/layout/layout';
import { LongList } from '../../../ui/lists/long-list';
import { space } from '../../../ui/theme/tokens';
import { Headline, Note } from '../key-figures';
import type { OpenDates } from '../row-link';
import { TableHead, TableRow } from './table-row';
import { useColumns } from './use-columns';

interface GraphTableProps {
  graph: Graph;
  /** Names the dates shown. */
  page?: string;
  onOpen: OpenDates;
}

/** A card that fills the rest of the screen. The dates stay while the other columns take turns. */
export function GraphTable({ graph, page, onOpen }: GraphTableProps) {
  const t = useMessages();
  const { series, note } = graph;
  const columns = useColumns(series.length);

  return (
    <Card style={styles.card}>
      <Row wrap justify="space-between">
        <Headline {...graph.headline} />
        {columns.turn && (
          <Chip
            icon="next"
            label={t.graphs.otherColumns(series.length - (columns.end - columns.start))}
            onPress={columns.turn}
          />
        )}
      </Row>
      <View role="region" aria-label={t.graphs.table} style={styles.table}>
        <TableHead series={series} columns={columns} />
        <LongList
          page={page}
          rows={tableRows(graph)}
          renderRow={(row) => <TableRow {...{ row, series, columns, onOpen }} />}
          footer={<Note note={note} />}
          contentStyle={styles.rows}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    gap: space.xs,
    margin: space.md,
    marginTop: 0,
    padding: space.md,
    paddingBottom: 0,
  },
  table: { flex: 1, marginHorizontal: space.xs },
  rows: { paddingBottom: space.md },
});

import { StyleSheet, View } from 'react-native';
import { SPANS } from '../../core/graphs/spans';
import type { GraphView } from '../../core/graphs/view';
import { DIARY_RANGE, yearOf } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { useToday } from '../../queries/device/clock';
import { Chip } from '../../ui/controls/chip';
import { Segments } from '../../ui/controls/segments';
import { Row } from '../../ui/layout/layout';
import { Pager } from '../../ui/paging/pager';
import { space } from '../../ui/theme/tokens';
import { rangeText } from './graph-text';
import type { GraphPages } from './use-graph-pages';

type Choices = Pick<GraphView, 'span' | 'isTable'>;

interface GraphControlsProps {
  view: Choices;
  pages: GraphPages;
  onChange: (changes: Partial<Choices>) => unknown;
}

export function GraphControls({ view, pages: { range, turn }, onChange }: GraphControlsProps) {
  const t = useMessages();
  const today = useToday();
  const { span, isTable } = view;
  const { from, to } = range;

  const titles =
    span === 'year'
      ? { title: t.dates.between(t.dates.month(from), t.dates.month(to)) }
      : {
          title: rangeText(range, t),
          subtitle: yearOf(to) === yearOf(today) ? undefined : t.dates.year(yearOf(to)),
        };

  return (
    <View style={styles.controls}>
      <Row wrap justify="flex-end" style={styles.choices}>
        <View style={styles.spans}>
          <Segments
            label={t.graphs.range}
            options={SPANS.map((value) => ({ value, label: t.graphs.spans[value] }))}
            value={span}
            onChange={(next) => onChange({ span: next })}
          />
        </View>
        <Chip
          icon={isTable ? 'graphs' : 'table'}
          label={isTable ? t.graphs.graph : t.graphs.table}
          onPress={() => onChange({ isTable: !isTable })}
        />
      </Row>
      <Pager
        {...titles}
        isSmall
        unit={span}
        canStep={(direction) => (direction < 0 ? from > DIARY_RANGE.from : to < today)}
        onStep={turn}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.md },
  choices: { columnGap: space.xs },
  spans: { flexGrow: 1 },
});

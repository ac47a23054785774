import { datesOf } from '../../../core/graphs/graph';
import type { Term } from '../../../core/graphs/terms';
import { useMessages } from '../../../i18n/language-context';
import { Icon } from '../../../ui/icons/icon';
import { Column, Row } from '../../../ui/layout/layout';
import { Figure } from '../../../ui/text/figure';
import { Caption, Text } from '../../../ui/text/text';
import { makeStyles } from '../../../ui/theme/theme-context';
import { radius, space } from '../../../ui/theme/tokens';
import { cellsOf, labelText } from '../graph-text';
import { RowLink, type RowProps } from '../row-link';
import { SeriesKey } from '../series-key';

interface ReadoutProps extends RowProps {
  /** How a row of several days sums them up. */
  summary?: Term;
}

/** One row's figures, which are also the chart's legend. */
export function Readout({ summary, ...props }: ReadoutProps) {
  const t = useMessages();
  const styles = useStyles();
  const { row } = props;
  const dates = datesOf(row);
  const isOver = row.status === 'over';
  const repeatsUnit = (column: number) =>
    column > 0 && props.series[column]?.unit === props.series[0]?.unit;

  return (
    <RowLink {...props} style={styles.readout}>
      <Column grow gap="xs">
        <Row wrap style={styles.title}>
          <Text bold variant="label">
            {labelText(row.label, t)}
          </Text>
          {summary && dates?.from !== dates?.to && (
            <Text variant="caption">{t.graphs.terms[summary]}</Text>
          )}
          {row.status && (
            <Row gap="xs">
              {isOver && <Icon name="over" size={9} color="overText" />}
              <Caption color={isOver ? 'overText' : 'muted'}>
                {t.calendar.statuses[row.status]}
              </Caption>
            </Row>
          )}
        </Row>
        <Row wrap style={styles.cells}>
          {cellsOf(row, props.series, t).map(({ series, name, value, unit }, column) => (
            <Row key={column} gap="xs" style={styles.cell}>
              <SeriesKey mark={series.mark} color={series.color} status={row.status} />
              <Caption style={styles.name}>{name}</Caption>
              <Figure variant="label" value={value} unit={repeatsUnit(column) ? undefined : unit} />
            </Row>
          ))}
        </Row>
      </Column>
      {dates && props.onOpen && <Icon name="next" color="muted" size={18} />}
    </RowLink>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: space.xs,
    paddingVertical: 10,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
  title: { columnGap: 6 },
  cells: { columnGap: space.md },
  cell: { maxWidth: '100%' },
  name: { flexShrink: 1 },
}));

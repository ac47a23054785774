import { datesOf, isStacked, type GraphRow } from '../../../core/graphs/graph';
import { weekdayOf } from '../../../core/time/dates';
import { formatShortDate } from '../../../i18n/format';
import { useMessages } from '../../../i18n/language-context';
import type { Messages } from '../../../i18n/translations';
import { Icon } from '../../../ui/icons/icon';
import { Column, Row } from '../../../ui/layout/layout';
import { Figure } from '../../../ui/text/figure';
import { Text } from '../../../ui/text/text';
import { makeStyles } from '../../../ui/theme/theme-context';
import { space, TOUCH_SIZE } from '../../../ui/theme/tokens';
import { cellsOf, figureOf, labelText } from '../graph-text';
import { RowLink, type RowProps } from '../row-link';
import { SeriesKey } from '../series-key';
import type { Columns } from './use-columns';

interface TableRowProps extends RowProps {
  columns: Columns;
}

function shortLabel(row: GraphRow, t: Messages): string {
  const dates = datesOf(row);
  if (!dates || dates.from !== dates.to) return labelText(row.label, t);

  return `${formatShortDate(dates.to)} ${labelText({ weekday: weekdayOf(dates.to) }, t)}`;
}

/** Hidden from screen readers, because each row names its own figures. */
export function TableHead({ series, columns }: Pick<TableRowProps, 'series' | 'columns'>) {
  const t = useMessages();
  const styles = useStyles();

  return (
    <Row aria-hidden align="flex-end" style={styles.head}>
      <Column style={columns.label} />
      {series.slice(columns.start, columns.end).map((each, column) => (
        <Column key={column} align="flex-end" style={columns.figure}>
          <Text bold variant="micro" numberOfLines={2} style={styles.name}>
            {labelText(each.label, t)}
          </Text>
          <Row gap="xs">
            {each.mark === 'amount' && isStacked(series) && (
              <SeriesKey mark={each.mark} color={each.color} />
            )}
            <Text variant="micro" color="muted">
              {figureOf(each, null, t).unit}
            </Text>
          </Row>
        </Column>
      ))}
    </Row>
  );
}

export function TableRow({ columns, ...props }: TableRowProps) {
  const t = useMessages();
  const styles = useStyles();
  const { row, series } = props;
  const cells = cellsOf(row, series, t).slice(columns.start, columns.end);

  return (
    <RowLink {...props} style={styles.row}>
      <Text variant="caption" style={columns.label}>
        {shortLabel(row, t)}
      </Text>
      {cells.map(({ value, unit }, column) => {
        const isLead = columns.start + column === 0;
        const status = isLead ? row.status : undefined;
        const isOver = status === 'over' && unit === 'kcal';
        const color = isOver ? 'overText' : 'text';

        return (
          <Row key={column} justify="flex-end" style={[styles.cell, columns.figure]}>
            {isOver && <Icon name="over" size={8} color="overText" />}
            {status === 'incomplete' && <Icon name="incomplete" size={11} color="muted" />}
            <Figure variant="label" bold={isLead} color={color} value={value} />
          </Row>
        );
      })}
    </RowLink>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  head: { paddingBottom: space.sm },
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  name: { maxWidth: '100%', paddingLeft: space.xs, textAlign: 'right' },
  cell: { gap: 2 },
}));

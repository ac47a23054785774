import { useMessages } from '../../i18n/language-context';
import { Figure } from '../../ui/figure';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme/theme-context';
import { space, TOUCH_SIZE } from '../../ui/theme/tokens';
import { cellsOf, figureOf, labelText } from './graph-text';
import { RowLink, type RowProps } from './row-link';
import { SeriesKey } from './series-key';

/** How many columns of figures the first column is as wide as. */
export const LABEL_COLUMNS = 1.6;

/** Hidden from screen readers, because each row names its own figures. */
export function TableHead({ series }: Pick<RowProps, 'series'>) {
  const t = useMessages();
  const styles = useStyles();

  return (
    <Row aria-hidden align="flex-end" style={styles.head}>
      <Column style={styles.label} />
      {series.map((each, column) => (
        <Column key={column} grow align="flex-end">
          <Text bold variant="micro" numberOfLines={2} style={styles.name}>
            {labelText(each.label, t)}
          </Text>
          <Row gap="xs">
            {each.mark === 'amount' && column > 0 && (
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

export function TableRow(props: RowProps) {
  const t = useMessages();
  const styles = useStyles();
  const { row, series } = props;

  return (
    <RowLink {...props} style={styles.row}>
      <Column style={styles.label}>
        <Text variant="caption">{labelText(row.label, t)}</Text>
        {row.status === 'incomplete' && (
          <Text variant="micro" color="muted">
            {t.calendar.statuses.incomplete}
          </Text>
        )}
      </Column>
      {cellsOf(row, series, t).map(({ value }, column) => {
        const isOver = column === 0 && row.status === 'over';

        return (
          <Row key={column} grow justify="flex-end" style={styles.cell}>
            {isOver && <Icon filled name="over" size={8} color="overText" />}
            <Figure
              variant="label"
              bold={column === 0}
              color={isOver ? 'overText' : 'text'}
              value={value}
            />
          </Row>
        );
      })}
    </RowLink>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  head: { paddingBottom: space.sm, paddingHorizontal: space.xs },
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  label: { flex: LABEL_COLUMNS },
  name: { maxWidth: '100%', textAlign: 'right' },
  cell: { gap: 2 },
}));

import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Skip, SkipReason } from '../../core/import/outcomes';
import { groupBy } from '../../core/numbers/group-by';
import { formatNumber, joinDetails } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { Icon } from '../../ui/icons/icon';
import { Card } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/layout';
import { CardList } from '../../ui/lists/card-list';
import { FactRow } from '../../ui/lists/fact-row';
import { ListRow } from '../../ui/lists/list-row';
import { SectionTitle } from '../../ui/lists/section-title';
import { Text } from '../../ui/text/text';
import { CARD_GAP, space } from '../../ui/theme/tokens';

/** A reason shows this many of its lines until it is opened. */
const FIRST_LINES = 3;

interface Heading {
  reason: SkipReason;
  count: number;
}

function SkippedLine({ line, text }: Skip) {
  const t = useMessages();

  return (
    <Row accessible gap="sm" align="flex-start" style={styles.line}>
      <Text variant="caption" bold>
        {t.transfer.line(formatNumber(line))}
      </Text>
      <Column grow>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {text}
        </Text>
      </Column>
    </Row>
  );
}

interface SkippedListProps {
  skipped: readonly Skip[];
  unusedColumns: readonly string[];
  /** These scroll above the list. */
  children: ReactNode;
}

export function SkippedList({ skipped, unusedColumns, children }: SkippedListProps) {
  const t = useMessages();
  const [opened, setOpened] = useState<SkipReason | null>(null);
  const byReason = groupBy(skipped, ({ reason }) => reason);

  const sections = [...byReason].map(([reason, skips]) => ({
    data: [
      { reason, count: skips.length },
      ...(reason === opened ? skips : skips.slice(0, FIRST_LINES)),
    ],
  }));

  function renderHeading({ reason, count }: Heading) {
    const words = { title: t.transfer.reasons[reason], detail: t.transfer.rows(count) };

    return count > FIRST_LINES ? (
      <ListRow
        {...words}
        trailing={<Icon name={reason === opened ? 'subtract' : 'down'} color="muted" size={18} />}
        onPress={() => setOpened(reason === opened ? null : reason)}
      />
    ) : (
      <FactRow {...words} />
    );
  }

  return (
    <CardList<Heading | Skip>
      sections={sections}
      renderRow={(row) => ('line' in row ? <SkippedLine {...row} /> : renderHeading(row))}
      footer={
        unusedColumns.length === 0 ? undefined : (
          <Card flush>
            <FactRow title={t.transfer.unusedColumns} detail={joinDetails(...unusedColumns)} />
          </Card>
        )
      }
      header={
        <Column style={styles.header}>
          {children}
          {skipped.length > 0 && <SectionTitle>{t.transfer.skipped}</SectionTitle>}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
  line: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});

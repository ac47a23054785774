import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../i18n/format';
import { Card } from '../../ui/card';
import { Figure } from '../../ui/figure';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, TOUCH_SIZE } from '../../ui/theme/tokens';

interface EntriesCardProps {
  mark: ReactNode;
  title: string;
  detail?: string;
  /** `null` while the card has no entries. */
  totalKcal: number | null;
  addLabel: string;
  onAdd: () => void;
  children: ReactNode;
}

/** A period's food or the day's exercise, under a heading with the total and a ＋. */
export function EntriesCard({
  mark,
  title,
  detail,
  totalKcal,
  addLabel,
  onAdd,
  children,
}: EntriesCardProps) {
  return (
    <Card flush role="region" aria-label={title}>
      <Row gap="sm" style={styles.heading}>
        {mark}
        <Row grow wrap align="baseline" style={styles.names}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        </Row>
        {totalKcal !== null && <Figure value={formatNumber(totalKcal)} unit="kcal" />}
        <IconButton icon="add" emphasis="soft" label={addLabel} onPress={onAdd} />
      </Row>
      {children}
    </Card>
  );
}

/** An entry's kcal, in line with the total above it. */
export function EntryKcal({ kcal }: { kcal: number }) {
  return (
    <Row style={styles.kcal}>
      <Figure variant="body" bold={false} value={formatNumber(kcal)} unit="kcal" />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: space.lg, paddingRight: space.sm },
  names: { columnGap: space.sm },
  title: { flexShrink: 1 },
  kcal: { marginRight: TOUCH_SIZE },
});

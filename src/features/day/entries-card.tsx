import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../i18n/format';
import { IconButton, IconDisc } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { Card } from '../../ui/layout/card';
import { useIsTextLarge } from '../../ui/layout/large-text';
import { Row } from '../../ui/layout/layout';
import { Figure } from '../../ui/text/figure';
import { Caption, Heading } from '../../ui/text/text';
import { space, TOUCH_SIZE } from '../../ui/theme/tokens';

interface EntriesCardProps {
  mark: ReactNode;
  title: string;
  detail?: string;
  /** `null` while the card has no entries. */
  totalKcal: number | null;
  /** Makes the heading open a menu. */
  menu?: { label: string; onOpen: () => void };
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
  menu,
  addLabel,
  onAdd,
  children,
}: EntriesCardProps) {
  const isTextLarge = useIsTextLarge();

  const total = totalKcal !== null && <Figure value={formatNumber(totalKcal)} unit="kcal" />;
  const names = (
    <Row wrap align="baseline" style={styles.names}>
      <Heading style={styles.title}>{title}</Heading>
      <Caption>{detail}</Caption>
      {isTextLarge && total}
    </Row>
  );

  return (
    <Card flush role="region" aria-label={title}>
      <Row gap="sm" style={styles.heading}>
        {mark}
        {menu ? (
          <Touchable label={menu.label} onPress={menu.onOpen} style={styles.menu}>
            {names}
            <IconDisc icon="more" emphasis="neutral" size={26} />
          </Touchable>
        ) : (
          <Row grow>{names}</Row>
        )}
        {!isTextLarge && total}
        <IconButton icon="add" emphasis="soft" label={addLabel} onPress={onAdd} />
      </Row>
      {children}
    </Card>
  );
}

/** An entry's kcal, in line with the total above it. */
export function EntryKcal({ kcal }: { kcal: number }) {
  return (
    <Figure
      variant="body"
      bold={false}
      value={formatNumber(kcal)}
      unit="kcal"
      style={styles.kcal}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: space.lg, paddingRight: space.sm },
  menu: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  names: { flexShrink: 1, columnGap: space.sm },
  title: { flexShrink: 1 },
  kcal: { marginRight: TOUCH_SIZE },
});

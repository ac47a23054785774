import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Kcal } from '../../parts/foods/kcal';
import { IconButton, IconDisc } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import type { IconName } from '../../ui/icons/icon';
import { Card } from '../../ui/layout/card';
import { useIsNarrow, useIsTextLarge } from '../../ui/layout/large-text';
import { Row } from '../../ui/layout/layout';
import { Caption, Heading } from '../../ui/text/text';
import { space, TOUCH_SIZE } from '../../ui/theme/tokens';

interface DayCardProps {
  mark: ReactNode;
  title: string;
  detail?: string;
  /** Left out while the card has no entries. */
  totalKcal?: number;
  /** Makes the heading open a menu. */
  menu?: { label: string; onOpen: () => void };
  action: { icon: IconName; label: string; onPress: () => void };
  children: ReactNode;
}

/** A period's food, the day's exercise or its memo, under a heading with one button. */
export function DayCard({ mark, title, detail, totalKcal, menu, action, children }: DayCardProps) {
  const isTextLarge = useIsTextLarge();

  const total = totalKcal !== undefined && <Kcal value={totalKcal} />;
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
        <IconButton emphasis="soft" {...action} />
      </Row>
      {children}
    </Card>
  );
}

/** An entry's kcal, in line with the total above it. */
export function EntryKcal({ kcal }: { kcal: number }) {
  const style = useIsNarrow() ? undefined : styles.kcal;
  return <Kcal variant="body" bold={false} value={kcal} style={style} />;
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
  names: { flexShrink: 1, columnGap: space.sm, paddingVertical: 2 },
  title: { flexShrink: 1 },
  kcal: { marginRight: TOUCH_SIZE },
});

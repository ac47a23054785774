import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Mealtime } from '../../core/periods/mealtime';
import { findPeriod } from '../../core/periods/period';
import { joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { periodName, periodOptions } from '../../i18n/names';
import { useSetup } from '../../queries/setup';
import { ChipGroup } from '../../ui/controls/chip-group';
import { IconButton } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { BackButton, HeaderBar } from '../../ui/layout/header';
import { BAR_TEXT } from '../../ui/layout/large-text';
import { Row } from '../../ui/layout/layout';
import { Sheet, SheetBody } from '../../ui/overlays/sheet';
import { Caption, Text } from '../../ui/text/text';
import { TOUCH_SIZE } from '../../ui/theme/tokens';

interface AddFoodHeaderProps {
  mealtime: Mealtime;
  onChoosePeriod: (periodId: number | null) => void;
  onScan: () => void;
}

/** Says where a ＋ will put its food, and lets that be changed. */
export function AddFoodHeader({ mealtime, onChoosePeriod, onScan }: AddFoodHeaderProps) {
  const t = useMessages();
  const { periods } = useSetup();
  const [isChoosing, setIsChoosing] = useState(false);
  const name = periodName(findPeriod(periods, mealtime.periodId), t);

  function choose(periodId: number | null) {
    onChoosePeriod(periodId);
    setIsChoosing(false);
  }

  return (
    <HeaderBar
      leading={<BackButton />}
      trailing={<IconButton icon="barcode" size={44} label={t.barcode.scan} onPress={onScan} />}
    >
      <Touchable
        label={joinSpoken(t.food.period, name, t.dates.day(mealtime.date))}
        onPress={() => setIsChoosing(true)}
        style={styles.title}
      >
        <Row gap="xs" style={styles.line}>
          <Text {...BAR_TEXT} variant="title" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Icon name="down" size={14} color="muted" />
        </Row>
        <Caption {...BAR_TEXT}>{t.dates.day(mealtime.date)}</Caption>
      </Touchable>

      {isChoosing && (
        <Sheet title={t.food.period} onClose={() => setIsChoosing(false)}>
          <SheetBody>
            <ChipGroup
              label={t.food.period}
              options={periodOptions(periods, t)}
              value={mealtime.periodId}
              onChange={choose}
            />
          </SheetBody>
        </Sheet>
      )}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: TOUCH_SIZE, alignSelf: 'stretch', alignItems: 'center' },
  line: { maxWidth: '100%' },
  name: { flexShrink: 1 },
});

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { findPeriod } from '../../core/periods/period';
import { joinDetails, joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { periodName } from '../../i18n/names';
import { useDayName } from '../../parts/days/use-day-name';
import { useKcalLeftText } from '../../parts/nutrition/what-is-left';
import { useToday } from '../../queries/device/clock';
import type { Aiming } from '../../queries/food/aims';
import { useSetup } from '../../queries/setup';
import { IconButton } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { BackButton, HeaderBar } from '../../ui/layout/header';
import { BAR_TEXT } from '../../ui/layout/large-text';
import { Row } from '../../ui/layout/layout';
import { Text } from '../../ui/text/text';
import { TOUCH_SIZE } from '../../ui/theme/tokens';
import { AimSheet } from './aim-sheet';

interface AddFoodHeaderProps {
  aiming: Aiming;
  onScan: () => void;
}

/** Says where a ＋ will put its food, and lets that be changed. */
export function AddFoodHeader({ aiming, onScan }: AddFoodHeaderProps) {
  const { date, periodId } = aiming.mealtime;
  const t = useMessages();
  const { periods } = useSetup();
  const [isChoosing, setIsChoosing] = useState(false);
  const name = periodName(findPeriod(periods, periodId), t);
  const dayName = useDayName(date);
  const left = useKcalLeftText(date);
  const isToday = date === useToday();

  return (
    <HeaderBar
      leading={<BackButton />}
      trailing={<IconButton icon="barcode" size={44} label={t.barcode.scan} onPress={onScan} />}
    >
      <Touchable
        label={joinSpoken(t.food.period, name, dayName, left)}
        onPress={() => setIsChoosing(true)}
        style={styles.title}
      >
        <Row gap="xs" style={styles.line}>
          <Text {...BAR_TEXT} variant="title" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Icon name="down" size={14} color="muted" />
        </Row>
        <Text
          {...BAR_TEXT}
          variant="caption"
          centered
          bold={!isToday}
          color={isToday ? 'muted' : 'accentText'}
        >
          {joinDetails(dayName, left)}
        </Text>
      </Touchable>

      {isChoosing && <AimSheet aiming={aiming} onClose={() => setIsChoosing(false)} />}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: TOUCH_SIZE, alignSelf: 'stretch', alignItems: 'center' },
  line: { maxWidth: '100%' },
  name: { flexShrink: 1 },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { summarizeSums } from '../../core/days/day';
import type { DateKey } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { Kcal } from '../../parts/foods/kcal';
import { useAddFoodLink } from '../../parts/foods/use-add-food-link';
import { useDayOutline } from '../../queries/days';
import { useDieter } from '../../queries/setup';
import { Character } from '../../ui/characters/character';
import { IconButton } from '../../ui/controls/icon-button';
import { AfterFirstFrame } from '../../ui/layout/after-first-frame';
import { Card } from '../../ui/layout/card';
import { BAR_TEXT, useIsTextLarge } from '../../ui/layout/large-text';
import { Column, Row } from '../../ui/layout/layout';
import { Text } from '../../ui/text/text';
import { space } from '../../ui/theme/tokens';
import { useGreeting } from './use-greeting';

/** On a narrower screen the greeting takes a line above the buttons. */
const GREETING_BESIDE_BUTTONS_WIDTH = 380;

const CHARACTER_SIZE = 60;

export function TodayCard({ today, isMonthBlank }: { today: DateKey; isMonthBlank: boolean }) {
  const t = useMessages();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < GREETING_BESIDE_BUTTONS_WIDTH;
  const dieter = useDieter();
  const { data: log } = useDayOutline(today);
  const greeting = useGreeting(today, typeof log?.foodKcal === 'number');
  const addFood = useAddFoodLink();

  const day = log && summarizeSums(log, dieter.goals);
  const balanceKcal = day ? Math.abs(day.remainingKcal) : null;
  const weighIn = () => navigation.navigate('BodyEntry', {});

  const words = (
    <Text
      {...BAR_TEXT}
      variant="caption"
      color={isMonthBlank ? 'accentText' : 'muted'}
      bold={isMonthBlank}
    >
      {isMonthBlank ? t.calendar.hint : greeting.text}
    </Text>
  );
  const balance = (
    <Row wrap align="baseline" style={styles.balance}>
      <Text {...BAR_TEXT} variant="label">
        {day?.isOver
          ? t.calendar[day.isExcess ? 'overToday' : 'beyondToday']
          : t.calendar.leftToday}
      </Text>
      <Kcal variant="figure" color={day?.isExcess ? 'overText' : 'text'} value={balanceKcal} />
    </Row>
  );

  return (
    <Card style={styles.card}>
      {!isTextLarge && (
        <View style={styles.character}>
          <AfterFirstFrame>
            <Character mood={greeting.mood} size={CHARACTER_SIZE} />
          </AfterFirstFrame>
        </View>
      )}
      <Column grow style={isTextLarge && styles.alone}>
        {isNarrow && words}
        <Row gap="xs">
          <Column grow>
            {!isNarrow && words}
            {balance}
          </Column>
          <IconButton
            icon="weight"
            emphasis="soft"
            size={40}
            label={t.body.add}
            onPress={weighIn}
          />
          <IconButton icon="add" emphasis="primary" size={48} label={t.food.add} {...addFood} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginHorizontal: space.md,
    marginBottom: space.sm,
    padding: space.sm,
    paddingRight: space.md,
  },
  character: { width: CHARACTER_SIZE, height: CHARACTER_SIZE },
  alone: { paddingLeft: space.sm },
  balance: { columnGap: 6 },
});

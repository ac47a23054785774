import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { DateKey } from '../../domain/dates';
import { summarizeDay } from '../../domain/day';
import { formatNumber } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useDay } from '../../state/days';
import { useDieter } from '../../state/setup';
import { Card } from '../../ui/card';
import { Character } from '../../ui/character/character';
import { Figure } from '../../ui/figure';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme/tokens';
import { useGreeting } from './use-greeting';

export function TodayCard({ today, isMonthBlank }: { today: DateKey; isMonthBlank: boolean }) {
  const t = useMessages();
  const navigation = useNavigation();
  const dieter = useDieter();
  const { data: log } = useDay(today);
  const greeting = useGreeting(today, Boolean(log?.foods.length));

  const day = log && summarizeDay(log, dieter.goals);

  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <Character mood={greeting.mood} size={60} />
        <Column grow>
          <Text variant="caption" color={isMonthBlank ? 'accentText' : 'muted'} bold={isMonthBlank}>
            {isMonthBlank ? t.calendar.hint : greeting.text}
          </Text>
          <Row wrap align="baseline" style={styles.balance}>
            <Text variant="label">{day?.isOver ? t.calendar.overToday : t.calendar.leftToday}</Text>
            <Figure
              variant="figure"
              color={day?.isOver ? 'overText' : 'text'}
              value={day ? formatNumber(Math.abs(day.remainingKcal)) : null}
              unit="kcal"
            />
          </Row>
        </Column>
        <IconButton
          icon="weight"
          emphasis="soft"
          size={40}
          label={t.body.add}
          onPress={() =>
            navigation.navigate('BodyEntry', { date: today, entry: log?.body ?? null })
          }
        />
        <IconButton
          icon="add"
          emphasis="primary"
          size={48}
          label={t.food.add}
          onPress={() => navigation.navigate('AddFood', { date: today, endsOnLog: true })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm, paddingRight: space.md },
  balance: { columnGap: 6 },
});

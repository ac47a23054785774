import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { remarkOnDay } from '../../core/advice/day-remark';
import type { DayLog } from '../../core/days/day';
import { joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { remarkText } from '../../i18n/remark-text';
import { moodOf } from '../../parts/advice/remark-mood';
import { usePrepareReview } from '../../queries/advice';
import { useToday } from '../../queries/device/clock';
import { useEater } from '../../queries/food/nutrition';
import { Speech } from '../../ui/characters/speech';
import { Touchable } from '../../ui/controls/touchable';
import { space } from '../../ui/theme/tokens';

/** What the character says of the day. A tap leads on to the week. */
export function DayRemark({ log }: { log: DayLog }) {
  const t = useMessages();
  const navigation = useNavigation();
  const prepareReview = usePrepareReview();
  const remark = remarkOnDay(log, useEater(), useToday());
  if (!remark) return null;

  const text = remarkText(remark, t);

  return (
    <Touchable
      label={joinSpoken(t.advice.review, text)}
      onPressIn={() => prepareReview(log.date)}
      onPress={() => navigation.navigate('WeeklyReview', { date: log.date })}
      style={styles.target}
    >
      <Speech isStill mood={moodOf(remark)} text={text} link={t.advice.review} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { paddingLeft: space.xs } });

import { StyleSheet } from 'react-native';
import type { Drinking } from '../../core/advice/week-review';
import { weekdayOf } from '../../core/time/dates';
import { joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { Icon } from '../../ui/icons/icon';
import { BAR_TEXT } from '../../ui/layout/large-text';
import { Column, Row } from '../../ui/layout/layout';
import { Figure } from '../../ui/text/figure';
import { Caption, Text } from '../../ui/text/text';
import { useFills } from '../../ui/theme/role-styles';
import { radius } from '../../ui/theme/tokens';
import { ReviewCard } from './review-card';

const LOOKS = {
  none: { icon: 'check', ink: 'text', fill: 'withinSoft' },
  some: { icon: 'alcohol', ink: 'muted', fill: 'well' },
  unknown: { icon: 'subtract', ink: 'muted', fill: 'card' },
} as const;

function DayMark({ date, alcohol }: Drinking) {
  const t = useMessages();
  const fills = useFills();
  const { icon, ink, fill } = LOOKS[alcohol];
  const label = joinSpoken(t.dates.day(date), t.advice.alcohol[alcohol]);

  return (
    <Column grow accessible role="img" aria-label={label} align="center" gap="xs">
      <Text {...BAR_TEXT} variant="micro" color="muted">
        {t.dates.weekdays[weekdayOf(date)]}
      </Text>
      <Column align="center" justify="center" style={[styles.disc, fills[fill]]}>
        <Icon name={icon} size={16} color={ink} />
      </Column>
    </Column>
  );
}

export function DryDays({ days }: { days: readonly Drinking[] }) {
  const t = useMessages().advice;
  const count = (kind: Drinking['alcohol']) =>
    days.filter(({ alcohol }) => alcohol === kind).length;
  const value = count('unknown') === days.length ? null : String(count('none'));

  return (
    <ReviewCard title={t.dryDays}>
      <Figure variant="figure" value={value} unit={t.days(count('none'))} />
      <Row>
        {days.map((day) => (
          <DayMark key={day.date} {...day} />
        ))}
      </Row>
      {count('unknown') > 0 && <Caption>{t.unknownDays}</Caption>}
    </ReviewCard>
  );
}

const styles = StyleSheet.create({ disc: { width: 28, height: 28, borderRadius: radius.pill } });

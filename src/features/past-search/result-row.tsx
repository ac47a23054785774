import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { weekdayOf, yearOf, type DateKey } from '../../core/time/dates';
import { joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useToday } from '../../queries/device/clock';
import { Touchable } from '../../ui/controls/touchable';
import { Column } from '../../ui/layout/layout';
import { Tag } from '../../ui/text/tag';
import { Caption, Text } from '../../ui/text/text';
import { space } from '../../ui/theme/tokens';

interface ResultRowProps {
  date: DateKey;
  isMemo?: boolean;
  label: string;
  picture?: ReactNode;
  trailing: ReactNode;
  children: ReactNode;
}

/** Something that was found, beside its date. A tap opens that day. */
export function ResultRow({ date, isMemo, label, picture, trailing, children }: ResultRowProps) {
  const t = useMessages();
  const navigation = useNavigation();
  const planned = date > useToday() && t.pastSearch.planned;

  function open() {
    Keyboard.dismiss();
    navigation.navigate('Day', { date, isMemoFirst: isMemo });
  }

  return (
    <Touchable
      label={joinSpoken(label, t.dates.spokenDay(date), planned)}
      onPress={open}
      style={styles.row}
    >
      <Column align="center" style={styles.date}>
        <Text bold variant="label" maxFontSizeMultiplier={1.3}>
          {t.dates.monthAndDay(date)}
        </Text>
        <Caption maxFontSizeMultiplier={1.3}>
          {t.pastSearch.yearAndWeekday(yearOf(date), t.dates.weekdays[weekdayOf(date)] ?? '')}
        </Caption>
        {planned && <Tag label={planned} color="sky" />}
      </Column>
      {picture}
      <Column grow>{children}</Column>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.lg,
    paddingVertical: space.sm,
  },
  date: { minWidth: 66 },
});

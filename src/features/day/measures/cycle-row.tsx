import { StyleSheet } from 'react-native';
import { cycleOn, marksOffered, type CycleMark } from '../../../core/cycles/cycle';
import { daysBetween, type DateKey } from '../../../core/time/dates';
import { useMessages } from '../../../i18n/language-context';
import { useMarkCycleDay, useShownCycles, useUnmarkCycleDay } from '../../../queries/cycles';
import { useToday } from '../../../queries/device/clock';
import { ChipGroup } from '../../../ui/controls/chip-group';
import { Column, Row } from '../../../ui/layout/layout';
import { useToast } from '../../../ui/overlays/toast';
import { Caption, Text } from '../../../ui/text/text';
import { space } from '../../../ui/theme/tokens';

/** A tap marks the first or last day of a period, and another takes the mark off. */
export function CycleRow({ date }: { date: DateKey }) {
  const t = useMessages();
  const today = useToday();
  const toast = useToast();
  const markDay = useMarkCycleDay();
  const unmarkDay = useUnmarkCycleDay();
  const { cycles, next, marks } = useShownCycles();

  const marked = marks.find((each) => each.date === date)?.mark ?? null;
  const cycle = cycleOn(cycles, date);
  const detail = cycle
    ? t.cycles.day(daysBetween(cycle.from, date) + 1)
    : date === today && next && t.cycles.next(t.dates.monthAndDay(next.from));

  const toggle = (mark: CycleMark['mark']) =>
    (mark === marked ? unmarkDay(date) : markDay({ date, mark })).catch(toast.failed);

  return (
    <Row wrap justify="space-between" style={styles.row}>
      <Column style={styles.words}>
        <Text>{t.cycles.title}</Text>
        {detail && <Caption>{detail}</Caption>}
      </Column>
      <ChipGroup
        label={t.cycles.title}
        options={marksOffered(cycles, date, marked).map((value) => ({
          value,
          label: t.cycles.marks[value],
        }))}
        value={marked}
        onChange={toggle}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    columnGap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.xs,
  },
  words: { flexShrink: 1 },
});

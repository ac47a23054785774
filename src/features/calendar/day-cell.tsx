import { View } from 'react-native';
import type { CycleDay } from '../../core/cycles/cycle';
import { summarizeSums, usedShare, type DayOutline, type DayStatus } from '../../core/days/day';
import type { GoalHistory } from '../../core/goals/goal';
import { entriesOf, type Measure } from '../../core/measures/measure';
import { clamp } from '../../core/numbers/numbers';
import { dayOfMonth, type DateKey } from '../../core/time/dates';
import { joinSpoken } from '../../i18n/format';
import { useLanguage, useMessages } from '../../i18n/language-context';
import { measureName, measureParts } from '../../i18n/measure-text';
import { joinParts, unitText } from '../../i18n/unit-text';
import { useUnits } from '../../i18n/units-context';
import { CycleShade } from '../../parts/cycles/cycle-shade';
import { Touchable } from '../../ui/controls/touchable';
import { Icon, type IconName } from '../../ui/icons/icon';
import { dateColor, DAY_WIDTH } from '../../ui/pickers/month-grid';
import { Text } from '../../ui/text/text';
import { useFills } from '../../ui/theme/role-styles';
import { makeStyles } from '../../ui/theme/theme-context';
import type { ColorRole } from '../../ui/theme/themes';
import { radius } from '../../ui/theme/tokens';
import { describeDay } from './describe-day';
import { MemoMarks } from './memo-marks';
import { TodayRing } from './today-ring';

const LOOKS: Record<DayStatus, Record<'fill' | 'bar' | 'ink', ColorRole>> = {
  unlogged: { fill: 'card', bar: 'card', ink: 'muted' },
  incomplete: { fill: 'well', bar: 'outline', ink: 'muted' },
  within: { fill: 'withinSoft', bar: 'within', ink: 'text' },
  over: { fill: 'overSoft', bar: 'over', ink: 'overText' },
  reached: { fill: 'withinSoft', bar: 'within', ink: 'text' },
  short: { fill: 'well', bar: 'within', ink: 'text' },
};

/** So that no status is told by its colour alone. */
const MARKS: Partial<Record<DayStatus, IconName>> = {
  incomplete: 'incomplete',
  over: 'over',
  reached: 'check',
};

/** Seven columns leave little room to grow. Day Detail has the same figures at any size. */
const CELL_TEXT = { maxFontSizeMultiplier: 1.15 };

interface DayCellProps {
  /** The log and not its summary, since a log keeps its identity and so a save redraws one cell. */
  log: DayOutline;
  goals: GoalHistory;
  isToday: boolean;
  cycleDay: CycleDay | null;
  /** Shown under the weight. */
  measure?: Measure;
  onTouch: (date: DateKey) => unknown;
  onOpen: (date: DateKey) => void;
}

export function DayCell({ log, goals, isToday, cycleDay, measure, onTouch, onOpen }: DayCellProps) {
  const t = useMessages();
  const language = useLanguage();
  const units = useUnits();
  const styles = useStyles();
  const fills = useFills();

  const day = summarizeSums(log, goals);
  const look = LOOKS[day.status];
  const mark = MARKS[day.status];
  const barPercent = clamp(usedShare(day), 0, 1) * 100;

  const text = unitText(units);
  const [entry] = measure ? entriesOf(measure.id, log.measures) : [];
  const measured = measure && entry && measureParts(measure, entry, t, units);
  const body = joinSpoken(
    day.weightKg !== null && text.weight(day.weightKg),
    measured && `${measureName(measure, t)} ${joinParts(measured)}`,
    cycleDay && t.cycles.days[cycleDay],
  );

  return (
    <Touchable
      label={describeDay(day, body, log.memo, isToday, language)}
      onPressIn={() => onTouch(log.date)}
      onPress={() => onOpen(day.date)}
      style={styles.target}
    >
      <View style={[styles.cell, fills[look.fill]]}>
        {cycleDay && <CycleShade day={cycleDay} style={styles.shade} />}
        {isToday && <TodayRing today={day.date} />}
        {mark && <Icon name={mark} size={8} color={look.ink} style={styles.statusMark} />}
        {day.exerciseKcal > 0 && (
          <Icon name="exercise" size={10} color="accentText" style={styles.exerciseMark} />
        )}
        <Text {...CELL_TEXT} variant="caption" color={dateColor(day.date)} bold={isToday}>
          {dayOfMonth(day.date)}
        </Text>

        {day.status !== 'unlogged' && (
          <>
            <Text {...CELL_TEXT} variant="label" color={look.ink} bold>
              {day.intakeKcal}
            </Text>
            <View style={styles.track}>
              <View style={[styles.bar, fills[look.bar], { width: `${barPercent}%` }]} />
            </View>
          </>
        )}

        {log.memo && <MemoMarks memo={log.memo} />}
        {day.weightKg !== null && (
          <Text
            {...CELL_TEXT}
            variant="micro"
            color="muted"
            numberOfLines={1}
            style={styles.weight}
          >
            {text.shortWeight(day.weightKg)}
          </Text>
        )}
        {measured && (
          <Text
            {...CELL_TEXT}
            variant="micro"
            color="accentText"
            numberOfLines={1}
            style={day.weightKg === null && styles.weight}
          >
            {measured.value}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { width: DAY_WIDTH, padding: 1.5 },
  cell: {
    flexGrow: 1,
    minHeight: 66,
    alignItems: 'center',
    paddingVertical: 4,
    borderRadius: radius.cell,
  },
  shade: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 22,
    borderTopLeftRadius: radius.cell,
    borderTopRightRadius: radius.cell,
  },
  statusMark: { position: 'absolute', top: 9, left: '10%' },
  exerciseMark: { position: 'absolute', top: 8, right: '8%' },
  track: {
    alignSelf: 'stretch',
    marginHorizontal: 6,
    marginTop: 1,
    borderRadius: 2,
    backgroundColor: colors.card,
  },
  bar: { height: 4, borderRadius: 2 },
  weight: { marginTop: 'auto' },
}));

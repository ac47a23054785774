import { useNavigation } from '@react-navigation/native';
import { summarizeDay, type DayLog } from '../../core/days/day';
import { intakeKcalOf, type Helping } from '../../core/entries/food-entry';
import { leftOf } from '../../core/nutrition/left';
import type { Aim } from '../../core/periods/aim';
import type { DateKey } from '../../core/time/dates';
import { joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { kcalLeftText, leftText } from '../../i18n/nutrient-text';
import { useDay } from '../../queries/days';
import { useShownBalances } from '../../queries/food/nutrition';
import { useDieter } from '../../queries/setup';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { BAR_TEXT, useIsTextLarge } from '../../ui/layout/large-text';
import { Column } from '../../ui/layout/layout';
import { Phrases } from '../../ui/text/phrases';
import { Caption, Text } from '../../ui/text/text';
import { makeStyles } from '../../ui/theme/theme-context';
import { radius, space, TOUCH_SIZE } from '../../ui/theme/tokens';

/** `697 kcal left`, once the day has been read. */
export function useKcalLeftText(date: DateKey) {
  const t = useMessages();
  const { goals } = useDieter();
  const { data: log } = useDay(date);

  return log?.date === date ? kcalLeftText(summarizeDay(log, goals).remainingKcal, t) : null;
}

function Leaving({ log, helpings }: { log: DayLog; helpings: readonly Helping[] }) {
  const t = useMessages();
  const kcal = summarizeDay(log, useDieter().goals).remainingKcal - intakeKcalOf(helpings);
  const title = t.nutrition.afterThis(kcalLeftText(kcal, t));
  const nutrients = useShownBalances({ ...log, foods: [...log.foods, ...helpings] })
    .filter((balance) => leftOf(balance) !== null)
    .map((balance) => ({
      ...balance,
      text: `${t.nutrients[balance.key].short} ${leftText(balance, t)}`,
    }));

  return (
    <Column
      accessible
      role="group"
      aria-label={joinSpoken(title, ...nutrients.map(({ text }) => text))}
    >
      <Text variant="label" bold>
        {title}
      </Text>
      <Phrases>
        {nutrients.map(({ key, verdict, text }) => (
          <Caption
            key={key}
            bold={verdict === 'over'}
            color={verdict === 'over' ? 'overText' : 'muted'}
          >
            {text}
          </Caption>
        ))}
      </Phrases>
    </Column>
  );
}

/** What the day would have left once these are logged. */
export function WouldLeave({ date, helpings }: { date: DateKey; helpings: readonly Helping[] }) {
  const { data: log } = useDay(date);
  return log && <Leaving log={log} helpings={helpings} />;
}

// One line each, so that logging a food moves no row beneath.
const SMALL_LINE = { ...BAR_TEXT, variant: 'micro', numberOfLines: 1 } as const;

/** What is left of the first few nutrients, and the way to meals that fit. */
export function LeftRow({ date, aim }: { date: DateKey; aim: Aim }) {
  const t = useMessages();
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: log } = useDay(date);
  const fitting = useIsTextLarge() ? 2 : 4;
  const cells = useShownBalances(log ?? { date, foods: [], exercises: [], isIncomplete: false })
    .slice(0, fitting)
    .map((balance) => ({
      ...balance,
      name: t.nutrients[balance.key].short,
      left: log ? leftText(balance, t) : '\u00a0',
    }));
  if (cells.length === 0) return null;

  return (
    <Touchable
      label={joinSpoken(t.suggestions.title, ...cells.map(({ name, left }) => `${name} ${left}`))}
      onPress={() => navigation.navigate('Suggestions', { aim })}
      style={styles.row}
    >
      {cells.map(({ key, verdict, name, left }) => (
        <Column key={key} align="center" style={styles.cell}>
          <Text {...SMALL_LINE} color="muted">
            {name}
          </Text>
          <Text {...SMALL_LINE} bold color={verdict === 'over' ? 'overText' : 'text'}>
            {left}
          </Text>
        </Column>
      ))}
      <Column align="center">
        <Icon name="idea" color="accentText" size={16} />
        <Text {...SMALL_LINE} bold color="accentText">
          {t.suggestions.short}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    marginBottom: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  cell: { flexShrink: 1 },
}));

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { DayLog } from '../../core/days/day';
import { joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { amountFigure, amountText, verdictText } from '../../i18n/nutrient-text';
import { RangeBar } from '../../parts/nutrition/range-bar';
import { useStripStyles } from '../../parts/nutrition/use-strip-styles';
import { useShownBalances } from '../../queries/food/nutrition';
import { Touchable } from '../../ui/controls/touchable';
import { Column } from '../../ui/layout/layout';
import { Figure } from '../../ui/text/figure';
import { Caption } from '../../ui/text/text';
import { space } from '../../ui/theme/tokens';

/** The nutrients that the user follows, which lead to the day's whole balance. */
export function NutrientBars({ log }: { log: DayLog }) {
  const t = useMessages();
  const navigation = useNavigation();
  const balances = useShownBalances(log);
  const { strip, cell } = useStripStyles(balances.length);
  if (balances.length === 0) return null;

  const spoken = balances.map((each) =>
    joinSpoken(
      t.nutrients[each.key].short,
      each.amount !== null && amountText(each),
      verdictText(each, t),
    ),
  );

  return (
    <Column gap="xs">
      <Touchable
        label={joinSpoken(t.nutrition.balance, ...spoken)}
        onPress={() => navigation.navigate('Balance', { date: log.date })}
        style={strip}
      >
        {balances.map((balance) => {
          const isOver = balance.verdict === 'over';
          return (
            <View key={balance.key} style={[cell, styles.cell]}>
              <Caption centered color={isOver ? 'overText' : 'muted'} style={styles.words}>
                {(isOver ? '▲' : '') + t.nutrients[balance.key].short}
              </Caption>
              <Figure {...amountFigure(balance)} variant="label" style={styles.words} />
              <RangeBar balance={balance} />
            </View>
          );
        })}
      </Touchable>
      {balances.some(({ isPartial }) => isPartial) && <Caption>{t.day.partialNutrients}</Caption>}
    </Column>
  );
}

const BAR_INSET = 6;

const styles = StyleSheet.create({
  cell: { gap: 1, paddingHorizontal: BAR_INSET, paddingBottom: space.xs },
  words: { marginHorizontal: -BAR_INSET, textAlign: 'center' },
});

import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { DateKey } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { measureText } from '../../i18n/measure-text';
import { useUnits } from '../../i18n/units-context';
import { useSetup } from '../../queries/setup';
import { IconDisc } from '../../ui/controls/icon-button';
import { Card } from '../../ui/layout/card';
import { ListRow } from '../../ui/lists/list-row';
import { space } from '../../ui/theme/tokens';

/** Steps are a measure and not an exercise, so a search for them leads to their own form. */
export function StepsRow({ count, date }: { count: number | null; date?: DateKey }) {
  const t = useMessages();
  const units = useUnits();
  const navigation = useNavigation();
  const measure = useSetup().measures.find(({ id }) => id === 'steps');
  if (!measure) return null;

  const steps =
    count === null ? null : measureText(measure, { value: count, secondValue: null }, t, units);
  const open = () =>
    navigation.dispatch(
      StackActions.replace('MeasureEntry', { measure, date, typed: count?.toString() }),
    );

  return (
    <Card flush style={styles.card}>
      <ListRow
        title={t.measures.logSteps(steps)}
        leading={<IconDisc icon="exercise" emphasis="soft" />}
        onPress={open}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: space.md } });

import { useNavigation } from '@react-navigation/native';
import type { DateKey } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { useAddFoodLink } from '../../parts/foods/use-add-food-link';
import { useDayOutline } from '../../queries/days';
import { useChosenDate } from '../../queries/device/clock';
import { usePrepareActivities } from '../../queries/exercise';
import { Button } from '../../ui/controls/button';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { Row } from '../../ui/layout/layout';
import { Text } from '../../ui/text/text';
import { makeStyles } from '../../ui/theme/theme-context';
import { CENTERED, radius, space } from '../../ui/theme/tokens';
import { useOpenBodyEntry } from './use-open-body-entry';

interface SideActionProps {
  icon: 'memo' | 'weight' | 'exercise';
  label: string;
  onPressIn?: () => void;
  onPress: () => void;
}

/** A button with its word under its icon, so that three fit beside the main one at 320 pt. */
function SideAction({ icon, ...control }: SideActionProps) {
  const t = useMessages();
  const styles = useStyles();

  return (
    <Touchable {...control} style={styles.button}>
      <Icon name={icon} size={19} color="accentText" />
      <Text bold variant="micro" color="accentText" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {t.day.actions[icon]}
      </Text>
    </Touchable>
  );
}

export function DayActions({ date }: { date: DateKey }) {
  const t = useMessages();
  const navigation = useNavigation();
  const weighIn = useOpenBodyEntry(useDayOutline(date).data);
  const chosenDate = useChosenDate(date);
  const addFood = useAddFoodLink({ date });
  const prepareActivities = usePrepareActivities();
  const open = (screen: 'Memo' | 'AddExercise') =>
    navigation.navigate(screen, { date: chosenDate });

  return (
    <Row gap="sm" align="stretch">
      <SideAction icon="memo" label={t.memo.write} onPress={() => open('Memo')} />
      {weighIn && <SideAction icon="weight" label={t.body.add} onPress={weighIn} />}
      <SideAction
        icon="exercise"
        label={t.exercise.add}
        onPressIn={prepareActivities}
        onPress={() => open('AddExercise')}
      />
      <Button grow icon="add" label={t.food.add} shortLabel={t.day.actions.food} {...addFood} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    ...CENTERED,
    width: '19%',
    paddingTop: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.accentSoft,
  },
}));

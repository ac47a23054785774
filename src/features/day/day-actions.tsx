import { useNavigation } from '@react-navigation/native';
import type { DateKey } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { useDay } from '../../queries/days';
import { Button } from '../../ui/controls/button';
import { Touchable } from '../../ui/controls/touchable';
import { Icon, type IconName } from '../../ui/icons/icon';
import { Row } from '../../ui/layout/layout';
import { Text } from '../../ui/text/text';
import { makeStyles } from '../../ui/theme/theme-context';
import { radius, space } from '../../ui/theme/tokens';
import { useOpenBodyEntry } from './use-open-body-entry';

interface SideActionProps {
  icon: IconName;
  label: string;
  shortLabel: string;
  onPress: () => void;
}

/** A button with its word under its icon, so that three fit beside the main one at 320 pt. */
function SideAction({ icon, label, shortLabel, onPress }: SideActionProps) {
  const styles = useStyles();

  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={19} color="accentText" />
      <Text bold variant="micro" color="accentText" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {shortLabel}
      </Text>
    </Touchable>
  );
}

export function DayActions({ date }: { date: DateKey }) {
  const t = useMessages();
  const navigation = useNavigation();
  const openBodyEntry = useOpenBodyEntry(useDay(date).data);

  return (
    <Row gap="sm" align="stretch">
      <SideAction
        icon="memo"
        label={t.memo.write}
        shortLabel={t.day.actions.memo}
        onPress={() => navigation.navigate('Memo', { date })}
      />
      {openBodyEntry && (
        <SideAction
          icon="weight"
          label={t.body.add}
          shortLabel={t.day.actions.weight}
          onPress={openBodyEntry}
        />
      )}
      <SideAction
        icon="exercise"
        label={t.exercise.add}
        shortLabel={t.day.actions.exercise}
        onPress={() => navigation.navigate('AddExercise', { date })}
      />
      <Button
        grow
        icon="add"
        label={t.food.add}
        shortLabel={t.day.actions.food}
        onPress={() => navigation.navigate('AddFood', { date })}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    width: '19%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.accentSoft,
  },
}));

import { Touchable } from '../../ui/controls/touchable';
import { Icon, type IconName } from '../../ui/icons/icon';
import { Text } from '../../ui/text/text';
import { makeStyles } from '../../ui/theme/theme-context';
import { radius, space } from '../../ui/theme/tokens';

interface SideActionProps {
  icon: IconName;
  label: string;
  shortLabel: string;
  onPress: () => void;
}

/** A button with its word under its icon, so that three fit beside the main one at 320 pt. */
export function SideAction({ icon, label, shortLabel, onPress }: SideActionProps) {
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

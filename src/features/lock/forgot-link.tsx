import { useMessages } from '../../i18n/language-context';
import { Touchable } from '../../ui/controls/touchable';
import { Text } from '../../ui/text/text';
import { makeStyles } from '../../ui/theme/theme-context';
import { radius, space, TOUCH_SIZE } from '../../ui/theme/tokens';

interface ForgotLinkProps {
  /** Until the diary can be erased, once that has been asked for. */
  minutesLeft: number | null;
  onPress: () => void;
}

/** The link for a forgotten code. It stands out while an erase is pending, so the owner sees that. */
export function ForgotLink({ minutesLeft, onPress }: ForgotLinkProps) {
  const t = useMessages().lock;
  const styles = useStyles();
  const isAsked = minutesLeft !== null;
  const wait = minutesLeft ? t.eraseIn(Math.floor(minutesLeft / 60), minutesLeft % 60) : t.eraseDue;
  const label = isAsked ? wait : t.forgot;

  return (
    <Touchable label={label} onPress={onPress} style={[styles.link, isAsked && styles.notice]}>
      <Text variant="label" color={isAsked ? 'onAccent' : 'text'} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  link: { minHeight: TOUCH_SIZE, justifyContent: 'center', padding: space.xs },
  notice: { borderRadius: radius.field, backgroundColor: colors.accent },
}));

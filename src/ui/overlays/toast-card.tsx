import type { Mood } from '../characters/art/moods';
import { Character } from '../characters/character';
import { Touchable } from '../controls/touchable';
import { Row } from '../layout/layout';
import { Text } from '../text/text';
import { makeStyles } from '../theme/theme-context';
import { radius, space, TOUCH_SIZE } from '../theme/tokens';

export interface Notice {
  mood: Mood;
  text: string;
  action?: { label: string; onPress: () => void };
}

export function ToastCard({ mood, text, action }: Notice) {
  const styles = useStyles();

  return (
    <Row role="status" gap="sm" style={[styles.card, !action && styles.untouchable]}>
      <Character mood={mood} size={40} />
      <Text variant="label" color="onInverse" numberOfLines={3} style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          cancelable={false}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="label" color="onInverse" bold style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    maxWidth: '92%',
    paddingVertical: 6,
    paddingLeft: space.md,
    paddingRight: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.inverse,
  },
  untouchable: { pointerEvents: 'none' },
  text: { flexShrink: 1 },
  action: { minHeight: TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: space.sm },
  actionLabel: { textDecorationLine: 'underline' },
}));

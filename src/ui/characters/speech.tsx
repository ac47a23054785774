import { View } from 'react-native';
import { useIsTextLarge } from '../layout/large-text';
import { Row } from '../layout/layout';
import { Text } from '../text/text';
import { makeStyles } from '../theme/theme-context';
import { radius, space } from '../theme/tokens';
import type { Mood } from './art/moods';
import { Character } from './character';

/** The character with a speech bubble, to which it leaves the whole width when text is large. */
export function Speech({ mood, text }: { mood: Mood; text: string }) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();

  return (
    <Row gap="sm">
      {!isTextLarge && <Character mood={mood} size={60} />}
      <View style={styles.bubble}>
        <Text variant="label">{text}</Text>
      </View>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bubble: {
    flexShrink: 1,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderBottomLeftRadius: space.xs,
    backgroundColor: colors.accentSoft,
  },
}));

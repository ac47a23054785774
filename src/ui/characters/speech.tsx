import { View } from 'react-native';
import { useIsTextLarge } from '../layout/large-text';
import { Row } from '../layout/layout';
import { Text } from '../text/text';
import { makeStyles } from '../theme/theme-context';
import { radius, space } from '../theme/tokens';
import type { Mood } from './art/moods';
import { Character, StillCharacter } from './character';

interface SpeechProps {
  mood: Mood;
  isStill?: boolean;
  text: string;
  /** Says where a tap leads, for a speech inside a `Touchable`. */
  link?: string;
}

const SIZE = 60;

/** The character with a speech bubble, to which it leaves the whole width when text is large. */
export function Speech({ mood, isStill, text, link }: SpeechProps) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const Speaker = isStill ? StillCharacter : Character;

  return (
    <Row gap="sm">
      {!isTextLarge && <Speaker mood={mood} size={SIZE} />}
      <View style={styles.bubble}>
        <Text variant="label">{text}</Text>
        {link !== undefined && (
          <Text variant="caption" color="accentText" bold>{`${link}\u00a0›`}</Text>
        )}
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

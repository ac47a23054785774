import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Mood } from '../../ui/characters/art/moods';
import { Character } from '../../ui/characters/character';
import { useIsTextLarge } from '../../ui/layout/large-text';
import { Column } from '../../ui/layout/layout';
import { Heading } from '../../ui/text/text';
import { useTheme } from '../../ui/theme/theme-context';

const MAX_MOON_SIZE = 168;

const star = (x: number, y: number, radius: number) =>
  `M${x} ${y - radius}Q${x} ${y} ${x + radius} ${y}Q${x} ${y} ${x} ${y + radius}` +
  `Q${x} ${y} ${x - radius} ${y}Q${x} ${y} ${x} ${y - radius}`;

const STARS = [
  star(30, 24, 8),
  star(10, 52, 4),
  star(34, 80, 5),
  star(162, 12, 4),
  star(186, 40, 6),
  star(170, 76, 8),
].join('');

interface GuardProps {
  mood: Mood;
  words: string;
  /** The share of the window's height that the picture takes. */
  share?: number;
}

/** The character before a full moon, with its words beneath. Large text takes the picture's room. */
export function Guard({ mood, words, share = 0.18 }: GuardProps) {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const size = Math.min(MAX_MOON_SIZE, Math.round(useWindowDimensions().height * share));

  return (
    <Column gap="sm" align="center">
      {!isTextLarge && (
        <Column
          aria-hidden
          align="center"
          justify="center"
          style={{ width: 2 * size, height: size }}
        >
          <Svg width="100%" height="100%" viewBox="0 0 200 100" style={StyleSheet.absoluteFill}>
            <Circle cx={100} cy={50} r={50} fill={colors.well} />
            <Path d={STARS} fill={colors.accent} opacity={0.4} />
          </Svg>
          <Character mood={mood} size={size * 0.8} />
        </Column>
      )}
      <Heading centered style={styles.words}>
        {words}
      </Heading>
    </Column>
  );
}

const styles = StyleSheet.create({ words: { alignSelf: 'stretch' } });

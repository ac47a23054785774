import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { ThemeName } from '../../core/appearance/appearance';
import { THEMES } from '../../ui/theme/themes';

const WIDTH = 150;
const HEIGHT = 106;

/** Days within target and over it, today, and days to come. */
const WEEKS = ['  wwwow', 'wwt....', '.......'];

const CELL = 'm4 0h9q4 0 4 4v10q0 4-4 4h-9q-4 0-4-4v-10q0-4 4-4z';
const DATE = 'm7 5.5h3';
const BAR = 'm4 12.5h9';

/** One path that repeats a mark on each day of the given kinds. */
const onDays = (kinds: string, mark: string) =>
  WEEKS.flatMap((week, row) =>
    Array.from(week, (day, column) =>
      kinds.includes(day) ? `M${8 + column * 19.5} ${39 + row * 20.5}${mark}` : '',
    ),
  ).join('');

/** The Calendar screen in miniature. */
export function ThemePreview({ name }: { name: ThemeName }) {
  const { colors } = THEMES[name];

  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        strokeWidth={2.4}
        strokeLinecap="round"
      >
        <Path
          d="M18 8h114q10 0 10 10v6q0 10-10 10h-114q-10 0-10-10v-6q0-10 10-10z"
          fill={colors.card}
        />
        <Path d="M24 16.5h26" stroke={colors.accentText} />
        <Path d="M25 24.5h44" stroke={colors.text} strokeWidth={4.5} />
        <Circle cx={108} cy={21} r={7.5} fill={colors.accentSoft} />
        <Circle cx={128} cy={21} r={9.5} fill={colors.accent} />
        <Path d="M124 21h8M128 17v8" stroke={colors.onAccent} strokeWidth={1.8} />

        <Path d={onDays('w', CELL)} fill={colors.withinSoft} />
        <Path d={onDays('o', CELL)} fill={colors.overSoft} />
        <Path d={onDays('.', CELL)} fill={colors.card} />
        <Path d={onDays('wo.', DATE)} stroke={colors.outline} />
        <Path d={onDays('w', BAR)} stroke={colors.within} />
        <Path d={onDays('o', BAR)} stroke={colors.over} />
        <Path
          d={onDays('t', CELL)}
          fill={colors.accentSoft}
          stroke={colors.accent}
          strokeWidth={1.8}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { aspectRatio: WIDTH / HEIGHT } });

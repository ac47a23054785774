import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usedShare, type DaySummary } from '../../core/days/day';
import { useTheme } from '../../ui/theme/theme-context';

const WIDTH = 142;
const HEIGHT = 124;
const STROKE = 12;
const CENTRE = WIDTH / 2;
const RADIUS = CENTRE - STROKE / 2;

/** Three quarters of a circle, open at the bottom. Angles run clockwise from three o'clock. */
const START = 0.75 * Math.PI;
const SWEEP = 1.5 * Math.PI;

const pointAt = (angle: number) =>
  `${CENTRE + RADIUS * Math.cos(angle)} ${CENTRE + RADIUS * Math.sin(angle)}`;

function arc(share: number): string {
  const sweep = SWEEP * Math.min(share, 1);
  const isLarge = Number(sweep > Math.PI);
  return `M${pointAt(START)}A${RADIUS} ${RADIUS} 0 ${isLarge} 1 ${pointAt(START + sweep)}`;
}

/** How much of the day's allowance is used. */
export function Gauge({ day, children }: { day: DaySummary; children: ReactNode }) {
  const { colors } = useTheme();
  const share = usedShare(day);
  const ink = day.isExcess ? colors.over : colors[day.status === 'reached' ? 'within' : 'accent'];
  const line = { fill: 'none', strokeWidth: STROKE, strokeLinecap: 'round' } as const;

  return (
    <View style={styles.gauge}>
      <Svg aria-hidden width={WIDTH} height={HEIGHT} style={styles.dial}>
        <Path {...line} d={arc(1)} stroke={colors.accentSoft} />
        {share > 0 && <Path {...line} d={arc(share)} stroke={ink} />}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: WIDTH, minHeight: HEIGHT, justifyContent: 'center', paddingTop: WIDTH - HEIGHT },
  dial: { position: 'absolute', top: 0 },
});

import Svg, { Path, type PathProps } from 'react-native-svg';
import type { GraphColor } from '../../core/graphs/graph';
import type { GraphId } from '../../core/graphs/graph-types';
import { inkOf } from '../../parts/graphs/graph-colors';
import { AfterFirstFrame } from '../../ui/layout/after-first-frame';
import { useTheme } from '../../ui/theme/theme-context';

const WIDTH = 56;
const HEIGHT = 34;

type Stroke = Omit<PathProps, 'color'> & { color?: GraphColor };

const pointAt = (index: number, count: number, height: number) =>
  `${((index + 0.5) * WIDTH) / count} ${HEIGHT - 4 - height}`;

const bars = (color: GraphColor | undefined, heights: number[], base = 0): Stroke => ({
  color,
  strokeWidth: 32 / heights.length,
  d: heights
    .map((height, index) => (height ? `M${pointAt(index, heights.length, base)}v${-height}` : ''))
    .join(''),
});

const line = (color: GraphColor, heights: number[]): Stroke => ({
  color,
  strokeWidth: 3,
  d: `M${heights.map((height, index) => pointAt(index, heights.length, height)).join('L')}`,
});

const level = (height: number): Stroke => ({
  color: 'text',
  strokeWidth: 1,
  strokeDasharray: [2, 3],
  d: `M1 ${HEIGHT - 4 - height}H${WIDTH}`,
});

const RING_LENGTH = 75.4;

/** Each slice starts at the top and is drawn over the one before, so the longest comes first. */
const slice = (color: GraphColor | undefined, share: number): Stroke => ({
  color,
  strokeWidth: 8,
  strokeLinecap: 'butt',
  strokeDasharray: [share * RING_LENGTH, RING_LENGTH],
  d: 'M28 5a12 12 0 0 1 0 24a12 12 0 0 1 0-24',
});

const PICTURES: Record<GraphId, Stroke[]> = {
  intake: [bars('within', [14, 17, 0, 12, 16]), bars('over', [0, 0, 25, 0, 0]), level(22)],
  net: [line('within', [8, 17, 11, 19, 6, 14]), level(22)],
  remaining: [bars('within', [10, 5, 0, 14, 7], 11), bars('over', [0, 0, -9, 0, 0], 9)],
  weekdayAverage: [
    bars('within', [0, 14, 12, 15, 13, 18, 0]),
    bars('over', [23, 0, 0, 0, 0, 0, 25]),
  ],
  monthlyAverage: [bars('within', [24, 20, 17, 13])],
  weight: [line('accent', [24, 18, 20, 11, 12, 4])],
  weightGoal: [
    line('within', [24, 20, 16, 12, 8, 4]),
    line('accent', [24, 24, 14, 17, 12, 11]),
    level(1),
  ],
  bmi: [level(25), line('accent', [19, 17, 18, 13, 12, 10]), level(2)],
  bodyFat: [line('accent', [20, 23, 13, 17, 8, 12, 5])],
  weightChange: [bars('accent', [-12, -7, 7, -17, -9], 18)],
  periodStack: [
    bars('indigo', [22, 25, 20, 24, 21]),
    bars('green', [12, 15, 10, 14, 13]),
    bars('orange', [3, 5, 2, 4, 3]),
  ],
  groupStack: [
    bars(undefined, [22, 25, 20, 24, 21]),
    bars('purple', [8, 16, 0, 10, 6]),
    bars('pink', [2, 4, 5, 0, 1]),
  ],
  pfcTotals: [
    bars('sky', [24, 20, 25, 22, 23]),
    bars('yellow', [10, 8, 12, 9, 11]),
    bars('red', [3, 2, 5, 3, 4]),
  ],
  periodShare: [slice('indigo', 1), slice('green', 0.6), slice('orange', 0.25)],
  groupShare: [slice(undefined, 1), slice('purple', 0.45), slice('pink', 0.17)],
  pfcShare: [slice('sky', 1), slice('yellow', 0.45), slice('red', 0.18)],
  exerciseKcal: [bars('teal', [12, 22, 0, 16, 25])],
  exerciseMinutes: [line('teal', [4, 18, 8, 22, 12, 24])],
  streak: [bars('purple', [2, 8, 0, 2, 8, 16, 25])],
  daysOver: [bars('within', [24, 24, 24, 24, 24]), bars('over', [12, 7, 9, 3, 1])],
};

/** A small sketch of what a graph looks like. */
export function GraphPicture({ id }: { id: GraphId }) {
  const theme = useTheme();

  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT} fill="none" strokeLinejoin="round">
      <AfterFirstFrame>
        {PICTURES[id].map(({ color, ...stroke }, index) => (
          <Path key={index} stroke={inkOf(theme, color)} strokeLinecap="round" {...stroke} />
        ))}
      </AfterFirstFrame>
    </Svg>
  );
}

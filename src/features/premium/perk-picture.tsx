import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../ui/theme/theme-context';
import { radius } from '../../ui/theme/tokens';

const SIZE = 60;

function ThemeFan() {
  const { colors, swatches } = useTheme();

  return [swatches.teal, swatches.purple, swatches.yellow].map((fill, at) => (
    <G key={fill} transform={`rotate(${(at - 1) * 26} 30 50) translate(21 13)`}>
      <Rect width={18} height={32} rx={6} fill={fill} stroke={colors.card} />
      <Circle cx={9} cy={8} r={3} fill={colors.card} />
    </G>
  ));
}

function Bars() {
  const { swatches } = useTheme();
  const bars = [
    { fill: swatches.sky, height: 16 },
    { fill: swatches.green, height: 27 },
    { fill: swatches.orange, height: 21 },
    { fill: swatches.pink, height: 34 },
  ];

  return bars.map((bar, at) => (
    <Rect
      key={bar.fill}
      transform={`translate(${11 + at * 10} ${47 - bar.height})`}
      width={8}
      rx={4}
      {...bar}
    />
  ));
}

function Prints() {
  const { colors, swatches } = useTheme();

  return [swatches.orange, swatches.sky, swatches.green, swatches.pink].map((fill, at) => (
    <G key={fill} transform={`translate(${at % 2 ? 31 : 11} ${at < 2 ? 11 : 31})`}>
      <Rect width={18} height={18} rx={5} fill={fill} />
      <Circle cx={12.5} cy={5.5} r={1.8} fill={colors.card} />
      <Path d="M3.5 14 7 8.5l3 4 2-2 2.5 3.5z" fill={colors.card} />
    </G>
  ));
}

export const PERKS = ['themes', 'graphs', 'photos'] as const;

const DRAWINGS = { themes: ThemeFan, graphs: Bars, photos: Prints };

export function PerkPicture({ perk }: { perk: (typeof PERKS)[number] }) {
  const { colors } = useTheme();
  const Drawing = DRAWINGS[perk];

  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      <Rect width={SIZE} height={SIZE} rx={radius.field} fill={colors.page} />
      <Drawing />
    </Svg>
  );
}

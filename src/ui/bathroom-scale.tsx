import type { LucideProps } from 'lucide-react-native';
import Svg, { Path, Rect } from 'react-native-svg';

/** Drawn on Lucide's grid, which has only a balance and an iron weight. */
export function BathroomScale({ size, color, ...props }: LucideProps) {
  return (
    <Svg
      {...props}
      width={size}
      height={size}
      viewBox="0 0 24 24"
      stroke={color}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Rect x={2.5} y={2.5} width={19} height={19} rx={5} />
      <Path d="M6.8 8.6a8 8 0 0 1 10.4 0L15 13H9z" strokeWidth={1.8} />
      <Path d="m12 13 1-3.2" strokeWidth={1.8} />
    </Svg>
  );
}

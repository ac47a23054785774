import type { LucideProps } from 'lucide-react-native';
import Svg, { Path } from 'react-native-svg';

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
      <Path d="M7.5 2.5h9a5 5 0 0 1 5 5v9a5 5 0 0 1-5 5h-9a5 5 0 0 1-5-5v-9a5 5 0 0 1 5-5z" />
      <Path d="M6.8 8.6a8 8 0 0 1 10.4 0L15 13H9z" strokeWidth={1.8} />
      <Path d="m12 13 1-3.2" strokeWidth={1.8} />
    </Svg>
  );
}

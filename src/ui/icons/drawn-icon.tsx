import type { StyleProp, ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme/theme-context';
import type { ColorRole } from '../theme/themes';

/** Icons that Lucide lacks, drawn on its grid: filled shapes and a bathroom scale. */
const DRAWINGS = {
  over: { isFilled: true, path: 'M12 3 22 21H2z' },
  starred: {
    isFilled: true,
    path: 'M12 2.2 15.1 8.4 21.9 9.4 16.9 14.2 18.1 21 12 17.8 5.9 21 7.1 14.2 2.1 9.4 8.9 8.4z',
  },
  weight: {
    isFilled: false,
    path: 'M7.5 2.5h9a5 5 0 0 1 5 5v9a5 5 0 0 1-5 5h-9a5 5 0 0 1-5-5v-9a5 5 0 0 1 5-5zM6.8 8.6a8 8 0 0 1 10.4 0L15 13H9zM12 13l1-3.2',
  },
};

export type DrawnIconName = keyof typeof DRAWINGS;

export const isDrawn = (name: string): name is DrawnIconName => name in DRAWINGS;

interface DrawnIconProps {
  name: DrawnIconName;
  size: number;
  color: ColorRole;
  style?: StyleProp<ViewStyle>;
}

export function DrawnIcon({ name, size, color, style }: DrawnIconProps) {
  const ink = useTheme().colors[color];
  const { path, isFilled } = DRAWINGS[name];

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={style}>
      <Path
        d={path}
        fill={isFilled ? ink : 'none'}
        stroke={ink}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

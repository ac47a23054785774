import { View } from 'react-native';
import type { Swatch } from '../../core/appearance/swatches';
import { useTheme } from '../theme/theme-context';

export function SwatchDot({ color, size = 12 }: { color: Swatch; size?: number }) {
  const backgroundColor = useTheme().swatches[color];

  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }} />;
}

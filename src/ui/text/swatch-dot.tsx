import { View } from 'react-native';
import type { Swatch } from '../../core/appearance/swatches';
import { useSwatchFills } from '../theme/role-styles';
import { sheetsBy } from '../theme/sheets';

export function SwatchDot({ color, size = 12 }: { color: Swatch; size?: number }) {
  const fills = useSwatchFills();

  return <View style={[stylesAt(size).dot, fills[color]]} />;
}

const stylesAt = sheetsBy((size: number) => ({
  dot: { width: size, height: size, borderRadius: size / 2 },
}));

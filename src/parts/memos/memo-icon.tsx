import Svg, { Path } from 'react-native-svg';
import type { MemoIconName } from '../../core/memos/memo';
import { useTheme } from '../../ui/theme/theme-context';
import { ICON_ART, type Paint } from './icon-art';

/** Decorative: the control or text beside it carries its name. */
export function MemoIcon({ name, size }: { name: MemoIconName; size: number }) {
  const { swatches, colors, isDark } = useTheme();
  const [ink, paper] = isDark ? [colors.card, colors.text] : [colors.text, colors.card];
  const paints: Record<Paint, string> = { ...swatches, ink, paper };

  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      strokeWidth={1.6}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {ICON_ART[name].map(({ paint, path, isFilled }, index) => (
        <Path
          key={index}
          d={path}
          stroke={paints[paint]}
          fill={isFilled ? paints[paint] : 'none'}
        />
      ))}
    </Svg>
  );
}

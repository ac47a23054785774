import codePoints from 'lucide-static/font/codepoints.json';
import { Text, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';
import { useInks } from '../theme/role-styles';
import { sheetsBy } from '../theme/sheets';
import type { ColorRole } from '../theme/themes';
import { fontFamily } from '../theme/tokens';
import { DrawnIcon, isDrawn, type DrawnIconName } from './drawn-icon';
import { GLYPHS } from './icon-glyphs';

export type IconName = keyof typeof GLYPHS | DrawnIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  style?: StyleProp<TextStyle & ViewStyle>;
}

/**
 * Decorative: the control or text beside it carries the meaning. It is a letter of Lucide's font,
 * since an SVG takes a view for every stroke and, on Android, a bitmap of its own.
 */
export function Icon({ name, size = 20, color = 'text', style }: IconProps) {
  const inks = useInks();
  if (isDrawn(name)) return <DrawnIcon name={name} size={size} color={color} style={style} />;

  return (
    <Text aria-hidden allowFontScaling={false} style={[stylesAt(size).glyph, inks[color], style]}>
      {String.fromCodePoint(codePoints[GLYPHS[name]])}
    </Text>
  );
}

const stylesAt = sheetsBy((size: number) => ({
  glyph: {
    fontFamily: fontFamily.icons,
    fontSize: size,
    lineHeight: size,
    includeFontPadding: false,
    userSelect: 'none',
  },
}));

import codePoints from 'lucide-static/font/codepoints.json';
import { StyleSheet, Text, type TextStyle, type ViewStyle } from 'react-native';
import { useInks } from '../theme/role-styles';
import type { ColorRole } from '../theme/themes';
import { fontFamily } from '../theme/tokens';
import { DrawnIcon, isDrawn, type DrawnIconName } from './drawn-icon';
import { GLYPHS } from './icon-glyphs';

export type IconName = keyof typeof GLYPHS | DrawnIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  style?: TextStyle & ViewStyle;
}

/**
 * Decorative: the control or text beside it carries the meaning. It is a letter of Lucide's font,
 * since an SVG takes a view for every stroke and, on Android, a bitmap of its own.
 */
export function Icon({ name, size = 20, color = 'text', style }: IconProps) {
  const inks = useInks();
  if (isDrawn(name)) return <DrawnIcon name={name} size={size} color={color} style={style} />;

  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, inks[color], { fontSize: size, lineHeight: size }, style]}
    >
      {String.fromCodePoint(codePoints[GLYPHS[name]])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: fontFamily.icons, includeFontPadding: false, userSelect: 'none' },
});

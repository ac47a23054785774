import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from './theme/theme-context';
import type { ColorRole } from './theme/themes';
import { fontFamily, typeScale } from './theme/tokens';

export type TextVariant = keyof typeof typeScale;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  bold?: boolean;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  bold,
  centered,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles[variant],
        bold && styles.bold,
        centered && styles.centered,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  bold: { fontFamily: fontFamily.bold },
  centered: { textAlign: 'center' },
});

import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles } from './theme/theme-context';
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
  const inks = useInks();

  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles[variant],
        inks[color],
        bold && styles.bold,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const useInks = makeStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])),
);

const styles = StyleSheet.create({
  ...typeScale,
  bold: { fontFamily: fontFamily.bold },
  centered: { textAlign: 'center' },
});

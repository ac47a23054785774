import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useInks } from '../theme/role-styles';
import type { ColorRole } from '../theme/themes';
import { fontFamily, typeScale } from '../theme/tokens';

export type TextVariant = keyof typeof typeScale;

/** Body text grows to 200%. Large variants grow less, as they do in the systems' own type scales. */
const MAX_SCALE: Partial<Record<TextVariant, number>> = { hero: 1.25, figure: 1.5, title: 1.75 };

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
      maxFontSizeMultiplier={MAX_SCALE[variant] ?? 2}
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

/** Bold at any size, and a stop for a screen reader that moves by headings. */
export function Heading(props: TextProps) {
  return <Text role="heading" variant="heading" bold {...props} />;
}

/** Grey words that explain what they stand beside. */
export function Subtext(props: TextProps) {
  return <Text variant="label" color="muted" {...props} />;
}

/** Grey small print. */
export function Caption(props: TextProps) {
  return <Text variant="caption" color="muted" {...props} />;
}

const styles = StyleSheet.create({
  ...typeScale,
  bold: { fontFamily: fontFamily.bold },
  centered: { textAlign: 'center' },
});

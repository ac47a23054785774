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

/** Each kind of text below uses this, since wrapping `Text` would add a component to every line. */
function useTextProps({
  variant = 'body',
  color = 'text',
  bold,
  centered,
  style,
  ...props
}: TextProps): NativeTextProps {
  const inks = useInks();

  return {
    maxFontSizeMultiplier: MAX_SCALE[variant] ?? 2,
    ...props,
    style: [styles[variant], inks[color], bold && styles.bold, centered && styles.centered, style],
  };
}

export function Text(props: TextProps) {
  return <NativeText {...useTextProps(props)} />;
}

/** Bold at any size, and a stop for a screen reader that moves by headings. */
export function Heading(props: TextProps) {
  return (
    <NativeText {...useTextProps({ role: 'heading', variant: 'heading', bold: true, ...props })} />
  );
}

/** Grey words that explain what they stand beside. */
export function Subtext(props: TextProps) {
  return <NativeText {...useTextProps({ variant: 'label', color: 'muted', ...props })} />;
}

/** Grey small print. */
export function Caption(props: TextProps) {
  return <NativeText {...useTextProps({ variant: 'caption', color: 'muted', ...props })} />;
}

const styles = StyleSheet.create({
  ...typeScale,
  bold: { fontFamily: fontFamily.bold },
  centered: { textAlign: 'center' },
});

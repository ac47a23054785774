import type { TextPart } from '../../core/past/highlight';
import { Text, type TextVariant } from '../../ui/text/text';
import { makeStyles } from '../../ui/theme/theme-context';
import type { ColorRole } from '../../ui/theme/themes';

interface HighlightedProps {
  parts: readonly TextPart[];
  variant: TextVariant;
  color?: ColorRole;
}

export function Highlighted({ parts, variant, color }: HighlightedProps) {
  const styles = useStyles();

  return (
    <Text variant={variant} color={color} numberOfLines={3}>
      {parts.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} bold variant={variant} color="accentText" style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useStyles = makeStyles(({ colors }) => ({ match: { backgroundColor: colors.accentSoft } }));

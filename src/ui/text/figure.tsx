import type { TextStyle } from 'react-native';
import { NO_FIGURE } from '../../i18n/format';
import type { ColorRole } from '../theme/themes';
import { Caption, Text, type TextVariant } from './text';

export interface FigureProps {
  /** `null` when unknown. */
  value: string | null;
  unit?: string;
  variant?: TextVariant;
  color?: ColorRole;
  bold?: boolean;
}

/** A number with its unit, small and grey, beside it. */
export function Figure({
  value,
  unit,
  variant = 'heading',
  color,
  bold = true,
  style,
}: FigureProps & { style?: TextStyle }) {
  return (
    <Text bold={bold} variant={variant} color={value === null ? 'muted' : color} style={style}>
      {value ?? NO_FIGURE}
      {value !== null && unit !== undefined && <Caption>{` ${unit}`}</Caption>}
    </Text>
  );
}

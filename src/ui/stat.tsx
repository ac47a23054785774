import { joinSpoken } from '../i18n/format';
import { Figure, type FigureProps } from './figure';
import { Column } from './layout';
import { Text } from './text';

/** A figure under its label. */
export function Stat({ label, grow, ...figure }: FigureProps & { label: string; grow?: boolean }) {
  return (
    <Column
      accessible
      role="group"
      aria-label={joinSpoken(label, figure.value, figure.value && figure.unit)}
      align="center"
      grow={grow}
    >
      <Text variant="caption" color="muted" centered>
        {label}
      </Text>
      <Figure {...figure} />
    </Column>
  );
}

import type { ComponentProps } from 'react';
import { formatNumber } from '../../i18n/format';
import { Figure } from '../../ui/text/figure';

type KcalProps = Omit<ComponentProps<typeof Figure>, 'value' | 'unit'> & { value: number | null };

export function Kcal({ value, ...look }: KcalProps) {
  return <Figure {...look} value={value === null ? null : formatNumber(value)} unit="kcal" />;
}

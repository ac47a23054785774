import { SWATCHES, type Swatch } from '../../core/appearance/swatches';
import { useMessages } from '../../i18n/language-context';
import { useTheme } from '../theme/theme-context';
import { ColorField } from './color-field';
import type { FieldBinding } from './use-form';

export function SwatchField(binding: FieldBinding<Swatch>) {
  const t = useMessages().forms;
  const { swatches } = useTheme();
  const options = SWATCHES.map((value) => ({
    value,
    label: t.swatches[value],
    fill: swatches[value],
  }));

  return <ColorField label={t.color} options={options} {...binding} />;
}

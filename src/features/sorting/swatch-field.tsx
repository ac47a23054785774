import { SWATCHES, type Swatch } from '../../domain/swatches';
import { useMessages } from '../../i18n/language-context';
import { ColorField } from '../../ui/form/color-field';
import type { FieldBinding } from '../../ui/form/use-form';
import { useTheme } from '../../ui/theme/theme-context';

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

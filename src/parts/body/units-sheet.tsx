import { LENGTH_UNITS, WEIGHT_UNITS, type Units } from '../../core/units/units';
import { useMessages } from '../../i18n/language-context';
import { useUnits } from '../../i18n/units-context';
import { useSaveSettings } from '../../queries/setup';
import { Button } from '../../ui/controls/button';
import { ChoiceField } from '../../ui/forms/choice-field';
import { Sheet, SheetBody } from '../../ui/overlays/sheet';
import { useToast } from '../../ui/overlays/toast';

interface UnitsSheetProps {
  onChange?: (units: Units) => void;
  onClose: () => void;
}

/** The choice of units, which applies at once. */
export function UnitsSheet({ onChange, onClose }: UnitsSheetProps) {
  const t = useMessages();
  const toast = useToast();
  const units = useUnits();
  const saveSettings = useSaveSettings();

  function change(changes: Partial<Units>) {
    const next = { ...units, ...changes };
    return saveSettings({ units: next }).then(() => onChange?.(next), toast.failed);
  }

  return (
    <Sheet title={t.body.units.title} onClose={onClose}>
      <SheetBody footer={<Button label={t.common.done} onPress={onClose} />}>
        <ChoiceField
          label={t.body.units.weight}
          options={WEIGHT_UNITS.map((value) => ({ value, label: t.body.units[value] }))}
          value={units.weight}
          onChange={(weight) => change({ weight })}
        />
        <ChoiceField
          label={t.body.units.length}
          options={LENGTH_UNITS.map((value) => ({ value, label: t.body.units[value] }))}
          value={units.length}
          onChange={(length) => change({ length })}
        />
      </SheetBody>
    </Sheet>
  );
}

import { SLOTS, type Slot } from '../../core/body/body';
import { useMessages } from '../../i18n/language-context';
import { Segments } from '../../ui/controls/segments';

export function SlotField(props: { value: Slot; onChange: (slot: Slot) => void }) {
  const t = useMessages();
  const options = SLOTS.map((value) => ({ value, label: t.body.slots[value] }));

  return <Segments {...props} label={t.body.slot} options={options} />;
}

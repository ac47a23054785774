import type { Portion } from '../../domain/food';
import type { Helping } from '../../domain/food-entry';
import { useMessages } from '../../i18n/language-context';
import { Sheet, SheetBody } from '../overlay/sheet';
import { ServingFields, servingSchema, servingValues } from './serving-fields';
import { SubmitButton } from './submit-button';
import { useForm } from './use-form';

interface HelpingFormProps {
  helping: Helping;
  portions: readonly Portion[];
  onDone: (helping: Helping) => void;
}

function HelpingForm({ helping, portions, onDone }: HelpingFormProps) {
  const t = useMessages();
  const form = useForm({
    initialValues: servingValues(helping),
    schema: servingSchema(t),
    onSave: (serving) => Promise.resolve({ ...helping, ...serving }).then(onDone),
  });

  return (
    <SheetBody footer={<SubmitButton form={form} label={t.common.done} />}>
      <ServingFields form={form} portions={portions} />
    </SheetBody>
  );
}

/** Asks how much of a food goes into a dish or a saved meal. */
export function HelpingSheet({ onClose, ...props }: HelpingFormProps & { onClose: () => void }) {
  const { name, brand } = props.helping;

  return (
    <Sheet title={name} subtitle={brand ?? undefined} onClose={onClose}>
      <HelpingForm {...props} />
    </Sheet>
  );
}
